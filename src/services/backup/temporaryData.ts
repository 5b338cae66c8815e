import {validate as isUuid} from 'uuid';

import type {FileSystemAdapter} from '../../adapters/DeviceAdapters';
import {truncateWriteAheadLog} from '../../database/backup/databaseFile';
import {dropStagingTables} from '../../database/backup/stagingRepository';
import {ignoreCleanupFailure} from '../cleanup';
import {deleteExpiredExports} from '../exportFiles';
import type {LedgerStorage} from '../LedgerStorage';
import {deleteOrphanedUndoFiles} from './undoFiles';

/** Releases the storage of a finished or abandoned restore. Never rejects. */
export async function discardStagedBackup(
  storage: LedgerStorage,
): Promise<void> {
  // All three are queued at once, so they precede the staging of another file.
  const cleanups = [
    deleteOrphanedUndoFiles(storage),
    storage.database.runWrite(dropStagingTables),
    storage.database.runRead(truncateWriteAheadLog),
  ];
  await Promise.all(cleanups.map(ignoreCleanupFailure));
}

/** Deletes the temporary data of an earlier process. Never rejects. */
export async function deleteTemporaryData(
  storage: LedgerStorage,
): Promise<void> {
  const cleanups = [
    discardStagedBackup(storage),
    deletePickedCopies(storage.fileSystem),
    deleteExpiredExports(storage.fileSystem),
  ];
  await Promise.all(cleanups.map(ignoreCleanupFailure));
}

/** The picker copies each file into a cache directory that a UUID names. */
async function deletePickedCopies(
  fileSystem: FileSystemAdapter,
): Promise<void> {
  const {cacheDirectory} = fileSystem;
  for (const path of await fileSystem.listDirectory(cacheDirectory)) {
    if (isUuid(path.slice(cacheDirectory.length + 1))) {
      await fileSystem.deletePath(path);
    }
  }
}
