import {createDefaultFeeRule, type FeeRule} from '../../src/domain/feeRule';
import {
  type FieldSetting,
  OPTIONAL_FIELDS,
  type OptionalField,
} from '../../src/domain/fieldSetting';
import {type Transaction, TX_TYPES} from '../../src/domain/transaction';
import {
  createBlankDraft,
  type DraftContext,
  type TransactionDraft,
} from '../../src/domain/transactionDraft';
import {buildWallet} from '../support/builders';

/** Also the default `walletId` of `buildTransaction`. Its fees are 2%. */
export const GCASH_ID = 'wallet-1';
/** Its fees are 1%. */
export const MAYA_ID = 'wallet-2';
export const INACTIVE_WALLET_ID = 'wallet-3';

export type DraftOverrides = Partial<Omit<TransactionDraft, 'fieldTexts'>> & {
  fieldTexts?: Partial<TransactionDraft['fieldTexts']>;
};

/** By default a GCash Cash In of ₱1,000 with an automatic fee. */
export function buildDraft(overrides: DraftOverrides = {}): TransactionDraft {
  const draft = createBlankDraft(GCASH_ID, 'CASH_IN');
  return {
    ...draft,
    amountText: '1000',
    ...overrides,
    fieldTexts: {...draft.fieldTexts, ...overrides.fieldTexts},
  };
}

interface FieldOptions {
  hiddenFields?: readonly OptionalField[];
  requiredFields?: readonly OptionalField[];
}

/** By default every field is visible and optional. */
export function buildFieldSettings({
  hiddenFields = [],
  requiredFields = [],
}: FieldOptions = {}): FieldSetting[] {
  return OPTIONAL_FIELDS.map(field => ({
    field,
    visible: !hiddenFields.includes(field),
    required: requiredFields.includes(field),
    updatedAt: 0,
  }));
}

function buildPercentRules(walletId: string, basisPoints: number): FeeRule[] {
  return TX_TYPES.map(txType => ({
    ...createDefaultFeeRule(walletId, txType),
    mode: 'PERCENT',
    basisPoints,
    minFeeCentavos: 0,
  }));
}

export function buildDraftContext({
  original = null,
  ...fieldOptions
}: FieldOptions & {original?: Transaction | null} = {}): DraftContext {
  return {
    original,
    settings: {
      wallets: [
        buildWallet({id: INACTIVE_WALLET_ID, name: 'Coins', active: false}),
        buildWallet({id: GCASH_ID, name: 'GCash'}),
        buildWallet({id: MAYA_ID, name: 'Maya'}),
      ],
      feeRules: [
        ...buildPercentRules(GCASH_ID, 200),
        ...buildPercentRules(MAYA_ID, 100),
        ...buildPercentRules(INACTIVE_WALLET_ID, 0),
      ],
      fieldSettings: buildFieldSettings(fieldOptions),
    },
  };
}
