import type {SqlValue} from '../../adapters/DeviceAdapters';
import type {HistorySection} from '../../domain/backup';
import type {SqlSession} from '../connection';
import {insertRows} from '../statements';
import {STAGING_TABLES} from './historyTables';

export type StagedRow = Record<string, SqlValue> & {id: string};

/** `index` is the record's position in its section, which is `rowId` - 1. */
export interface StagedValue {
  index: number;
  field: string;
  value: string;
}

export async function dropStagingTables(session: SqlSession): Promise<void> {
  for (const {name} of Object.values(STAGING_TABLES)) {
    await session.executeStatement(`DROP TABLE IF EXISTS ${name}`);
  }
}

/** They are not TEMP tables, because those are in memory on the phone. */
export async function createStagingTables(session: SqlSession): Promise<void> {
  await dropStagingTables(session);
  for (const {name, columns} of Object.values(STAGING_TABLES)) {
    await session.executeStatement(
      `CREATE TABLE ${name} (
         rowId INTEGER PRIMARY KEY,
         ${columns.map(column => `${column} ANY`).join(', ')},
         UNIQUE (id)
       ) STRICT`,
    );
  }
}

/**
 * Appends `rows` after the `stagedRowCount` rows of the section. Returns the
 * first id that was staged already, or null if every row was appended.
 */
export async function appendStagedRows(
  session: SqlSession,
  section: HistorySection,
  rows: readonly StagedRow[],
  stagedRowCount: number,
): Promise<StagedValue | null> {
  const table = STAGING_TABLES[section];
  await insertRows(session, table, rows, 'ON CONFLICT (id) DO NOTHING');
  const appendedRows = await session.selectRows<{id: string}>(
    `SELECT id FROM ${table.name} WHERE rowId > ? ORDER BY rowId`,
    [stagedRowCount],
  );
  for (const [offset, {id}] of rows.entries()) {
    if (id !== appendedRows[offset]?.id) {
      return {index: stagedRowCount + offset, field: 'id', value: id};
    }
  }
  return null;
}

/** The first staged account id that is neither null nor in `accountIds`. */
export async function findUnknownAccount(
  session: SqlSession,
  section: HistorySection,
  accountIds: readonly string[],
): Promise<StagedValue | null> {
  const {name, accountColumns} = STAGING_TABLES[section];
  for (const field of accountColumns) {
    const row = await session.findRow<{rowId: number; value: string}>(
      `SELECT rowId, ${field} AS value FROM ${name}
       WHERE ${field} NOT IN (SELECT value FROM json_each(?))
       ORDER BY rowId LIMIT 1`,
      [JSON.stringify(accountIds)],
    );
    if (row) {
      return {index: row.rowId - 1, field, value: row.value};
    }
  }
  return null;
}

export interface UnstagedCounts {
  transactionCount: number;
  /** The part of `transactionCount` that was created after `createdAfterMs`. */
  laterTransactionCount: number;
}

/** Counts the transactions that a Replace with the staged backup removes. */
export function countUnstagedTransactions(
  session: SqlSession,
  createdAfterMs: number,
): Promise<UnstagedCounts> {
  return session.getRow(
    `SELECT count(*) AS transactionCount,
       count(*) FILTER (WHERE createdAt > ?) AS laterTransactionCount
     FROM transactions
     WHERE id NOT IN (SELECT id FROM ${STAGING_TABLES.transactions.name})`,
    [createdAfterMs],
  );
}
