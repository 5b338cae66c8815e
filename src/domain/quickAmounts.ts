import {CENTAVOS_PER_PESO} from './money';
import {getPeriodRange, type TimeRange} from './period';
import type {TxType} from './transaction';

export const QUICK_AMOUNT_COUNT = 5;
const HISTORY_DAY_COUNT = 30;

// Most common first, because the list is truncated.
const DEFAULT_PESOS: Record<TxType, number[]> = {
  CASH_IN: [500, 1_000, 100, 200, 300],
  CASH_OUT: [500, 1_000, 200, 300, 2_000],
  LOAD: [50, 100, 99, 20, 30],
  BILLS: [500, 1_000, 1_500, 2_000, 300],
};

/** Excludes today, so the quick amounts keep their positions all day. */
export function getQuickAmountRange(today: TimeRange): TimeRange {
  const {startMs} = getPeriodRange('day', today.startMs, -HISTORY_DAY_COUNT);
  return {startMs, endMs: today.startMs};
}

/** Pads `frequentCentavos` with defaults and sorts the result ascending. */
export function selectQuickAmounts(
  txType: TxType,
  frequentCentavos: readonly number[],
): number[] {
  const defaults = DEFAULT_PESOS[txType].map(
    pesos => pesos * CENTAVOS_PER_PESO,
  );
  return [...new Set([...frequentCentavos, ...defaults])]
    .slice(0, QUICK_AMOUNT_COUNT)
    .sort((left, right) => left - right);
}
