import {describeFeeDifference, formatPeriodTitle} from './earningsText';

const TODAY = {
  startMs: Date.parse('2026-03-10T00:00+08:00'),
  endMs: Date.parse('2026-03-11T00:00+08:00'),
};

it.each([
  ['day', '2026-03-10', 'Today, Mar 10'],
  ['day', '2026-03-09', 'Yesterday, Mar 9'],
  ['day', '2026-03-02', 'Mon, Mar 2'],
  ['day', '2025-12-31', 'Wed, Dec 31, 2025'],
  ['month', '2026-03-01', 'March 2026'],
] as const)(
  'formatPeriodTitle names the %s of %s "%s"',
  (unit, date, expected) => {
    expect(
      formatPeriodTitle(unit, Date.parse(`${date}T00:00+08:00`), TODAY),
    ).toBe(expected);
  },
);

it.each([
  ['₱5.00 more than yesterday', 500, 'day', true],
  ['₱5.00 less than the day before', -500, 'day', false],
  ['same as last month', 0, 'month', true],
  ['₱1,200.50 more than the month before', 120_050, 'month', false],
] as const)(
  'describeFeeDifference returns "%s"',
  (expected, differenceCentavos, unit, isCurrentPeriod) => {
    expect(
      describeFeeDifference(differenceCentavos, unit, isCurrentPeriod),
    ).toBe(expected);
  },
);
