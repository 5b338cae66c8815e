import type {
  SqlConnection,
  SqliteAdapter,
  SqlValue,
} from '../../src/adapters/DeviceAdapters';

type Interceptor = (
  sql: string,
  params: readonly SqlValue[],
) => void | Promise<void>;

export interface InterceptedSqlite extends SqliteAdapter {
  /** Runs before each statement, to record, delay or fail it. Null removes it. */
  setInterceptor(interceptor: Interceptor | null): void;
}

/**
 * Every returned connection delegates to the latest one, so a test's own
 * `Database` stays usable after the app reopens the file.
 */
export function interceptSqlite(sqlite: SqliteAdapter): InterceptedSqlite {
  let latestConnection: SqlConnection;
  let currentInterceptor: Interceptor | null = null;
  return {
    setInterceptor(interceptor) {
      currentInterceptor = interceptor;
    },
    async openConnection(fileName) {
      latestConnection = await sqlite.openConnection(fileName);
      return {
        async execute(sql, params) {
          await currentInterceptor?.(sql, params);
          return latestConnection.execute(sql, params);
        },
      };
    },
  };
}
