import type {BalanceSnapshot} from '../domain/balance';
import type {SqlSession} from './connection';
import {insertRows} from './statements';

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

export function findLatestSnapshot(
  session: SqlSession,
  accountId: string,
): Promise<BalanceSnapshot | null> {
  return session.findRow(
    `SELECT ${SNAPSHOT_COLUMNS} FROM balance_snapshots
     WHERE accountId = ? ORDER BY countedAt DESC, rowId DESC LIMIT 1`,
    [accountId],
  );
}
