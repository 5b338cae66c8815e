import type {TimeRange} from '../domain/period';
import type {Transfer} from '../domain/transfer';
import type {SqlSession} from './connection';
import {upsertRows} from './statements';

export const TRANSFERS_TABLE = {
  name: 'transfers',
  columns: [
    'id',
    'occurredAt',
    'fromAccountId',
    'toAccountId',
    'amountCentavos',
    'costCentavos',
    'notes',
    'createdAt',
    'updatedAt',
  ],
} as const;

/** Inserts or updates by id. */
export function saveTransfers(
  session: SqlSession,
  transfers: readonly Transfer[],
): Promise<void> {
  return upsertRows(session, TRANSFERS_TABLE, 'id', transfers);
}

export async function sumTransferCosts(
  session: SqlSession,
  range: TimeRange,
): Promise<number> {
  const {costCentavos} = await session.getRow<{costCentavos: number}>(
    `SELECT coalesce(sum(costCentavos), 0) AS costCentavos
     FROM transfers WHERE occurredAt >= ? AND occurredAt < ?`,
    [range.startMs, range.endMs],
  );
  return costCentavos;
}
