import {screen, waitFor} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {emitAppState} from '../support/appState';
import {failStatements, suspendStatement} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {openTab, pressButtons, pressControl} from '../support/userActions';
import {openFeeRule, pressMenuRow} from './settingsActions';

const YESTERDAY_MS = Date.parse('2026-03-09T12:00+08:00');
const NO_CHANGES_TEXT = 'No fees would change on these dates.';
const READ_FRAGMENT = "feeMode = 'AUTO'";
const WRITE_FRAGMENT = 'UPDATE transactions';

let ledger: TestLedger;

// One transaction today and one yesterday, each with a ₱15 fee; the rule is ₱20.
beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
  await ledger.setFeeRule(ledger.gcash, 'CASH_IN', {
    mode: 'FLAT',
    flatFeeCentavos: 2_000,
  });
  await ledger.addTransactions({}, {occurredAt: YESTERDAY_MS});
});

async function launchPreview() {
  await renderApp(ledger);
  await openFeeRule('GCash', 'Cash In');
  await pressMenuRow('Apply to existing');
}

it('previews the count and the totals of today', async () => {
  await launchPreview();

  expect(
    await screen.findByLabelText('Fees that will change, 1'),
  ).toBeVisible();
  expect(screen.getByLabelText('Their total before, ₱15.00')).toBeVisible();
  expect(screen.getByLabelText('Their total after, ₱20.00')).toBeVisible();
});

it('updates only the selected dates', async () => {
  await launchPreview();

  await pressMenuRow('Dates');
  await pressControl('radio', 'Yesterday');
  await pressButtons('Update fees');

  expect(await screen.findByText('1 updated')).toBeVisible();
  expect(await ledger.listTransactions()).toMatchObject([
    {feeCentavos: 1_500},
    {feeCentavos: 2_000},
  ]);
});

it('previews the new day after midnight', async () => {
  await launchPreview();
  await screen.findByLabelText('Fees that will change, 1');

  setClock('2026-03-11T00:00+08:00');

  expect(await screen.findByText(NO_CHANGES_TEXT)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Update fees'})).toBeDisabled();
});

it('reports skipped transactions with the result', async () => {
  await ledger.addTransactions({
    amountCentavos: 2_000,
    feeHandling: 'DEDUCTED',
  });
  await launchPreview();

  await pressButtons('Update fees');

  expect(await screen.findByText('1 updated')).toBeVisible();
  expect(screen.getByText(/^1 skipped/)).toBeVisible();
});

it('warns that expected balances will move', async () => {
  await ledger.addSnapshots({countedAt: YESTERDAY_MS});

  await launchPreview();

  expect(
    await screen.findByText(/^Your expected balances will move/),
  ).toBeVisible();
});

it('shows the new fees on the Ledger', async () => {
  await launchPreview();

  await pressButtons('Update fees', 'Done', 'Back', 'Back');
  await openTab('Ledger');

  expect(
    await screen.findByLabelText('Fees today, ₱20.00, 1 transaction'),
  ).toBeVisible();
});

it('does not show the previous preview while it is recalculated', async () => {
  await launchPreview();
  await pressButtons('Update fees', 'Done');
  const suspension = suspendStatement(ledger, READ_FRAGMENT);

  await pressButtons(/^Cash In/, /^Apply to existing/);
  await waitFor(() => expect(suspension.isSuspended).toBe(true));

  expect(screen.queryByText('Fees that will change')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Update fees'})).toBeDisabled();
});

it('shows the progress before the SQL transaction commits', async () => {
  await launchPreview();
  await screen.findByLabelText('Fees that will change, 1');
  suspendStatement(ledger, 'COMMIT');

  await pressButtons('Update fees');

  expect(
    await screen.findByRole('progressbar', {value: {now: 100}}),
  ).toBeVisible();
});

it('blocks going back during the update', async () => {
  await launchPreview();
  suspendStatement(ledger, WRITE_FRAGMENT);
  await pressButtons('Update fees');
  await screen.findByRole('progressbar');

  await pressButtons('Back');

  expect(
    await screen.findByText('Wait until the fees are updated'),
  ).toBeVisible();
  expect(screen.getByRole('progressbar')).toBeVisible();
});

it('keeps a valid progress when the day changes during the update', async () => {
  await launchPreview();
  suspendStatement(ledger, WRITE_FRAGMENT);
  await pressButtons('Update fees');
  await screen.findByRole('progressbar');

  setClock('2026-03-11T00:00+08:00');
  await emitAppState('active');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 0});
});

it('updates on a second attempt after a failed write', async () => {
  await launchPreview();
  const removeFault = failStatements(ledger, WRITE_FRAGMENT);
  await pressButtons('Update fees');
  await screen.findByText(/^Not saved/);
  removeFault();

  await pressButtons('Update fees');

  expect(await screen.findByText('1 updated')).toBeVisible();
});

it('loads the preview on Retry after a failed read', async () => {
  const removeFault = failStatements(ledger, READ_FRAGMENT);
  await launchPreview();
  await screen.findByText('Could not read your records');
  removeFault();

  await pressButtons('Retry');

  expect(
    await screen.findByLabelText('Fees that will change, 1'),
  ).toBeVisible();
});
