import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {basename} from 'node:path/posix';
import type {
  DialogAdapter,
  OutgoingFile,
  PickedFile,
  PickFileResult,
  SaveFileResult,
  ShareFileResult,
} from '../../src/adapters/DeviceAdapters';
import type {InMemoryFileSystem} from './inMemoryFileSystem';

export interface FileToPick {
  content: string | Uint8Array;
  name?: string;
  mimeType?: string;
}

/** A saved or shared file, read when its dialog opened. */
export interface ExportedFile {
  content: string;
  name: string;
  mimeType: string;
}

/**
 * Saving and sharing succeed by default. Select another outcome on the mock,
 * as in `saveFile.mockResolvedValueOnce('cancelled')`.
 */
export interface MockDialogs extends jest.Mocked<DialogAdapter> {
  savedFiles: ExportedFile[];
  sharedFiles: ExportedFile[];
  sharedTexts: string[];
  /** `pickFile` dequeues one file, or is cancelled if the queue is empty. */
  queueFileToPick(file: FileToPick): void;
}

export function createMockDialogs(fileSystem: InMemoryFileSystem): MockDialogs {
  const pickQueue: PickedFile[] = [];
  const contentByUri = new Map<string, Buffer>();
  const savedFiles: ExportedFile[] = [];
  const sharedFiles: ExportedFile[] = [];
  const sharedTexts: string[] = [];

  function readOutgoingFile({path, mimeType}: OutgoingFile): ExportedFile {
    if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
      throw new Error(`path "${path}" is outside cacheDirectory`);
    }
    return {content: fileSystem.readText(path), name: basename(path), mimeType};
  }

  return {
    savedFiles,
    sharedFiles,
    sharedTexts,

    queueFileToPick({
      content,
      name = 'backup.json',
      mimeType = 'application/json',
    }) {
      const uri = `content://documents/${randomUUID()}`;
      const bytes = Buffer.from(content);
      contentByUri.set(uri, bytes);
      pickQueue.push({uri, name, mimeType, byteCount: bytes.length});
    },

    pickFile: jest.fn(async (): Promise<PickFileResult> => {
      const file = pickQueue.shift();
      return file ? {status: 'picked', file} : {status: 'cancelled'};
    }),

    copyPickedFile: jest.fn(async file => {
      const content = contentByUri.get(file.uri);
      if (!content) {
        throw new Error(`file.uri "${file.uri}" matches no queued file`);
      }
      const directory = `${fileSystem.cacheDirectory}/${randomUUID()}`;
      const path = `${directory}/${file.name}`;
      fileSystem.writeFile(path, content);
      return {path, directory};
    }),

    saveFile: jest.fn(async (file): Promise<SaveFileResult> => {
      savedFiles.push(readOutgoingFile(file));
      return 'saved';
    }),

    shareFile: jest.fn(async (file): Promise<ShareFileResult> => {
      sharedFiles.push(readOutgoingFile(file));
      return 'shared';
    }),

    shareText: jest.fn(async text => {
      sharedTexts.push(text);
    }),
  };
}
