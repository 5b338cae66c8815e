/**
 * Aligns sqlite-wasm with react-native-nitro-sqlite. Whatever the phone rejects
 * or silently mishandles is an error here.
 */
import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';

// The phone's SQLite is compiled without FTS5 and the math functions.
const UNSUPPORTED_FEATURE =
  /\b(fts5|ceil|ceiling|floor|trunc|mod|pow|power|sqrt|exp|ln|log|log2|log10)\s*\(/i;

export function applyPhoneDefaults(
  sqlite3: Sqlite3Static,
  database: Database,
): void {
  // sqlite-wasm logs each failed statement in addition to throwing.
  sqlite3.config.warn = () => {};
  database.exec('PRAGMA page_size = 4096; PRAGMA recursive_triggers = OFF');
}

export function assertSupportedFeatures(sql: string): void {
  const match = UNSUPPORTED_FEATURE.exec(sql);
  if (match) {
    throw new Error(`"${match[1]}" is not compiled into the phone's SQLite`);
  }
}

/** The phone ignores everything after the first statement. */
export function assertSingleStatement(
  sql: string,
  firstStatementSql: string,
): void {
  const trailingSql = sql.slice(firstStatementSql.length).trim();
  if (trailingSql !== '') {
    throw new Error(`sql contains more than one statement: "${trailingSql}"`);
  }
}

/** The phone binds NULL for NaN and for a missing parameter. */
export function assertValidParams(
  params: readonly unknown[],
  placeholderCount: number,
): void {
  if (params.length !== placeholderCount) {
    throw new Error(
      `params.length is ${params.length}, expected ${placeholderCount}`,
    );
  }
  const invalidIndex = params.findIndex(value => !isSqlValue(value));
  if (invalidIndex !== -1) {
    throw new Error(
      `params[${invalidIndex}] is ${String(params[invalidIndex])}, expected a string, a finite number or null`,
    );
  }
}

function isSqlValue(value: unknown): boolean {
  return value === null || typeof value === 'string' || Number.isFinite(value);
}
