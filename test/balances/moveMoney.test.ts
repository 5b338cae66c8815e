import {fireEvent, screen} from '@testing-library/react-native';

import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {enterText, pressButtons, pressControl} from '../support/userActions';
import {
  BALANCE_STRIP,
  createCountedLedger,
  findBalanceStrip,
  NOON_MS,
  YESTERDAY_MS,
} from './balanceActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createCountedLedger();
});

async function saveTransfer() {
  await pressButtons('Save');
  await screen.findByRole('button', {name: 'Move money'});
}

describe('a new money move', () => {
  beforeEach(async () => {
    await renderApp(ledger);
    await pressButtons(BALANCE_STRIP, 'Move money');
  });

  it.each([
    ['Top up a wallet', '₱8,980.00', '₱6,000.00'],
    ['Withdraw to cash', '₱11,000.00', '₱3,980.00'],
    ['Add my money', '₱10,980.00', '₱5,000.00'],
    ['Take money out', '₱8,980.00', '₱5,000.00'],
    ['From Maya', '₱10,000.00', '₱6,000.00'],
  ])(
    'of ₱1,000 with a ₱20 cost and "%s" leaves %s and %s',
    async (optionName, drawerAmount, gcashAmount) => {
      await pressControl('radio', optionName);
      await enterText('Amount', '1000');
      await enterText('Cost', '20');

      await saveTransfer();
      await pressButtons('Back');

      expect(await findBalanceStrip(drawerAmount, gcashAmount)).toBeVisible();
    },
  );

  it('keeps its accounts when the selected kind is pressed again', async () => {
    await pressControl('radio', 'To Maya');

    await pressControl('radio', 'Top up a wallet');

    expect(screen.getByRole('radio', {name: 'To Maya'})).toBeChecked();
  });

  it('is listed at the time that the user picked', async () => {
    await enterText('Amount', '1000');
    await pressButtons('Date and time, Now', /^9:\d\d PM$/);
    await enterText('Time picker', '13:30');
    await pressButtons('Confirm time', 'Done');

    await saveTransfer();
    await pressButtons('Money moves');

    expect(
      await screen.findByLabelText('Cash drawer to GCash, ₱1,000.00, 1:30 PM'),
    ).toBeVisible();
  });

  it('shows an inline error for an empty amount', async () => {
    await pressButtons('Save');

    expect(await screen.findByText('Enter an amount')).toBeVisible();
  });

  it('is stored once after two taps on Save', async () => {
    await enterText('Amount', '1000');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await pressButtons('Money moves');

    expect(await screen.findAllByText('Cash drawer to GCash')).toHaveLength(1);
  });

  it('keeps the typed amount and names the cause after a failed save', async () => {
    await enterText('Amount', '1000');
    failStatements(ledger, 'COMMIT');

    await pressButtons('Save');

    expect(
      await screen.findByText('Not saved. Your phone reported: disk I/O error'),
    ).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000');
  });

  it('asks before typed text is discarded', async () => {
    await enterText('Amount', '1000');

    await pressButtons('Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});

describe('a stored money move', () => {
  const ROW_NAME = /^Cash drawer to GCash/;

  async function openTransferList(occurredAt: number) {
    await ledger.addTransfers({
      occurredAt,
      fromAccountId: 'DRAWER',
      toAccountId: ledger.gcash.id,
      amountCentavos: 100_000,
      costCentavos: 2_000,
      notes: 'Bank',
    });
    await renderApp(ledger);
    await pressButtons(BALANCE_STRIP, 'Money moves');
  }

  it('keeps its other values in the list after its amount is edited', async () => {
    await openTransferList(NOON_MS);
    await pressButtons(ROW_NAME);
    await enterText('Amount', '2500');

    await saveTransfer();

    expect(
      await screen.findByLabelText(
        'Cash drawer to GCash, ₱2,500.00, 12:00 PM, cost ₱20.00, Bank',
      ),
    ).toBeVisible();
  });

  it('is removed from the list and the balances when it is deleted', async () => {
    await openTransferList(NOON_MS);

    await pressButtons(ROW_NAME, 'Delete money move', 'Delete');
    await screen.findByText('No money moves yet');
    await pressButtons('Back', 'Back');

    expect(await findBalanceStrip('₱10,000.00', '₱5,000.00')).toBeVisible();
  });

  it('from before the count has a note that it moves no balance', async () => {
    await openTransferList(YESTERDAY_MS);

    await pressButtons(ROW_NAME);

    expect(
      await screen.findByText(/does not move the Cash drawer or GCash balance/),
    ).toBeVisible();
  });
});

it('lists a transfer that remains after the only count is deleted', async () => {
  await ledger.addTransfers({occurredAt: NOON_MS});
  await renderApp(ledger);
  await pressButtons(BALANCE_STRIP, 'Count history', /^Starting balances/);
  await pressButtons('Delete count', 'Delete');
  await screen.findByText('No counts yet');
  await pressButtons('Back');
  await screen.findByText('Know what you should have');

  await pressButtons('Money moves');

  expect(await screen.findByText('Owner to Cash drawer')).toBeVisible();
});
