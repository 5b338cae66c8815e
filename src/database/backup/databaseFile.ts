import type {Database, SqlOperation, SqlSession} from '../connection';

// Holds the id and reference indexes of 500,000 transactions.
const BULK_CACHE_SIZE_KIB = 64 * 1024;

/**
 * `runWrite` with a larger page cache. Ids and references are in random order,
 * so with the default 2 MB each row rereads and rewrites several index pages.
 */
export function runBulkWrite<T>(
  database: Database,
  operation: SqlOperation<T>,
): Promise<T> {
  return database.runWrite(async session => {
    const {cache_size: cacheSize} = await session.getRow<{cache_size: number}>(
      'PRAGMA cache_size',
    );
    // A negative value is a size in KiB, and a positive one is a page count.
    await session.executeStatement(
      `PRAGMA cache_size = -${BULK_CACHE_SIZE_KIB}`,
    );
    try {
      return await operation(session);
    } finally {
      await session.executeStatement(`PRAGMA cache_size = ${cacheSize}`);
    }
  });
}

/** The size of the database file without its free pages. */
export async function getUsedByteCount(session: SqlSession): Promise<number> {
  const {byteCount} = await session.getRow<{byteCount: number}>(
    `SELECT (page_count - freelist_count) * page_size AS byteCount
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return byteCount;
}

/**
 * The write-ahead log otherwise keeps the size of the largest SQL transaction.
 * `session` must have no open SQL transaction.
 */
export async function truncateWriteAheadLog(
  session: SqlSession,
): Promise<void> {
  await session.executeStatement('PRAGMA wal_checkpoint(TRUNCATE)');
}
