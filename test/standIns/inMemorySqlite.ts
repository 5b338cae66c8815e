import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {randomUUID} from 'node:crypto';
import {executeStatement} from '../../dev/sqlite/executeStatement';
import {applyPhoneDefaults} from '../../dev/sqlite/phoneCompatibility';
import type {SqliteAdapter} from '../../src/adapters/DeviceAdapters';

const openedDatabases: Database[] = [];

/**
 * Real SQLite on in-memory files. Reopening a `fileName` simulates a relaunch:
 * committed data remains, an open transaction is rolled back, and the
 * connection's PRAGMA values are reset.
 */
export function createInMemorySqlite(sqlite3: Sqlite3Static): SqliteAdapter {
  const directory = `/${randomUUID()}`;
  const databasesByFileName = new Map<string, Database>();

  function openDatabase(fileName: string): Database {
    const database = new sqlite3.oo1.DB(
      `file:${directory}/${fileName}?vfs=memdb`,
    );
    applyPhoneDefaults(sqlite3, database);
    openedDatabases.push(database);
    return database;
  }

  return {
    async openConnection(fileName) {
      if (!databasesByFileName.has(fileName)) {
        // memdb frees a file with its last connection. This idle one retains it.
        openDatabase(fileName);
      }
      databasesByFileName.get(fileName)?.close();
      const database = openDatabase(fileName);
      databasesByFileName.set(fileName, database);
      return {
        execute: async (sql, params) =>
          executeStatement(sqlite3, database, sql, params),
      };
    },
  };
}

/** Closes the connections of all adapters, which discards their data. */
export function closeAllDatabases(): void {
  for (const database of openedDatabases.splice(0)) {
    database.close();
  }
}
