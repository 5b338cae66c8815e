import {
  createDefaultFeeRule,
  type FeeFormula,
  type FeeRule,
  type TieredFormula,
} from '../domain/feeRule';
import {TX_TYPES} from '../domain/transaction';
import type {SqlSession} from './connection';
import {insertRows, upsertRows} from './statements';

const FEE_RULES_TABLE = {
  name: 'fee_rules',
  columns: [
    'id',
    'walletId',
    'txType',
    'mode',
    'basisPoints',
    'minFeeCentavos',
    'flatFeeCentavos',
    'tiersJson',
    'stepAmountCentavos',
    'stepFeeCentavos',
    'feeHandling',
    'updatedAt',
  ],
} as const;

type FormulaColumns =
  | Exclude<FeeFormula, TieredFormula>
  | (Omit<TieredFormula, 'tiers'> & {tiersJson: string});

type FeeRuleRow = Omit<FeeRule, 'mode'> & FormulaColumns;

export async function listFeeRules(session: SqlSession): Promise<FeeRule[]> {
  const rows = await session.selectRows<FeeRuleRow>(
    'SELECT * FROM fee_rules ORDER BY walletId, txType',
  );
  return rows.map(row => {
    const {id, walletId, txType, feeHandling, updatedAt} = row;
    return {id, walletId, txType, feeHandling, updatedAt, ...readFormula(row)};
  });
}

/** Inserts or updates by id. */
export function saveFeeRules(
  session: SqlSession,
  feeRules: readonly FeeRule[],
): Promise<void> {
  return upsertRows(session, FEE_RULES_TABLE, 'id', feeRules.map(buildRow));
}

/** Inserts a NONE rule for each type for which the wallet has no rule. */
export function insertDefaultFeeRules(
  session: SqlSession,
  walletId: string,
): Promise<void> {
  return insertRows(
    session,
    FEE_RULES_TABLE,
    TX_TYPES.map(txType => buildRow(createDefaultFeeRule(walletId, txType))),
    'ON CONFLICT (walletId, txType) DO NOTHING',
  );
}

function readFormula(row: FormulaColumns): FeeFormula {
  switch (row.mode) {
    case 'NONE':
      return {mode: row.mode};
    case 'FLAT':
      return {mode: row.mode, flatFeeCentavos: row.flatFeeCentavos};
    case 'PERCENT':
      return {
        mode: row.mode,
        basisPoints: row.basisPoints,
        minFeeCentavos: row.minFeeCentavos,
      };
    case 'TIERED':
      return {
        mode: row.mode,
        tiers: JSON.parse(row.tiersJson),
        stepAmountCentavos: row.stepAmountCentavos,
        stepFeeCentavos: row.stepFeeCentavos,
      };
  }
}

function buildRow(feeRule: FeeRule) {
  return {
    basisPoints: null,
    minFeeCentavos: null,
    flatFeeCentavos: null,
    stepAmountCentavos: null,
    stepFeeCentavos: null,
    tiersJson: feeRule.mode === 'TIERED' ? JSON.stringify(feeRule.tiers) : null,
    ...feeRule,
  };
}
