import fc from 'fast-check';

import {
  applyFeeRuleChange,
  calculateFee,
  createDefaultFeeRule,
  type FeeFormula,
  type FeeRule,
  type FeeRuleChange,
  getFeeRule,
} from './feeRule';

const FLAT_FORMULA: FeeFormula = {mode: 'FLAT', flatFeeCentavos: 500};
const RATE_TABLE: FeeFormula = {
  mode: 'TIERED',
  tiers: [
    {maxAmountCentavos: 10_000, feeCentavos: 500},
    {maxAmountCentavos: 50_000, feeCentavos: 1_000},
    {maxAmountCentavos: 100_000, feeCentavos: 1_500},
    {maxAmountCentavos: 150_000, feeCentavos: 2_000},
  ],
  stepAmountCentavos: 50_000,
  stepFeeCentavos: 1_000,
};

function buildPercent(basisPoints: number, minFeeCentavos = 0): FeeFormula {
  return {mode: 'PERCENT', basisPoints, minFeeCentavos};
}

function buildRule(formula: FeeFormula): FeeRule {
  return {
    id: 'rule-1',
    walletId: 'wallet-1',
    txType: 'CASH_IN',
    feeHandling: 'ADDED',
    updatedAt: 1_000,
    ...formula,
  };
}

function buildChange(overrides: Partial<FeeRuleChange> = {}): FeeRuleChange {
  return {
    txType: 'CASH_IN',
    formula: FLAT_FORMULA,
    feeHandling: 'ADDED',
    ...overrides,
  };
}

describe('calculateFee', () => {
  it('returns 0 for NONE', () => {
    expect(calculateFee({mode: 'NONE'}, 100_000)).toBe(0);
  });

  it.each([1, 1_000_000_000])(
    'returns the flat fee for %i centavos',
    amountCentavos => {
      expect(calculateFee(FLAT_FORMULA, amountCentavos)).toBe(500);
    },
  );

  it.each([
    [200, 52_475, 1_000],
    [200, 52_499, 1_000],
    [200, 52_500, 1_100],
    [70, 550_000, 3_900],
    [100, 4_999, 0],
    [0, 100_000, 0],
    [2_000, 1_000_000_000, 200_000_000],
  ])(
    'rounds %i basis points of %i centavos once, half-up, to %i',
    (basisPoints, amountCentavos, expected) => {
      expect(calculateFee(buildPercent(basisPoints), amountCentavos)).toBe(
        expected,
      );
    },
  );

  it('equals a BigInt calculation for any percent and amount', () => {
    const property = fc.property(
      fc.integer({min: 0, max: 2_000}),
      fc.integer({min: 1, max: 1_000_000_000}),
      (basisPoints, amountCentavos) => {
        const product = BigInt(basisPoints) * BigInt(amountCentavos);
        const carry = product % 1_000_000n >= 500_000n ? 1n : 0n;
        const expected = Number((product / 1_000_000n + carry) * 100n);

        expect(calculateFee(buildPercent(basisPoints), amountCentavos)).toBe(
          expected,
        );
      },
    );

    fc.assert(property, {seed: 1});
  });

  it.each([
    [1_000, 30_000, 1_000],
    [1_000, 100_000, 2_000],
    [750, 10_000, 750],
    [750, 37_500, 800],
  ])(
    'with a minimum of %i centavos, 2%% of %i is %i',
    (minFeeCentavos, amountCentavos, expected) => {
      expect(
        calculateFee(buildPercent(200, minFeeCentavos), amountCentavos),
      ).toBe(expected);
    },
  );

  it.each([
    [1, 500],
    [50_000, 1_000],
    [50_050, 1_500],
    [150_000, 2_000],
    [150_100, 3_000],
    [200_000, 3_000],
    [200_001, 4_000],
    [500_000, 9_000],
  ])('maps %i centavos to %i with a rate table', (amountCentavos, expected) => {
    expect(calculateFee(RATE_TABLE, amountCentavos)).toBe(expected);
  });

  it.each([
    [25_000, 500],
    [25_100, 1_000],
  ])(
    'maps %i centavos to %i with a step and no tiers',
    (amountCentavos, expected) => {
      const formula: FeeFormula = {
        mode: 'TIERED',
        tiers: [],
        stepAmountCentavos: 25_000,
        stepFeeCentavos: 500,
      };

      expect(calculateFee(formula, amountCentavos)).toBe(expected);
    },
  );
});

describe('createDefaultFeeRule', () => {
  it.each([
    ['CASH_IN', 'ADDED'],
    ['CASH_OUT', 'DEDUCTED'],
    ['LOAD', 'ADDED'],
    ['BILLS', 'ADDED'],
  ] as const)('gives %s no fee and the handling %s', (txType, feeHandling) => {
    expect(createDefaultFeeRule('wallet-1', txType)).toMatchObject({
      mode: 'NONE',
      feeHandling,
    });
  });
});

describe('getFeeRule', () => {
  const rules = [
    createDefaultFeeRule('wallet-1', 'LOAD'),
    createDefaultFeeRule('wallet-2', 'BILLS'),
    createDefaultFeeRule('wallet-2', 'LOAD'),
  ];

  it('matches both the wallet and the type', () => {
    expect(getFeeRule(rules, 'wallet-2', 'LOAD')).toBe(rules[2]);
  });

  it('throws if no rule matches', () => {
    expect(() => getFeeRule(rules, 'wallet-1', 'BILLS')).toThrow(
      'No fee rule for walletId "wallet-1", txType BILLS',
    );
  });
});

describe('applyFeeRuleChange', () => {
  it('replaces every property of the previous formula', () => {
    const rule = buildRule(buildPercent(200, 1_000));

    expect(applyFeeRuleChange(rule, buildChange(), 5_000)).toEqual({
      ...buildRule(FLAT_FORMULA),
      updatedAt: 5_000,
    });
  });

  it('sets the fee handling of a rule of the same type', () => {
    const change = buildChange({feeHandling: 'DEDUCTED'});

    expect(
      applyFeeRuleChange(buildRule(FLAT_FORMULA), change, 5_000),
    ).toMatchObject({feeHandling: 'DEDUCTED', updatedAt: 5_000});
  });

  it('keeps the fee handling of a rule of another type', () => {
    const change = buildChange({txType: 'CASH_OUT', feeHandling: 'DEDUCTED'});

    expect(
      applyFeeRuleChange(buildRule(RATE_TABLE), change, 5_000),
    ).toMatchObject({txType: 'CASH_IN', mode: 'FLAT', feeHandling: 'ADDED'});
  });

  it('advances updatedAt when the clock moved back', () => {
    expect(
      applyFeeRuleChange(buildRule(RATE_TABLE), buildChange(), 500).updatedAt,
    ).toBe(1_001);
  });

  it.each<FeeFormula>([
    {mode: 'NONE'},
    FLAT_FORMULA,
    buildPercent(200),
    RATE_TABLE,
  ])('keeps updatedAt of an unchanged $mode rule', formula => {
    expect(
      applyFeeRuleChange(buildRule(formula), buildChange({formula}), 5_000)
        .updatedAt,
    ).toBe(1_000);
  });
});
