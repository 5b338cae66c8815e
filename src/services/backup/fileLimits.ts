import type {FileSystemAdapter} from '../../adapters/DeviceAdapters';
import {
  InsufficientSpaceError,
  InvalidBackupError,
} from '../../domain/backupErrors';

const MAX_FILE_BYTE_COUNT = 2_000_000_000;

export function verifyFileSize(byteCount: number): void {
  if (byteCount === 0) {
    throw new InvalidBackupError({kind: 'emptyFile'});
  }
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new InvalidBackupError({kind: 'oversizedFile'});
  }
}

export async function verifyFreeSpace(
  fileSystem: FileSystemAdapter,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (requiredByteCount > freeByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);
  }
}

/**
 * The free space that a restore needs. The file's records are stored three
 * times: staged, in the write-ahead log and in the ledger. The ledger's records
 * are stored twice more: in the undo file and in the write-ahead log.
 */
export function estimateRestoreByteCount(
  fileByteCount: number,
  ledgerByteCount: number,
): number {
  return 3 * fileByteCount + 2 * ledgerByteCount;
}
