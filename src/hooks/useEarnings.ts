import {getEarnings} from '../database/earningsRepository';
import {listPeriodFees} from '../database/totalsRepository';
import {listChartPeriods} from '../domain/earnings';
import type {PeriodUnit, TimeRange} from '../domain/period';
import {useRecordsQuery} from './databaseHooks';

/** The data repeats `unit`, because it stays visible while the next key loads. */
export function useEarningsReport(
  unit: PeriodUnit,
  period: TimeRange,
  chartEndMs: number,
) {
  return useRecordsQuery(
    ['earnings', unit, period, chartEndMs],
    async session => ({
      unit,
      earnings: await getEarnings(session, unit, period.startMs),
      chartFees: await listPeriodFees(
        session,
        listChartPeriods(unit, chartEndMs),
      ),
    }),
    {keepsPreviousData: true},
  );
}

export function usePeriodFees(ranges: readonly TimeRange[]) {
  return useRecordsQuery(['periodFees', ranges], session =>
    listPeriodFees(session, ranges),
  );
}
