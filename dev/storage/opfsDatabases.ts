import loadSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type {SqlResult, SqlValue} from '../../src/adapters/DeviceAdapters';
import {executeStatement} from '../sqlite/executeStatement';
import {applyPhoneDefaults} from '../sqlite/phoneCompatibility';
import {getDirectoryHandle} from './opfsHandles';
import {SQLITE_DIRECTORY} from './storagePaths';
import {waitForFileRelease} from './waitForFileRelease';

const POOL_FILE_COUNT = 6;

let sqlite3: Sqlite3Static;
let filePool: SAHPoolUtil;

// Indexed by connection id. Closed connections remain, and reject statements.
const connections: {fileName: string; database: Database}[] = [];

export async function initializeSqlite(): Promise<void> {
  // Suppresses a startup warning about the "opfs" VFS, which is not used.
  Object.assign(globalThis, {sqlite3ApiConfig: {warn: () => {}}});
  sqlite3 = await loadSqlite();
  // After a reload the previous worker can still have the files open, and
  // installOpfsSAHPoolVfs deletes its directory if it cannot open them.
  await waitForFileRelease(
    await getDirectoryHandle(SQLITE_DIRECTORY, {create: true}),
  );
  filePool = await sqlite3.installOpfsSAHPoolVfs({directory: SQLITE_DIRECTORY});
  // A reload during the first installation leaves an incomplete pool.
  await filePool.reserveMinimumCapacity(POOL_FILE_COUNT);
}

/** Returns the connection id for `executeSql`. */
export function openConnection(fileName: string): number {
  connections
    .findLast(connection => connection.fileName === fileName)
    ?.database.close();
  const database = new filePool.OpfsSAHPoolDb(`/${fileName}`);
  connections.push({fileName, database});
  // This VFS has no shared memory, so the app's `journal_mode = WAL` takes
  // effect only with exclusive locking. WAL is required for atomicity: the VFS
  // always reports a reserved lock, so a rollback journal is never replayed.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  applyPhoneDefaults(sqlite3, database);
  // In a private window, which Playwright uses, every OPFS call is an IPC round
  // trip. Large pages need fewer calls; 64 of them keep the WAL limit at 4 MiB.
  database.exec('PRAGMA page_size = 65536; PRAGMA wal_autocheckpoint = 64');
  return connections.length - 1;
}

export function executeSql(
  connectionId: number,
  sql: string,
  params: readonly SqlValue[],
): SqlResult {
  const connection = connections[connectionId];
  if (!connection) {
    throw new Error(`connectionId ${connectionId} matches no connection`);
  }
  return executeStatement(sqlite3, connection.database, sql, params);
}

export function deleteAllDatabases(): void {
  connections.forEach(({database}) => database.close());
  filePool.getFileNames().forEach(fileName => filePool.unlink(fileName));
}
