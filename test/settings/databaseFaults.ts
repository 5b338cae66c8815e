import type {TestLedger} from '../support/testLedger';

/** Fails each statement that contains `sqlFragment` until the result is called. */
export function failStatements(
  {adapters: {sqlite}}: TestLedger,
  sqlFragment: string,
): () => void {
  sqlite.setInterceptor(sql => {
    if (sql.includes(sqlFragment)) {
      throw new Error('disk I/O error');
    }
  });
  return () => sqlite.setInterceptor(null);
}

/** Suspends the next statement whose SQL or parameters contain `fragment`. */
export function suspendStatement(
  {adapters: {sqlite}}: TestLedger,
  fragment: string,
) {
  const suspension = {isSuspended: false, resumeStatement: () => {}};
  sqlite.setInterceptor(async (sql, params) => {
    if (sql.includes(fragment) || params.includes(fragment)) {
      sqlite.setInterceptor(null);
      suspension.isSuspended = true;
      await new Promise<void>(resolve => {
        suspension.resumeStatement = resolve;
      });
    }
  });
  return suspension;
}
