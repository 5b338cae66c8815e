import type {TestLedger} from './testLedger';

/** Returns an array that receives the SQL of each later statement. */
export function recordStatements({adapters}: TestLedger): string[] {
  const statements: string[] = [];
  adapters.sqlite.setInterceptor(sql => {
    statements.push(sql);
  });
  return statements;
}
