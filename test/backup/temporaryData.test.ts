import {exportBackup} from '../../src/services/backup/exportBackup';
import {deleteTemporaryData} from '../../src/services/backup/temporaryData';
import {freezeClock} from '../environment/clock';
import {createTestLedger} from '../support/testLedger';
import {
  getStorage,
  listStagingTables,
  restoreContent,
  stageContent,
} from './backupOperations';
import {buildBackupText} from './fileBuilders';

it('drops the staging tables of an abandoned preview', async () => {
  const ledger = await createTestLedger();
  await stageContent(ledger, buildBackupText());
  expect(await listStagingTables(ledger)).toHaveLength(3);

  await deleteTemporaryData(getStorage(ledger));

  expect(await listStagingTables(ledger)).toEqual([]);
});

it('deletes an orphaned undo file and keeps the current one', async () => {
  const ledger = await createTestLedger();
  const {fileSystem} = ledger.adapters;
  await ledger.addTransactions({});
  await restoreContent(ledger, buildBackupText());
  const [currentPath] = fileSystem.listAllFiles();
  fileSystem.writeFile('/private/undo/interrupted.json', '{"format":');

  await deleteTemporaryData(getStorage(ledger));

  expect(fileSystem.listAllFiles()).toEqual([currentPath]);
});

it('deletes a picked copy and keeps the cache files of other libraries', async () => {
  const ledger = await createTestLedger();
  const {fileSystem} = ledger.adapters;
  fileSystem.writeFile(
    '/cache/0F8FAD5B-D9CB-469F-A165-70867728950E/picked-file',
    '{}',
  );
  fileSystem.writeFile('/cache/image_cache/logo.png', 'PNG');

  await deleteTemporaryData(getStorage(ledger));

  expect(fileSystem.listAllFiles()).toEqual(['/cache/image_cache/logo.png']);
});

it.each([
  ['keeps an export for a day', '2027-01-10T07:59:00Z', 1],
  ['deletes an export after a day', '2027-01-10T08:00:00Z', 0],
])('%s', async (_title, launchTime, expectedFileCount) => {
  freezeClock('2027-01-09T08:00:00Z');
  const ledger = await createTestLedger();
  await exportBackup(getStorage(ledger));
  freezeClock(launchTime);

  await deleteTemporaryData(getStorage(ledger));

  expect(ledger.adapters.fileSystem.listAllFiles()).toHaveLength(
    expectedFileCount,
  );
});
