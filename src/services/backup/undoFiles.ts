import type {FileSystemAdapter} from '../../adapters/DeviceAdapters';
import {findUndoPoint} from '../../database/backup/undoPointRepository';
import type {SqlSession} from '../../database/connection';
import {createRecordId} from '../../domain/recordMetadata';
import type {LedgerStorage} from '../LedgerStorage';
import {writeBackupFile} from './exportBackup';

function getUndoDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.privateDirectory}/undo`;
}

export function getUndoPath(
  fileSystem: FileSystemAdapter,
  fileName: string,
): string {
  return `${getUndoDirectory(fileSystem)}/${fileName}`;
}

/** Writes a private backup under a new name, and returns that name. */
export async function writeUndoFile(
  session: SqlSession,
  fileSystem: FileSystemAdapter,
  onPage: (recordCount: number) => void,
): Promise<string> {
  const fileName = `${createRecordId()}.json`;
  await fileSystem.createDirectory(getUndoDirectory(fileSystem));
  await writeBackupFile(
    session,
    fileSystem,
    getUndoPath(fileSystem, fileName),
    onPage,
  );
  return fileName;
}

/** Deletes every undo file except the one that the undo point names. */
export function deleteOrphanedUndoFiles({
  database,
  fileSystem,
}: LedgerStorage): Promise<void> {
  // Holds the connection, so that no restore writes a new file meanwhile.
  return database.runRead(async session => {
    const undoPoint = await findUndoPoint(session);
    const currentPath =
      undoPoint && getUndoPath(fileSystem, undoPoint.fileName);
    const paths = await fileSystem.listDirectory(getUndoDirectory(fileSystem));
    for (const path of paths) {
      if (path !== currentPath) {
        await fileSystem.deletePath(path);
      }
    }
  });
}
