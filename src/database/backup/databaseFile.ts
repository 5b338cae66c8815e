import type {SqlSession} from '../connection';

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
