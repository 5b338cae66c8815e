import type {BalanceSnapshot} from './balance';
import type {TimeRange} from './period';
import {SEEDED_UPDATED_AT} from './recordMetadata';
import type {Settings} from './settings';
import type {Transaction} from './transaction';
import type {Transfer} from './transfer';

export const BACKUP_FORMAT = 'ledger-backup';
export const BACKUP_SCHEMA_VERSION = 1;

/** The sections of a backup that are small enough to stay in memory. */
export type BackupSettings = Omit<Settings, 'appMeta'>;

/** The element type of each section that grows with the ledger. */
export interface HistoryRecords {
  transactions: Transaction;
  transfers: Transfer;
  balanceSnapshots: BalanceSnapshot;
}

export type HistorySection = keyof HistoryRecords;

export const HISTORY_SECTIONS: readonly HistorySection[] = [
  'transactions',
  'transfers',
  'balanceSnapshots',
];

/** A top-level key of the backup file whose value is an array of records. */
export type BackupSection = keyof BackupSettings | HistorySection;

export interface HistorySummary {
  recordCounts: Record<HistorySection, number>;
  /** Contains every `occurredAt`. Null if there are no transactions. */
  transactionRange: TimeRange | null;
}

export function countHistoryRecords({recordCounts}: HistorySummary): number {
  return Object.values(recordCounts).reduce((sum, count) => sum + count);
}

/** False for a ledger that has only its unchanged seeded rows. */
export function hasUserData(
  {wallets, feeRules, fieldSettings}: BackupSettings,
  summary: HistorySummary,
): boolean {
  return (
    countHistoryRecords(summary) > 0 ||
    [...wallets, ...feeRules, ...fieldSettings].some(
      row => row.updatedAt !== SEEDED_UPDATED_AT,
    )
  );
}

/** The private backup of the ledger as it was before the last restore. */
export interface UndoPoint {
  /** Not a path, because iOS moves the app's directories on an update. */
  fileName: string;
  restoredAt: number;
}
