import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import type {ExportedFile} from '../standIns/mockDialogs';
import {renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
} from '../support/userActions';

async function launchApp() {
  setClock('2027-01-09T16:00:00+08:00');
  const ledger = await createTestLedger();
  await ledger.addTransactions(
    {
      notes: 'December school',
      occurredAt: Date.parse('2026-12-31T23:59:30+08:00'),
    },
    {
      notes: 'January rent',
      occurredAt: Date.parse('2027-01-01T07:30:00+08:00'),
    },
    {notes: 'January voided', status: 'VOIDED'},
  );
  await renderApp(ledger);
  return ledger;
}

async function openFromSettings() {
  await openTab('Settings');
  await pressButtons(/^Export spreadsheet/);
}

/** Notes is the last column. */
function listNotes({content}: ExportedFile) {
  return content
    .trim()
    .split('\r\n')
    .slice(1)
    .map(line => line.split(',').at(-1));
}

it('saves this month by default, voided transactions included', async () => {
  const ledger = await launchApp();
  await openFromSettings();

  await pressButtons(/^Save to phone/);

  await screen.findByText('Spreadsheet saved');
  expect(ledger.adapters.dialogs.savedFiles.map(listNotes)).toEqual([
    ['January voided', 'January rent'],
  ]);
});

it('sends the current results of Search', async () => {
  const ledger = await launchApp();
  await pressButtons('Search');
  await enterText('Search', 'school');
  await screen.findByText('1 match');

  await pressButtons('Export spreadsheet');
  await pressButtons(/^Send/);

  await screen.findByText('Spreadsheet sent');
  expect(ledger.adapters.dialogs.sharedFiles.map(listNotes)).toEqual([
    ['December school'],
  ]);
});

it('offers no export for dates without transactions', async () => {
  await launchApp();
  await openFromSettings();

  await pressButtons(/^Dates/);
  await pressControl('radio', 'Yesterday');

  expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Send/})).not.toBeOnTheScreen();
});

it('names the cause of a failed export', async () => {
  const ledger = await launchApp();
  ledger.adapters.fileSystem.setFreeByteCount(0);
  await openFromSettings();

  await pressButtons(/^Send/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/);
});
