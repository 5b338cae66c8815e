/** Synchronous OPFS access, which SQLite and appends need, is worker-only. */
import {expose} from 'comlink';
import {
  deleteAllDatabases,
  executeSql,
  initializeSqlite,
  openConnection,
} from './opfsDatabases';
import * as opfsFiles from './opfsFiles';
import {CACHE_DIRECTORY, PRIVATE_DIRECTORY} from './storagePaths';

const APP_DIRECTORIES = [CACHE_DIRECTORY, PRIVATE_DIRECTORY];

const storageWorkerApi = {
  ...opfsFiles,
  openConnection,
  executeSql,

  async initializeStorage(): Promise<void> {
    await initializeSqlite();
    await Promise.all(APP_DIRECTORIES.map(opfsFiles.createDirectory));
  },

  async deleteAllData(): Promise<void> {
    deleteAllDatabases();
    await Promise.all(APP_DIRECTORIES.map(opfsFiles.deletePath));
    await Promise.all(APP_DIRECTORIES.map(opfsFiles.createDirectory));
  },
};

export type StorageWorkerApi = typeof storageWorkerApi;

expose(storageWorkerApi);
