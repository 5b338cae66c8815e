import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {
  enterText,
  focusInput,
  openTab,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';

async function renderFormWithPercentRule() {
  const ledger = await createTestLedger();
  await ledger.setFeeRule(ledger.gcash, 'CASH_IN', {
    mode: 'PERCENT',
    basisPoints: 200,
    minFeeCentavos: 1_000,
  });
  await renderApp(ledger);
  await openTab('Add');
}

/** The formatted fee is hidden from screen readers, which read the input. */
function getFeeDisplay(text: string) {
  return screen.getByText(text, {includeHiddenElements: true});
}

it('acceptance 1: a fresh install has no transactions and three wallets', async () => {
  await renderApp(await createTestLedger());
  expect(await screen.findByText('No transactions yet')).toBeVisible();

  await openTab('Settings');

  expect(await screen.findByText('GCash, Maya, Other')).toBeVisible();
});

it.each([
  ['300', '₱10.00'],
  ['1000', '₱20.00'],
])(
  'acceptance 2: at 2 percent, minimum ₱10, an amount of %s has the fee %s',
  async (keys, expected) => {
    await renderFormWithPercentRule();

    await pressKeys(keys);

    expect(getFeeDisplay(expected)).toBeOnTheScreen();
    expect(screen.getByText('auto')).toBeVisible();
  },
);

it('acceptance 3: a typed fee stays manual when the amount changes', async () => {
  await renderFormWithPercentRule();
  await pressKeys('300');
  await focusInput('Fee');
  await pressKeys('15');

  await enterText('Amount', '2000');

  expect(getFeeDisplay('₱15.00')).toBeOnTheScreen();
  expect(screen.getByText('manual')).toBeVisible();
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
