import {isFieldVisible, type OptionalField} from './fieldSetting';
import {formatPhoneNumber, formatReference} from './identifiers';
import {formatKeypadText} from './keypad';
import {createRecordId} from './recordMetadata';
import type {Settings} from './settings';
import type {FeeHandling, Transaction, TxType} from './transaction';
import type {Wallet} from './wallet';

/** The transaction form's values, as typed. It is stored as JSON. */
export interface TransactionDraft {
  /** Becomes the transaction's id, so one draft is never inserted twice. */
  id: string;
  /** Null takes the time of the save. */
  occurredAt: number | null;
  walletId: string;
  txType: TxType;
  amountText: string;
  /** Null while the fee is automatic. */
  manualFeeText: string | null;
  /** Null until the user overrides the default. */
  feeHandling: FeeHandling | null;
  isCashPending: boolean;
  fieldTexts: Record<OptionalField, string>;
}

export interface DraftContext {
  settings: Omit<Settings, 'appMeta'>;
  /** The stored transaction that the draft edits, or null for a new one. */
  original: Transaction | null;
  /** For a missed transaction: the count that it must precede. */
  countedAt?: number;
}

/** Matches no wallet, so `getDraftWallet` returns the first one. */
export const UNSELECTED_WALLET_ID = '';

export function createBlankDraft(
  walletId: string,
  txType: TxType,
): TransactionDraft {
  return {
    id: createRecordId(),
    occurredAt: null,
    walletId,
    txType,
    amountText: '',
    manualFeeText: null,
    feeHandling: null,
    isCashPending: false,
    fieldTexts: {
      REFERENCE: '',
      SENDER: '',
      RECIPIENT: '',
      CUSTOMER_NAME: '',
      PROVIDER_CHARGE: '',
      NOTES: '',
    },
  };
}

export function createEditDraft(transaction: Transaction): TransactionDraft {
  const {feeMode, feeCentavos, providerChargeCentavos} = transaction;
  return {
    id: transaction.id,
    occurredAt: transaction.occurredAt,
    walletId: transaction.walletId,
    txType: transaction.txType,
    amountText: formatKeypadText(transaction.amountCentavos),
    manualFeeText: feeMode === 'MANUAL' ? formatKeypadText(feeCentavos) : null,
    feeHandling: null,
    isCashPending: transaction.settledAt === null,
    fieldTexts: {
      REFERENCE: formatReference(transaction.referenceNo ?? ''),
      SENDER: formatPhoneNumber(transaction.senderNo ?? ''),
      RECIPIENT: formatPhoneNumber(transaction.recipientNo ?? ''),
      CUSTOMER_NAME: transaction.customerName ?? '',
      PROVIDER_CHARGE:
        providerChargeCentavos === null
          ? ''
          : formatKeypadText(providerChargeCentavos),
      NOTES: transaction.notes ?? '',
    },
  };
}

const CUSTOMER_FIELDS = ['SENDER', 'RECIPIENT', 'CUSTOMER_NAME'] as const;
export type CustomerFieldName = (typeof CUSTOMER_FIELDS)[number];

/**
 * Copies what a repeat customer asks for again. The fee is automatic, and
 * `fallbackWalletId` replaces an inactive wallet.
 */
export function createRepeatDraft(
  source: Transaction,
  {wallets, fieldSettings}: DraftContext['settings'],
  fallbackWalletId: string,
): TransactionDraft {
  const sourceDraft = createEditDraft(source);
  const wallet = wallets.find(({id}) => id === source.walletId);
  const walletId = wallet?.active ? wallet.id : fallbackWalletId;
  const draft = createBlankDraft(walletId, source.txType);
  for (const field of CUSTOMER_FIELDS) {
    if (isFieldVisible(fieldSettings, field)) {
      draft.fieldTexts[field] = sourceDraft.fieldTexts[field];
    }
  }
  return {
    ...draft,
    amountText: sourceDraft.amountText,
    feeHandling: source.feeHandling,
  };
}

/** A fee handling override applies only to the type that it was chosen for. */
export function changeDraftType(
  draft: TransactionDraft,
  txType: TxType,
): TransactionDraft {
  return txType === draft.txType
    ? draft
    : {...draft, txType, feeHandling: null};
}

/** True if the user has chosen at most a wallet, a type and a fee handling. */
export function isDraftBlank(draft: TransactionDraft): boolean {
  return (
    draft.amountText === '' &&
    draft.manualFeeText === null &&
    draft.occurredAt === null &&
    !draft.isCashPending &&
    Object.values(draft.fieldTexts).every(text => text === '')
  );
}

/** The active wallets, and the original's wallet even if it is inactive. */
export function listSelectableWallets({
  settings,
  original,
}: DraftContext): Wallet[] {
  return settings.wallets.filter(
    wallet => wallet.active || wallet.id === original?.walletId,
  );
}

/** Falls back to the first wallet if the draft's is inactive or deleted. */
export function getDraftWallet(
  draft: TransactionDraft,
  context: DraftContext,
): Wallet {
  const wallets = listSelectableWallets(context);
  const wallet = wallets.find(({id}) => id === draft.walletId) ?? wallets[0];
  if (!wallet) {
    throw new Error('settings.wallets contains no active wallet');
  }
  return wallet;
}
