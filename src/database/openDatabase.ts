import type {SqliteAdapter} from '../adapters/DeviceAdapters';
import {type Database, wrapConnection} from './connection';
import {type Migration, MIGRATIONS} from './migrations';
import {seedDefaults} from './seedDefaults';

const DATABASE_FILE_NAME = 'talakita.sqlite';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `schemaVersion ${schemaVersion} is newer than supportedVersion ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/**
 * Opens the database, then migrates and seeds it in one SQL transaction.
 * After any failure the stored data is unchanged.
 */
export async function openDatabase(
  sqlite: SqliteAdapter,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const connection = await sqlite.openConnection(DATABASE_FILE_NAME);
  const database = await wrapConnection(connection);
  const {user_version: schemaVersion} = await database.runRead(session =>
    session.getRow<{user_version: number}>('PRAGMA user_version'),
  );
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  if (schemaVersion < migrations.length) {
    await database.runWrite(async session => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        await session.executeStatement(statement);
      }
      if (schemaVersion === 0) {
        await seedDefaults(session, Date.now());
      }
      await session.executeStatement(
        `PRAGMA user_version = ${migrations.length}`,
      );
    });
  }
  return database;
}
