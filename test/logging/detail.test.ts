import {screen} from '@testing-library/react-native';

import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {pressButtons} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  renderDetail,
  ROW_NAME,
} from './loggingActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
  await ledger.addTransactions({
    occurredAt: Date.parse('2026-03-10T07:30:00+08:00'),
    createdAt: Date.parse('2026-03-10T08:00:00+08:00'),
    updatedAt: Date.parse('2026-03-10T09:15:00+08:00'),
    txType: 'CASH_OUT',
    feeMode: 'MANUAL',
    referenceNo: '0000111222345',
    senderNo: '09171234567',
    recipientNo: '09181112222',
    customerName: 'Ana',
    providerChargeCentavos: 300,
    notes: 'Suki',
  });
});

it('Detail shows the type, wallet, amount, time and status', async () => {
  await renderDetail(ledger);

  expect(screen.getByText('Cash Out · GCash')).toBeVisible();
  expect(screen.getAllByText('₱1,000.00')[0]).toBeVisible();
  expect(screen.getByText('Tue, Mar 10, 2026 · 7:30 AM')).toBeVisible();
  expect(screen.getByText('Active')).toBeVisible();
});

it('Detail lists every other stored value, hidden fields included', async () => {
  await renderDetail(ledger);

  expect(
    screen.getAllByRole('group').map(row => row.props['aria-label']),
  ).toEqual([
    'Fee, ₱15.00, manual',
    'Cash given, ₱1,000.00, Fee on top',
    'Customer sends, ₱1,015.00',
    'Reference, 0000 111 222345',
    'Sender, 0917 123 4567',
    'Recipient, 0918 111 2222',
    'Customer, Ana',
    'Provider charge, ₱3.00',
    'Notes, Suki',
    'Created, Mar 10, 2026, 8:00 AM',
    'Updated, Mar 10, 2026, 9:15 AM',
  ]);
});

it('Detail loads on Retry after a failed read', async () => {
  await renderApp(ledger);
  const removeFault = failStatements(ledger, 'FROM transactions WHERE id = ?');
  await pressButtons(ROW_NAME);
  await screen.findByText('Could not read your records');
  removeFault();

  await pressButtons('Retry');

  expect(await screen.findByLabelText('Notes, Suki')).toBeVisible();
});

describe('Void', () => {
  beforeEach(() => renderDetail(ledger));

  it('keeps the row in the Ledger and removes it from the totals', async () => {
    await pressButtons('Void', 'Back');

    expect(await screen.findByLabelText(/, Voided$/)).toBeVisible();
    expect(
      await screen.findByLabelText('Fees today, ₱0.00, 0 transactions'),
    ).toBeVisible();
  });

  it('is reversed by Unvoid', async () => {
    await pressButtons('Void', 'Unvoid');

    expect(await screen.findByText('Active')).toBeVisible();
  });

  it('reports a failed write', async () => {
    failStatements(ledger, 'COMMIT');

    await pressButtons('Void');

    expect(
      await screen.findByText(/^Not saved.*disk I\/O error$/),
    ).toBeVisible();
    expect(screen.getByText('Active')).toBeVisible();
  });
});

describe('Delete', () => {
  beforeEach(async () => {
    await renderDetail(ledger);
    await pressButtons('Delete');
    await screen.findByText('Delete this transaction?');
  });

  it('returns to the Ledger without the row when confirmed', async () => {
    await pressButtons('Delete');

    expect(await screen.findByText('No transactions yet')).toBeVisible();
  });

  it('keeps the transaction when cancelled', async () => {
    await pressButtons('Cancel');

    expect(await ledger.listTransactions()).toHaveLength(1);
  });

  it('reports a failed write', async () => {
    failStatements(ledger, 'DELETE FROM transactions');

    await pressButtons('Delete');

    expect(await screen.findByText(/disk I\/O error$/)).toBeVisible();
  });
});

it.each([
  ['Reference number', '0000111222345'],
  ['Sender number', '09171234567'],
  ['Recipient number', '09181112222'],
])('%s is copied without spaces', async (label, expected) => {
  await renderDetail(ledger);

  await pressButtons(`Copy ${label.toLowerCase()}`);

  expect(await screen.findByText(`${label} copied`)).toBeVisible();
  expect(ledger.adapters.clipboard.text).toBe(expected);
});

describe('Share', () => {
  beforeEach(() => renderDetail(ledger));

  it('sends the customer copy to the share sheet', async () => {
    await pressButtons('Share');

    expect(ledger.adapters.dialogs.sharedTexts).toEqual([
      expect.stringMatching(/^Cash Out · GCash\n.*store’s own record/s),
    ]);
  });

  it('reports a share sheet that fails to open', async () => {
    ledger.adapters.dialogs.shareText.mockRejectedValue(
      new Error('No activity found'),
    );

    await pressButtons('Share');

    expect(await screen.findByText(/No activity found$/)).toBeVisible();
  });
});
