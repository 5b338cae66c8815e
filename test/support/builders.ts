import {DRAWER_ACCOUNT_ID} from '../../src/domain/account';
import type {BalanceSnapshot} from '../../src/domain/balance';
import {createRecordId} from '../../src/domain/recordMetadata';
import type {Transaction} from '../../src/domain/transaction';
import type {Transfer} from '../../src/domain/transfer';
import type {Wallet} from '../../src/domain/wallet';

/** By default a settled ₱1,000 Cash In with a ₱15 fee on top, dated now. */
export function buildTransaction(
  overrides: Partial<Transaction> = {},
): Transaction {
  const occurredAt = overrides.occurredAt ?? Date.now();
  return {
    id: createRecordId(),
    occurredAt,
    walletId: 'wallet-1',
    walletNameSnapshot: 'GCash',
    txType: 'CASH_IN',
    amountCentavos: 100_000,
    feeCentavos: 1_500,
    feeMode: 'AUTO',
    feeHandling: 'ADDED',
    providerChargeCentavos: null,
    referenceNo: null,
    senderNo: null,
    recipientNo: null,
    customerName: null,
    notes: null,
    status: 'ACTIVE',
    settledAt: occurredAt,
    createdAt: occurredAt,
    updatedAt: occurredAt,
    ...overrides,
  };
}

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    id: createRecordId(),
    name: 'GCash',
    active: true,
    sortOrder: 0,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

/** By default the owner adds ₱1,000 to the drawer, now. */
export function buildTransfer(overrides: Partial<Transfer> = {}): Transfer {
  const occurredAt = overrides.occurredAt ?? Date.now();
  return {
    id: createRecordId(),
    occurredAt,
    fromAccountId: null,
    toAccountId: DRAWER_ACCOUNT_ID,
    amountCentavos: 100_000,
    costCentavos: 0,
    notes: null,
    createdAt: occurredAt,
    updatedAt: occurredAt,
    ...overrides,
  };
}

/** By default a ₱10,000 starting balance of the drawer, counted now. */
export function buildSnapshot(
  overrides: Partial<BalanceSnapshot> = {},
): BalanceSnapshot {
  const countedAt = overrides.countedAt ?? Date.now();
  return {
    id: createRecordId(),
    accountId: DRAWER_ACCOUNT_ID,
    countedAt,
    expectedCentavos: null,
    countedCentavos: 1_000_000,
    updatedAt: countedAt,
    ...overrides,
  };
}
