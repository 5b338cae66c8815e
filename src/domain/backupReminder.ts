import {containsInstant, type TimeRange} from './period';
import type {AppMeta} from './settings';

/** The Ledger shows no reminder below this transaction count. */
export const MIN_REMINDER_TRANSACTION_COUNT = 20;

const MAX_BACKUP_AGE_MS = 7 * 24 * 60 * 60_000;

export function isBackupOverdue(
  lastBackupAt: number | null,
  nowMs: number,
): boolean {
  return lastBackupAt === null || nowMs - lastBackupAt > MAX_BACKUP_AGE_MS;
}

/** A dismissal lasts until the end of its local day. */
export function isBackupReminderDue(
  {
    lastBackupAt,
    backupReminderDismissedAt,
  }: Pick<AppMeta, 'lastBackupAt' | 'backupReminderDismissedAt'>,
  today: TimeRange,
  nowMs: number,
): boolean {
  const isDismissed =
    backupReminderDismissedAt !== null &&
    containsInstant(today, backupReminderDismissedAt);
  return isBackupOverdue(lastBackupAt, nowMs) && !isDismissed;
}
