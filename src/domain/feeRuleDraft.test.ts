import {createDefaultFeeRule, type FeeFormula} from './feeRule';
import {
  appendBlankTier,
  createFeeRuleDraft,
  type FeeRuleDraft,
  parseFeeRuleDraft,
} from './feeRuleDraft';

const DEFAULT_RULE = createDefaultFeeRule('wallet-1', 'CASH_IN');

function buildDraft(overrides: Partial<FeeRuleDraft>): FeeRuleDraft {
  return {...createFeeRuleDraft(DEFAULT_RULE), ...overrides};
}

function buildTableDraft(
  ...rows: [maxAmountText: string, feeText: string][]
): FeeRuleDraft {
  return buildDraft({
    mode: 'TIERED',
    tiers: rows.map(([maxAmountText, feeText], key) => ({
      key,
      maxAmountText,
      feeText,
    })),
    stepFeeText: '10',
    stepAmountText: '500',
  });
}

describe('createFeeRuleDraft', () => {
  it.each<FeeFormula>([
    {mode: 'NONE'},
    {mode: 'FLAT', flatFeeCentavos: 0},
    {mode: 'FLAT', flatFeeCentavos: 1_000_000},
    {mode: 'PERCENT', basisPoints: 1_000, minFeeCentavos: 0},
    {mode: 'PERCENT', basisPoints: 175, minFeeCentavos: 750},
    {
      mode: 'TIERED',
      tiers: [],
      stepAmountCentavos: 25_000,
      stepFeeCentavos: 500,
    },
    {
      mode: 'TIERED',
      tiers: [{maxAmountCentavos: 150_050, feeCentavos: 2_000}],
      stepAmountCentavos: 50_000,
      stepFeeCentavos: 0,
    },
  ])('returns a draft that parses back to %j', formula => {
    const draft = createFeeRuleDraft({...DEFAULT_RULE, ...formula});

    expect(parseFeeRuleDraft(draft)).toEqual({value: formula, errors: {}});
  });
});

describe('parseFeeRuleDraft', () => {
  it.each([
    ['0', 0],
    ['.7', 70],
    ['1.15', 115],
    [' 2.5 % ', 250],
    ['20', 2_000],
  ])(
    'reads the percent "%s" as %i basis points',
    (percentText, basisPoints) => {
      const draft = buildDraft({mode: 'PERCENT', percentText});

      expect(parseFeeRuleDraft(draft).value).toEqual({
        mode: 'PERCENT',
        basisPoints,
        minFeeCentavos: 0,
      });
    },
  );

  it.each(['', '20.01', '-1', '1,5', '1.234', 'two'])(
    'rejects the percent "%s"',
    percentText => {
      const draft = buildDraft({mode: 'PERCENT', percentText});

      expect(parseFeeRuleDraft(draft)).toEqual({
        value: null,
        errors: {percentText: 'Enter a percent from 0 to 20, like 1.75'},
      });
    },
  );

  it.each([
    ['FLAT', 'flatFeeText', '', 'Enter an amount'],
    ['FLAT', 'flatFeeText', '10000.01', 'Enter ₱10,000.00 or less'],
    ['PERCENT', 'minFeeText', '10001', 'Enter ₱10,000.00 or less'],
    ['TIERED', 'stepAmountText', '0', 'Amount must be greater than 0'],
    ['TIERED', 'stepFeeText', '', 'Enter an amount'],
    ['TIERED', 'stepFeeText', '501', 'Enter ₱500.00 or less'],
  ] as const)('in %s mode, rejects %s "%s"', (mode, name, text, message) => {
    const draft = {...buildTableDraft(), mode, [name]: text};

    expect(parseFeeRuleDraft(draft)).toEqual({
      value: null,
      errors: {[name]: message},
    });
  });

  it('ignores the inputs of other modes', () => {
    const draft = buildDraft({
      mode: 'FLAT',
      flatFeeText: '5',
      percentText: '99',
      minFeeText: '10',
    });

    expect(parseFeeRuleDraft(draft).value).toEqual({
      mode: 'FLAT',
      flatFeeCentavos: 500,
    });
  });

  it('sorts tiers by their limit', () => {
    const draft = buildTableDraft(['1,000', '15'], ['200', '5']);

    expect(parseFeeRuleDraft(draft).value).toMatchObject({
      tiers: [
        {maxAmountCentavos: 20_000, feeCentavos: 500},
        {maxAmountCentavos: 100_000, feeCentavos: 1_500},
      ],
    });
  });

  it('ignores a blank tier', () => {
    expect(parseFeeRuleDraft(buildTableDraft([' ', ''])).value).toMatchObject({
      tiers: [],
    });
  });

  it('rejects half-filled tiers', () => {
    const draft = buildTableDraft(['100', ''], ['', '5']);

    expect(parseFeeRuleDraft(draft).errors).toEqual({
      'tier0.feeText': 'Enter an amount',
      'tier1.maxAmountText': 'Enter an amount',
    });
  });

  it.each(['5', ''])(
    'rejects a repeated limit whose first fee is "%s"',
    feeText => {
      const draft = buildTableDraft(['1000', feeText], ['₱1,000.00', '10']);

      expect(parseFeeRuleDraft(draft)).toMatchObject({
        value: null,
        errors: {'tier1.maxAmountText': 'This amount is already in the table'},
      });
    },
  );
});

describe('appendBlankTier', () => {
  it('uses a unique key after an earlier tier was removed', () => {
    const tiers = buildTableDraft(['100', '5'], ['500', '10']).tiers.slice(1);

    expect(appendBlankTier(tiers).map(({key}) => key)).toEqual([1, 2]);
  });
});
