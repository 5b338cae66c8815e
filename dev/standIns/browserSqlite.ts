import type {SqliteAdapter} from '../../src/adapters/DeviceAdapters';
import type {PreviewStorage} from '../storage/openStorage';
import {applySqlFault} from './sqlFault';

export function createBrowserSqlite(storage: PreviewStorage): SqliteAdapter {
  return {
    async openConnection(fileName) {
      const connectionId = await storage.openConnection(fileName);
      return {
        async execute(sql, params) {
          await applySqlFault(sql);
          return storage.executeSql(connectionId, sql, params);
        },
      };
    },
  };
}
