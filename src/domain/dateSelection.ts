import {formatDayRange} from './dateText';
import {ALL_TIME, getPeriodRange, type TimeRange} from './period';

export const DATE_PRESETS = [
  'ALL',
  'TODAY',
  'YESTERDAY',
  'THIS_MONTH',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** A preset is resolved on each use, so "Today" advances at midnight. */
export type DateSelection =
  {kind: DatePreset} | {kind: 'CUSTOM'; range: TimeRange};

const PRESET_LABELS: Record<DatePreset, string> = {
  ALL: 'All dates',
  TODAY: 'Today',
  YESTERDAY: 'Yesterday',
  THIS_MONTH: 'This month',
};

export function resolveDateSelection(
  selection: DateSelection,
  today: TimeRange,
): TimeRange {
  switch (selection.kind) {
    case 'ALL':
      return ALL_TIME;
    case 'TODAY':
      return today;
    case 'YESTERDAY':
      return getPeriodRange('day', today.startMs, -1);
    case 'THIS_MONTH':
      return getPeriodRange('month', today.startMs);
    case 'CUSTOM':
      return selection.range;
  }
}

export function formatDateSelection(
  selection: DateSelection,
  today: TimeRange,
): string {
  return selection.kind === 'CUSTOM'
    ? formatDayRange(selection.range, today)
    : PRESET_LABELS[selection.kind];
}
