import type {FileSystemAdapter} from '../adapters/DeviceAdapters';
import type {Database} from '../database/connection';

/** The dependencies of a service that moves records to or from a file. */
export interface LedgerStorage {
  database: Database;
  fileSystem: FileSystemAdapter;
}
