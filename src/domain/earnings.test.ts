import {calculateAxisMax, isInChart, listChartPeriods} from './earnings';

const CHART_END_MS = Date.parse('2026-03-10T12:00+08:00');

it.each([
  [14, 'day', '2026-02-25'],
  [12, 'month', '2025-04-01'],
] as const)(
  'listChartPeriods returns %i periods of a %s from %s',
  (periodCount, unit, startDate) => {
    const periods = listChartPeriods(unit, CHART_END_MS);

    expect(periods).toHaveLength(periodCount);
    expect(periods[0].startMs).toBe(Date.parse(`${startDate}T00:00+08:00`));
  },
);

it.each([
  ['day', '2026-02-24T23:59', false],
  ['day', '2026-02-25T00:00', true],
  ['day', '2026-03-10T23:59', true],
  ['day', '2026-03-11T00:00', false],
  ['month', '2025-03-31T23:59', false],
  ['month', '2025-04-01T00:00', true],
  ['month', '2026-03-31T23:59', true],
  ['month', '2026-04-01T00:00', false],
] as const)(
  'isInChart for the %s chart to 10 March and %s is %s',
  (unit, localTime, expected) => {
    expect(
      isInChart(unit, CHART_END_MS, Date.parse(`${localTime}+08:00`)),
    ).toBe(expected);
  },
);

it.each([
  [0, 1_000],
  [1_000, 1_000],
  [1_001, 2_000],
  [6_500, 8_000],
  [8_001, 10_000],
  [123_456_789, 200_000_000],
])('calculateAxisMax rounds %i up to %i', (maxCentavos, expected) => {
  expect(calculateAxisMax(maxCentavos)).toBe(expected);
});
