import {
  formatDayAndTime,
  formatDayLabel,
  formatDayRange,
  formatInlineDayAndTime,
  formatMonthAndYear,
  formatTimestamp,
} from './dateText';

function parseManilaTime(localTime: string): number {
  return Date.parse(`${localTime}+08:00`);
}

const today = {
  startMs: parseManilaTime('2026-03-01T00:00'),
  endMs: parseManilaTime('2026-03-02T00:00'),
};

it.each([
  ['2026-03-01T00:00:00', 'Today'],
  ['2026-03-01T07:30:00', 'Today'],
  ['2026-03-01T23:59:30', 'Today'],
  ['2026-02-28T23:59:59', 'Yesterday'],
  ['2026-02-27T23:59:59', 'Fri, Feb 27'],
  ['2026-03-02T00:00:00', 'Mon, Mar 2'],
  ['2025-12-23T12:00:00', 'Tue, Dec 23, 2025'],
])('formatDayLabel labels %s "%s" on 1 March 2026', (localTime, expected) => {
  expect(formatDayLabel(parseManilaTime(localTime), today)).toBe(expected);
});

it.each([
  ['2026-02-28T21:05', 'Yesterday, 9:05 PM'],
  ['2026-01-06T00:10', 'Jan 6, 12:10 AM'],
])('formatDayAndTime formats %s as "%s"', (localTime, expected) => {
  expect(formatDayAndTime(parseManilaTime(localTime), today)).toBe(expected);
});

it.each([
  ['2026-03-01T12:00', 'today, 12:00 PM'],
  ['2026-01-06T20:40', 'Jan 6, 8:40 PM'],
])('formatInlineDayAndTime formats %s as "%s"', (localTime, expected) => {
  const instantMs = parseManilaTime(localTime);

  expect(formatInlineDayAndTime(instantMs, today)).toBe(expected);
});

it.each([
  ['2026-03-01T00:00', 'Mar 1'],
  ['2026-02-24T00:00', 'Feb 24 – Mar 1'],
])('formatDayRange formats %s through today as "%s"', (start, expected) => {
  const range = {startMs: parseManilaTime(start), endMs: today.endMs};

  expect(formatDayRange(range, today)).toBe(expected);
});

describe('an instant that is still February in UTC', () => {
  const instantMs = parseManilaTime('2026-03-01T07:30');

  it('has the local date in formatTimestamp', () => {
    expect(formatTimestamp(instantMs)).toBe('Mar 1, 2026, 7:30 AM');
  });

  it('has the local month in formatMonthAndYear', () => {
    expect(formatMonthAndYear(instantMs)).toBe('March 2026');
  });
});
