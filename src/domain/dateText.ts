import dayjs from 'dayjs';

import {containsInstant, getPeriodRange, type TimeRange} from './period';

/** "4:12 PM" */
export function formatTimeOfDay(instantMs: number): string {
  return dayjs(instantMs).format('h:mm A');
}

/** "Jan 9, 2027, 4:12 PM" */
export function formatTimestamp(instantMs: number): string {
  return dayjs(instantMs).format('MMM D, YYYY, h:mm A');
}

/** "January 2027" */
export function formatMonthAndYear(instantMs: number): string {
  return dayjs(instantMs).format('MMMM YYYY');
}

/** "Jan 4", or "Dec 23, 2026" outside the year of `today`. */
export function formatShortDate(instantMs: number, today: TimeRange): string {
  const date = dayjs(instantMs);
  const isCurrentYear = date.year() === dayjs(today.startMs).year();
  return date.format(isCurrentYear ? 'MMM D' : 'MMM D, YYYY');
}

/** "Today", "Yesterday", or null for any other day. */
export function getRelativeDayName(
  instantMs: number,
  today: TimeRange,
): string | null {
  if (containsInstant(today, instantMs)) {
    return 'Today';
  }
  const yesterday = getPeriodRange('day', today.startMs, -1);
  return containsInstant(yesterday, instantMs) ? 'Yesterday' : null;
}

/** "Today", "Yesterday" or "Mon, Jan 4". */
export function formatDayLabel(instantMs: number, today: TimeRange): string {
  return (
    getRelativeDayName(instantMs, today) ??
    `${dayjs(instantMs).format('ddd')}, ${formatShortDate(instantMs, today)}`
  );
}

/** "Today", "Yesterday" or "Jan 4". */
export function formatShortDay(instantMs: number, today: TimeRange): string {
  return (
    getRelativeDayName(instantMs, today) ?? formatShortDate(instantMs, today)
  );
}

/** "Yesterday, 9:05 PM" or "Jan 6, 8:40 PM". */
export function formatDayAndTime(instantMs: number, today: TimeRange): string {
  return `${formatShortDay(instantMs, today)}, ${formatTimeOfDay(instantMs)}`;
}

/** `formatDayAndTime` inside a sentence: "Last counted yesterday, 9:05 PM". */
export function formatInlineDayAndTime(
  instantMs: number,
  today: TimeRange,
): string {
  return formatDayAndTime(instantMs, today).replace(
    /^(Today|Yesterday)/,
    dayName => dayName.toLowerCase(),
  );
}

/** "Jan 4" for one day, otherwise "Jan 4 – Jan 9". */
export function formatDayRange(range: TimeRange, today: TimeRange): string {
  const firstDay = formatShortDate(range.startMs, today);
  const lastDay = formatShortDate(range.endMs - 1, today);
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}
