import {setTimeZone} from '../../test/environment/clock';
import {
  type DateSelection,
  formatDateSelection,
  resolveDateSelection,
} from './dateSelection';
import {ALL_TIME, type TimeRange} from './period';

function parseDays(startDate: string, endDate: string): TimeRange {
  return {
    startMs: Date.parse(`${startDate}T00:00+08:00`),
    endMs: Date.parse(`${endDate}T00:00+08:00`),
  };
}

const TODAY = parseDays('2026-03-01', '2026-03-02');
const CUSTOM_RANGE = parseDays('2026-01-04', '2026-01-10');

describe('resolveDateSelection', () => {
  it.each<[DateSelection, TimeRange]>([
    [{kind: 'ALL'}, ALL_TIME],
    [{kind: 'TODAY'}, TODAY],
    [{kind: 'YESTERDAY'}, parseDays('2026-02-28', '2026-03-01')],
    [{kind: 'THIS_MONTH'}, parseDays('2026-03-01', '2026-04-01')],
    [{kind: 'CUSTOM', range: CUSTOM_RANGE}, CUSTOM_RANGE],
  ])('resolves %j on 1 March', (selection, expected) => {
    expect(resolveDateSelection(selection, TODAY)).toEqual(expected);
  });

  it('resolves YESTERDAY to 23 hours after a skipped midnight', () => {
    setTimeZone('America/Santiago');
    const today = {
      startMs: Date.parse('2024-09-09T00:00-03:00'),
      endMs: Date.parse('2024-09-10T00:00-03:00'),
    };

    expect(resolveDateSelection({kind: 'YESTERDAY'}, today)).toEqual({
      startMs: Date.parse('2024-09-08T01:00-03:00'),
      endMs: today.startMs,
    });
  });
});

describe('formatDateSelection', () => {
  it.each<[string, DateSelection]>([
    ['All dates', {kind: 'ALL'}],
    ['This month', {kind: 'THIS_MONTH'}],
    ['Mar 1', {kind: 'CUSTOM', range: TODAY}],
    ['Jan 4 – Jan 9', {kind: 'CUSTOM', range: CUSTOM_RANGE}],
    [
      'Jan 4, 2025 – Jan 4',
      {kind: 'CUSTOM', range: parseDays('2025-01-04', '2026-01-05')},
    ],
  ])('returns "%s"', (expected, selection) => {
    expect(formatDateSelection(selection, TODAY)).toBe(expected);
  });
});
