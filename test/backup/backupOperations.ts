import {findUndoPoint} from '../../src/database/backup/undoPointRepository';
import {getSettings} from '../../src/database/settingsRepository';
import {describeRestoreError} from '../../src/domain/backupErrorText';
import {
  applyStagedBackup,
  type RestoreMode,
} from '../../src/services/backup/applyStagedBackup';
import {exportBackup} from '../../src/services/backup/exportBackup';
import {
  stagePickedFile,
  stageUndo,
} from '../../src/services/backup/stageBackup';
import type {LedgerStorage} from '../../src/services/LedgerStorage';
import type {FileToPick} from '../standIns/mockDialogs';
import type {TestLedger} from '../support/testLedger';

type FileContent = FileToPick['content'];

export function getStorage({database, adapters}: TestLedger): LedgerStorage {
  return {database, fileSystem: adapters.fileSystem};
}

export async function exportBackupText(ledger: TestLedger): Promise<string> {
  const {path} = await exportBackup(getStorage(ledger));
  return ledger.adapters.fileSystem.readText(path);
}

export async function stageContent(
  ledger: TestLedger,
  content: FileContent,
  metadata: {name?: string; mimeType?: string; byteCount?: number | null} = {},
) {
  const {dialogs} = ledger.adapters;
  dialogs.queueFileToPick({content});
  const pickResult = await dialogs.pickFile();
  if (pickResult.status !== 'picked') {
    throw new Error(`pickFile returned status "${pickResult.status}"`);
  }
  return stagePickedFile(getStorage(ledger), dialogs, {
    ...pickResult.file,
    ...metadata,
  });
}

export async function restoreContent(
  ledger: TestLedger,
  content: FileContent,
  mode: RestoreMode = 'REPLACE',
) {
  const backup = await stageContent(ledger, content);
  return applyStagedBackup(getStorage(ledger), backup, mode);
}

export async function stageLastUndo(ledger: TestLedger) {
  const undoPoint = await ledger.database.runRead(findUndoPoint);
  if (!undoPoint) {
    throw new Error('The ledger has no undo point');
  }
  return stageUndo(getStorage(ledger), undoPoint);
}

export async function undoLastRestore(ledger: TestLedger) {
  const backup = await stageLastUndo(ledger);
  return applyStagedBackup(getStorage(ledger), backup, 'UNDO');
}

/** The user-facing cause of the rejection, or null if `operation` resolves. */
export function getFailureText(operation: Promise<unknown>) {
  return operation.then(() => null, describeRestoreError);
}

/** Everything that a backup covers, read without the export code. */
export function readLedgerData({database}: TestLedger) {
  return database.runRead(async session => {
    const {wallets, feeRules, fieldSettings} = await getSettings(session);
    const listRows = (tableName: string) =>
      session.selectRows<Record<string, unknown>>(
        `SELECT * FROM ${tableName} ORDER BY rowId`,
      );
    return {
      wallets,
      feeRules,
      fieldSettings,
      transactions: await listRows('transactions'),
      transfers: await listRows('transfers'),
      balanceSnapshots: await listRows('balance_snapshots'),
    };
  });
}

export function listStagingTables({database}: TestLedger) {
  return database.runRead(session =>
    session.selectRows(
      "SELECT name FROM sqlite_schema WHERE name GLOB 'staged_*'",
    ),
  );
}

/** Makes each `readChunk` return at most `maxByteCount` bytes. */
export function limitChunkSize({adapters}: TestLedger, maxByteCount: number) {
  const {readChunk} = adapters.fileSystem;
  adapters.fileSystem.readChunk = (path, byteOffset, byteCount) =>
    readChunk(path, byteOffset, Math.min(byteCount, maxByteCount));
}
