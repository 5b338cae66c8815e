import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {recordStatements} from '../support/recordStatements';
import {relaunchApp, renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {openTab, pressButtons} from '../support/userActions';
import {listStagingTables, restoreContent} from './backupOperations';
import {
  buildBackupText,
  buildFileTransaction,
  buildFileTransactions,
} from './fileBuilders';
import {openBackupScreen, pickBackup, suspendFileWrites} from './screenActions';

const BACKUP_TEXT = buildBackupText({transactions: buildFileTransactions(3)});

beforeEach(() => setClock('2027-01-09T16:00:00+08:00'));

/** Opens the preview of `content` on a phone with one transaction. */
async function openPreview(content = BACKUP_TEXT) {
  const ledger = await createTestLedger();
  await ledger.addTransactions({id: 'local'});
  await openBackupScreen(ledger);
  await pickBackup(ledger, content);
  await screen.findByLabelText(/^In this file/);
  return ledger;
}

it('shows the cause below the rejection', async () => {
  const ledger = await createTestLedger();
  await openBackupScreen(ledger);

  await pickBackup(ledger, buildBackupText({schemaVersion: 2}));

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

it('returns to the menu when the picker is cancelled', async () => {
  const ledger = await createTestLedger();
  await openBackupScreen(ledger);

  await pressButtons(/^Restore,/);

  expect(
    await screen.findByRole('button', {name: /^Restore,/, busy: false}),
  ).toBeOnTheScreen();
  expect(ledger.adapters.dialogs.pickFile).toHaveBeenCalledTimes(1);
});

describe('the preview', () => {
  it('shows the count and dates of the file beside those of the phone', async () => {
    await openPreview(
      buildBackupText({
        transactions: [
          buildFileTransaction({occurredAt: '2026-02-28T23:30:00Z'}),
          buildFileTransaction({id: 't-2', occurredAt: '2027-01-04T00:00:00Z'}),
        ],
      }),
    );

    expect(
      screen.getByLabelText(
        'In this file, 2 transactions, Mar 1, 2026 – Jan 4',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('On this phone, 1 transaction, Jan 9'),
    ).toBeOnTheScreen();
  });

  it('says that Merge brings deleted records back', async () => {
    await openPreview();

    expect(
      screen.getByText(/Records you deleted on this phone come back/),
    ).toBeOnTheScreen();
  });

  it('is discarded by Back, which returns to the menu', async () => {
    const ledger = await openPreview();

    await pressButtons('Back');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
    expect(await listStagingTables(ledger)).toEqual([]);
  });

  it('is discarded at the next launch if the process ends', async () => {
    const ledger = await openPreview();

    await relaunchApp(ledger);

    expect(await listStagingTables(ledger)).toEqual([]);
  });
});

it('reads the Ledger before the launch cleanup', async () => {
  const ledger = await createTestLedger();
  const statements = recordStatements(ledger);

  await renderApp(ledger);
  await screen.findByText('No transactions yet');

  const cleanupIndex = statements.findIndex(sql => sql.startsWith('DROP'));
  expect(cleanupIndex).toBeGreaterThan(0);
  expect(
    statements
      .slice(cleanupIndex)
      .filter(sql => sql.includes('FROM transactions')),
  ).toEqual([]);
});

it('Replace all changes nothing if its confirmation is cancelled', async () => {
  const ledger = await openPreview();

  await pressButtons('Replace all', 'Cancel');

  expect(await ledger.listTransactions()).toMatchObject([{id: 'local'}]);
});

it('the Ledger shows the restored transactions', async () => {
  await openPreview();

  await pressButtons('Replace all');
  await pressButtons('Replace');
  await pressButtons('Done', 'Back');
  await openTab('Ledger');

  expect(await screen.findAllByText('₱500.00')).toHaveLength(3);
});

it('Merge reports the added, updated and unchanged transactions', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions(
    {id: 't-1', updatedAt: 1_000},
    {id: 't-2'},
    {id: 't-3'},
  );
  await openBackupScreen(ledger);
  await pickBackup(
    ledger,
    buildBackupText({transactions: buildFileTransactions(7)}),
  );

  await pressButtons('Merge');

  expect(await screen.findByLabelText('Added, 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Updated, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unchanged, 2')).toBeOnTheScreen();
});

it('Back does not interrupt a running restore', async () => {
  const ledger = await openPreview();
  const resumeWrites = suspendFileWrites(ledger);
  await pressButtons('Merge');
  await screen.findByRole('progressbar', {name: 'Restoring'});

  await pressButtons('Back');
  await screen.findByText('Please wait until this finishes');
  await resumeWrites();

  expect(await screen.findByText('Backup merged')).toBeOnTheScreen();
});

it('a failed restore names the cause', async () => {
  const ledger = await openPreview();
  ledger.adapters.fileSystem.setFreeByteCount(0);

  await pressButtons('Merge');

  expect(
    await screen.findByText('Could not restore the backup'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

describe('Undo last restore', () => {
  async function openAfterRestore() {
    const ledger = await createTestLedger();
    await ledger.addTransactions({id: 'local'});
    await restoreContent(ledger, BACKUP_TEXT, 'MERGE');
    setClock('2027-01-09T17:00:00+08:00');
    await ledger.addTransactions({}, {});
    await openBackupScreen(ledger);
    return ledger;
  }

  it('first says how many later transactions it removes', async () => {
    await openAfterRestore();

    await pressButtons(/^Undo last restore/);

    expect(
      await screen.findByText(
        'This removes 2 transactions that you logged after the restore and 3 transactions that the restore added.',
      ),
    ).toBeOnTheScreen();
  });

  it('replaces the ledger with its earlier state', async () => {
    const ledger = await openAfterRestore();

    await pressButtons(/^Undo last restore/);
    await pressButtons('Undo restore');

    expect(await screen.findByText('Restore undone')).toBeOnTheScreen();
    expect(await ledger.listTransactions()).toMatchObject([{id: 'local'}]);
  });

  it('changes nothing if the undo file is damaged', async () => {
    const ledger = await openAfterRestore();
    const {fileSystem} = ledger.adapters;
    fileSystem.writeFile(fileSystem.listAllFiles()[0], '{"format":');

    await pressButtons(/^Undo last restore/);

    expect(
      await screen.findByText('Could not undo the restore'),
    ).toBeOnTheScreen();
    expect(await ledger.listTransactions()).toHaveLength(6);
  });
});
