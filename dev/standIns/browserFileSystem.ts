import type {FileSystemAdapter} from '../../src/adapters/DeviceAdapters';
import type {PreviewStorage} from '../storage/openStorage';
import {CACHE_DIRECTORY, PRIVATE_DIRECTORY} from '../storage/storagePaths';

export function createBrowserFileSystem(
  storage: PreviewStorage,
): FileSystemAdapter {
  return {
    cacheDirectory: CACHE_DIRECTORY,
    privateDirectory: PRIVATE_DIRECTORY,
    createDirectory: path => storage.createDirectory(path),
    listDirectory: path => storage.listDirectory(path),
    deletePath: path => storage.deletePath(path),
    getFileSize: path => storage.getFileSize(path),
    readChunk: (path, byteOffset, byteCount) =>
      storage.readChunk(path, byteOffset, byteCount),
    appendChunk: (path, base64) => storage.appendChunk(path, base64),
    getFreeByteCount: () => storage.getFreeByteCount(),
  };
}
