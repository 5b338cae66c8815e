import type {TimeRange} from './period';

export interface PeriodFees extends TimeRange {
  feeCentavos: number;
}

export interface Totals {
  transactionCount: number;
  /** Voided transactions are in neither money total. */
  amountCentavos: number;
  feeCentavos: number;
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const totals = {transactionCount: 0, amountCentavos: 0, feeCentavos: 0};
  for (const part of parts) {
    totals.transactionCount += part.transactionCount;
    totals.amountCentavos += part.amountCentavos;
    totals.feeCentavos += part.feeCentavos;
  }
  return totals;
}

/** Returns 0 if `periodFees` has no entry for `period`. */
export function getPeriodFee(
  periodFees: readonly PeriodFees[],
  period: TimeRange,
): number {
  return (
    periodFees.find(({startMs}) => startMs === period.startMs)?.feeCentavos ?? 0
  );
}
