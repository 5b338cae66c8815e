import dayjs from 'dayjs';

/** Half-open: `endMs` is exclusive, so 23:59:30 is inside its day. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export type PeriodUnit = 'day' | 'month';

const MAX_DATE_MS = 8.64e15;
export const ALL_TIME: TimeRange = {startMs: -MAX_DATE_MS, endMs: MAX_DATE_MS};

/** The local day or month that is `offset` periods after that of `instantMs`. */
export function getPeriodRange(
  unit: PeriodUnit,
  instantMs: number,
  offset = 0,
): TimeRange {
  const origin = dayjs(instantMs).startOf(unit);
  // startOf is repeated because origin is 01:00 where DST skips midnight.
  const getBoundary = (periodCount: number) =>
    origin.add(periodCount, unit).startOf(unit).valueOf();
  return {startMs: getBoundary(offset), endMs: getBoundary(offset + 1)};
}

/** `periodCount` ascending periods, the last of which contains `instantMs`. */
export function listPeriodRanges(
  unit: PeriodUnit,
  instantMs: number,
  periodCount: number,
): TimeRange[] {
  return Array.from({length: periodCount}, (_, index) =>
    getPeriodRange(unit, instantMs, index - periodCount + 1),
  );
}

export function listDaysOfMonth(instantMs: number): TimeRange[] {
  const {endMs} = getPeriodRange('month', instantMs);
  return listPeriodRanges('day', endMs - 1, dayjs(instantMs).daysInMonth());
}

export function listMonthsOfYear(instantMs: number): TimeRange[] {
  return listPeriodRanges(
    'month',
    dayjs(instantMs).endOf('year').valueOf(),
    12,
  );
}

export function containsInstant(range: TimeRange, instantMs: number): boolean {
  return instantMs >= range.startMs && instantMs < range.endMs;
}

const FUTURE_TOLERANCE_MS = 5 * 60_000;

/** Returns the user-facing error for a date that the user picked, if any. */
export function validatePickedDate(
  instantMs: number,
  nowMs: number,
): string | undefined {
  return instantMs > nowMs + FUTURE_TOLERANCE_MS
    ? 'The date and time cannot be in the future'
    : undefined;
}
