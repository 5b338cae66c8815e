import {getNextUpdatedAt} from './recordMetadata';

export const TX_TYPES = ['CASH_IN', 'CASH_OUT', 'LOAD', 'BILLS'] as const;
export type TxType = (typeof TX_TYPES)[number];

export const TX_TYPE_LABELS: Record<TxType, string> = {
  CASH_IN: 'Cash In',
  CASH_OUT: 'Cash Out',
  LOAD: 'Load',
  BILLS: 'Bills Payment',
};

/** For chips and list rows only. */
export const TX_TYPE_SHORT_LABELS: Record<TxType, string> = {
  ...TX_TYPE_LABELS,
  BILLS: 'Bills',
};

export type FeeMode = 'AUTO' | 'MANUAL';
export type FeeHandling = 'ADDED' | 'DEDUCTED';
export type TransactionStatus = 'ACTIVE' | 'VOIDED';

export const FEE_HANDLING_LABELS: Record<FeeHandling, string> = {
  ADDED: 'Fee on top',
  DEDUCTED: 'Fee deducted',
};

/** Instants are epoch milliseconds. */
export interface Transaction {
  id: string;
  occurredAt: number;
  walletId: string;
  walletNameSnapshot: string;
  txType: TxType;
  amountCentavos: number;
  feeCentavos: number;
  feeMode: FeeMode;
  feeHandling: FeeHandling;
  providerChargeCentavos: number | null;
  referenceNo: string | null;
  senderNo: string | null;
  recipientNo: string | null;
  customerName: string | null;
  notes: string | null;
  status: TransactionStatus;
  /** Null while the cash is pending. Equals `occurredAt` if it never was. */
  settledAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export type TransactionChanges = Partial<
  Omit<Transaction, 'id' | 'createdAt' | 'updatedAt'>
>;

export function applyChanges(
  transaction: Transaction,
  changes: TransactionChanges,
  nowMs: number,
): Transaction {
  return {
    ...transaction,
    ...changes,
    updatedAt: getNextUpdatedAt(transaction.updatedAt, nowMs),
  };
}

/** Greater than `occurredAt`, since equality means "never pending". */
export function getSettlementTime(occurredAt: number, nowMs: number): number {
  return Math.max(nowMs, occurredAt + 1);
}

export function getPendingLabel(txType: TxType): string {
  return txType === 'CASH_OUT' ? 'Unclaimed' : 'Unpaid';
}

export function getSettledLabel(txType: TxType): string {
  return txType === 'CASH_OUT' ? 'Claimed' : 'Paid';
}

export function isCashPending(transaction: Transaction): boolean {
  return transaction.status === 'ACTIVE' && transaction.settledAt === null;
}

export function getStatusLabel(transaction: Transaction): string {
  if (isCashPending(transaction)) {
    return getPendingLabel(transaction.txType);
  }
  return transaction.status === 'VOIDED' ? 'Voided' : 'Active';
}
