import {useState} from 'react';

import {useToday} from '../../context/TodayProvider';
import {isInChart} from '../../domain/earnings';
import {
  containsInstant,
  getPeriodRange,
  type PeriodUnit,
} from '../../domain/period';

/** A null instant means today, so it advances at midnight. */
interface SelectionState {
  unit: PeriodUnit;
  selectedMs: number | null;
  chartEndMs: number | null;
}

export type PeriodSelection = ReturnType<typeof usePeriodSelection>;

export function usePeriodSelection() {
  const todayMs = useToday().startMs;
  const [state, setState] = useState<SelectionState>({
    unit: 'day',
    selectedMs: null,
    chartEndMs: null,
  });
  const selectedMs = state.selectedMs ?? todayMs;
  const chartEndMs = state.chartEndMs ?? todayMs;
  const period = getPeriodRange(state.unit, selectedMs);

  /** The chart moves only if it does not contain the selected period. */
  function getNextChartEnd(unit: PeriodUnit, instantMs: number) {
    if (unit === state.unit && isInChart(unit, chartEndMs, instantMs)) {
      return state.chartEndMs;
    }
    return isInChart(unit, todayMs, instantMs) ? null : instantMs;
  }

  function selectPeriod(unit: PeriodUnit, instantMs: number) {
    const isCurrent = containsInstant(getPeriodRange(unit, instantMs), todayMs);
    setState({
      unit,
      selectedMs: isCurrent ? null : instantMs,
      chartEndMs: getNextChartEnd(unit, instantMs),
    });
  }

  return {
    unit: state.unit,
    period,
    isCurrentPeriod: containsInstant(period, todayMs),
    chartEndMs,
    selectInstant: (instantMs: number) => selectPeriod(state.unit, instantMs),
    selectUnit: (unit: PeriodUnit) => selectPeriod(unit, selectedMs),
  };
}
