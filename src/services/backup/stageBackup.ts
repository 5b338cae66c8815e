// Loads zod, so the app imports this module only through `import()`.
import type {DialogAdapter, PickedFile} from '../../adapters/DeviceAdapters';
import {
  getUsedByteCount,
  runBulkWrite,
} from '../../database/backup/databaseFile';
import {summarizeHistory} from '../../database/backup/historyRepository';
import {STAGING_TABLES} from '../../database/backup/historyTables';
import {
  countUnstagedTransactions,
  createStagingTables,
  type UnstagedCounts,
} from '../../database/backup/stagingRepository';
import type {HistorySummary, UndoPoint} from '../../domain/backup';
import {InvalidBackupError} from '../../domain/backupErrors';
import {ignoreCleanupFailure} from '../cleanup';
import {openChunkReader} from '../fileChunks';
import type {LedgerStorage} from '../LedgerStorage';
import type {ProgressListener} from '../progress';
import {verifyHeader} from './backupHeader';
import {
  estimateRestoreByteCount,
  verifyFileSize,
  verifyFreeSpace,
} from './fileLimits';
import {openJsonObject} from './jsonObjectReader';
import {type BackupContent, readSections} from './readSections';
import {getUndoPath} from './undoFiles';
import {verifyReferences} from './verifyReferences';

// A picked file is readable only after it is copied. Up to this size the copy
// is fast, so the content is validated regardless of the MIME type.
const MAX_COPIED_VIDEO_BYTE_COUNT = 50_000_000;

/** A valid backup whose history is in the staging tables. */
export interface StagedBackup extends BackupContent {
  fileSummary: HistorySummary;
  ledgerSummary: HistorySummary;
}

export interface StagedUndo extends StagedBackup {
  removedCounts: UnstagedCounts;
}

/**
 * Validates the whole file at `path` without changing the ledger. Pass the
 * result to `applyStagedBackup`, or call `discardStagedBackup`.
 */
export async function stageBackup(
  {database, fileSystem}: LedgerStorage,
  path: string,
  onProgress?: ProgressListener,
): Promise<StagedBackup> {
  const fileByteCount = await fileSystem.getFileSize(path);
  verifyFileSize(fileByteCount);
  await verifyHeader(
    await openJsonObject(await openChunkReader(fileSystem, path)),
  );
  const ledgerByteCount = await database.runRead(getUsedByteCount);
  await verifyFreeSpace(
    fileSystem,
    estimateRestoreByteCount(fileByteCount, ledgerByteCount),
  );

  const reader = await openJsonObject(
    await openChunkReader(fileSystem, path, onProgress),
  );
  return runBulkWrite(database, async session => {
    await createStagingTables(session);
    const content = await readSections(reader, session);
    await verifyReferences(session, content.settings);
    return {
      ...content,
      fileSummary: await summarizeHistory(session, STAGING_TABLES),
      ledgerSummary: await summarizeHistory(session),
    };
  });
}

/** `stageBackup` for a temporary copy of `file`. */
export async function stagePickedFile(
  storage: LedgerStorage,
  dialogs: DialogAdapter,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<StagedBackup> {
  const {byteCount, mimeType} = file;
  if (byteCount !== null) {
    verifyFileSize(byteCount);
    if (
      mimeType?.startsWith('video/') &&
      byteCount > MAX_COPIED_VIDEO_BYTE_COUNT
    ) {
      throw new InvalidBackupError({kind: 'wrongFormat'});
    }
    await verifyFreeSpace(storage.fileSystem, byteCount);
  }
  const copy = await dialogs.copyPickedFile(file);
  try {
    return await stageBackup(storage, copy.path, onProgress);
  } finally {
    await ignoreCleanupFailure(storage.fileSystem.deletePath(copy.directory));
  }
}

/** `stageBackup` for the undo file, with what restoring it would remove. */
export async function stageUndo(
  storage: LedgerStorage,
  {fileName, restoredAt}: UndoPoint,
  onProgress?: ProgressListener,
): Promise<StagedUndo> {
  const path = getUndoPath(storage.fileSystem, fileName);
  const backup = await stageBackup(storage, path, onProgress);
  const removedCounts = await storage.database.runRead(session =>
    countUnstagedTransactions(session, restoredAt),
  );
  return {...backup, removedCounts};
}
