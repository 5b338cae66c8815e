import type {TimeRange} from '../domain/period';
import type {PeriodFees, Totals} from '../domain/totals';
import type {SqlSession} from './connection';

/** The totals of the ACTIVE transactions in `range`. */
export function getRangeTotals(
  session: SqlSession,
  range: TimeRange,
): Promise<Totals> {
  return session.getRow(
    `SELECT count(*) AS transactionCount,
       coalesce(sum(amountCentavos), 0) AS amountCentavos,
       coalesce(sum(feeCentavos), 0) AS feeCentavos
     FROM transactions INDEXED BY transactions_totals
     WHERE status = 'ACTIVE' AND occurredAt >= ? AND occurredAt < ?`,
    [range.startMs, range.endMs],
  );
}

/** The fees of the ACTIVE transactions in each range, in the order given. */
export function listPeriodFees(
  session: SqlSession,
  ranges: readonly TimeRange[],
): Promise<PeriodFees[]> {
  return session.selectRows(
    `WITH ranges AS (
       SELECT key, value ->> 'startMs' AS startMs, value ->> 'endMs' AS endMs
       FROM json_each(?)
     )
     SELECT startMs, endMs, (
       SELECT coalesce(sum(feeCentavos), 0)
       FROM transactions INDEXED BY transactions_totals
       WHERE status = 'ACTIVE' AND occurredAt >= startMs AND occurredAt < endMs
     ) AS feeCentavos
     FROM ranges ORDER BY key`,
    [JSON.stringify(ranges)],
  );
}
