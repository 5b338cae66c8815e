import {onlineManager} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {addDailyFees, launchEarnings} from '../earnings/earningsActions';
import {
  launchSearch,
  listRowSummaries,
  selectFilterOptions,
} from '../search/searchActions';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {
  enterText,
  openTab,
  pressButtons,
  pressKeys,
} from '../support/userActions';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
});

afterEach(() => onlineManager.setOnline(true));

it('acceptance 5: +639171234567 finds the sender 09171234567', async () => {
  await ledger.addTransactions(
    {senderNo: '09171234567', amountCentavos: 50_000},
    {senderNo: '09181234567'},
  );
  await launchSearch(ledger);

  await enterText('Search', '+639171234567');

  expect(await screen.findByText('1 match')).toBeVisible();
  expect(listRowSummaries()).toEqual(['Cash In of ₱500.00']);
});

it('acceptance 6: ab123 with the Maya filter has exactly one result', async () => {
  await ledger.addTransactions(
    {wallet: ledger.maya, referenceNo: 'AB123', amountCentavos: 50_000},
    {wallet: ledger.gcash, referenceNo: 'AB123'},
    {wallet: ledger.maya, referenceNo: 'CD456'},
  );
  await launchSearch(ledger);

  await enterText('Search', 'ab123');
  await selectFilterOptions('Wallet', 'Maya');

  expect(await screen.findByText('1 match')).toBeVisible();
  expect(listRowSummaries()).toEqual(['Cash In of ₱500.00']);
});

it('acceptance 7: the earnings of today exclude voided fees and those of yesterday', async () => {
  await ledger.addTransactions(
    {feeCentavos: 1_000},
    {feeCentavos: 1_500},
    {feeCentavos: 2_000, status: 'VOIDED'},
  );
  await addDailyFees(ledger, {'2026-03-09': 3_000});

  await launchEarnings(ledger);

  expect(screen.getByLabelText(/^Total fees, ₱25\.00,/)).toBeVisible();
  expect(screen.getByLabelText('Transactions, 2')).toBeVisible();
});

it('acceptance 11: adding, searching and Earnings work offline', async () => {
  onlineManager.setOnline(false);
  await ledger.addTransactions({amountCentavos: 10_000});
  await renderApp(ledger);

  await openTab('Add');
  await pressKeys('500');
  await pressButtons('Save', 'Search');
  await enterText('Search', '500');
  expect(await screen.findByText('1 match')).toBeVisible();

  await pressButtons('Back');
  await openTab('Earnings');
  expect(await screen.findByLabelText('Amount handled, ₱600.00')).toBeVisible();
});
