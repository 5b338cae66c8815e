import {ALL_TRANSACTIONS} from '../../src/domain/search';
import {exportBackup} from '../../src/services/backup/exportBackup';
import type {LedgerStorage} from '../../src/services/LedgerStorage';
import {exportSpreadsheet} from '../../src/services/spreadsheet/exportSpreadsheet';
import {freezeClock} from '../environment/clock';
import {createTestLedger} from '../support/testLedger';
import {exportBackupText, getFailureText, getStorage} from './backupOperations';

async function createLargeLedger() {
  const ledger = await createTestLedger();
  await ledger.addTransactions(...Array.from({length: 2_500}, () => ({})));
  return ledger;
}

it('names the file by the local time, to the second', async () => {
  freezeClock('2027-01-09T16:15:07Z');
  const ledger = await createTestLedger();

  const {path} = await exportBackup(getStorage(ledger));

  expect(path).toMatch(
    /^\/cache\/.*\/talakita-backup-2027-01-10-001507\.json$/,
  );
});

it('writes the header and instants as ISO strings', async () => {
  freezeClock('2027-01-09T08:15:00Z');
  const ledger = await createTestLedger();
  await ledger.addTransactions({settledAt: null});

  const file = JSON.parse(await exportBackupText(ledger));

  expect(file).toMatchObject({
    format: 'ledger-backup',
    schemaVersion: 1,
    exportedAt: '2027-01-09T08:15:00.000Z',
    transactions: [{occurredAt: '2027-01-09T08:15:00.000Z', settledAt: null}],
  });
});

it('writes the fields of a transaction and no derived column', async () => {
  const ledger = await createTestLedger();
  const [transaction] = await ledger.addTransactions({});

  const file = JSON.parse(await exportBackupText(ledger));

  expect(Object.keys(file.transactions[0])).toEqual(Object.keys(transaction));
});

it.each([
  [
    {mode: 'PERCENT', basisPoints: 70, minFeeCentavos: 750},
    {value: 0.7, minFee: 7.5},
  ],
  [
    {mode: 'FLAT', flatFeeCentavos: 1_500},
    {value: 15, minFee: 0},
  ],
] as const)('writes the fee rule %j as %j', async (formula, expectedFields) => {
  const ledger = await createTestLedger();
  await ledger.setFeeRule(ledger.gcash, 'CASH_IN', formula);

  const file = JSON.parse(await exportBackupText(ledger));

  expect(file.feeRules).toContainEqual(expect.objectContaining(expectedFields));
});

it('excludes a transaction that is saved during the export', async () => {
  const ledger = await createLargeLedger();
  const saves: Promise<unknown>[] = [];

  const {path} = await exportBackup(getStorage(ledger), () =>
    saves.push(ledger.addTransactions({})),
  );
  await Promise.all(saves);

  const file = JSON.parse(ledger.adapters.fileSystem.readText(path));
  expect(file.transactions).toHaveLength(2_500);
});

it('reports progress after each page', async () => {
  const ledger = await createLargeLedger();
  const onProgress = jest.fn();

  await exportBackup(getStorage(ledger), onProgress);

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

describe.each([
  ['backup', (storage: LedgerStorage) => exportBackup(storage)],
  [
    'spreadsheet',
    (storage: LedgerStorage) => exportSpreadsheet(storage, ALL_TRANSACTIONS),
  ],
])('a failed file write during a %s export', (_title, exportFile) => {
  it('names the cause and leaves no partial file', async () => {
    const ledger = await createLargeLedger();
    ledger.adapters.fileSystem.setFreeByteCount(150_000);

    const failureText = await getFailureText(exportFile(getStorage(ledger)));

    expect(failureText).toBe(
      'Your phone’s storage is full. Free some space, then try again.',
    );
    expect(ledger.adapters.fileSystem.listAllFiles()).toEqual([]);
  });

  it('does not affect the next export', async () => {
    const ledger = await createTestLedger();
    jest
      .spyOn(ledger.adapters.fileSystem, 'appendChunk')
      .mockRejectedValueOnce(new Error('EIO'));
    await expect(exportFile(getStorage(ledger))).rejects.toThrow('EIO');

    const {path} = await exportFile(getStorage(ledger));

    expect(ledger.adapters.fileSystem.listAllFiles()).toEqual([path]);
  });
});
