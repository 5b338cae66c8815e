import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type {FileSystemAdapter} from '../DeviceAdapters';

export const fileSystemAdapter: FileSystemAdapter = {
  cacheDirectory: CachesDirectoryPath,

  // Private on iOS as long as Info.plist does not set UIFileSharingEnabled.
  privateDirectory: DocumentDirectoryPath,

  createDirectory(path) {
    return mkdir(path);
  },

  async listDirectory(path) {
    if (!(await exists(path))) {
      return [];
    }
    const entryNames = await readdir(path);
    return entryNames.map(entryName => `${path}/${entryName}`);
  },

  async deletePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  async getFileSize(path) {
    const {size} = await stat(path);
    return size;
  },

  async readChunk(path, byteOffset, byteCount) {
    // On iOS, a length of 0 reads to the end of the file.
    if (byteCount === 0) {
      return '';
    }
    return read(path, byteCount, byteOffset, 'base64');
  },

  appendChunk(path, base64) {
    // appendFile creates a missing file on both platforms.
    return appendFile(path, base64, 'base64');
  },

  async getFreeByteCount() {
    const {freeSpace} = await getFSInfo();
    return freeSpace;
  },
};
