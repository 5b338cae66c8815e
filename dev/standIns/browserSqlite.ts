import type {SqliteAdapter} from '../../src/adapters/DeviceAdapters';
import type {PreviewStorage} from '../storage/openStorage';

export function createBrowserSqlite(storage: PreviewStorage): SqliteAdapter {
  return {
    async openConnection(fileName) {
      const connectionId = await storage.openConnection(fileName);
      return {
        execute: (sql, params) => storage.executeSql(connectionId, sql, params),
      };
    },
  };
}
