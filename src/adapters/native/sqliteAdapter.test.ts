import {NitroSQLite, open} from 'react-native-nitro-sqlite';

import {createSqliteAdapter} from './sqliteAdapter';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: {native: {close: jest.fn()}},
}));

const openMock = open as jest.Mock;
const nativeCloseMock = NitroSQLite.native.close as jest.Mock;

function mockOpenSuccess() {
  const nitroConnection = {
    close: jest.fn(),
    executeAsync: jest
      .fn()
      .mockResolvedValue({rows: {_array: []}, rowsAffected: 0}),
  };
  openMock.mockReturnValueOnce(nitroConnection);
  return nitroConnection;
}

function mockOpenFailure(message: string) {
  openMock.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  openMock.mockReset();
  nativeCloseMock.mockReset();
});

describe('openConnection', () => {
  it('opens the database named fileName', async () => {
    mockOpenSuccess();

    await createSqliteAdapter().openConnection('ledger.db');

    expect(openMock).toHaveBeenCalledWith({name: 'ledger.db'});
  });

  it('closes an earlier connection to the same file', async () => {
    const earlierConnection = mockOpenSuccess();
    mockOpenSuccess();
    const adapter = createSqliteAdapter();
    await adapter.openConnection('ledger.db');

    await adapter.openConnection('ledger.db');

    expect(earlierConnection.close).toHaveBeenCalledTimes(1);
  });

  it('keeps a connection to another file open', async () => {
    const otherConnection = mockOpenSuccess();
    mockOpenSuccess();
    const adapter = createSqliteAdapter();
    await adapter.openConnection('other.db');

    await adapter.openConnection('ledger.db');

    expect(otherConnection.close).not.toHaveBeenCalled();
  });

  it('does not close a connection twice after a failed reopen', async () => {
    const earlierConnection = mockOpenSuccess();
    mockOpenFailure('unable to open database file');
    mockOpenSuccess();
    const adapter = createSqliteAdapter();
    await adapter.openConnection('ledger.db');
    await expect(adapter.openConnection('ledger.db')).rejects.toThrow();

    await adapter.openConnection('ledger.db');

    expect(earlierConnection.close).toHaveBeenCalledTimes(1);
  });

  it('replaces the native connection left by a JavaScript reload', async () => {
    mockOpenFailure(
      'Database ledger.db is already open. There is already a connection to the database.',
    );
    mockOpenSuccess();

    await createSqliteAdapter().openConnection('ledger.db');

    expect(nativeCloseMock).toHaveBeenCalledWith('ledger.db');
    expect(openMock).toHaveBeenCalledTimes(2);
  });

  it('rejects with any other open error', async () => {
    mockOpenFailure('unable to open database file');

    await expect(
      createSqliteAdapter().openConnection('ledger.db'),
    ).rejects.toThrow('unable to open database file');
  });
});

describe('execute', () => {
  async function openMockConnection() {
    const {executeAsync} = mockOpenSuccess();
    const connection = await createSqliteAdapter().openConnection('ledger.db');
    return {connection, executeAsync};
  }

  it('passes sql and params to executeAsync', async () => {
    const {connection, executeAsync} = await openMockConnection();

    await connection.execute('SELECT ?, ?, ?', ['a', 1, null]);

    expect(executeAsync).toHaveBeenCalledWith('SELECT ?, ?, ?', ['a', 1, null]);
  });

  it('returns rows._array as rows', async () => {
    const {connection, executeAsync} = await openMockConnection();
    executeAsync.mockResolvedValue({rows: {_array: [{name: 'GCash'}]}});

    const {rows} = await connection.execute('SELECT name FROM wallets', []);

    expect(rows).toEqual([{name: 'GCash'}]);
  });

  it('returns rowsAffected as changedRowCount', async () => {
    const {connection, executeAsync} = await openMockConnection();
    executeAsync.mockResolvedValue({rows: {_array: []}, rowsAffected: 3});

    const result = await connection.execute('DELETE FROM wallets', []);

    expect(result.changedRowCount).toBe(3);
  });

  it('rejects with the original statement error', async () => {
    const {connection, executeAsync} = await openMockConnection();
    const error = new Error('database or disk is full');
    executeAsync.mockRejectedValue(error);

    await expect(connection.execute('COMMIT', [])).rejects.toBe(error);
  });
});
