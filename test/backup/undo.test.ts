import {getAppMeta, updateAppMeta} from '../../src/database/appMetaRepository';
import {findUndoPoint} from '../../src/database/backup/undoPointRepository';
import {freezeClock} from '../environment/clock';
import {createTestLedger} from '../support/testLedger';
import {
  listStagingTables,
  readLedgerData,
  restoreContent,
  stageLastUndo,
  undoLastRestore,
} from './backupOperations';
import {buildBackupText, buildFileTransactions} from './fileBuilders';

const BACKUP_TEXT = buildBackupText({transactions: buildFileTransactions(3)});

async function createPopulatedLedger() {
  const ledger = await createTestLedger();
  await ledger.addTransactions({}, {wallet: ledger.maya});
  await ledger.addTransfers({toAccountId: ledger.maya.id});
  await ledger.addSnapshots({accountId: ledger.other.id});
  return ledger;
}

describe('Replace', () => {
  it('leaves only the records of the file', async () => {
    const ledger = await createPopulatedLedger();

    await restoreContent(ledger, BACKUP_TEXT);

    expect(await readLedgerData(ledger)).toMatchObject({
      wallets: [{id: 'w-1'}],
      transactions: [{id: 't-1'}, {id: 't-2'}, {id: 't-3'}],
      transfers: [],
      balanceSnapshots: [],
    });
  });

  it('deletes a ledger that is larger than one batch', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions(...Array.from({length: 2_000}, () => ({})));

    await restoreContent(ledger, BACKUP_TEXT);

    expect(await ledger.listTransactions()).toHaveLength(3);
  });

  it('keeps the appearance and does not set lastBackupAt', async () => {
    const ledger = await createPopulatedLedger();
    await ledger.database.runWrite(session =>
      updateAppMeta(session, {appearance: 'DARK'}),
    );

    await restoreContent(ledger, BACKUP_TEXT);

    expect(await ledger.database.runRead(getAppMeta)).toMatchObject({
      appearance: 'DARK',
      lastBackupAt: null,
    });
  });

  it('drops the staging tables afterwards', async () => {
    const ledger = await createPopulatedLedger();

    await restoreContent(ledger, BACKUP_TEXT);

    expect(await listStagingTables(ledger)).toEqual([]);
  });
});

describe('undo', () => {
  it.each(['REPLACE', 'MERGE'] as const)('reverts %s', async mode => {
    const ledger = await createPopulatedLedger();
    const expectedData = await readLedgerData(ledger);
    await restoreContent(ledger, BACKUP_TEXT, mode);

    await undoLastRestore(ledger);

    expect(await readLedgerData(ledger)).toEqual(expectedData);
  });

  it('is itself undoable, with the transactions that it removed', async () => {
    const ledger = await createPopulatedLedger();
    await restoreContent(ledger, BACKUP_TEXT, 'MERGE');
    await ledger.addTransactions({notes: 'After the restore'});
    const expectedData = await readLedgerData(ledger);
    await undoLastRestore(ledger);

    await undoLastRestore(ledger);

    expect(await readLedgerData(ledger)).toEqual(expectedData);
  });

  it('counts the transactions that it removes, and the later ones', async () => {
    freezeClock('2027-01-09T08:00:00Z');
    const ledger = await createPopulatedLedger();
    await restoreContent(ledger, BACKUP_TEXT, 'MERGE');
    freezeClock('2027-01-09T09:00:00Z');
    await ledger.addTransactions({}, {});

    const {removedCounts} = await stageLastUndo(ledger);

    expect(removedCounts).toEqual({
      transactionCount: 5,
      laterTransactionCount: 2,
    });
  });

  it('reverts the first of two identical merges', async () => {
    const ledger = await createPopulatedLedger();
    const expectedData = await readLedgerData(ledger);
    await restoreContent(ledger, BACKUP_TEXT, 'MERGE');
    await restoreContent(ledger, BACKUP_TEXT, 'MERGE');

    await undoLastRestore(ledger);

    expect(await readLedgerData(ledger)).toEqual(expectedData);
  });

  it('recovers the rates of a ledger that had no transactions', async () => {
    const ledger = await createTestLedger();
    await ledger.setFeeRule(ledger.gcash, 'LOAD', {
      mode: 'FLAT',
      flatFeeCentavos: 300,
    });
    const expectedData = await readLedgerData(ledger);
    await restoreContent(ledger, BACKUP_TEXT);

    await undoLastRestore(ledger);

    expect(await readLedgerData(ledger)).toEqual(expectedData);
  });

  it('is not available after a restore onto a fresh install', async () => {
    const ledger = await createTestLedger();

    await restoreContent(ledger, BACKUP_TEXT);

    expect(await ledger.database.runRead(findUndoPoint)).toBeNull();
  });
});

describe('the undo file', () => {
  it('is the only file after two restores, and is outside the cache', async () => {
    const ledger = await createPopulatedLedger();

    await restoreContent(ledger, BACKUP_TEXT);
    await restoreContent(ledger, BACKUP_TEXT);

    expect(ledger.adapters.fileSystem.listAllFiles()).toEqual([
      expect.stringMatching(/^\/private\/undo\/[\da-f-]{36}\.json$/),
    ]);
  });

  it('of the previous restore still exists at COMMIT', async () => {
    const ledger = await createPopulatedLedger();
    const {sqlite, fileSystem} = ledger.adapters;
    await restoreContent(ledger, BACKUP_TEXT);
    const [previousPath] = fileSystem.listAllFiles();
    const filesAtEachCommit: string[][] = [];
    sqlite.setInterceptor(sql => {
      if (sql === 'COMMIT') {
        filesAtEachCommit.push(fileSystem.listAllFiles());
      }
    });

    await restoreContent(ledger, BACKUP_TEXT);

    const [, filesAtRestoreCommit] = filesAtEachCommit;
    expect(filesAtRestoreCommit).toHaveLength(2);
    expect(filesAtRestoreCommit).toContain(previousPath);
  });
});
