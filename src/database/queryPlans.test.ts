import {buildSnapshot, buildTransaction} from '../../test/support/builders';
import {createTestLedger} from '../../test/support/testLedger';
import type {SqlValue} from '../adapters/DeviceAdapters';
import {DRAWER_ACCOUNT_ID} from '../domain/account';
import {createDefaultFeeRule} from '../domain/feeRule';
import {ALL_TRANSACTIONS, type TransactionFilter} from '../domain/search';
import {listAutoFeeRows, updateAutoFees} from './autoFeeRepository';
import {listHistoryPage} from './backup/historyRepository';
import {getBalanceSince} from './balanceRepository';
import type {SqlOperation} from './connection';
import {getEarnings} from './earningsRepository';
import {getLedgerPage} from './ledgerRepository';
import {PAGE_SIZE} from './paging';
import {getPendingTotals} from './pendingCashRepository';
import {listTransactionPage, searchTransactions} from './searchRepository';
import {findLatestSnapshot} from './snapshotRepository';
import {
  findLastReference,
  listQuickAmounts,
  listRecentCustomers,
} from './suggestionRepository';
import {getRangeTotals, listPeriodFees} from './totalsRepository';
import {findDuplicateReference, findTransaction} from './transactionRepository';
import {listWallets} from './walletRepository';

const RANGE = {startMs: 1_000, endMs: 2_000};
const CURSOR = {occurredAt: 1_500, rowId: 7};

const TOTALS_STEP =
  'SEARCH transactions USING COVERING INDEX transactions_totals (occurredAt>? AND occurredAt<?)';
const PAGE_STEP =
  'SEARCH transactions USING INDEX transactions_search (occurredAt>? AND occurredAt<?)';
const COUNT_STEP =
  'SEARCH transactions USING COVERING INDEX transactions_search (occurredAt>? AND occurredAt<?)';
const TRANSFERS_STEP =
  'SEARCH transfers USING INDEX transfers_occurred_at (occurredAt>? AND occurredAt<?)';
const ROW_ID_RANGE_STEP =
  'SEARCH transactions USING INTEGER PRIMARY KEY (rowid>?)';
// How SQLite reports reading max(rowId) from the end of the table.
const MAX_ROW_ID_STEP = 'SEARCH transactions';

const HISTORY_TABLE_STEP =
  /^(SCAN|SEARCH) (transactions|transfers|balance_snapshots)\b/;

/** The plan steps of every statement that `operation` executes, in order. */
async function listPlanSteps(operation: SqlOperation<unknown>) {
  const {adapters, database, addTransactions} = await createTestLedger();
  // A full first page makes a search execute its count.
  await addTransactions(...Array(PAGE_SIZE).fill({referenceNo: '1500'}));
  const statements: {sql: string; params: readonly SqlValue[]}[] = [];
  adapters.sqlite.setInterceptor((sql, params) => {
    statements.push({sql, params});
  });
  await database.runRead(operation);
  adapters.sqlite.setInterceptor(null);

  const steps: string[] = [];
  for (const {sql, params} of statements) {
    const rows = await database.runRead(session =>
      session.selectRows<{detail: string}>(`EXPLAIN QUERY PLAN ${sql}`, params),
    );
    steps.push(...rows.map(row => row.detail));
  }
  return steps;
}

const FILTER: TransactionFilter = {
  ...ALL_TRANSACTIONS,
  query: '1500',
  txTypes: ['CASH_IN'],
  includeVoided: false,
};

