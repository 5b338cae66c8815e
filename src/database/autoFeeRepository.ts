import type {DatedAmounts} from '../domain/balance';
import type {FeeRule} from '../domain/feeRule';
import type {TimeRange} from '../domain/period';
import type {SqlSession} from './connection';
import type {PageCursor} from './paging';

const BATCH_SIZE = 1_000;

export interface AutoFeeRow extends DatedAmounts, PageCursor {
  updatedAt: number;
}

/** The next batch, newest first, of the AUTO, ACTIVE transactions under `rule`. */
export function listAutoFeeRows(
  session: SqlSession,
  rule: FeeRule,
  range: TimeRange,
  cursor: PageCursor | null,
): Promise<AutoFeeRow[]> {
  const upperBound = cursor ?? {occurredAt: range.endMs, rowId: 0};
  return session.selectRows(
    `SELECT rowId, occurredAt, settledAt, walletId, txType, amountCentavos,
       feeCentavos, feeHandling, providerChargeCentavos, updatedAt
     FROM transactions INDEXED BY transactions_search
     WHERE occurredAt >= ? AND (occurredAt, rowId) < (?, ?)
       AND txType = ? AND walletId = ?
       AND status = 'ACTIVE' AND feeMode = 'AUTO'
     ORDER BY occurredAt DESC, rowId DESC
     LIMIT ?`,
    [
      range.startMs,
      upperBound.occurredAt,
      upperBound.rowId,
      rule.txType,
      rule.walletId,
      BATCH_SIZE,
    ],
  );
}

/** Stores `feeCentavos` and `updatedAt` of each row. */
export async function updateAutoFees(
  session: SqlSession,
  rows: readonly AutoFeeRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await session.executeStatement(
    `WITH changes (targetRowId, feeCentavos, updatedAt)
       AS (VALUES ${rows.map(() => '(?, ?, ?)').join(', ')})
     UPDATE transactions
     SET feeCentavos = changes.feeCentavos, updatedAt = changes.updatedAt
     FROM changes WHERE transactions.rowId = changes.targetRowId`,
    rows.flatMap(row => [row.rowId, row.feeCentavos, row.updatedAt]),
  );
}
