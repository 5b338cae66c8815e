import dayjs from 'dayjs';

import type {
  DialogAdapter,
  FileSystemAdapter,
  OutgoingFile,
  SaveFileResult,
  ShareFileResult,
} from '../adapters/DeviceAdapters';
import {createRecordId} from '../domain/recordMetadata';
import {ignoreCleanupFailure} from './cleanup';

// The app that receives a shared file may read it much later, once online.
const RETENTION_MS = 24 * 60 * 60_000;

export interface ExportFile extends OutgoingFile {
  exportedAt: number;
}

interface ExportFileType {
  namePrefix: string;
  extension: string;
  mimeType: string;
}

export type ExportDestination = 'save' | 'share';
export type DeliveryResult = SaveFileResult | ShareFileResult;

function getExportsDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Calls `writeContent` with a new path, and deletes the file if that fails. */
export async function createExportFile(
  fileSystem: FileSystemAdapter,
  {namePrefix, extension, mimeType}: ExportFileType,
  writeContent: (path: string) => Promise<void>,
): Promise<ExportFile> {
  const exportedAt = Date.now();
  // Android's save dialog does not truncate an existing file, so the name has
  // the second. Two exports in one second differ by their directory.
  const timestamp = dayjs(exportedAt).format('YYYY-MM-DD-HHmmss');
  const directory = `${getExportsDirectory(fileSystem)}/${exportedAt}-${createRecordId()}`;
  const path = `${directory}/${namePrefix}-${timestamp}.${extension}`;
  try {
    await fileSystem.createDirectory(directory);
    await writeContent(path);
  } catch (error) {
    await ignoreCleanupFailure(fileSystem.deletePath(directory));
    throw error;
  }
  return {path, mimeType, exportedAt};
}

/** Opens the system dialog, then deletes `file` unless another app has it. */
export async function deliverExportFile(
  {
    dialogs,
    fileSystem,
  }: {dialogs: DialogAdapter; fileSystem: FileSystemAdapter},
  file: OutgoingFile,
  destination: ExportDestination,
): Promise<DeliveryResult> {
  let result: DeliveryResult | undefined;
  try {
    result =
      destination === 'save'
        ? await dialogs.saveFile(file)
        : await dialogs.shareFile(file);
    return result;
  } finally {
    if (result !== 'shared' && result !== 'unconfirmed') {
      await ignoreCleanupFailure(fileSystem.deletePath(file.path));
    }
  }
}

export async function deleteExpiredExports(
  fileSystem: FileSystemAdapter,
): Promise<void> {
  const exportsDirectory = getExportsDirectory(fileSystem);
  for (const directory of await fileSystem.listDirectory(exportsDirectory)) {
    const directoryName = directory.slice(exportsDirectory.length + 1);
    const exportedAt = Number.parseInt(directoryName, 10);
    // The age is negative after the device clock moves back.
    const isRecent = Math.abs(Date.now() - exportedAt) < RETENTION_MS;
    if (!isRecent) {
      await fileSystem.deletePath(directory);
    }
  }
}
