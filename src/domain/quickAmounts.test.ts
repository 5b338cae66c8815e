import {selectQuickAmounts} from './quickAmounts';

describe('selectQuickAmounts', () => {
  it.each([
    ['CASH_IN', [10_000, 20_000, 30_000, 50_000, 100_000]],
    ['CASH_OUT', [20_000, 30_000, 50_000, 100_000, 200_000]],
    ['LOAD', [2_000, 3_000, 5_000, 9_900, 10_000]],
    ['BILLS', [30_000, 50_000, 100_000, 150_000, 200_000]],
  ] as const)('returns five ascending defaults for %s', (txType, expected) => {
    expect(selectQuickAmounts(txType, [])).toEqual(expected);
  });

  it('pads frequent amounts with the most common other defaults', () => {
    expect(selectQuickAmounts('CASH_IN', [75_000, 50_000])).toEqual([
      10_000, 20_000, 50_000, 75_000, 100_000,
    ]);
  });

  it('uses no default when there are five frequent amounts', () => {
    expect(selectQuickAmounts('LOAD', [900, 1_000, 700, 800, 600])).toEqual([
      600, 700, 800, 900, 1_000,
    ]);
  });
});
