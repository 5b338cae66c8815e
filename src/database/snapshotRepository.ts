import type {BalanceSnapshot} from '../domain/balance';
import type {CountSummary} from '../domain/count';
import {ALL_TIME} from '../domain/period';
import type {SqlSession} from './connection';
import {
  buildPage,
  FIRST_PAGE_CURSOR,
  type Page,
  type PageCursor,
} from './paging';
import {insertRows} from './statements';

// Smaller than other pages, because each listed count is then recalculated.
const COUNT_PAGE_SIZE = 20;

type CountKey = Pick<CountSummary, 'id' | 'occurredAt'>;

export const SNAPSHOTS_TABLE = {
  name: 'balance_snapshots',
  columns: [
    'id',
    'accountId',
    'countedAt',
    'expectedCentavos',
    'countedCentavos',
    'updatedAt',
  ],
} as const;

const SNAPSHOT_COLUMNS = SNAPSHOTS_TABLE.columns.join(', ');

export function insertSnapshots(
  session: SqlSession,
  snapshots: readonly BalanceSnapshot[],
): Promise<void> {
  return insertRows(session, SNAPSHOTS_TABLE, snapshots);
}

/** The account's latest count that is earlier than `beforeMs`. */
export function findLatestSnapshot(
  session: SqlSession,
  accountId: string,
  beforeMs = ALL_TIME.endMs,
): Promise<BalanceSnapshot | null> {
  return session.findRow(
    `SELECT ${SNAPSHOT_COLUMNS} FROM balance_snapshots
     WHERE accountId = ? AND countedAt < ?
     ORDER BY countedAt DESC, rowId DESC
     LIMIT 1`,
    [accountId, beforeMs],
  );
}

/** The time of the latest count of any account that is earlier than `beforeMs`. */
export async function findLatestCountedAt(
  session: SqlSession,
  beforeMs = ALL_TIME.endMs,
): Promise<number | null> {
  const {countedAt} = await session.getRow<{countedAt: number | null}>(
    'SELECT max(countedAt) AS countedAt FROM balance_snapshots WHERE countedAt < ?',
    [beforeMs],
  );
  return countedAt;
}

export function listSnapshots(
  session: SqlSession,
  countedAt: number,
): Promise<BalanceSnapshot[]> {
  return session.selectRows(
    `SELECT ${SNAPSHOT_COLUMNS} FROM balance_snapshots
     WHERE countedAt = ? ORDER BY rowId`,
    [countedAt],
  );
}

export async function deleteSnapshots(
  session: SqlSession,
  countedAt: number,
): Promise<void> {
  await session.executeStatement(
    'DELETE FROM balance_snapshots WHERE countedAt = ?',
    [countedAt],
  );
}

export async function listCountPage(
  session: SqlSession,
  cursor: PageCursor | null,
): Promise<Page<CountKey>> {
  const rows = await session.selectRows<CountKey & PageCursor>(
    `SELECT min(rowId) AS rowId, min(id) AS id, countedAt AS occurredAt
     FROM balance_snapshots WHERE countedAt < ?
     GROUP BY countedAt
     ORDER BY countedAt DESC
     LIMIT ?`,
    [(cursor ?? FIRST_PAGE_CURSOR).occurredAt, COUNT_PAGE_SIZE],
  );
  return buildPage(rows, COUNT_PAGE_SIZE);
}
