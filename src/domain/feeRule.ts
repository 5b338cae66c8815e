import {CENTAVOS_PER_PESO} from './money';
import {
  createRecordId,
  getNextUpdatedAt,
  SEEDED_UPDATED_AT,
} from './recordMetadata';
import type {FeeHandling, TxType} from './transaction';

export const MAX_BASIS_POINTS = 2_000;
/** The limit of a flat fee, a minimum fee, a tier's fee and a step fee. */
export const MAX_RULE_FEE_CENTAVOS = 10_000 * CENTAVOS_PER_PESO;
/** Keeps a fee rule below the backup format's record size limit. */
export const MAX_TIER_COUNT = 200;

const BASIS_POINTS_PER_UNIT = 10_000;

export interface FeeTier {
  /** Inclusive. */
  maxAmountCentavos: number;
  feeCentavos: number;
}

export interface PercentFormula {
  mode: 'PERCENT';
  basisPoints: number;
  minFeeCentavos: number;
}

export interface TieredFormula {
  mode: 'TIERED';
  /** Ascending by `maxAmountCentavos`. May be empty. */
  tiers: FeeTier[];
  stepAmountCentavos: number;
  /** Added for each started `stepAmountCentavos` above the last tier. */
  stepFeeCentavos: number;
}

export type FeeFormula =
  | {mode: 'NONE'}
  | {mode: 'FLAT'; flatFeeCentavos: number}
  | PercentFormula
  | TieredFormula;

export type FeeRule = FeeFormula & {
  id: string;
  walletId: string;
  txType: TxType;
  /** The default for new transactions. */
  feeHandling: FeeHandling;
  updatedAt: number;
};

export function createDefaultFeeRule(
  walletId: string,
  txType: TxType,
): FeeRule {
  return {
    id: createRecordId(),
    walletId,
    txType,
    mode: 'NONE',
    feeHandling: txType === 'CASH_OUT' ? 'DEDUCTED' : 'ADDED',
    updatedAt: SEEDED_UPDATED_AT,
  };
}

/** Every wallet has exactly one rule for each type. */
export function getFeeRule(
  feeRules: readonly FeeRule[],
  walletId: string,
  txType: TxType,
): FeeRule {
  const feeRule = feeRules.find(
    rule => rule.walletId === walletId && rule.txType === txType,
  );
  if (!feeRule) {
    throw new Error(`No fee rule for walletId "${walletId}", txType ${txType}`);
  }
  return feeRule;
}

export function calculateFee(
  formula: FeeFormula,
  amountCentavos: number,
): number {
  switch (formula.mode) {
    case 'NONE':
      return 0;
    case 'FLAT':
      return formula.flatFeeCentavos;
    case 'PERCENT':
      return calculatePercentFee(formula, amountCentavos);
    case 'TIERED':
      return calculateTieredFee(formula, amountCentavos);
  }
}

/** Rounds once, half-up, to whole pesos, and then applies the minimum. */
function calculatePercentFee(
  {basisPoints, minFeeCentavos}: PercentFormula,
  amountCentavos: number,
): number {
  const divisor = BASIS_POINTS_PER_UNIT * CENTAVOS_PER_PESO;
  const feePesos = Math.floor(
    (amountCentavos * basisPoints + divisor / 2) / divisor,
  );
  return Math.max(minFeeCentavos, feePesos * CENTAVOS_PER_PESO);
}

function calculateTieredFee(
  {tiers, stepAmountCentavos, stepFeeCentavos}: TieredFormula,
  amountCentavos: number,
): number {
  const matchingTier = tiers.find(
    tier => amountCentavos <= tier.maxAmountCentavos,
  );
  if (matchingTier) {
    return matchingTier.feeCentavos;
  }
  const lastTier = tiers.at(-1) ?? {maxAmountCentavos: 0, feeCentavos: 0};
  const stepCount = Math.ceil(
    (amountCentavos - lastTier.maxAmountCentavos) / stepAmountCentavos,
  );
  return lastTier.feeCentavos + stepCount * stepFeeCentavos;
}

/** A formula and fee handling that the user entered for `txType`. */
export interface FeeRuleChange {
  txType: TxType;
  formula: FeeFormula;
  feeHandling: FeeHandling;
}

function hasFormula(rule: FeeRule, formula: FeeFormula): boolean {
  return JSON.stringify({...rule, ...formula}) === JSON.stringify(rule);
}

/**
 * A rule of another type takes the formula and keeps its own fee handling. An
 * unchanged rule keeps its `updatedAt`, which decides a merge.
 */
export function applyFeeRuleChange(
  rule: FeeRule,
  change: FeeRuleChange,
  nowMs: number,
): FeeRule {
  const {id, walletId, txType} = rule;
  const {feeHandling} = txType === change.txType ? change : rule;
  if (hasFormula(rule, change.formula) && feeHandling === rule.feeHandling) {
    return rule;
  }
  return {
    id,
    walletId,
    txType,
    ...change.formula,
    feeHandling,
    updatedAt: getNextUpdatedAt(rule.updatedAt, nowMs),
  };
}
