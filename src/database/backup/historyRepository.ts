import type {
  HistoryRecords,
  HistorySection,
  HistorySummary,
} from '../../domain/backup';
import type {SqlSession} from '../connection';
import {
  BATCH_ROW_COUNT,
  type HistoryTable,
  type HistoryTables,
  LEDGER_TABLES,
} from './historyTables';

export async function countRows(
  session: SqlSession,
  table: HistoryTable,
): Promise<number> {
  const {rowCount} = await session.getRow<{rowCount: number}>(
    `SELECT count(*) AS rowCount FROM ${table.name}`,
  );
  return rowCount;
}

export async function summarizeHistory(
  session: SqlSession,
  tables: HistoryTables = LEDGER_TABLES,
): Promise<HistorySummary> {
  const {name} = tables.transactions;
  return {
    recordCounts: {
      transactions: await countRows(session, tables.transactions),
      transfers: await countRows(session, tables.transfers),
      balanceSnapshots: await countRows(session, tables.balanceSnapshots),
    },
    // SQLite uses an index for min or max only if the query has one of them.
    transactionRange: await session.findRow(
      `SELECT startMs, endMs
       FROM (SELECT min(occurredAt) AS startMs FROM ${name}),
         (SELECT max(occurredAt) + 1 AS endMs FROM ${name})
       WHERE startMs IS NOT NULL`,
    ),
  };
}

export interface HistoryPage<Section extends HistorySection> {
  /** In insertion order. */
  records: HistoryRecords[Section][];
  /** Null if the page is not full. */
  nextCursor: number | null;
}

/** `cursor` is the last `rowId` of the previous page, or 0 for the first. */
export async function listHistoryPage<Section extends HistorySection>(
  session: SqlSession,
  section: Section,
  cursor: number,
): Promise<HistoryPage<Section>> {
  const {name, columns} = LEDGER_TABLES[section];
  // searchText is derived from the other columns.
  const fields = columns.filter(column => column !== 'searchText');
  const rows = await session.selectRows<{rowId: number}>(
    `SELECT rowId, ${fields.join(', ')} FROM ${name}
     WHERE rowId > ? ORDER BY rowId LIMIT ?`,
    [cursor, BATCH_ROW_COUNT],
  );
  return {
    records: rows.map(
      ({rowId: _rowId, ...record}) => record as HistoryRecords[Section],
    ),
    nextCursor: rows[BATCH_ROW_COUNT - 1]?.rowId ?? null,
  };
}
