import {screen, waitFor} from '@testing-library/react-native';

import {getAppMeta} from '../../src/database/appMetaRepository';
import {setClock} from '../environment/clock';
import {relaunchApp, renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {pressButtons} from '../support/userActions';
import {openBackupScreen, suspendFileWrites} from './screenActions';

const REMINDER_TITLE = 'Back up your records';

beforeEach(() => setClock('2027-01-09T16:00:00+08:00'));

async function getLastBackupAt({database}: TestLedger) {
  return (await database.runRead(getAppMeta)).lastBackupAt;
}

async function runExport(name: RegExp) {
  await pressButtons(name);
  await screen.findByRole('button', {name, busy: false});
}

describe('Export backup', () => {
  it.each([/^Save to phone/, /^Send/])(
    '%s shows the time of the backup',
    async name => {
      await openBackupScreen(await createTestLedger());

      await runExport(name);

      expect(await screen.findByText(/^Today, 4:0\d PM$/)).toBeOnTheScreen();
    },
  );

  it.each([
    ['saveFile', /^Save to phone/],
    ['shareFile', /^Send/],
  ] as const)(
    'a cancelled %s changes nothing and shows no error',
    async (dialog, name) => {
      const ledger = await createTestLedger();
      ledger.adapters.dialogs[dialog].mockResolvedValueOnce('cancelled');
      await openBackupScreen(ledger);

      await runExport(name);

      expect(screen.queryByRole('alert')).toBeNull();
      expect(await getLastBackupAt(ledger)).toBeNull();
      expect(ledger.adapters.fileSystem.listAllFiles()).toEqual([]);
    },
  );

  it('shows its progress and disables Restore while it runs', async () => {
    const ledger = await createTestLedger();
    await openBackupScreen(ledger);
    suspendFileWrites(ledger);

    await pressButtons(/^Send/);

    expect(
      await screen.findByRole('progressbar', {name: 'Preparing the backup'}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Restore,/})).toBeDisabled();
  });

  it('names the cause of a failed write and opens no dialog', async () => {
    const ledger = await createTestLedger();
    ledger.adapters.fileSystem.setFreeByteCount(100);
    await openBackupScreen(ledger);

    await runExport(/^Save to phone/);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /storage is full/,
    );
    expect(ledger.adapters.dialogs.saveFile).not.toHaveBeenCalled();
  });

  it('does not count a save whose dialog failed', async () => {
    const ledger = await createTestLedger();
    ledger.adapters.dialogs.saveFile.mockRejectedValueOnce(new Error('EACCES'));
    await openBackupScreen(ledger);

    await runExport(/^Save to phone/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/EACCES/);
    expect(await getLastBackupAt(ledger)).toBeNull();
  });
});

describe('an unconfirmed share', () => {
  async function shareUnconfirmed() {
    const ledger = await createTestLedger();
    ledger.adapters.dialogs.shareFile.mockResolvedValueOnce('unconfirmed');
    await openBackupScreen(ledger);
    await runExport(/^Send/);
    return ledger;
  }

  it('counts as a backup after "I sent it"', async () => {
    await shareUnconfirmed();

    await pressButtons('I sent it');

    expect(await screen.findByText(/^Today, 4:0\d PM$/)).toBeOnTheScreen();
  });

  it('changes nothing if the user leaves the screen', async () => {
    const ledger = await shareUnconfirmed();

    await pressButtons('Back');

    await screen.findByRole('button', {name: /^Backup & Restore/});
    expect(await getLastBackupAt(ledger)).toBeNull();
  });

  it('keeps the file for the receiving app', async () => {
    const ledger = await shareUnconfirmed();

    expect(ledger.adapters.fileSystem.listAllFiles()).toHaveLength(1);
  });
});

describe('the backup reminder', () => {
  async function launchWithTransactions(transactionCount: number) {
    const ledger = await createTestLedger();
    await ledger.addTransactions(
      ...Array.from({length: transactionCount}, () => ({})),
    );
    await renderApp(ledger);
    await screen.findAllByText('₱1,000.00');
    return ledger;
  }

  async function dismissReminder() {
    await pressButtons('Dismiss backup reminder');
    await waitFor(() =>
      expect(screen.queryByText(REMINDER_TITLE)).not.toBeOnTheScreen(),
    );
  }

  it('appears at 20 transactions', async () => {
    await launchWithTransactions(20);

    expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  });

  it('is absent at 19 transactions', async () => {
    await launchWithTransactions(19);

    expect(screen.queryByText(REMINDER_TITLE)).not.toBeOnTheScreen();
  });

  it.each([
    ['stays dismissed on the same day', '2027-01-09T23:00:00+08:00', 0],
    ['returns on the next day', '2027-01-10T00:00:00+08:00', 1],
  ])('%s', async (_title, launchTime, expectedCount) => {
    const ledger = await launchWithTransactions(20);
    await dismissReminder();
    setClock(launchTime);

    await relaunchApp(ledger);
    await screen.findAllByText('₱1,000.00');

    expect(screen.queryAllByText(REMINDER_TITLE)).toHaveLength(expectedCount);
  });

  it('opens the export, and is hidden after it', async () => {
    await launchWithTransactions(20);

    await pressButtons(/^Back up your records/);
    await pressButtons(/^Save to phone/);
    await screen.findByText('Backup saved');
    await pressButtons('Back');

    await screen.findByLabelText(/^Fees today/);
    expect(screen.queryByText(REMINDER_TITLE)).not.toBeOnTheScreen();
  });
});

it('a failed export removes the confirmation of the previous one', async () => {
  const ledger = await createTestLedger();
  await openBackupScreen(ledger);
  await pressButtons(/^Save to phone/);
  await screen.findByText('Backup saved');
  ledger.adapters.fileSystem.setFreeByteCount(0);

  await pressButtons(/^Save to phone/);

  await screen.findByText(/^The backup was not exported/);
  expect(screen.queryByText('Backup saved')).toBeNull();
});
