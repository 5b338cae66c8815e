import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';

it('acceptance 1: a fresh install has no transactions and three wallets', async () => {
  await renderApp(await createTestLedger());
  expect(await screen.findByText('No transactions yet')).toBeVisible();

  await openTab('Settings');

  expect(await screen.findByText('GCash, Maya, Other')).toBeVisible();
});

it('acceptance 8: an invalid recipient shows an inline error and saves nothing', async () => {
  const ledger = await createTestLedger();
  await renderApp(ledger);
  await openTab('Add');
  await pressKeys('500');
  await enterText('Recipient number', '12345');

  await pressButtons('Save');

  expect(await screen.findByText('Enter a valid mobile number')).toBeVisible();
  expect(await ledger.listTransactions()).toEqual([]);
});

it('acceptance 12: a duplicate reference warns and can still be saved', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions({wallet: ledger.maya, referenceNo: 'X9'});
  await renderApp(ledger);
  await openTab('Add');
  await pressControl('radio', 'Maya');
  await pressKeys('500');
  await enterText('Reference number', 'X9');

  await pressButtons('Save');
  expect(await screen.findByText('Possible duplicate')).toBeVisible();
  await pressButtons('Save anyway');

  expect(await screen.findByText('2 transactions')).toBeVisible();
});
