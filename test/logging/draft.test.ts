import {screen, waitFor} from '@testing-library/react-native';

import {findDraft, replaceDraft} from '../../src/database/draftRepository';
import {emitAppState} from '../support/appState';
import {failStatements} from '../support/databaseFaults';
import {relaunchApp, renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';
import {buildDraft, type DraftOverrides} from './draftBuilders';
import {
  createLedgerWithFeeRule,
  openAddForm,
  renderAddForm,
  renderEditForm,
  submitForm,
} from './loggingActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
});

function storeDraft(overrides: DraftOverrides) {
  const draft = buildDraft({walletId: ledger.gcash.id, ...overrides});
  return ledger.database.runWrite(session => replaceDraft(session, draft));
}

async function relaunchIntoAddForm() {
  await emitAppState('background');
  await relaunchApp(ledger);
  await openAddForm();
}

describe('the draft', () => {
  it('survives the end of the process in the background', async () => {
    await renderAddForm(ledger);
    await pressControl('radio', 'Maya');
    await pressButtons('7', 'Edit fee', '2');
    await enterText('Sender number', '09171');

    await relaunchIntoAddForm();

    expect(screen.getByRole('radio', {name: 'Maya'})).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('2');
    expect(screen.getByLabelText('Sender number')).toHaveDisplayValue('0917 1');
  });

  it('is stored while the app stays in the foreground', async () => {
    await renderAddForm(ledger);

    await pressKeys('75');

    await waitFor(async () =>
      expect(await ledger.database.runRead(findDraft)).toMatchObject({
        amountText: '75',
      }),
    );
  });

  it('does not return after it was saved', async () => {
    await storeDraft({amountText: '750'});
    await renderAddForm(ledger);
    await submitForm();

    await relaunchApp(ledger);
    await openAddForm();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('survives the edit of another transaction', async () => {
    await storeDraft({amountText: '750'});
    await ledger.addTransactions({});
    await renderEditForm(ledger);
    await submitForm();

    await relaunchIntoAddForm();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('750');
  });

  it('keeps what was typed when a shortcut changes its type', async () => {
    await renderAddForm(ledger);
    await pressKeys('75');
    await openTab('Ledger');

    await pressButtons('Cash Out');

    expect(await screen.findByRole('radio', {name: 'Cash Out'})).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75');
  });

  it('is saved to the first wallet if its own was deleted', async () => {
    await storeDraft({walletId: 'deleted-wallet'});
    await renderAddForm(ledger);

    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([
      {walletId: ledger.gcash.id},
    ]);
  });

  it('reports a failed write', async () => {
    await renderAddForm(ledger);
    failStatements(ledger, 'INSERT INTO transaction_draft');

    await pressKeys('5');

    expect(await screen.findByText(/^Draft not kept/)).toBeVisible();
  });

  it('loads on Retry after a failed read', async () => {
    await storeDraft({amountText: '750'});
    const removeFault = failStatements(ledger, 'SELECT draftJson');
    await renderApp(ledger);
    await openTab('Add');
    await screen.findByText('Could not read your records');
    removeFault();

    await pressButtons('Retry');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('750');
  });
});

describe('Clear', () => {
  beforeEach(async () => {
    await storeDraft({amountText: '750', fieldTexts: {NOTES: 'Suki'}});
    await renderAddForm(ledger);
    await pressButtons('Clear');
  });

  it('empties the form in one tap', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('deletes the stored draft', async () => {
    await relaunchIntoAddForm();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('is reversed by Undo', async () => {
    await pressButtons('Undo');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('750');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Suki');
  });
});

it('the last used wallet is selected after a relaunch', async () => {
  await renderAddForm(ledger);
  await pressControl('radio', 'Maya');
  await pressKeys('5');
  await submitForm();

  await relaunchIntoAddForm();

  expect(screen.getByRole('radio', {name: 'Maya'})).toBeChecked();
});
