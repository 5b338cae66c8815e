import type {SqliteAdapter} from '../src/adapters/DeviceAdapters';
import type {Seed} from './seedParameter';
import {createBrowserSqlite} from './standIns/browserSqlite';
import type {PreviewStorage} from './storage/openStorage';

type ProgressListener = (insertedRowCount: number) => void;

/** Deletes all databases and files, then inserts the rows of `seed`. */
export async function replaceData(
  storage: PreviewStorage,
  seed: Seed,
  onProgress: ProgressListener,
): Promise<void> {
  await storage.deleteAllData();
  if (seed !== 'empty') {
    const {seedDatabase} = await import('./data/seedDatabase');
    const sqlite = observeInserts(createBrowserSqlite(storage), onProgress);
    await seedDatabase(sqlite, seed);
  }
}

function observeInserts(
  sqlite: SqliteAdapter,
  onProgress: ProgressListener,
): SqliteAdapter {
  let insertedRowCount = 0;
  return {
    async openConnection(fileName) {
      const connection = await sqlite.openConnection(fileName);
      return {
        async execute(sql, params) {
          const result = await connection.execute(sql, params);
          if (/^\s*INSERT\b/i.test(sql)) {
            insertedRowCount += result.changedRowCount;
            onProgress(insertedRowCount);
          }
          return result;
        },
      };
    },
  };
}
