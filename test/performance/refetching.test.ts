import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {PAGE_SIZE} from '../../src/database/paging';
import {setClock} from '../environment/clock';
import {recordStatements} from '../support/recordStatements';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {openTab, pressButtons, pressKeys} from '../support/userActions';

// The height that FlashList's Jest setup gives every item.
const ROW_HEIGHT = 100;

const QUERY_PATTERNS = {
  ledgerPage: /FROM transactions .*ORDER BY occurredAt DESC, rowId DESC/s,
  pendingTotals: /settledAt IS NULL\s+GROUP BY/,
  earnings: /GROUP BY walletId, txType/,
};

/** Returns a function that counts the executions of a query since this call. */
function startQueryCounter(ledger: TestLedger) {
  const statements = recordStatements(ledger);
  return (queryName: keyof typeof QUERY_PATTERNS) =>
    statements.filter(sql => QUERY_PATTERNS[queryName].test(sql)).length;
}

async function enterAmount(keys: string): Promise<void> {
  await openTab('Add');
  await pressKeys(keys);
}

function emitLedgerScroll(offset: number): void {
  fireEvent.scroll(screen.getByLabelText(/^Fees today/, {hidden: true}), {
    nativeEvent: {contentOffset: {x: 0, y: offset}},
  });
}

/** Jest's ScrollView emits no scroll event for `scrollTo`, unlike a native one. */
function emitEventForNextScrollTo(): void {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  scrollTo.mockImplementationOnce(options => {
    queueMicrotask(() => emitLedgerScroll((options as {y: number}).y));
  });
}

beforeEach(() => setClock('2026-03-10T12:00:00+08:00'));

async function renderLedgerAtThirdPage(): Promise<TestLedger> {
  const ledger = await createTestLedger();
  await ledger.addTransactions(
    {txType: 'LOAD'},
    ...Array(2 * PAGE_SIZE).fill({}),
  );
  await renderApp(ledger);
  await screen.findAllByLabelText(/^Cash In of/);
  emitLedgerScroll(2 * PAGE_SIZE * ROW_HEIGHT);
  await screen.findByLabelText(/^Load of/);
  return ledger;
}

it('a save refetches Earnings only once that tab is open again', async () => {
  const ledger = await createTestLedger();
  await renderApp(ledger);
  await openTab('Earnings');
  await screen.findByLabelText('Transactions, 0');
  await enterAmount('750');
  const countQueries = startQueryCounter(ledger);

  await pressButtons('Save');
  await screen.findByLabelText(/^Cash In of ₱750\.00,/);
  expect(countQueries('earnings')).toBe(0);

  await openTab('Earnings');
  await screen.findByLabelText('Transactions, 1');
  expect(countQueries('earnings')).toBe(1);
});

it('"Save & new" refetches the Ledger only once that tab is open again', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions({});
  await renderApp(ledger);
  await enterAmount('750');
  const countQueries = startQueryCounter(ledger);

  await pressButtons('Save & new');
  await screen.findByText('Cash In of ₱750.00 saved');
  expect(countQueries('ledgerPage')).toBe(0);
  expect(countQueries('pendingTotals')).toBe(0);

  await openTab('Ledger');
  await screen.findByLabelText(/^Cash In of ₱750\.00,/);
  expect(countQueries('ledgerPage')).toBe(1);
  expect(countQueries('pendingTotals')).toBe(1);
});

it('a save after paging refetches one Ledger page', async () => {
  const ledger = await renderLedgerAtThirdPage();
  emitEventForNextScrollTo();
  await enterAmount('750');
  const countQueries = startQueryCounter(ledger);

  await pressButtons('Save');
  await screen.findByLabelText(/^Cash In of ₱750\.00,/);
  await screen.findByText('102 transactions');

  expect(countQueries('ledgerPage')).toBe(1);
});

it('the hidden Ledger loads no page while its scroll event is outstanding', async () => {
  const ledger = await renderLedgerAtThirdPage();
  const countQueries = startQueryCounter(ledger);

  await enterAmount('750');

  expect(countQueries('ledgerPage')).toBe(0);
});
