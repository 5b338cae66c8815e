import {
  buildDraft,
  buildDraftContext,
  type DraftOverrides,
  MAYA_ID,
} from '../../test/logging/draftBuilders';
import {buildTransaction} from '../../test/support/builders';
import {
  calculateDraftFee,
  getDraftFeeHandling,
  resolveDraftAmounts,
} from './draftAmounts';
import type {FeeHandling} from './transaction';

describe('calculateDraftFee', () => {
  it.each<[string, DraftOverrides, number | null]>([
    ['applies the rule to the amount', {amountText: '2000'}, 4_000],
    ['applies the rule of the selected wallet', {walletId: MAYA_ID}, 1_000],
    ['returns null for an empty amount', {amountText: ''}, null],
    ['returns a manual fee', {manualFeeText: '7.5'}, 750],
    ['returns a manual fee of zero', {manualFeeText: '0'}, 0],
    ['returns null for an empty manual fee', {manualFeeText: ''}, null],
  ])('%s', (_title, overrides, expected) => {
    const draft = buildDraft(overrides);

    expect(calculateDraftFee(draft, buildDraftContext())).toBe(expected);
  });

  describe('for a ₱15 automatic fee whose rule is now 2%', () => {
    const original = buildTransaction({feeCentavos: 1_500});

    it.each<[string, DraftOverrides, number]>([
      ['keeps it if the notes change', {fieldTexts: {NOTES: 'Suki'}}, 1_500],
      ['keeps it if the amount is retyped', {amountText: '1,000.00'}, 1_500],
      ['recalculates it if the amount changes', {amountText: '2000'}, 4_000],
      ['recalculates it if the wallet changes', {walletId: MAYA_ID}, 1_000],
      ['recalculates it if the type changes', {txType: 'LOAD'}, 2_000],
    ])('%s', (_title, overrides, expected) => {
      const context = buildDraftContext({original});

      expect(calculateDraftFee(buildDraft(overrides), context)).toBe(expected);
    });
  });

  it('applies the current rule when a stored manual fee is reset', () => {
    const context = buildDraftContext({
      original: buildTransaction({feeMode: 'MANUAL', feeCentavos: 500}),
    });

    expect(calculateDraftFee(buildDraft(), context)).toBe(2_000);
  });
});

describe('getDraftFeeHandling', () => {
  it.each<[DraftOverrides, FeeHandling]>([
    [{txType: 'CASH_IN'}, 'ADDED'],
    [{txType: 'CASH_OUT'}, 'DEDUCTED'],
    [{txType: 'CASH_OUT', feeHandling: 'ADDED'}, 'ADDED'],
    [{txType: 'LOAD', feeHandling: 'DEDUCTED'}, 'ADDED'],
    [{txType: 'BILLS', feeHandling: 'DEDUCTED'}, 'ADDED'],
  ])('resolves %j to %s', (overrides, expected) => {
    const draft = buildDraft(overrides);

    expect(getDraftFeeHandling(draft, buildDraftContext())).toBe(expected);
  });

  it('prefers the stored value to the rule while the type is unchanged', () => {
    const context = buildDraftContext({
      original: buildTransaction({feeHandling: 'DEDUCTED'}),
    });

    expect(getDraftFeeHandling(buildDraft(), context)).toBe('DEDUCTED');
  });

  it('uses the rule when an edit changes the type', () => {
    const context = buildDraftContext({original: buildTransaction()});
    const draft = buildDraft({txType: 'CASH_OUT'});

    expect(getDraftFeeHandling(draft, context)).toBe('DEDUCTED');
  });
});

describe('settledAt of resolveDraftAmounts', () => {
  const NOW_MS = 9_000;

  it.each<[string, DraftOverrides, number | null]>([
    ['is the time of the save by default', {}, 9_000],
    ['is the picked time of a backdated draft', {occurredAt: 500}, 500],
    ['is null while the cash is pending', {isCashPending: true}, null],
  ])('%s', (_title, overrides, settledAt) => {
    const draft = buildDraft(overrides);

    const amounts = resolveDraftAmounts(draft, buildDraftContext(), NOW_MS);

    expect(amounts).toMatchObject({settledAt});
  });

  it.each([
    ['follows occurredAt if the cash was never pending', 1_000, 2_000],
    ['is the time of the save when an edit settles the cash', null, 9_000],
    ['is unchanged if the cash was settled later', 5_000, 5_000],
    ['stays after an occurredAt that moved past it', 1_500, 2_001],
  ])('%s', (_title, storedSettledAt, settledAt) => {
    const context = buildDraftContext({
      original: buildTransaction({
        occurredAt: 1_000,
        settledAt: storedSettledAt,
      }),
    });
    const draft = buildDraft({occurredAt: 2_000});

    const amounts = resolveDraftAmounts(draft, context, NOW_MS);

    expect(amounts).toMatchObject({settledAt});
  });
});
