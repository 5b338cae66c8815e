import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {
  openFeeRule,
  openFormFromWallet,
  saveFeeRule,
} from '../settings/settingsActions';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {
  enterText,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
});

/** Saves 2%, minimum ₱10 for GCash Cash In, and opens the Add tab. */
async function openFormWithPercentRule() {
  await renderApp(ledger);
  await openFeeRule('GCash', 'Cash In');
  await pressControl('radio', 'Percent');
  await pressControl('radio', '2%');
  await enterText('Minimum fee', '10');
  await saveFeeRule();
  await openFormFromWallet();
}

it.each([
  ['300', '₱10.00'],
  ['1000', '₱20.00'],
])(
  'acceptance 2: at 2%%, minimum ₱10, an amount of %s fills in %s',
  async (amountKeys, expectedFee) => {
    await openFormWithPercentRule();

    await pressKeys(amountKeys);

    // The formatted fee is hidden from screen readers, which read its input.
    expect(
      screen.getByText(expectedFee, {includeHiddenElements: true}),
    ).toBeOnTheScreen();
    expect(screen.getByText('auto')).toBeVisible();
  },
);

it('acceptance 3: a typed fee stays, marked manual, when the amount changes', async () => {
  await openFormWithPercentRule();
  await pressKeys('300');

  await pressButtons('Edit fee');
  await pressKeys('15');
  await enterText('Amount', '2000');

  expect(await screen.findByText('Collect ₱2,015.00 cash')).toBeVisible();
  expect(screen.getByLabelText('Fee')).toHaveDisplayValue('15');
  expect(screen.getByText('manual')).toBeVisible();
});

it('acceptance 4: Apply to existing updates three automatic fees and keeps the manual one', async () => {
  await ledger.setFeeRule(ledger.gcash, 'CASH_IN', {
    mode: 'PERCENT',
    basisPoints: 100,
    minFeeCentavos: 0,
  });
  await ledger.addTransactions(
    {feeCentavos: 1_000},
    {feeCentavos: 1_000},
    {feeCentavos: 1_000},
    {feeCentavos: 1_000, feeMode: 'MANUAL'},
  );
  await renderApp(ledger);
  await openFeeRule('GCash', 'Cash In');

  await pressControl('radio', '2%');
  await pressButtons(/^Apply to existing/, 'Update fees');

  expect(await screen.findByText('3 updated')).toBeVisible();
  expect(await ledger.listTransactions()).toMatchObject([
    {feeCentavos: 2_000},
    {feeCentavos: 2_000},
    {feeCentavos: 2_000},
    {feeCentavos: 1_000, feeMode: 'MANUAL'},
  ]);
});
