import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {emitAppState} from '../support/appState';
import {failStatements} from '../support/databaseFaults';
import {recordStatements} from '../support/recordStatements';
import {mountApp, renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {pressButtons, pressKeys} from '../support/userActions';
import {
  listButtonNames,
  openAddForm,
  ROW_NAME,
  submitForm,
} from './loggingActions';

const TODAY_MS = Date.parse('2026-03-10T07:30:00+08:00');
const YESTERDAY_MS = Date.parse('2026-03-09T23:59:30+08:00');

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T16:00:00+08:00');
  ledger = await createTestLedger();
});

it('an empty Ledger opens the form from its Add button', async () => {
  await renderApp(ledger);

  await pressButtons('Add transaction');

  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
});

describe('a Ledger with two days', () => {
  beforeEach(async () => {
    await ledger.addTransactions(
      {occurredAt: TODAY_MS, feeCentavos: 1_000, referenceNo: '0000111222345'},
      {occurredAt: TODAY_MS, feeCentavos: 1_500, wallet: ledger.maya},
      {occurredAt: TODAY_MS, feeCentavos: 2_000, status: 'VOIDED'},
      {occurredAt: YESTERDAY_MS, feeCentavos: 3_000, txType: 'LOAD'},
    );
  });

  it('totals the active transactions of today in the header', async () => {
    await renderApp(ledger);

    expect(
      screen.getByLabelText('Fees today, ₱25.00, 2 transactions'),
    ).toBeVisible();
  });

  it('shows the fees of each day in its heading', async () => {
    await renderApp(ledger);

    const [today, yesterday] = await screen.findAllByRole('heading', {
      name: /Fees ₱/,
    });
    expect(today).toHaveTextContent(/^Today.*₱25.00$/);
    expect(yesterday).toHaveTextContent(/^Yesterday.*₱30.00$/);
  });

  it('lists every transaction, newest first', async () => {
    await renderApp(ledger);

    await screen.findAllByLabelText(ROW_NAME);
    expect(listButtonNames(ROW_NAME)).toEqual([
      'Cash In of ₱1,000.00, GCash, fee ₱20.00, 7:30 AM, Voided',
      'Cash In of ₱1,000.00, Maya, fee ₱15.00, 7:30 AM, Active',
      'Cash In of ₱1,000.00, GCash, fee ₱10.00, 7:30 AM, reference ending 2345, Active',
      'Load of ₱1,000.00, GCash, fee ₱30.00, 11:59 PM, Active',
    ]);
  });

  it('shows the type, wallet, amount, time, reference, status and fee in a row', async () => {
    await renderApp(ledger);

    expect(await screen.findByLabelText(/ending 2345/)).toHaveTextContent(
      /Cash In.*GCash.*₱1,000.00.*7:30 AM.*#2345.*Active.*₱10.00/,
    );
  });

  it('starts a new day at midnight', async () => {
    await renderApp(ledger);

    setClock('2026-03-11T00:00:00+08:00');

    expect(
      await screen.findByLabelText('Fees today, ₱0.00, 0 transactions'),
    ).toBeVisible();
    expect(screen.getByRole('heading', {name: /^Yesterday/})).toHaveTextContent(
      /₱25.00$/,
    );
  });

  it('starts a new day as soon as the app resumes', async () => {
    await renderApp(ledger);
    await screen.findByText('Today');
    setClock('2026-03-12T08:00:00+08:00');

    await emitAppState('active');

    expect(screen.getByText('Tue, Mar 10')).toBeVisible();
  });
});

describe('a failed read', () => {
  const PAGE_SQL = 'ORDER BY occurredAt DESC, rowId DESC';

  it('shows the cause instead of the empty state', async () => {
    failStatements(ledger, PAGE_SQL);

    mountApp(ledger);

    expect(
      await screen.findByText('Your phone reported: disk I/O error'),
    ).toBeVisible();
    expect(screen.queryByText('No transactions yet')).not.toBeOnTheScreen();
  });

  it('shows one error when every read of the transactions fails', async () => {
    failStatements(ledger, 'FROM transactions');

    mountApp(ledger);

    await screen.findByText('Could not read your records');
    expect(screen.getAllByText(/^Could not read/)).toHaveLength(1);
  });

  it('loads the rows on Retry', async () => {
    await ledger.addTransactions({});
    const removeFault = failStatements(ledger, PAGE_SQL);
    mountApp(ledger);
    await screen.findByText('Could not read your records');
    removeFault();

    await pressButtons('Retry');

    expect(await screen.findByLabelText(ROW_NAME)).toBeVisible();
  });

  it('loads the fees of today on a retry', async () => {
    await renderApp(ledger);
    const removeFault = failStatements(ledger, 'AS transactionCount');
    setClock('2026-03-11T00:00:00+08:00');
    await screen.findByText('Could not read today’s fees');
    removeFault();

    await pressButtons(/^Could not read today’s fees/);

    expect(await screen.findByLabelText(/^Fees today, ₱0.00/)).toBeVisible();
  });
});

describe('a Ledger with three pages', () => {
  const OLDEST_ROW_NAME = /^Cash In of ₱1.00,/;

  function scrollList(offset: number) {
    fireEvent.scroll(screen.getByLabelText(/^Fees today/), {
      nativeEvent: {
        contentOffset: {x: 0, y: offset},
        contentSize: {width: 400, height: 12_000},
        layoutMeasurement: {width: 400, height: 900},
      },
    });
  }

  /** Scrolls down by one viewport at a time until `label` is rendered. */
  function scrollToLabel(label: string | RegExp) {
    let offset = 0;
    return waitFor(() => {
      offset = Math.min(offset + 900, 11_000);
      scrollList(offset);
      return screen.getByLabelText(label);
    });
  }

  beforeEach(async () => {
    await ledger.addTransactions(
      ...Array.from({length: 110}, (_, index) => ({
        occurredAt: TODAY_MS,
        amountCentavos: (index + 1) * 100,
      })),
    );
    await renderApp(ledger);
    await screen.findAllByLabelText(ROW_NAME);
  });

  it('reaches the oldest row by scrolling', async () => {
    expect(await scrollToLabel(OLDEST_ROW_NAME)).toBeOnTheScreen();
  });

  it('continues after Retry when a later page failed', async () => {
    const removeFault = failStatements(ledger, 'transactions_search');
    await scrollToLabel('Retry');
    removeFault();

    await pressButtons('Retry');

    expect(await scrollToLabel(OLDEST_ROW_NAME)).toBeOnTheScreen();
  });

  it('reads only the first page again after a save', async () => {
    await scrollToLabel(OLDEST_ROW_NAME);
    scrollList(0);
    await openAddForm();
    await pressKeys('500');
    const statements = recordStatements(ledger);

    await submitForm();

    await screen.findByLabelText(/^Cash In of ₱500.00,/);
    expect(
      statements.filter(sql => sql.includes('transactions_search')),
    ).toHaveLength(1);
  });
});
