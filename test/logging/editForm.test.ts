import {screen} from '@testing-library/react-native';

import {saveWallets} from '../../src/database/walletRepository';
import type {Transaction} from '../../src/domain/transaction';
import {failStatements, suspendStatement} from '../support/databaseFaults';
import type {TestLedger} from '../support/testLedger';
import {enterText, pressButtons} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  renderDetail,
  renderEditForm,
  submitForm,
} from './loggingActions';

let ledger: TestLedger;
let original: Transaction;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
  [original] = await ledger.addTransactions({
    occurredAt: Date.parse('2026-03-01T07:30:45.678+08:00'),
    amountCentavos: 100_000,
    feeCentavos: 1_500,
    referenceNo: 'X9',
    senderNo: '09171234567',
  });
});

describe('saving an edit', () => {
  it('changes only the notes and updatedAt although the rate changed', async () => {
    await renderEditForm(ledger);
    await enterText('Notes', 'Suki');

    await submitForm();

    expect(await ledger.listTransactions()).toEqual([
      {...original, notes: 'Suki', updatedAt: expect.any(Number)},
    ]);
  });

  it('returns to Detail with the fee of the new amount', async () => {
    await renderEditForm(ledger);
    await enterText('Amount', '2000');

    await submitForm();

    expect(await screen.findByLabelText('Fee, ₱40.00, auto')).toBeVisible();
  });

  it('keeps a wallet that was renamed and deactivated', async () => {
    await ledger.database.runWrite(session =>
      saveWallets(session, [{...ledger.gcash, name: 'Old SIM', active: false}]),
    );
    await renderEditForm(ledger);
    await enterText('Notes', 'Suki');

    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([
      {walletId: ledger.gcash.id, walletNameSnapshot: 'GCash', notes: 'Suki'},
    ]);
  });

  it('keeps a Void that committed after the form opened', async () => {
    await renderDetail(ledger);
    const {resumeStatement} = suspendStatement(ledger, 'COMMIT');
    await pressButtons('Void', 'Edit');
    resumeStatement();
    await enterText('Notes', 'Suki');

    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([
      {status: 'VOIDED', notes: 'Suki'},
    ]);
  });

  it('keeps the form open and says why when the write fails', async () => {
    await renderEditForm(ledger);
    await enterText('Notes', 'Suki');
    failStatements(ledger, 'COMMIT');

    await pressButtons('Save');

    expect(
      await screen.findByText(/^Not saved.*disk I\/O error$/),
    ).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Suki');
  });
});

describe('leaving an edit', () => {
  beforeEach(() => renderEditForm(ledger));

  it('does not ask if nothing changed', async () => {
    await pressButtons('5', 'Backspace', 'Back');

    expect(await screen.findByLabelText('Share')).toBeVisible();
  });

  it('keeps the changes on "Keep editing"', async () => {
    await enterText('Notes', 'Suki');

    await pressButtons('Back', 'Keep editing');

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Suki');
  });

  it('returns to Detail without saving on "Discard"', async () => {
    await enterText('Notes', 'Suki');

    await pressButtons('Back', 'Discard');

    expect(await screen.findByLabelText('Share')).toBeVisible();
    expect(await ledger.listTransactions()).toEqual([original]);
  });
});
