import {screen} from '@testing-library/react-native';

import {openBackupScreen, pickBackup} from '../backup/screenActions';
import {renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {pressButtons} from '../support/userActions';

it('acceptance 9: a reinstall restores 5 exported transactions with identical fields', async () => {
  const oldInstall = await createTestLedger();
  const expectedTransactions = await oldInstall.addTransactions(
    {referenceNo: '0000111222345', senderNo: '09170000001'},
    {
      wallet: oldInstall.maya,
      txType: 'CASH_OUT',
      feeHandling: 'DEDUCTED',
      settledAt: null,
    },
    {txType: 'LOAD', providerChargeCentavos: 300, recipientNo: '09280000002'},
    {
      txType: 'BILLS',
      feeMode: 'MANUAL',
      customerName: 'Peña',
      notes: 'Meralco\n₱1,843.27',
    },
    {status: 'VOIDED'},
  );
  await openBackupScreen(oldInstall);
  await pressButtons(/^Save to phone/);
  await screen.findByText('Backup saved');
  screen.unmount();
  const newInstall = await createTestLedger();

  await renderApp(newInstall);
  await pressButtons(/^Restore a backup/);
  await pickBackup(
    newInstall,
    oldInstall.adapters.dialogs.savedFiles[0].content,
  );
  await pressButtons('Replace all');

  expect(
    await screen.findByText('This phone now has 5 transactions.'),
  ).toBeOnTheScreen();
  expect(await newInstall.listTransactions()).toEqual(expectedTransactions);
});

it('acceptance 10: a text file is rejected and the 5 transactions remain', async () => {
  const ledger = await createTestLedger();
  const expectedTransactions = await ledger.addTransactions({}, {}, {}, {}, {});
  await openBackupScreen(ledger);

  await pickBackup(ledger, 'Utang ni Aling Nena: 500');

  expect(
    await screen.findByText('This file is not a valid backup'),
  ).toBeOnTheScreen();
  expect(await ledger.listTransactions()).toEqual(expectedTransactions);
});
