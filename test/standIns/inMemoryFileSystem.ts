import {Buffer} from 'node:buffer';
import {dirname} from 'node:path/posix';
import type {FileSystemAdapter} from '../../src/adapters/DeviceAdapters';

export interface InMemoryFileSystem extends FileSystemAdapter {
  /** Creates or replaces a file, and creates its missing parents. */
  writeFile(path: string, content: string | Uint8Array): void;
  readBytes(path: string): Buffer;
  /** Decodes the whole file as UTF-8. */
  readText(path: string): string;
  /** Returns the sorted paths of the files in all directories. */
  listAllFiles(): string[];
  /** Later appends reduce this count and reject if they exceed it. */
  setFreeByteCount(byteCount: number): void;
}

const CACHE_DIRECTORY = '/cache';
const PRIVATE_DIRECTORY = '/private';
const DEFAULT_FREE_BYTE_COUNT = 8 * 1024 ** 3;

export function createInMemoryFileSystem(): InMemoryFileSystem {
  const directories = new Set(['/', CACHE_DIRECTORY, PRIVATE_DIRECTORY]);
  const files = new Map<string, Buffer>();
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;

  function addDirectory(path: string): void {
    if (!directories.has(path)) {
      directories.add(path);
      addDirectory(dirname(path));
    }
  }

  function listAllPaths(): string[] {
    return [...directories, ...files.keys()];
  }

  function readBytes(path: string): Buffer {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: file "${path}" does not exist`);
    }
    return bytes;
  }

  return {
    cacheDirectory: CACHE_DIRECTORY,
    privateDirectory: PRIVATE_DIRECTORY,

    createDirectory: async path => addDirectory(path),

    listDirectory: async path =>
      listAllPaths().filter(entryPath => dirname(entryPath) === path),

    async deletePath(path) {
      for (const entryPath of listAllPaths()) {
        if (entryPath === path || entryPath.startsWith(`${path}/`)) {
          freeByteCount += files.get(entryPath)?.length ?? 0;
          files.delete(entryPath);
          directories.delete(entryPath);
        }
      }
    },

    getFileSize: async path => readBytes(path).length,

    async readChunk(path, byteOffset, byteCount) {
      const bytes = readBytes(path);
      if (byteOffset + byteCount > bytes.length) {
        throw new Error(
          `byteOffset ${byteOffset} + byteCount ${byteCount} exceeds the file size ${bytes.length}`,
        );
      }
      return bytes.toString('base64', byteOffset, byteOffset + byteCount);
    },

    async appendChunk(path, base64) {
      if (!directories.has(dirname(path))) {
        throw new Error(`ENOENT: directory "${dirname(path)}" does not exist`);
      }
      const chunk = Buffer.from(base64, 'base64');
      if (chunk.length > freeByteCount) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
      freeByteCount -= chunk.length;
      files.set(path, Buffer.concat([files.get(path) ?? Buffer.of(), chunk]));
    },

    getFreeByteCount: async () => freeByteCount,

    writeFile(path, content) {
      addDirectory(dirname(path));
      files.set(path, Buffer.from(content));
    },

    readBytes,

    readText: path => readBytes(path).toString('utf8'),

    listAllFiles: () => [...files.keys()].sort(),

    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
