import {createTestAdapters} from '../../test/standIns/createTestAdapters';
import {failStatements} from '../../test/support/databaseFaults';
import {interceptSqlite} from '../../test/support/interceptSqlite';
import {createTestLedger} from '../../test/support/testLedger';
import type {SqlSession} from './connection';
import {MIGRATIONS} from './migrations';
import {NewerSchemaError, openDatabase} from './openDatabase';
import {getSettings} from './settingsRepository';
import {deleteWallet, listWallets} from './walletRepository';

async function getSchemaVersion(session: SqlSession): Promise<number> {
  const row = await session.getRow<{user_version: number}>(
    'PRAGMA user_version',
  );
  return row.user_version;
}

describe('the first launch', () => {
  async function readSeededSettings() {
    const database = await openDatabase(createTestAdapters().sqlite);
    return database.runRead(getSettings);
  }

  it('seeds three active wallets', async () => {
    const {wallets} = await readSeededSettings();

    expect(wallets).toMatchObject([
      {name: 'GCash', active: true},
      {name: 'Maya', active: true},
      {name: 'Other', active: true},
    ]);
  });

  it('seeds other wallet ids on each installation', async () => {
    const first = await readSeededSettings();
    const second = await readSeededSettings();

    expect(first.wallets[0].id).not.toBe(second.wallets[0].id);
  });

  it('seeds a NONE fee rule for each wallet and type', async () => {
    const {feeRules} = await readSeededSettings();

    expect(feeRules.map(({mode}) => mode)).toEqual(Array(12).fill('NONE'));
  });

  it('starts again from an empty file after seeding failed', async () => {
    const sqlite = interceptSqlite(createTestAdapters().sqlite);
    const removeFault = failStatements(
      {adapters: {sqlite}},
      'INSERT INTO field_settings',
    );
    await expect(openDatabase(sqlite)).rejects.toThrow('disk I/O error');
    removeFault();

    const database = await openDatabase(sqlite);

    expect(await database.runRead(listWallets)).toHaveLength(3);
  });
});

it('a later launch does not seed again', async () => {
  const {adapters, database, gcash, maya, other} = await createTestLedger();
  await database.runWrite(session => deleteWallet(session, other.id));

  const reopenedDatabase = await openDatabase(adapters.sqlite);

  expect(await reopenedDatabase.runRead(listWallets)).toEqual([gcash, maya]);
});

describe('a pending migration', () => {
  const INCREMENT_FEES =
    'UPDATE transactions SET feeCentavos = feeCentavos + 1';

  it('runs once', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions({feeCentavos: 100});
    const migrations = [...MIGRATIONS, [INCREMENT_FEES]];

    await openDatabase(ledger.adapters.sqlite, migrations);
    await openDatabase(ledger.adapters.sqlite, migrations);

    expect(await ledger.listTransactions()).toMatchObject([{feeCentavos: 101}]);
  });

  it('is rolled back when a later migration fails', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions({feeCentavos: 100});
    const migrations = [...MIGRATIONS, [INCREMENT_FEES], ['DROP TABLE absent']];

    const result = openDatabase(ledger.adapters.sqlite, migrations);

    await expect(result).rejects.toThrow('no such table: absent');
    expect(await ledger.listTransactions()).toMatchObject([{feeCentavos: 100}]);
    expect(await ledger.database.runRead(getSchemaVersion)).toBe(1);
  });
});

it('a database of a newer version is rejected and left unchanged', async () => {
  const ledger = await createTestLedger();
  const transactions = await ledger.addTransactions({});
  await ledger.database.runWrite(session =>
    session.executeStatement('PRAGMA user_version = 99'),
  );

  const result = openDatabase(ledger.adapters.sqlite);

  await expect(result).rejects.toThrow(NewerSchemaError);
  expect(await ledger.listTransactions()).toEqual(transactions);
  expect(await ledger.database.runRead(getSchemaVersion)).toBe(99);
});
