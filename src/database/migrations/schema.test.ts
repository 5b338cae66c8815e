import {createTestLedger} from '../../../test/support/testLedger';
import type {Transaction} from '../../domain/transaction';

// Installed apps have this schema. Change it only with a new migration.
const COLUMNS_BY_TABLE = {
  app_meta: `id INTEGER, currency TEXT NOT NULL, appearance TEXT NOT NULL,
    lastBackupAt INTEGER, backupReminderDismissedAt INTEGER,
    feePromptDismissedAt INTEGER`,
  balance_snapshots: `rowId INTEGER, id TEXT NOT NULL, accountId TEXT NOT NULL,
    countedAt INTEGER NOT NULL, expectedCentavos INTEGER,
    countedCentavos INTEGER NOT NULL, updatedAt INTEGER NOT NULL, walletId TEXT`,
  fee_rules: `id TEXT NOT NULL, walletId TEXT NOT NULL, txType TEXT NOT NULL,
    mode TEXT NOT NULL, basisPoints INTEGER, minFeeCentavos INTEGER,
    flatFeeCentavos INTEGER, tiersJson TEXT, stepAmountCentavos INTEGER,
    stepFeeCentavos INTEGER, feeHandling TEXT NOT NULL,
    updatedAt INTEGER NOT NULL`,
  field_settings: `field TEXT NOT NULL, visible INTEGER NOT NULL,
    required INTEGER NOT NULL, updatedAt INTEGER NOT NULL`,
  transaction_draft: 'id INTEGER, draftJson TEXT NOT NULL',
  transactions: `rowId INTEGER, id TEXT NOT NULL, occurredAt INTEGER NOT NULL,
    walletId TEXT NOT NULL, walletNameSnapshot TEXT NOT NULL,
    txType TEXT NOT NULL, amountCentavos INTEGER NOT NULL,
    feeCentavos INTEGER NOT NULL, feeMode TEXT NOT NULL,
    feeHandling TEXT NOT NULL, providerChargeCentavos INTEGER, referenceNo TEXT,
    senderNo TEXT, recipientNo TEXT, customerName TEXT, notes TEXT,
    status TEXT NOT NULL, settledAt INTEGER, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, searchText TEXT NOT NULL`,
  transfers: `rowId INTEGER, id TEXT NOT NULL, occurredAt INTEGER NOT NULL,
    fromAccountId TEXT, toAccountId TEXT, amountCentavos INTEGER NOT NULL,
    costCentavos INTEGER NOT NULL, notes TEXT, createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL, fromWalletId TEXT, toWalletId TEXT`,
  undo_point: 'id INTEGER, fileName TEXT NOT NULL, restoredAt INTEGER NOT NULL',
  wallets: `id TEXT NOT NULL, name TEXT NOT NULL, nameKey TEXT NOT NULL,
    active INTEGER NOT NULL, sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL`,
};

const COLUMNS_BY_INDEX = {
  balance_snapshots_account: 'accountId, countedAt',
  balance_snapshots_counted_at: 'countedAt',
  transactions_occurred_at: 'occurredAt',
  transactions_recipient_no: 'recipientNo',
  transactions_reference_no: 'referenceNo',
  transactions_search:
    'occurredAt, rowId, searchText, amountCentavos, status, feeCentavos, txType, walletId',
  transactions_sender_no: 'senderNo',
  transactions_settlement:
    'settledAt, feeCentavos, amountCentavos, txType, feeHandling',
  transactions_totals:
    'occurredAt, feeCentavos, amountCentavos, providerChargeCentavos, txType, feeHandling, walletId',
  transfers_occurred_at: 'occurredAt',
};

async function querySchema<Row>(sql: string, params: string[] = []) {
  const {database} = await createTestLedger();
  return database.runRead(session => session.selectRows<Row>(sql, params));
}

it('the schema has exactly the expected tables, all STRICT', async () => {
  const tables = await querySchema(
    `SELECT name, strict FROM pragma_table_list
     WHERE name NOT LIKE 'sqlite%' ORDER BY name`,
  );

  expect(tables).toEqual(
    Object.keys(COLUMNS_BY_TABLE).map(name => ({name, strict: 1})),
  );
});

it.each(Object.entries(COLUMNS_BY_TABLE))(
  'table %s has exactly the expected columns',
  async (tableName, expectedColumns) => {
    const columns = await querySchema<{definition: string}>(
      `SELECT name || ' ' || type || iif([notnull], ' NOT NULL', '') AS definition
       FROM pragma_table_xinfo(?)`,
      [tableName],
    );

    expect(columns.map(({definition}) => definition)).toEqual(
      expectedColumns.split(/,\s+/),
    );
  },
);

it('the schema has exactly the expected indexes', async () => {
  const indexes = await querySchema<{name: string; columns: string}>(
    `SELECT entry.name, group_concat(info.name, ', ' ORDER BY seqno) AS columns
     FROM sqlite_schema AS entry, pragma_index_info(entry.name) AS info
     WHERE entry.type = 'index' AND entry.sql IS NOT NULL
     GROUP BY entry.name`,
  );

  expect(
    Object.fromEntries(indexes.map(({name, columns}) => [name, columns])),
  ).toEqual(COLUMNS_BY_INDEX);
});

it.each<[string, Partial<Transaction>, string]>([
  ['an unknown wallet', {walletId: 'absent'}, 'FOREIGN KEY'],
  ['a zero amount', {amountCentavos: 0}, 'CHECK'],
  ['an amount above the limit', {amountCentavos: 1_000_000_001}, 'CHECK'],
  ['a fractional centavo', {amountCentavos: 100.5}, 'cannot store REAL'],
  ['a negative fee', {feeCentavos: -1}, 'CHECK'],
  ['a deducted Load fee', {txType: 'LOAD', feeHandling: 'DEDUCTED'}, 'CHECK'],
  [
    'a deducted fee equal to the amount',
    {amountCentavos: 500, feeCentavos: 500, feeHandling: 'DEDUCTED'},
    'CHECK',
  ],
  ['an empty reference', {referenceNo: ''}, 'CHECK'],
  ['an unnormalized number', {senderNo: '+639171234567'}, 'CHECK'],
])('table transactions rejects %s', async (_title, overrides, message) => {
  const ledger = await createTestLedger();

  await expect(ledger.addTransactions(overrides)).rejects.toThrow(message);
});
