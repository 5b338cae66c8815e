import type {SqlConnection, SqlValue} from '../adapters/DeviceAdapters';

type SqlParams = readonly SqlValue[];

/** Exclusive use of the connection. Repository functions take it first. */
export interface SqlSession {
  selectRows<Row>(sql: string, params?: SqlParams): Promise<Row[]>;
  /** Returns the first row, or null if there is none. */
  findRow<Row>(sql: string, params?: SqlParams): Promise<Row | null>;
  /** Returns the first row, and throws if there is none. */
  getRow<Row>(sql: string, params?: SqlParams): Promise<Row>;
  /** Returns the number of rows that an INSERT, UPDATE or DELETE changed. */
  executeStatement(sql: string, params?: SqlParams): Promise<number>;
}

export type SqlOperation<T> = (session: SqlSession) => Promise<T>;

/**
 * Operations run one at a time, in call order. The mutex is not reentrant: an
 * operation that awaits `runRead` or `runWrite` deadlocks.
 */
export interface Database {
  /** All statements of `operation` read the same snapshot. */
  runRead<T>(operation: SqlOperation<T>): Promise<T>;
  /** Runs `operation` in one SQL transaction, which any error rolls back. */
  runWrite<T>(operation: SqlOperation<T>): Promise<T>;
}

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  // Must follow journal_mode, because WAL lowers synchronous to NORMAL.
  'PRAGMA synchronous = FULL',
  // Android provides no temporary directory to SQLite.
  'PRAGMA temp_store = MEMORY',
];

export async function wrapConnection(
  connection: SqlConnection,
): Promise<Database> {
  const session = createSession(connection);
  for (const pragma of CONNECTION_PRAGMAS) {
    await session.executeStatement(pragma);
  }

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueOperation<T>(operation: SqlOperation<T>): Promise<T> {
    const result = queueTail.then(() => operation(session));
    // The caller receives the rejection through `result`.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runRead: enqueueOperation,
    runWrite: operation =>
      enqueueOperation(() => runSqlTransaction(session, operation)),
  };
}

// nitro-sqlite's own `transaction` does not roll back a failed COMMIT.
async function runSqlTransaction<T>(
  session: SqlSession,
  operation: SqlOperation<T>,
): Promise<T> {
  try {
    await session.executeStatement('BEGIN IMMEDIATE');
    const result = await operation(session);
    await session.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite may have rolled back already, so ROLLBACK fails.
    await session.executeStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createSession(connection: SqlConnection): SqlSession {
  async function selectRows<Row>(sql: string, params: SqlParams = []) {
    const {rows} = await connection.execute(sql, params);
    return rows as Row[];
  }

  async function findRow<Row>(sql: string, params?: SqlParams) {
    const [row] = await selectRows<Row>(sql, params);
    return row ?? null;
  }

  async function getRow<Row>(sql: string, params?: SqlParams) {
    const row = await findRow<Row>(sql, params);
    if (row === null) {
      throw new Error(`Expected 1 row, received 0: ${sql}`);
    }
    return row;
  }

  async function executeStatement(sql: string, params: SqlParams = []) {
    const {changedRowCount} = await connection.execute(sql, params);
    return changedRowCount;
  }

  return {selectRows, findRow, getRow, executeStatement};
}
