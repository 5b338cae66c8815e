import {setTimeZone} from '../../test/environment/clock';
import {
  containsInstant,
  getPeriodRange,
  listDaysOfMonth,
  listMonthsOfYear,
  listPeriodRanges,
  type TimeRange,
  validatePickedDate,
} from './period';

function parseRange(start: string, end: string): TimeRange {
  return {startMs: Date.parse(start), endMs: Date.parse(end)};
}

describe('getPeriodRange in Asia/Manila', () => {
  it.each(['00:00:00', '07:30:00', '23:59:30', '23:59:59.999'])(
    'assigns 1 March %s to 1 March',
    time => {
      expect(
        getPeriodRange('day', Date.parse(`2026-03-01T${time}+08:00`)),
      ).toEqual(parseRange('2026-03-01T00:00+08:00', '2026-03-02T00:00+08:00'));
    },
  );

  it('assigns 1 March 07:30 to March', () => {
    expect(
      getPeriodRange('month', Date.parse('2026-03-01T07:30+08:00')),
    ).toEqual(parseRange('2026-03-01T00:00+08:00', '2026-04-01T00:00+08:00'));
  });

  it.each([
    ['month', '2026-03-31', -1, '2026-02-01', '2026-03-01'],
    ['month', '2026-12-31', 1, '2027-01-01', '2027-02-01'],
    ['day', '2024-03-01', -1, '2024-02-29', '2024-03-01'],
  ] as const)(
    'offsets the %s of %s by %i',
    (unit, date, offset, start, end) => {
      expect(
        getPeriodRange(unit, Date.parse(`${date}T12:00+08:00`), offset),
      ).toEqual(parseRange(`${start}T00:00+08:00`, `${end}T00:00+08:00`));
    },
  );
});

describe('getPeriodRange with daylight saving', () => {
  it.each([
    {
      title: 'a 23-hour day',
      timeZone: 'America/New_York',
      unit: 'day',
      start: '2024-03-10T00:00-05:00',
      end: '2024-03-11T00:00-04:00',
    },
    {
      title: 'a 25-hour day',
      timeZone: 'America/New_York',
      unit: 'day',
      start: '2024-11-03T00:00-04:00',
      end: '2024-11-04T00:00-05:00',
    },
    {
      title: 'a day that skips midnight',
      timeZone: 'America/Santiago',
      unit: 'day',
      start: '2024-09-08T01:00-03:00',
      end: '2024-09-09T00:00-03:00',
    },
    {
      title: 'a day that repeats its last hour',
      timeZone: 'America/Santiago',
      unit: 'day',
      start: '2024-04-06T00:00-03:00',
      end: '2024-04-07T00:00-04:00',
    },
    {
      title: 'a day that repeats midnight',
      timeZone: 'America/Havana',
      unit: 'day',
      start: '2024-11-03T00:00-04:00',
      end: '2024-11-04T00:00-05:00',
    },
    {
      title: 'a month that skips its first midnight',
      timeZone: 'America/Asuncion',
      unit: 'month',
      start: '2023-10-01T01:00-03:00',
      end: '2023-11-01T00:00-03:00',
    },
  ] as const)('covers $title in $timeZone', ({timeZone, unit, start, end}) => {
    setTimeZone(timeZone);
    const expected = parseRange(start, end);

    expect(getPeriodRange(unit, expected.startMs)).toEqual(expected);
    expect(getPeriodRange(unit, expected.endMs - 1)).toEqual(expected);
  });
});

describe('listPeriodRanges', () => {
  it('ends with the period of instantMs', () => {
    expect(
      listPeriodRanges('month', Date.parse('2026-01-31T12:00+08:00'), 2),
    ).toEqual([
      parseRange('2025-12-01T00:00+08:00', '2026-01-01T00:00+08:00'),
      parseRange('2026-01-01T00:00+08:00', '2026-02-01T00:00+08:00'),
    ]);
  });

  it.each([
    'Asia/Manila',
    'America/New_York',
    'America/Santiago',
    'America/Havana',
    'Australia/Lord_Howe',
  ])('has no gap or overlap in a year of days in %s', timeZone => {
    setTimeZone(timeZone);

    const days = listPeriodRanges('day', Date.parse('2024-12-31T12:00Z'), 366);

    expect(days.slice(1).map(day => day.startMs)).toEqual(
      days.slice(0, -1).map(day => day.endMs),
    );
  });
});

it.each([
  ['2024-02', 29],
  ['2026-02', 28],
  ['2026-03', 31],
])('listDaysOfMonth covers %s with %i days', (month, dayCount) => {
  const days = listDaysOfMonth(Date.parse(`${month}-15T12:00+08:00`));

  expect(days).toHaveLength(dayCount);
  expect(days[0].startMs).toBe(Date.parse(`${month}-01T00:00+08:00`));
});

it('listMonthsOfYear covers the local year', () => {
  const months = listMonthsOfYear(Date.parse('2026-01-01T07:30+08:00'));

  expect({startMs: months[0].startMs, endMs: months[11].endMs}).toEqual(
    parseRange('2026-01-01T00:00+08:00', '2027-01-01T00:00+08:00'),
  );
});

it.each([
  [9, false],
  [10, true],
  [19, true],
  [20, false],
])('containsInstant of [10, 20) and %i is %s', (instantMs, expected) => {
  expect(containsInstant({startMs: 10, endMs: 20}, instantMs)).toBe(expected);
});

it.each([
  [300_000, undefined],
  [300_001, 'The date and time cannot be in the future'],
])(
  'validatePickedDate for %i ms after now returns %p',
  (instantMs, expected) => {
    expect(validatePickedDate(instantMs, 0)).toBe(expected);
  },
);
