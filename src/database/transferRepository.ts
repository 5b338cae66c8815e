import type {TimeRange} from '../domain/period';
import type {Transfer} from '../domain/transfer';
import type {SqlSession} from './connection';
import {
  buildPage,
  FIRST_PAGE_CURSOR,
  type Page,
  PAGE_SIZE,
  type PageCursor,
} from './paging';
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

export async function deleteTransfer(
  session: SqlSession,
  transferId: string,
): Promise<void> {
  await session.executeStatement('DELETE FROM transfers WHERE id = ?', [
    transferId,
  ]);
}

export async function listTransferPage(
  session: SqlSession,
  cursor: PageCursor | null,
): Promise<Page<Transfer>> {
  const {occurredAt, rowId} = cursor ?? FIRST_PAGE_CURSOR;
  const rows = await session.selectRows<Transfer & PageCursor>(
    `SELECT rowId, ${TRANSFERS_TABLE.columns.join(', ')} FROM transfers
     WHERE (occurredAt, rowId) < (?, ?)
     ORDER BY occurredAt DESC, rowId DESC
     LIMIT ?`,
    [occurredAt, rowId, PAGE_SIZE],
  );
  return buildPage(rows);
}
