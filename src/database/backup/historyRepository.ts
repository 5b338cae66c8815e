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

/**
 * The next records in insertion order, after the one whose id is `previousId`.
 * A null `previousId` returns the first page.
 */
export function listHistoryPage<Section extends HistorySection>(
  session: SqlSession,
  section: Section,
  previousId: string | null,
): Promise<HistoryRecords[Section][]> {
  const {name, columns} = LEDGER_TABLES[section];
  // searchText is derived from the other columns.
  const fields = columns.filter(column => column !== 'searchText');
  return session.selectRows(
    `SELECT ${fields.join(', ')} FROM ${name}
     WHERE rowId > coalesce((SELECT rowId FROM ${name} WHERE id = ?), 0)
     ORDER BY rowId LIMIT ?`,
    [previousId, BATCH_ROW_COUNT],
  );
}
