import {CENTAVOS_PER_PESO} from './money';
import {
  getPeriodRange,
  listPeriodRanges,
  type PeriodUnit,
  type TimeRange,
} from './period';
import type {Totals} from './totals';
import type {TxType} from './transaction';

const CHART_PERIOD_COUNTS: Record<PeriodUnit, number> = {
  day: 14,
  month: 12,
};

export interface EarningsGroup extends Totals {
  walletId: string;
  txType: TxType;
}

export interface Earnings {
  totals: Totals;
  /** One for each combination of wallet and type that has a transaction. */
  groups: EarningsGroup[];
  previousFeeCentavos: number;
  providerChargeCentavos: number;
  transferCostCentavos: number;
}

/** The chart's periods, the last of which contains `chartEndMs`. */
export function listChartPeriods(
  unit: PeriodUnit,
  chartEndMs: number,
): TimeRange[] {
  return listPeriodRanges(unit, chartEndMs, CHART_PERIOD_COUNTS[unit]);
}

export function isInChart(
  unit: PeriodUnit,
  chartEndMs: number,
  instantMs: number,
): boolean {
  const firstPeriod = getPeriodRange(
    unit,
    chartEndMs,
    1 - CHART_PERIOD_COUNTS[unit],
  );
  return (
    instantMs >= firstPeriod.startMs &&
    instantMs < getPeriodRange(unit, chartEndMs).endMs
  );
}

// Each value and its half have at most two significant digits.
const AXIS_MULTIPLES = [1, 2, 3, 4, 5, 6, 8];

/** The smallest round value, from ₱10, that is at least `maxCentavos`. */
export function calculateAxisMax(maxCentavos: number): number {
  for (let scale = 10 * CENTAVOS_PER_PESO; ; scale *= 10) {
    const multiple = AXIS_MULTIPLES.find(value => value * scale >= maxCentavos);
    if (multiple) {
      return multiple * scale;
    }
  }
}
