import type {FeeFormula} from './feeRule';
import {describeFeeFormula, formatBasisPoints} from './feeRuleText';

const STEP = {stepAmountCentavos: 25_000, stepFeeCentavos: 500};

it.each([
  [0, '0'],
  [5, '0.05'],
  [70, '0.7'],
  [175, '1.75'],
  [200, '2'],
  [1_000, '10'],
  [1_010, '10.1'],
])('formatBasisPoints formats %i as "%s"', (basisPoints, expected) => {
  expect(formatBasisPoints(basisPoints)).toBe(expected);
});

it.each<[string, FeeFormula]>([
  ['No fee', {mode: 'NONE'}],
  ['₱7.50 flat', {mode: 'FLAT', flatFeeCentavos: 750}],
  ['1.5%', {mode: 'PERCENT', basisPoints: 150, minFeeCentavos: 0}],
  [
    '2%, minimum ₱10.00',
    {mode: 'PERCENT', basisPoints: 200, minFeeCentavos: 1_000},
  ],
  ['₱5.00 for every ₱250.00', {mode: 'TIERED', tiers: [], ...STEP}],
  [
    'Rate table of 1 row, then ₱5.00 for every ₱250.00',
    {
      mode: 'TIERED',
      tiers: [{maxAmountCentavos: 10_000, feeCentavos: 500}],
      ...STEP,
    },
  ],
])('describeFeeFormula returns "%s"', (expected, formula) => {
  expect(describeFeeFormula(formula)).toBe(expected);
});
