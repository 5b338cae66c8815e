import {findUndoPoint} from '../../src/database/backup/undoPointRepository';
import {applyStagedBackup} from '../../src/services/backup/applyStagedBackup';
import {limitDatabaseGrowth} from '../support/databaseFaults';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {
  getFailureText,
  getStorage,
  listStagingTables,
  readLedgerData,
  restoreContent,
  stageContent,
} from './backupOperations';
import {
  buildBackupText,
  buildFileFeeRule,
  buildFileSnapshot,
  buildFileTransaction,
  buildFileTransactions,
  buildFileTransfer,
} from './fileBuilders';

const STORAGE_FULL =
  'Your phone’s storage is full. Free some space, then try again.';
const WRITE_STATEMENT =
  /^(BEGIN|COMMIT|CREATE|DELETE|DROP|INSERT|UPDATE|WITH)\b/;

const SMALL_BACKUP = buildBackupText({
  feeRules: [buildFileFeeRule()],
  transactions: buildFileTransactions(2),
  transfers: [buildFileTransfer()],
  balanceSnapshots: [buildFileSnapshot()],
});
const LARGE_BACKUP = buildBackupText({
  transactions: buildFileTransactions(1_500),
});

/** A ledger with each kind of record and an undo point. */
async function createPopulatedLedger() {
  const ledger = await createTestLedger();
  await ledger.addTransactions({}, {wallet: ledger.maya});
  await ledger.addTransfers({});
  await ledger.addSnapshots({});
  await restoreContent(
    ledger,
    buildBackupText({transactions: [buildFileTransaction({id: 'earlier'})]}),
    'MERGE',
  );
  return ledger;
}

async function readStoredState(ledger: TestLedger) {
  return {
    data: await readLedgerData(ledger),
    undoPoint: await ledger.database.runRead(findUndoPoint),
    stagingTables: await listStagingTables(ledger),
    files: ledger.adapters.fileSystem.listAllFiles(),
  };
}

/** Fails the SQL or file write at the zero-based `failingIndex`. */
function failWrite({adapters}: TestLedger, failingIndex: number) {
  let writeIndex = 0;
  function countWrite() {
    if (writeIndex++ === failingIndex) {
      throw new Error('disk I/O error');
    }
  }
  const {appendChunk} = adapters.fileSystem;
  adapters.fileSystem.appendChunk = async (path, base64) => {
    countWrite();
    await appendChunk(path, base64);
  };
  adapters.sqlite.setInterceptor(sql => {
    if (WRITE_STATEMENT.test(sql)) {
      countWrite();
    }
  });
}

it('a full disk during staging changes nothing and is named', async () => {
  const ledger = await createPopulatedLedger();
  const expectedState = await readStoredState(ledger);
  await limitDatabaseGrowth(ledger, 10);

  const failureText = await getFailureText(stageContent(ledger, LARGE_BACKUP));

  expect(failureText).toBe(STORAGE_FULL);
  expect(await readStoredState(ledger)).toEqual(expectedState);
});

describe.each(['REPLACE', 'MERGE'] as const)('%s', mode => {
  async function restoreOnFullDisk(ledger: TestLedger) {
    const backup = await stageContent(ledger, LARGE_BACKUP);
    await limitDatabaseGrowth(ledger, 70);
    const failureText = await getFailureText(
      applyStagedBackup(getStorage(ledger), backup, mode),
    );
    await limitDatabaseGrowth(ledger, 1_000_000);
    return failureText;
  }

  async function restoreWithFailedCommit(ledger: TestLedger) {
    const backup = await stageContent(ledger, LARGE_BACKUP);
    ledger.adapters.sqlite.setInterceptor(sql => {
      if (sql === 'COMMIT') {
        ledger.adapters.sqlite.setInterceptor(null);
        throw new Error('disk I/O error');
      }
    });
    return getFailureText(applyStagedBackup(getStorage(ledger), backup, mode));
  }

  describe.each([
    ['a full disk', restoreOnFullDisk, STORAGE_FULL],
    [
      'a failed COMMIT',
      restoreWithFailedCommit,
      'Your phone reported: disk I/O error',
    ],
  ])('with %s', (_title, restoreWithFault, expectedText) => {
    it('changes nothing and names the cause', async () => {
      const ledger = await createPopulatedLedger();
      const expectedState = await readStoredState(ledger);

      const failureText = await restoreWithFault(ledger);

      expect(failureText).toBe(expectedText);
      expect(await readStoredState(ledger)).toEqual(expectedState);
    });

    it('succeeds at the next attempt', async () => {
      const ledger = await createPopulatedLedger();
      await restoreWithFault(ledger);

      const result = await restoreContent(ledger, LARGE_BACKUP, mode);

      expect(result.transactions.addedCount).toBe(1_500);
    });
  });

  it('changes nothing, whichever write fails', async () => {
    let failingIndex = 0;
    for (; ; failingIndex++) {
      const ledger = await createPopulatedLedger();
      const expectedState = await readStoredState(ledger);
      failWrite(ledger, failingIndex);

      const failureText = await getFailureText(
        restoreContent(ledger, SMALL_BACKUP, mode),
      );

      if (failureText === null) {
        break;
      }
      expect(failureText).toBe('Your phone reported: disk I/O error');
      expect(await readStoredState(ledger)).toEqual(expectedState);
    }
    expect(failingIndex).toBeGreaterThan(30);
  });

  it('succeeds although the cleanup after COMMIT fails', async () => {
    const ledger = await createPopulatedLedger();
    const backup = await stageContent(ledger, SMALL_BACKUP);
    jest
      .spyOn(ledger.adapters.fileSystem, 'deletePath')
      .mockRejectedValue(new Error('EBUSY'));

    const result = await applyStagedBackup(getStorage(ledger), backup, mode);

    expect(result.transactions.addedCount).toBe(2);
  });

  it('changes nothing if the staged backup was already discarded', async () => {
    const ledger = await createPopulatedLedger();
    const backup = await stageContent(ledger, SMALL_BACKUP);
    await applyStagedBackup(getStorage(ledger), backup, mode);
    const expectedState = await readStoredState(ledger);

    await expect(
      applyStagedBackup(getStorage(ledger), backup, mode),
    ).rejects.toThrow('no such table');

    expect(await readStoredState(ledger)).toEqual(expectedState);
  });
});
