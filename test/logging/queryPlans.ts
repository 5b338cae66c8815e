import type {SqlValue} from '../../src/adapters/DeviceAdapters';
import type {SqlOperation} from '../../src/database/connection';
import type {TestLedger} from '../support/testLedger';

/** The query plan of the last statement of `operation`, one step per line. */
export async function explainLastQuery(
  {adapters, database}: TestLedger,
  operation: SqlOperation<unknown>,
): Promise<string> {
  let query = {sql: '', params: [] as readonly SqlValue[]};
  adapters.sqlite.setInterceptor((sql, params) => {
    query = {sql, params};
  });
  await database.runRead(operation);
  adapters.sqlite.setInterceptor(null);
  const steps = await database.runRead(session =>
    session.selectRows<{detail: string}>(
      `EXPLAIN QUERY PLAN ${query.sql}`,
      query.params,
    ),
  );
  return steps.map(({detail}) => detail).join('\n');
}
