import {fireEvent, screen} from '@testing-library/react-native';

import {saveWallets} from '../../src/database/walletRepository';
import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {openTab, pressButtons, pressKeys} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  listButtonNames,
  renderAddForm,
  renderDetail,
  ROW_NAME,
  runSwipeAction,
  submitForm,
  swipeRow,
} from './loggingActions';

const ACTION_NAME = /^(Repeat|Edit|Void)$/;

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
  await ledger.addTransactions({
    occurredAt: Date.parse('2026-03-10T07:30:00+08:00'),
    amountCentavos: 100_000,
    feeCentavos: 500,
    feeMode: 'MANUAL',
    feeHandling: 'DEDUCTED',
    referenceNo: 'X9',
    customerName: 'Ana',
  });
});

describe('swiping a row', () => {
  it('reveals Repeat, Edit and Void for that row only', async () => {
    await ledger.addTransactions({txType: 'LOAD'});
    await renderApp(ledger);

    await swipeRow(/^Load of/);

    expect(listButtonNames(ACTION_NAME)).toEqual(['Repeat', 'Edit', 'Void']);
  });

  it('reveals no Void for a voided row', async () => {
    await ledger.addTransactions({status: 'VOIDED'});
    await renderApp(ledger);

    await swipeRow(/, Voided$/);

    expect(listButtonNames(ACTION_NAME)).toEqual(['Repeat', 'Edit']);
  });

  it('leaves the row tappable if the gesture is cancelled', async () => {
    await renderApp(ledger);
    // A cancelled gesture emits neither an open nor a close event.
    await swipeRow();

    fireEvent(screen.getByLabelText(ROW_NAME), 'touchStart');
    await pressButtons(ROW_NAME);

    expect(await screen.findByLabelText('Share')).toBeVisible();
  });

  it.each([
    ['Edit', 'Edit transaction'],
    ['Repeat', 'Add transaction'],
  ])('opens the filled form on %s', async (actionName, title) => {
    await renderApp(ledger);

    await runSwipeAction(actionName);

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1000');
    expect(screen.getByRole('heading', {name: title})).toBeVisible();
  });

  it('removes the fee from the totals on Void', async () => {
    await renderApp(ledger);

    await runSwipeAction('Void');

    expect(await screen.findByLabelText(/^Fees today, ₱0.00/)).toBeVisible();
  });

  it('restores the fee on Undo', async () => {
    await renderApp(ledger);
    await runSwipeAction('Void');
    await screen.findByLabelText(/^Fees today, ₱0.00/);

    await pressButtons('Undo');

    expect(await screen.findByLabelText(/^Fees today, ₱5.00/)).toBeVisible();
  });
});

describe('Repeat', () => {
  it('saves a new transaction with a recalculated fee', async () => {
    await renderDetail(ledger);

    await pressButtons('Repeat');
    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([
      {feeCentavos: 500, referenceNo: 'X9'},
      {
        amountCentavos: 100_000,
        feeCentavos: 2_000,
        feeMode: 'AUTO',
        feeHandling: 'DEDUCTED',
        referenceNo: null,
        customerName: 'Ana',
      },
    ]);
  });

  it('applies a second time to the same transaction', async () => {
    await renderDetail(ledger);
    await pressButtons('Repeat', 'Clear');
    await openTab('Ledger');

    await pressButtons(ROW_NAME, 'Repeat');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1000');
  });

  it('does not refill the form after Save & new', async () => {
    await renderDetail(ledger);
    await pressButtons('Repeat');

    await submitForm('Save & new');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it.each([
    ['its wallet if that is active', true, 'GCash'],
    ['the last used wallet if its own is inactive', false, 'Other'],
  ])('selects %s', async (_title, active, name) => {
    await ledger.addTransactions({wallet: ledger.other});
    await ledger.database.runWrite(session =>
      saveWallets(session, [{...ledger.gcash, active}]),
    );
    await renderDetail(ledger);

    await pressButtons('Repeat');

    expect(await screen.findByRole('radio', {name})).toBeChecked();
  });

  it.each([
    ['Replace', '1000'],
    ['Keep it', '75'],
  ])(
    'asks before replacing a draft, and "%s" leaves the amount %s',
    async (buttonName, expected) => {
      await renderAddForm(ledger);
      await pressKeys('75');
      await openTab('Ledger');
      await pressButtons(ROW_NAME, 'Repeat');

      await pressButtons(buttonName);

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
      expect(
        screen.queryByText('Replace what you typed?'),
      ).not.toBeOnTheScreen();
    },
  );
});
