import type {Earnings, EarningsGroup} from '../domain/earnings';
import {getPeriodRange, type PeriodUnit} from '../domain/period';
import {sumTotals} from '../domain/totals';
import type {SqlSession} from './connection';
import {getRangeTotals} from './totalsRepository';
import {sumTransferCosts} from './transferRepository';

/** The earnings of the day or month that contains `instantMs`. */
export async function getEarnings(
  session: SqlSession,
  unit: PeriodUnit,
  instantMs: number,
): Promise<Earnings> {
  const range = getPeriodRange(unit, instantMs);
  const groups = await session.selectRows<
    EarningsGroup & {providerChargeCentavos: number}
  >(
    `SELECT walletId, txType, count(*) AS transactionCount,
       sum(amountCentavos) AS amountCentavos, sum(feeCentavos) AS feeCentavos,
       coalesce(sum(providerChargeCentavos), 0) AS providerChargeCentavos
     FROM transactions INDEXED BY transactions_totals
     WHERE status = 'ACTIVE' AND occurredAt >= ? AND occurredAt < ?
     GROUP BY walletId, txType`,
    [range.startMs, range.endMs],
  );
  const previousTotals = await getRangeTotals(
    session,
    getPeriodRange(unit, instantMs, -1),
  );
  return {
    totals: sumTotals(groups),
    groups,
    previousFeeCentavos: previousTotals.feeCentavos,
    providerChargeCentavos: groups.reduce(
      (sum, group) => sum + group.providerChargeCentavos,
      0,
    ),
    transferCostCentavos: await sumTransferCosts(session, range),
  };
}
