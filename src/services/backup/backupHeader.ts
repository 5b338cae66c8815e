import {BACKUP_FORMAT, BACKUP_SCHEMA_VERSION} from '../../domain/backup';
import {InvalidBackupError} from '../../domain/backupErrors';
import type {JsonObjectReader} from './jsonObjectReader';

/**
 * Reads only as far as `format` and `schemaVersion`. They are verified before
 * any record, wherever they are in the file, so that a newer backup is reported
 * as newer and not by its first invalid record.
 */
export async function verifyHeader(reader: JsonObjectReader): Promise<void> {
  let format: unknown;
  let schemaVersion: unknown;
  while (format === undefined || schemaVersion === undefined) {
    const key = await reader.readKey();
    if (key === null) {
      break;
    } else if (key === 'format') {
      format = await reader.readValue();
    } else if (key === 'schemaVersion') {
      schemaVersion = await reader.readValue();
    } else {
      await reader.skipValue();
    }
  }
  verifyFormat(format);
  verifySchemaVersion(schemaVersion);
}

export function verifyFormat(value: unknown): void {
  if (value !== BACKUP_FORMAT) {
    throw new InvalidBackupError({kind: 'wrongFormat'});
  }
}

export function verifySchemaVersion(value: unknown): void {
  if (value !== BACKUP_SCHEMA_VERSION) {
    const isNewer = typeof value === 'number' && value > BACKUP_SCHEMA_VERSION;
    throw new InvalidBackupError({
      kind: isNewer ? 'newerVersion' : 'invalidVersion',
      value,
    });
  }
}
