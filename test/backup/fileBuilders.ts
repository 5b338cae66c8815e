// Builds backup files as plain JSON values, independently of the app's export.
export type FileRecord = Record<string, unknown>;

export const FILE_INSTANT = '2026-03-01T00:00:00.000Z';
export const EARLIER_INSTANT = '2026-02-01T00:00:00.000Z';
export const LATER_INSTANT = '2026-04-01T00:00:00.000Z';

export function buildFileWallet(overrides: FileRecord = {}): FileRecord {
  return {
    id: 'w-1',
    name: 'GCash',
    active: true,
    sortOrder: 0,
    createdAt: FILE_INSTANT,
    updatedAt: FILE_INSTANT,
    ...overrides,
  };
}

export function buildFileFeeRule(overrides: FileRecord = {}): FileRecord {
  return {
    id: 'r-1',
    walletId: 'w-1',
    txType: 'CASH_IN',
    mode: 'PERCENT',
    value: 2,
    minFee: 10,
    updatedAt: FILE_INSTANT,
    ...overrides,
  };
}

export function buildFileTransaction(overrides: FileRecord = {}): FileRecord {
  return {
    id: 't-1',
    occurredAt: FILE_INSTANT,
    walletId: 'w-1',
    walletNameSnapshot: 'GCash',
    txType: 'CASH_IN',
    amountCentavos: 50_000,
    feeCentavos: 1_000,
    feeMode: 'AUTO',
    referenceNo: null,
    senderNo: null,
    recipientNo: null,
    notes: null,
    status: 'ACTIVE',
    createdAt: FILE_INSTANT,
    updatedAt: FILE_INSTANT,
    ...overrides,
  };
}

/** Their ids are "t-1", "t-2" and so on. */
export function buildFileTransactions(count: number): FileRecord[] {
  return Array.from({length: count}, (_, index) =>
    buildFileTransaction({id: `t-${index + 1}`}),
  );
}

export function buildFileTransfer(overrides: FileRecord = {}): FileRecord {
  return {
    id: 'm-1',
    occurredAt: FILE_INSTANT,
    fromAccountId: 'DRAWER',
    toAccountId: 'w-1',
    amountCentavos: 1_000_000,
    costCentavos: 20_000,
    notes: null,
    createdAt: FILE_INSTANT,
    updatedAt: FILE_INSTANT,
    ...overrides,
  };
}

export function buildFileSnapshot(overrides: FileRecord = {}): FileRecord {
  return {
    id: 's-1',
    accountId: 'w-1',
    countedAt: FILE_INSTANT,
    expectedCentavos: null,
    countedCentavos: 500_000,
    updatedAt: FILE_INSTANT,
    ...overrides,
  };
}

/** By default one wallet, "w-1", and no other record. */
function buildBackupFile(overrides: FileRecord = {}): FileRecord {
  return {
    format: 'ledger-backup',
    schemaVersion: 1,
    exportedAt: FILE_INSTANT,
    wallets: [buildFileWallet()],
    feeRules: [],
    transactions: [],
    fieldSettings: [],
    ...overrides,
  };
}

export function buildBackupText(overrides: FileRecord = {}): string {
  return JSON.stringify(buildBackupFile(overrides));
}
