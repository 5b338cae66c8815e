import {
  type FeeFormula,
  type FeeRule,
  type FeeTier,
  MAX_BASIS_POINTS,
  MAX_RULE_FEE_CENTAVOS,
} from './feeRule';
import {formatBasisPoints} from './feeRuleText';
import {
  formatCentavos,
  parseAmount,
  parseCentavos,
  parseHundredths,
} from './money';
import {
  acceptValue,
  collectValue,
  type FormErrors,
  type FormResult,
  hasErrors,
  type ParseResult,
  rejectValue,
} from './parseResult';
import type {FeeHandling} from './transaction';

export const PRESET_BASIS_POINTS = [100, 150, 200, 250, 300];

export interface TierDraft {
  /** Unique within the draft, and stable when other tiers are removed. */
  key: number;
  maxAmountText: string;
  feeText: string;
}

/** The fee rule form as typed. Switching `mode` keeps every mode's inputs. */
export interface FeeRuleDraft {
  mode: FeeFormula['mode'];
  feeHandling: FeeHandling;
  percentText: string;
  minFeeText: string;
  flatFeeText: string;
  tiers: TierDraft[];
  stepFeeText: string;
  stepAmountText: string;
}

export function appendBlankTier(tiers: readonly TierDraft[]): TierDraft[] {
  return [
    ...tiers,
    {key: (tiers.at(-1)?.key ?? -1) + 1, maxAmountText: '', feeText: ''},
  ];
}

export function createFeeRuleDraft(rule: FeeRule): FeeRuleDraft {
  const draft: FeeRuleDraft = {
    mode: rule.mode,
    feeHandling: rule.feeHandling,
    percentText: '1',
    minFeeText: '',
    flatFeeText: '',
    tiers: appendBlankTier([]),
    stepFeeText: '',
    stepAmountText: '',
  };
  if (rule.mode === 'PERCENT') {
    draft.percentText = formatBasisPoints(rule.basisPoints);
    draft.minFeeText =
      rule.minFeeCentavos > 0 ? formatCentavos(rule.minFeeCentavos) : '';
  } else if (rule.mode === 'FLAT') {
    draft.flatFeeText = formatCentavos(rule.flatFeeCentavos);
  } else if (rule.mode === 'TIERED') {
    draft.tiers = rule.tiers.map((tier, key) => ({
      key,
      maxAmountText: formatCentavos(tier.maxAmountCentavos),
      feeText: formatCentavos(tier.feeCentavos),
    }));
    draft.stepFeeText = formatCentavos(rule.stepFeeCentavos);
    draft.stepAmountText = formatCentavos(rule.stepAmountCentavos);
  }
  return draft;
}

/** The error names of a tier's inputs. Other errors use the draft's property name. */
export function getTierInputNames({key}: TierDraft) {
  return {maxAmount: `tier${key}.maxAmountText`, fee: `tier${key}.feeText`};
}

export function parseFeeRuleDraft(draft: FeeRuleDraft): FormResult<FeeFormula> {
  const errors: FormErrors = {};
  const formula = parseFormula(draft, errors);
  return {value: hasErrors(errors) ? null : formula, errors};
}

function parseRuleFee(text: string): ParseResult<number> {
  return parseCentavos(text, MAX_RULE_FEE_CENTAVOS);
}

function parseBasisPoints(text: string): ParseResult<number> {
  const basisPoints = parseHundredths(text.replace(/%\s*$/, '').trim());
  return basisPoints !== null && basisPoints <= MAX_BASIS_POINTS
    ? acceptValue(basisPoints)
    : rejectValue(
        `Enter a percent from 0 to ${formatBasisPoints(MAX_BASIS_POINTS)}, like 1.75`,
      );
}

function parseFormula(
  draft: FeeRuleDraft,
  errors: FormErrors,
): FeeFormula | null {
  switch (draft.mode) {
    case 'NONE':
      return {mode: 'NONE'};
    case 'FLAT': {
      const flatFeeCentavos = collectValue(
        errors,
        'flatFeeText',
        parseRuleFee(draft.flatFeeText),
      );
      return flatFeeCentavos === null ? null : {mode: 'FLAT', flatFeeCentavos};
    }
    case 'PERCENT': {
      const basisPoints = collectValue(
        errors,
        'percentText',
        parseBasisPoints(draft.percentText),
      );
      const minFeeCentavos = collectValue(
        errors,
        'minFeeText',
        parseRuleFee(draft.minFeeText.trim() || '0'),
      );
      return basisPoints === null || minFeeCentavos === null
        ? null
        : {mode: 'PERCENT', basisPoints, minFeeCentavos};
    }
    case 'TIERED':
      return parseRateTable(draft, errors);
  }
}

function parseRateTable(
  draft: FeeRuleDraft,
  errors: FormErrors,
): FeeFormula | null {
  const tiers = parseTiers(draft.tiers, errors);
  const stepFeeCentavos = collectValue(
    errors,
    'stepFeeText',
    parseRuleFee(draft.stepFeeText),
  );
  const stepAmountCentavos = collectValue(
    errors,
    'stepAmountText',
    parseAmount(draft.stepAmountText),
  );
  if (stepFeeCentavos === null || stepAmountCentavos === null) {
    return null;
  }
  if (stepFeeCentavos > stepAmountCentavos) {
    errors.stepFeeText = `Enter ${formatCentavos(stepAmountCentavos)} or less`;
  }
  return {mode: 'TIERED', tiers, stepAmountCentavos, stepFeeCentavos};
}

/** Ignores blank rows and sorts the others. */
function parseTiers(
  tierDrafts: readonly TierDraft[],
  errors: FormErrors,
): FeeTier[] {
  const tiers: FeeTier[] = [];
  const usedLimits = new Set<number>();
  const filledDrafts = tierDrafts.filter(
    tier => (tier.maxAmountText + tier.feeText).trim() !== '',
  );
  for (const tierDraft of filledDrafts) {
    const names = getTierInputNames(tierDraft);
    const maxAmountCentavos = collectValue(
      errors,
      names.maxAmount,
      parseAmount(tierDraft.maxAmountText),
    );
    const feeCentavos = collectValue(
      errors,
      names.fee,
      parseRuleFee(tierDraft.feeText),
    );
    if (maxAmountCentavos === null) {
      continue;
    }
    if (usedLimits.has(maxAmountCentavos)) {
      errors[names.maxAmount] = 'This amount is already in the table';
    } else if (feeCentavos !== null) {
      tiers.push({maxAmountCentavos, feeCentavos});
    }
    usedLimits.add(maxAmountCentavos);
  }
  return tiers.sort(
    (left, right) => left.maxAmountCentavos - right.maxAmountCentavos,
  );
}
