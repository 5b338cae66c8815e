import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {enterText, pressButtons, pressKeys} from '../support/userActions';
import {
  BALANCE_STRIP,
  closeDay,
  createCountedLedger,
  findBalanceStrip,
  NOON_MS,
} from './balanceActions';

const DRAWER_INPUT = 'You counted, Cash drawer';

let ledger: TestLedger;

// The drawer should hold ₱11,015 and GCash ₱4,000.
beforeEach(async () => {
  ledger = await createCountedLedger();
  await ledger.addTransactions({occurredAt: NOON_MS});
  await renderApp(ledger);
});

describe('the Close the day form', () => {
  beforeEach(async () => {
    await pressButtons(BALANCE_STRIP, 'Close the day');
    await screen.findByLabelText(DRAWER_INPUT);
  });

  it('shows the expected balance of each counted account', () => {
    expect(screen.getByText('₱11,015.00')).toBeVisible();
    expect(screen.getByText('₱4,000.00')).toBeVisible();
  });

  it.each([
    ['10915', '₱100.00 short'],
    ['11015', 'Matches'],
    ['11,020.50', '₱5.50 over'],
  ])('describes a typed count of %s as "%s"', async (text, expectedText) => {
    await enterText(DRAWER_INPUT, text);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('shows an inline error if every account is skipped', async () => {
    await pressButtons('Save count');

    expect(await screen.findByText('Enter at least one count')).toBeVisible();
  });

  it('stores one count after two taps on Save count', async () => {
    await enterText(DRAWER_INPUT, '10915');
    const saveButton = screen.getByRole('button', {name: 'Save count'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await pressButtons('Done', 'Count history');

    expect(await screen.findAllByText(/1 balance counted/)).toHaveLength(1);
  });

  it('keeps the typed count and names the cause after a failed save', async () => {
    await enterText(DRAWER_INPUT, '10915');
    failStatements(ledger, 'COMMIT');

    await pressButtons('Save count');

    expect(
      await screen.findByText('Not saved. Your phone reported: disk I/O error'),
    ).toBeVisible();
    expect(screen.getByLabelText(DRAWER_INPUT)).toHaveDisplayValue('10915');
  });

  it('asks before a typed count is discarded', async () => {
    await enterText(DRAWER_INPUT, '10915');

    await pressButtons('Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});

describe('a saved count that is ₱100 short and skips GCash', () => {
  beforeEach(() => closeDay({'Cash drawer': '10915'}));

  it('is the next starting point of the drawer only', async () => {
    await pressButtons('Done', 'Back');

    expect(await findBalanceStrip('₱10,915.00', '₱4,000.00')).toBeVisible();
  });

  it('is shared as text', async () => {
    await pressButtons('Share');

    await waitFor(() =>
      expect(ledger.adapters.dialogs.sharedTexts).toEqual([
        expect.stringContaining('Cash drawer: ₱10,915.00 (₱100.00 short)'),
      ]),
    );
  });

  it('is listed in the count history', async () => {
    await pressButtons('Done', 'Count history');

    expect(
      await screen.findByLabelText(
        /^₱100.00 short, 9:\d\d PM · 1 balance counted$/,
      ),
    ).toBeVisible();
  });

  it('can be deleted, which restores the balances', async () => {
    await pressButtons('Delete count', 'Delete');
    await screen.findByText('You should have');
    await pressButtons('Back');

    expect(await findBalanceStrip('₱11,015.00', '₱4,000.00')).toBeVisible();
  });

  it('prevents the deletion of the count before it', async () => {
    await pressButtons('Done', 'Count history', /^Starting balances/);
    await screen.findAllByText('Starting balance');

    expect(screen.queryByText('Delete count')).toBeNull();
  });
});

describe('Add missed transaction', () => {
  async function openMissedTransactionForm() {
    await closeDay({'Cash drawer': '11515', GCash: '3500'});
    await pressButtons(/^Add missed transaction/);
    await pressKeys('500');
  }

  it('is not offered for a count that matches', async () => {
    await closeDay({'Cash drawer': '11015'});

    expect(screen.queryByText('Add missed transaction')).toBeNull();
  });

  it('makes the count match', async () => {
    await openMissedTransactionForm();

    await pressButtons('Save');

    expect(await screen.findAllByText('Matches')).toHaveLength(2);
  });

  it('makes the count match in the history', async () => {
    await openMissedTransactionForm();

    await pressButtons('Save', 'Done', 'Count history');

    expect(await screen.findByLabelText(/^Matches, /)).toBeVisible();
  });

  it('does not count the money twice', async () => {
    await openMissedTransactionForm();

    await pressButtons('Save', 'Done', 'Back');
    await screen.findByText('2 transactions');

    expect(await findBalanceStrip('₱11,515.00', '₱3,500.00')).toBeVisible();
  });

  it('rejects a date after the count', async () => {
    await openMissedTransactionForm();
    await pressButtons(/^Date and time/, 'Use current time');

    await pressButtons('Save');

    expect(
      await screen.findByText('Pick a date and time before the count'),
    ).toBeVisible();
  });
});
