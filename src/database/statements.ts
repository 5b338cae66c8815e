import type {SqlValue} from '../adapters/DeviceAdapters';
import type {SqlSession} from './connection';

// SQLite accepts at most 32,766 parameters, and no table has 65 columns.
const MAX_ROWS_PER_INSERT = 500;

export interface Table<Column extends string> {
  name: string;
  columns: readonly Column[];
}

/** "?, ?, ?" for three values. */
export function buildPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

/** Uses multi-row VALUES; nitro-sqlite's batches break an open transaction. */
export async function insertRows<Column extends string>(
  session: SqlSession,
  {name, columns}: Table<Column>,
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
  conflictClause = '',
): Promise<void> {
  const rowPlaceholders = `(${buildPlaceholders(columns)})`;
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_INSERT) {
    const batch = rows.slice(index, index + MAX_ROWS_PER_INSERT);
    await session.executeStatement(
      `INSERT INTO ${name} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}

/** Inserts `rows`, overwriting any row that has the same `keyColumn` value. */
export function upsertRows<Column extends string>(
  session: SqlSession,
  table: Table<Column>,
  keyColumn: NoInfer<Column>,
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  return insertRows(session, table, rows, buildUpsertClause(table, keyColumn));
}

/** The conflict clause that overwrites every column except `keyColumn`. */
export function buildUpsertClause<Column extends string>(
  table: Table<Column>,
  keyColumn: NoInfer<Column>,
): string {
  const assignments = table.columns
    .filter(column => column !== keyColumn)
    .map(column => `${column} = excluded.${column}`);
  return `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`;
}
