import {
  formatDayLabel,
  formatMonthAndYear,
  formatShortDate,
  getRelativeDayName,
} from './dateText';
import {formatCentavos} from './money';
import type {PeriodUnit, TimeRange} from './period';

/** "Today, Jan 9", "Mon, Jan 4" or "January 2027". */
export function formatPeriodTitle(
  unit: PeriodUnit,
  instantMs: number,
  today: TimeRange,
): string {
  if (unit === 'month') {
    return formatMonthAndYear(instantMs);
  }
  const dayName = getRelativeDayName(instantMs, today);
  return dayName
    ? `${dayName}, ${formatShortDate(instantMs, today)}`
    : formatDayLabel(instantMs, today);
}

/** `differenceCentavos` is this period's fees minus the previous period's. */
export function describeFeeDifference(
  differenceCentavos: number,
  unit: PeriodUnit,
  isCurrentPeriod: boolean,
): string {
  const relativeName = unit === 'day' ? 'yesterday' : 'last month';
  const previousName = isCurrentPeriod ? relativeName : `the ${unit} before`;
  if (differenceCentavos === 0) {
    return `same as ${previousName}`;
  }
  const direction = differenceCentavos > 0 ? 'more' : 'less';
  return `${formatCentavos(Math.abs(differenceCentavos))} ${direction} than ${previousName}`;
}
