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
  // The device clock can move back to before the selection.
  const selectedMs = Math.min(state.selectedMs ?? todayMs, todayMs);
  const period = getPeriodRange(state.unit, selectedMs);
  const chartEndMs = getChartEnd();

  /** The chart moves only if it does not contain the selected period. */
  function getChartEnd() {
    if (isInChart(state.unit, state.chartEndMs ?? todayMs, selectedMs)) {
      return state.chartEndMs;
    }
    return isInChart(state.unit, todayMs, selectedMs) ? null : selectedMs;
  }

  function selectPeriod(unit: PeriodUnit, instantMs: number) {
    const isCurrent = containsInstant(getPeriodRange(unit, instantMs), todayMs);
    setState({
      unit,
      selectedMs: isCurrent ? null : instantMs,
      chartEndMs: unit === state.unit ? chartEndMs : null,
    });
  }

  return {
    unit: state.unit,
    period,
    isCurrentPeriod: containsInstant(period, todayMs),
    chartEndMs: chartEndMs ?? todayMs,
    selectInstant: (instantMs: number) => selectPeriod(state.unit, instantMs),
    selectUnit: (unit: PeriodUnit) => selectPeriod(unit, selectedMs),
  };
}
