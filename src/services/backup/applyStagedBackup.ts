import type {FileSystemAdapter} from '../../adapters/DeviceAdapters';
import {runBulkWrite} from '../../database/backup/databaseFile';
import {summarizeHistory} from '../../database/backup/historyRepository';
import {
  deleteLedger,
  mergeStagedRows,
  saveMergedSettings,
} from '../../database/backup/restoreRepository';
import {saveUndoPoint} from '../../database/backup/undoPointRepository';
import type {SqlSession} from '../../database/connection';
import {getSettings} from '../../database/settingsRepository';
import {
  type BackupSettings,
  countHistoryRecords,
  hasUserData,
  type HistorySection,
} from '../../domain/backup';
import {
  hasChanges,
  type MergeCounts,
  mergeSettings,
} from '../../domain/backupMerge';
import type {LedgerStorage} from '../LedgerStorage';
import {createProgressCounter, type ProgressListener} from '../progress';
import type {StagedBackup} from './stageBackup';
import {discardStagedBackup} from './temporaryData';
import {writeUndoFile} from './undoFiles';

const EMPTY_SETTINGS: BackupSettings = {
  wallets: [],
  feeRules: [],
  fieldSettings: [],
};

/** UNDO is a REPLACE that can be undone even if the ledger is empty. */
export type RestoreMode = 'REPLACE' | 'MERGE' | 'UNDO';

/** After REPLACE and UNDO, every record of the file counts as added. */
export type RestoreResult = Record<HistorySection | 'settings', MergeCounts>;

/**
 * Restores `backup` in one SQL transaction, so a rejection means that the
 * ledger is unchanged. Either way, the staged backup is then discarded.
 */
export async function applyStagedBackup(
  storage: LedgerStorage,
  backup: StagedBackup,
  mode: RestoreMode,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  try {
    return await runBulkWrite(storage.database, session =>
      restoreLedger(session, storage.fileSystem, backup, mode, onProgress),
    );
  } finally {
    await discardStagedBackup(storage);
  }
}

async function restoreLedger(
  session: SqlSession,
  fileSystem: FileSystemAdapter,
  backup: StagedBackup,
  mode: RestoreMode,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  const isMerge = mode === 'MERGE';
  const localSettings = await getSettings(session);
  const localSummary = await summarizeHistory(session);
  const localCount = countHistoryRecords(localSummary);
  const deletedCount = isMerge ? 0 : localCount;
  const addProgress = createProgressCounter(
    localCount + deletedCount + countHistoryRecords(backup.fileSummary),
    onProgress,
  );

  const undoFileName =
    mode === 'UNDO' || hasUserData(localSettings, localSummary)
      ? await writeUndoFile(session, fileSystem, addProgress)
      : null;

  // A replacement is a merge into an empty ledger.
  if (!isMerge) {
    await deleteLedger(session, addProgress);
  }
  const {settings, localWalletIds, counts} = mergeSettings(
    isMerge ? localSettings : EMPTY_SETTINGS,
    backup.settings,
  );
  await saveMergedSettings(session, settings);
  const mergeSection = (section: HistorySection) =>
    mergeStagedRows(session, section, localWalletIds, addProgress);
  const result = {
    settings: counts,
    transactions: await mergeSection('transactions'),
    transfers: await mergeSection('transfers'),
    balanceSnapshots: await mergeSection('balanceSnapshots'),
  };

  // A repeated merge keeps the undo point of the first one.
  if (undoFileName !== null && Object.values(result).some(hasChanges)) {
    await saveUndoPoint(session, {
      fileName: undoFileName,
      restoredAt: Date.now(),
    });
  }
  return result;
}
