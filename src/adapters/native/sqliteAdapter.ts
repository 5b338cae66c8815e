import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';

import type {SqlConnection, SqliteAdapter, SqlValue} from '../DeviceAdapters';

export function createSqliteAdapter(): SqliteAdapter {
  const connectionsByFileName = new Map<string, NitroSQLiteConnection>();

  return {
    async openConnection(fileName) {
      connectionsByFileName.get(fileName)?.close();
      connectionsByFileName.delete(fileName);

      const connection = openNitroConnection(fileName);
      connectionsByFileName.set(fileName, connection);
      return wrapConnection(connection);
    },
  };
}

function openNitroConnection(fileName: string): NitroSQLiteConnection {
  try {
    return open({name: fileName});
  } catch (error) {
    if (!isAlreadyOpenError(error)) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(fileName);
    return open({name: fileName});
  }
}

/** The library's errors have a message and no code. */
function isAlreadyOpenError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('is already open');
}

function wrapConnection(connection: NitroSQLiteConnection): SqlConnection {
  return {
    async execute(sql, params) {
      const result = await connection.executeAsync<Record<string, SqlValue>>(
        sql,
        [...params],
      );
      return {rows: result.rows._array, changedRowCount: result.rowsAffected};
    },
  };
}
