import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {DETAIL_ACTIONS} from '../search/searchActions';
import {failStatements} from '../support/databaseFaults';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {openTab, pressButtons, pressControl} from '../support/userActions';
import {addDailyFees, launchEarnings} from './earningsActions';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
});

it('shows zeros and a hint without transactions', async () => {
  await launchEarnings(ledger);

  expect(screen.getByLabelText(/^Total fees, ₱0\.00/)).toBeVisible();
  expect(screen.getByLabelText('Transactions, 0')).toBeVisible();
  expect(screen.getByLabelText('Amount handled, ₱0.00')).toBeVisible();
  expect(screen.getByText(/^No transactions for this day/)).toBeVisible();
});

describe('drill-down', () => {
  beforeEach(async () => {
    await ledger.addTransactions(
      {amountCentavos: 10_000, feeCentavos: 100},
      {amountCentavos: 20_000, feeCentavos: 200, txType: 'LOAD'},
      {
        amountCentavos: 40_000,
        feeCentavos: 400,
        txType: 'LOAD',
        wallet: ledger.maya,
      },
      {txType: 'LOAD', status: 'VOIDED'},
    );
    await addDailyFees(ledger, {'2026-03-01': 800, '2026-02-28': 1_600});
    await launchEarnings(ledger);
  });

  it.each([
    [
      'Day',
      'Total fees, ₱7.00, ₱7.00 more than yesterday',
      '3 matches',
      '₱700.00 handled',
      '₱7.00 fees',
    ],
    [
      'Day',
      'Amount handled, ₱700.00',
      '3 matches',
      '₱700.00 handled',
      '₱7.00 fees',
    ],
    [
      'Day',
      'GCash, ₱3.00 fees, 2 transactions, ₱300.00 handled',
      '2 matches',
      '₱300.00 handled',
      '₱3.00 fees',
    ],
    [
      'Day',
      'Load, ₱6.00 fees, 2 transactions, ₱600.00 handled',
      '2 matches',
      '₱600.00 handled',
      '₱6.00 fees',
    ],
    [
      'Month',
      'Transactions, 4',
      '4 matches',
      '₱1,700.00 handled',
      '₱15.00 fees',
    ],
  ])(
    'in %s mode, "%s" opens Search with the same figures',
    async (mode, label, countText, amountText, feeText) => {
      await pressControl('radio', mode);

      await pressButtons(label);

      expect(await screen.findByText(countText)).toBeVisible();
      expect(screen.getByText(amountText, {exact: false})).toBeVisible();
      expect(screen.getByText(feeText, {exact: false})).toBeVisible();
    },
  );
});

describe('the total and the chart', () => {
  beforeEach(async () => {
    await ledger.addTransactions(
      {txType: 'LOAD', feeCentavos: 1_500},
      {feeCentavos: 1_000},
    );
    await launchEarnings(ledger);
  });

  it('are current after an add', async () => {
    await openTab('Add');
    await pressButtons('9', 'Edit fee', '2', 'Save');
    await screen.findByLabelText(/^Fees today/);
    await openTab('Earnings');

    expect(await screen.findByLabelText(/^Total fees, ₱27\.00/)).toBeVisible();
    expect(screen.getByLabelText('Today, Mar 10, fees ₱27.00')).toBeVisible();
  });

  it.each([
    ['an edit', DETAIL_ACTIONS.editFeeTo5, '₱15.00'],
    ['a void', DETAIL_ACTIONS.voidTransaction, '₱10.00'],
    ['a delete', DETAIL_ACTIONS.deleteTransaction, '₱10.00'],
  ])(
    'are current after %s',
    async (_title, changeTransaction, expectedFees) => {
      await pressButtons(/^Total fees/, /^Load of/);

      await changeTransaction();
      await pressButtons('Back');

      expect(
        await screen.findByLabelText(`Total fees, ${expectedFees}`, {
          exact: false,
        }),
      ).toBeVisible();
      expect(
        screen.getByLabelText(`Today, Mar 10, fees ${expectedFees}`),
      ).toBeVisible();
    },
  );
});

describe('a failed read', () => {
  let removeFault: () => void;

  beforeEach(async () => {
    await addDailyFees(ledger, {'2026-03-09': 800});
    await launchEarnings(ledger);
    removeFault = failStatements(ledger, 'transactions_totals');
  });

  it('hides the figures of the previous selection', async () => {
    await pressButtons('Previous day');

    expect(
      await screen.findByText('Could not read your records'),
    ).toBeVisible();
    expect(screen.queryByLabelText(/^Total fees/)).not.toBeOnTheScreen();
  });

  it('of the figures runs again on Retry', async () => {
    await pressButtons('Previous day');
    await screen.findByText('Could not read your records');
    removeFault();

    await pressButtons('Retry');

    expect(await screen.findByLabelText(/^Total fees, ₱8\.00/)).toBeVisible();
  });

  it('of the calendar runs again on Retry', async () => {
    await pressButtons('Today, Mar 10');
    await screen.findByText('Could not read your records');
    removeFault();

    await pressButtons('Retry');

    expect(
      await screen.findByLabelText('March 9, 2026, fees ₱8.00'),
    ).toBeVisible();
  });
});
