import type {SqlValue} from '../../src/adapters/DeviceAdapters';
import {createTestAdapters} from './createTestAdapters';

async function createDatabase() {
  const {sqlite} = createTestAdapters();
  const connection = await sqlite.openConnection('test.db');
  await connection.execute('CREATE TABLE items (id INTEGER UNIQUE)', []);
  await connection.execute('INSERT INTO items VALUES (1)', []);
  return {sqlite, connection};
}

it('openConnection keeps only the committed rows of a reopened file', async () => {
  const {sqlite, connection} = await createDatabase();
  await connection.execute('BEGIN IMMEDIATE', []);
  await connection.execute('INSERT INTO items VALUES (2)', []);

  const reopened = await sqlite.openConnection('test.db');

  const {rows} = await reopened.execute('SELECT id FROM items', []);
  expect(rows).toStrictEqual([{id: 1}]);
});

it('openConnection closes the earlier connection', async () => {
  const {sqlite, connection} = await createDatabase();

  await sqlite.openConnection('test.db');

  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('closed');
});

it.each([
  [7, 'integer'],
  [1_767_225_600_000, 'integer'],
  [1.5, 'real'],
  ['₱', 'text'],
  [null, 'null'],
])('execute binds %p as %s and returns it unchanged', async (value, type) => {
  const {connection} = await createDatabase();

  const {rows} = await connection.execute(
    'SELECT ? AS value, typeof(?) AS type',
    [value, value],
  );

  expect(rows).toStrictEqual([{value, type}]);
});

it('execute accepts one statement that contains semicolons', async () => {
  const {connection} = await createDatabase();

  const {rows} = await connection.execute("\n SELECT '₱;' AS text;\n", []);

  expect(rows).toStrictEqual([{text: '₱;'}]);
});

it.each<[string, unknown[], string]>([
  ['SELECT 1; SELECT 2', [], 'more than one statement'],
  ['SELECT ?', [undefined], 'params[0] is undefined'],
  ['SELECT ?', [NaN], 'params[0] is NaN'],
  ['SELECT ?, ?', [1], 'params.length is 1, expected 2'],
  ['SELECT ?32767', [], 'between ?1 and ?32766'],
  ['SELECT "text"', [], 'no such column'],
  ['SELECT floor(1.5)', [], '"floor" is not compiled'],
  ['SELECT CEIL(1.5)', [], '"CEIL" is not compiled'],
  ['SELECT pow(2, 3)', [], '"pow" is not compiled'],
  ['DELETE FROM items LIMIT 1', [], 'syntax error'],
])('execute rejects %s with params %p', async (sql, params, message) => {
  const {connection} = await createDatabase();

  const result = connection.execute(sql, params as SqlValue[]);

  await expect(result).rejects.toThrow(message);
});

it('execute rejects with the SQLite message and no result code', async () => {
  const {connection} = await createDatabase();

  const result = connection.execute('INSERT INTO items VALUES (1)', []);

  await expect(result).rejects.toThrow(/^UNIQUE constraint failed: items.id$/);
});