it.each<[string, SqlOperation<unknown>, string[]]>([
  [
    'getLedgerPage seeks to its cursor and sums its days from a covering index',
    session => getLedgerPage(session, CURSOR),
    [PAGE_STEP, TOTALS_STEP],
  ],
  [
    'searchTransactions counts from a covering index with every filter set',
    async session => {
      const walletIds = (await listWallets(session)).map(({id}) => id);
      return searchTransactions(session, {...FILTER, walletIds});
    },
    [PAGE_STEP, COUNT_STEP],
  ],
  [
    'searchTransactions reads the index once when the first page is not full',
    session => searchTransactions(session, {...FILTER, query: 'absent'}),
    [PAGE_STEP],
  ],
  [
    'getRangeTotals reads a range of a covering index',
    session => getRangeTotals(session, RANGE),
    [TOTALS_STEP],
  ],
  [
    'listPeriodFees reads a range of a covering index',
    session => listPeriodFees(session, [RANGE]),
    [TOTALS_STEP],
  ],
  [
    'getEarnings reads both periods from a covering index',
    session => getEarnings(session, 'month', RANGE.startMs),
    [TOTALS_STEP, TOTALS_STEP, TRANSFERS_STEP],
  ],
  [
    'listQuickAmounts reads a range of a covering index',
    session => listQuickAmounts(session, 'CASH_IN', RANGE),
    [TOTALS_STEP],
  ],
  [
    'findDuplicateReference seeks the reference index',
    session =>
      findDuplicateReference(session, {
        referenceNo: 'X9',
        walletId: 'wallet-1',
        id: null,
      }),
    [
      'SEARCH transactions USING INDEX transactions_reference_no (referenceNo=?)',
    ],
  ],
  [
    'findTransaction seeks the id index',
    session => findTransaction(session, 'transaction-1'),
    ['SEARCH transactions USING INDEX sqlite_autoindex_transactions_1 (id=?)'],
  ],
  [
    'listRecentCustomers reads only the last rows',
    session =>
      listRecentCustomers(session, {
        property: 'phoneNumber',
        term: '0917',
        numberField: 'RECIPIENT',
      }),
    [ROW_ID_RANGE_STEP, MAX_ROW_ID_STEP],
  ],
  [
    'findLastReference reads only the last rows',
    session => findLastReference(session, 'wallet-1'),
    [ROW_ID_RANGE_STEP, MAX_ROW_ID_STEP],
  ],
  [
    'findLatestSnapshot seeks the account index',
    session => findLatestSnapshot(session, DRAWER_ACCOUNT_ID),
    [
      'SEARCH balance_snapshots USING INDEX balance_snapshots_account (accountId=? AND countedAt<?)',
    ],
  ],
  [
    'getBalanceSince reads the drawer from a range of a covering index',
    session => getBalanceSince(session, buildSnapshot(), RANGE.endMs),
    [
      'SEARCH transactions USING COVERING INDEX transactions_settlement (settledAt>? AND settledAt<?)',
      TRANSFERS_STEP,
    ],
  ],
  [
    'getBalanceSince reads a wallet from a range of a covering index',
    session =>
      getBalanceSince(
        session,
        buildSnapshot({accountId: 'wallet-1'}),
        RANGE.endMs,
      ),
    [TOTALS_STEP, TRANSFERS_STEP],
  ],
  [
    'getPendingTotals reads only the unsettled entries of a covering index',
    getPendingTotals,
    [
      'SEARCH transactions USING COVERING INDEX transactions_settlement (settledAt=?)',
    ],
  ],
  [
    'listAutoFeeRows seeks to its cursor',
    session =>
      listAutoFeeRows(
        session,
        createDefaultFeeRule('wallet-1', 'CASH_IN'),
        RANGE,
        CURSOR,
      ),
    [PAGE_STEP],
  ],
  [
    'updateAutoFees seeks each row by rowId',
    session =>
      updateAutoFees(session, [
        {...buildTransaction(), rowId: 1},
        {...buildTransaction(), rowId: 2},
      ]),
    ['SEARCH transactions USING INTEGER PRIMARY KEY (rowid=?)'],
  ],
  [
    'listHistoryPage seeks to its cursor',
    session => listHistoryPage(session, 'transactions', 'transaction-1'),
    [
      ROW_ID_RANGE_STEP,
      'SEARCH transactions USING COVERING INDEX sqlite_autoindex_transactions_1 (id=?)',
    ],
  ],
])('%s', async (_title, operation, expectedSteps) => {
  const steps = await listPlanSteps(operation);

  expect(steps.filter(step => HISTORY_TABLE_STEP.test(step))).toEqual(
    expectedSteps,
  );
});

it.each<[string, SqlOperation<unknown>]>([
  [
    'listTransactionPage',
    session => listTransactionPage(session, ALL_TRANSACTIONS, CURSOR),
  ],
  ['searchTransactions', session => searchTransactions(session, FILTER)],
  [
    'findLatestSnapshot',
    session => findLatestSnapshot(session, DRAWER_ACCOUNT_ID),
  ],
])(
  '%s takes its order from the index, without a sort',
  async (_name, operation) => {
    const steps = await listPlanSteps(operation);

    expect(steps.join('\n')).not.toContain('TEMP B-TREE');
  },
);
