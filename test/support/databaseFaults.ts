import type {InterceptedSqlite} from './interceptSqlite';
import type {TestLedger} from './testLedger';

type SqliteOwner = {adapters: {sqlite: InterceptedSqlite}};

/** Fails each statement that contains `sqlFragment`, until the result is called. */
export function failStatements(
  {adapters: {sqlite}}: SqliteOwner,
  sqlFragment: string,
  message = 'disk I/O error',
): () => void {
  sqlite.setInterceptor(sql => {
    if (sql.includes(sqlFragment)) {
      throw new Error(message);
    }
  });
  return () => sqlite.setInterceptor(null);
}

/** Suspends the next statement whose SQL or parameters contain `fragment`. */
export function suspendStatement(
  {adapters: {sqlite}}: SqliteOwner,
  fragment: string,
) {
  const suspension = {isSuspended: false, resumeStatement: () => {}};
  const resumption = new Promise<void>(resolve => {
    suspension.resumeStatement = resolve;
  });
  sqlite.setInterceptor(async (sql, params) => {
    if (sql.includes(fragment) || params.includes(fragment)) {
      sqlite.setInterceptor(null);
      suspension.isSuspended = true;
      await resumption;
    }
  });
  return suspension;
}

/** Lets the database file grow by at most `pageCount` pages. */
export function limitDatabaseGrowth({database}: TestLedger, pageCount: number) {
  return database.runRead(async session => {
    const row = await session.getRow<{page_count: number}>('PRAGMA page_count');
    await session.executeStatement(
      `PRAGMA max_page_count = ${row.page_count + pageCount}`,
    );
  });
}
