import type {
  Database,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type {SqlResult, SqlValue} from '../../src/adapters/DeviceAdapters';
import {
  assertSingleStatement,
  assertSupportedFeatures,
  assertValidParams,
} from './phoneCompatibility';

const RESULT_CODE_PREFIX = /^SQLITE_\w+: (sqlite3 result code \d+: )?/;

/** `SqlConnection.execute` on sqlite-wasm, for the preview and the tests. */
export function executeStatement(
  sqlite3: Sqlite3Static,
  database: Database,
  sql: string,
  params: readonly SqlValue[],
): SqlResult {
  assertSupportedFeatures(sql);
  let statement: PreparedStatement | undefined;
  try {
    statement = database.prepare(sql);
    assertSingleStatement(sql, sqlite3.capi.sqlite3_sql(statement));
    assertValidParams(params, statement.parameterCount);
    if (params.length > 0) {
      statement.bind(params);
    }
    return {rows: readRows(statement), changedRowCount: database.changes()};
  } catch (error) {
    // On the phone, an error has SQLite's message and no result code.
    throw error instanceof sqlite3.SQLite3Error
      ? new Error(error.message.replace(RESULT_CODE_PREFIX, ''))
      : error;
  } finally {
    statement?.finalize();
  }
}

function readRows(statement: PreparedStatement): SqlResult['rows'] {
  const columnNames =
    statement.columnCount > 0 ? statement.getColumnNames() : [];
  const rows: SqlResult['rows'] = [];
  while (statement.step()) {
    const row: Record<string, SqlValue> = {};
    columnNames.forEach((columnName, columnIndex) => {
      row[columnName] = readValue(statement, columnIndex);
    });
    rows.push(row);
  }
  return rows;
}

function readValue(
  statement: PreparedStatement,
  columnIndex: number,
): SqlValue {
  const value = statement.get(columnIndex);
  if (typeof value === 'object' && value !== null) {
    throw new Error(`Column ${columnIndex} is a BLOB, which is not a SqlValue`);
  }
  return typeof value === 'bigint' ? Number(value) : value;
}
