import {createTestAdapters} from '../../test/standIns/createTestAdapters';
import {type Database, type SqlSession, wrapConnection} from './connection';

let database: Database;

beforeEach(async () => {
  const {sqlite} = createTestAdapters();
  database = await wrapConnection(await sqlite.openConnection('test.sqlite'));
  await database.runWrite(session =>
    session.executeStatement(
      `CREATE TABLE items (
         id INTEGER PRIMARY KEY,
         parentId INTEGER REFERENCES items (id) DEFERRABLE INITIALLY DEFERRED,
         payload BLOB
       )`,
    ),
  );
});

function insertItem(session: SqlSession, id: number) {
  return session.executeStatement('INSERT INTO items (id) VALUES (?)', [id]);
}

/** Violates the deferred foreign key, which only COMMIT detects. */
function insertOrphan(session: SqlSession) {
  return session.executeStatement('INSERT INTO items (parentId) VALUES (99)');
}

function listItems(session: SqlSession) {
  return session.selectRows('SELECT id FROM items');
}

describe('the mutex', () => {
  it('runs operations one at a time, in call order', async () => {
    const events: string[] = [];
    const createOperation = (name: string) => async (session: SqlSession) => {
      events.push(`start ${name}`);
      await listItems(session);
      events.push(`end ${name}`);
    };

    await Promise.all([
      database.runWrite(createOperation('A')),
      database.runRead(createOperation('B')),
      database.runWrite(createOperation('C')),
    ]);

    expect(events.join()).toBe('start A,end A,start B,end B,start C,end C');
  });

  it('is released when an operation throws synchronously', async () => {
    const [, result] = await Promise.allSettled([
      database.runRead(() => {
        throw new Error('operation failed');
      }),
      database.runRead(listItems),
    ]);

    expect(result).toEqual({status: 'fulfilled', value: []});
  });
});

describe('runWrite', () => {
  it('commits and returns the result of the operation', async () => {
    const rowCount = await database.runWrite(session => insertItem(session, 7));

    expect(rowCount).toBe(1);
    expect(await database.runRead(listItems)).toEqual([{id: 7}]);
  });

  it('rolls back earlier statements when one fails', async () => {
    const write = database.runWrite(async session => {
      await insertItem(session, 1);
      await insertItem(session, 1);
    });

    await expect(write).rejects.toThrow('UNIQUE constraint failed');
    expect(await database.runRead(listItems)).toEqual([]);
  });

  it('rolls back when COMMIT fails', async () => {
    const write = database.runWrite(insertOrphan);

    await expect(write).rejects.toThrow('FOREIGN KEY constraint failed');
    expect(await database.runRead(listItems)).toEqual([]);
  });

  it('accepts the next write after a failed COMMIT', async () => {
    await Promise.allSettled([database.runWrite(insertOrphan)]);

    await database.runWrite(session => insertItem(session, 7));

    expect(await database.runRead(listItems)).toEqual([{id: 7}]);
  });

  it('rethrows the error instance of the operation', async () => {
    const error = new RangeError('operation failed');

    const write = database.runWrite(() => Promise.reject(error));

    await expect(write).rejects.toBe(error);
  });

  it('rethrows a full disk error after SQLite rolled back by itself', async () => {
    await database.runRead(session =>
      session.getRow('PRAGMA max_page_count = 4'),
    );

    const write = database.runWrite(session =>
      session.executeStatement('INSERT INTO items (payload) VALUES (?)', [
        'x'.repeat(100_000),
      ]),
    );

    await expect(write).rejects.toThrow('database or disk is full');
  });

  it('rethrows the original error when ROLLBACK fails', async () => {
    const write = database.runWrite(async session => {
      await session.executeStatement('ROLLBACK');
      throw new Error('operation failed');
    });

    await expect(write).rejects.toThrow('operation failed');
  });
});

describe('a query without rows', () => {
  const sql = 'SELECT id FROM items';

  it('returns null from findRow', async () => {
    expect(await database.runRead(session => session.findRow(sql))).toBeNull();
  });

  it('throws from getRow', async () => {
    const read = database.runRead(session => session.getRow(sql));

    await expect(read).rejects.toThrow('Expected 1 row, received 0');
  });
});

it('wrapConnection sets the PRAGMA values, synchronous after WAL', async () => {
  const execute = jest.fn().mockResolvedValue({rows: [], changedRowCount: 0});

  await wrapConnection({execute});

  expect(execute.mock.calls.map(([sql]) => sql)).toEqual([
    'PRAGMA foreign_keys = ON',
    'PRAGMA journal_mode = WAL',
    'PRAGMA synchronous = FULL',
    'PRAGMA temp_store = MEMORY',
  ]);
});
