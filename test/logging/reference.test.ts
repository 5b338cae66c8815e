import {screen, waitFor} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import type {TestLedger} from '../support/testLedger';
import {
  enterText,
  focusInput,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  renderAddForm,
  renderDetail,
  renderEditForm,
  submitForm,
} from './loggingActions';

const REFERENCE_LABEL = 'Reference number';
const EARLIER_MS = Date.parse('2026-03-09T21:05:00+08:00');

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
  await ledger.addTransactions({occurredAt: EARLIER_MS, referenceNo: '0099'});
});

describe('a reference that was used on the same wallet', () => {
  beforeEach(async () => {
    await renderAddForm(ledger);
    await pressKeys('5');
    await enterText(REFERENCE_LABEL, '00-99');
  });

  it('is flagged before Save', async () => {
    expect(
      await screen.findByText(
        'Already used: Cash In of ₱1,000.00, yesterday, 9:05 PM',
      ),
    ).toBeVisible();
  });

  it('is no longer flagged once the field is empty', async () => {
    await screen.findByText(/^Already used/);

    await enterText(REFERENCE_LABEL, '');

    expect(screen.queryByText(/^Already used/)).not.toBeOnTheScreen();
  });

  it('shows the earlier transaction on Save', async () => {
    await pressButtons('Save');

    expect(await screen.findByText('Possible duplicate')).toBeVisible();
    expect(
      screen.getByLabelText(/^Cash In of ₱1,000.00, .*9:05 PM/),
    ).toBeVisible();
  });

  it('returns to the unsaved form on "Go back"', async () => {
    await pressButtons('Save', 'Go back');

    expect(screen.getByLabelText(REFERENCE_LABEL)).toHaveDisplayValue('00-99');
    expect(await ledger.listTransactions()).toHaveLength(1);
  });

  it('takes the time of "Save anyway"', async () => {
    await pressButtons('Save');
    await screen.findByText('Possible duplicate');
    setClock('2026-03-10T17:00:00+08:00');

    await submitForm('Save anyway');

    const [, {occurredAt}] = await ledger.listTransactions();
    expect(occurredAt).toBeGreaterThanOrEqual(
      Date.parse('2026-03-10T17:00:00+08:00'),
    );
  });
});

describe('a reference that was used on another wallet', () => {
  beforeEach(async () => {
    await renderAddForm(ledger);
    await pressControl('radio', 'Maya');
    await pressKeys('5');
    await enterText(REFERENCE_LABEL, '0099');
  });

  it('has a hint that names that wallet', async () => {
    expect(await screen.findByText(/^Also used on GCash: /)).toBeVisible();
  });

  it('is saved without a warning', async () => {
    await submitForm();

    expect(await ledger.listTransactions()).toHaveLength(2);
  });
});

it('the reference of the previous Save & new is flagged', async () => {
  await renderAddForm(ledger);
  await pressKeys('5');
  await enterText(REFERENCE_LABEL, 'X9');
  await submitForm('Save & new');

  await enterText(REFERENCE_LABEL, 'X9');

  expect(
    await screen.findByText(/^Already used: Cash In of ₱5.00/),
  ).toBeVisible();
});

it('an edit warns about the reference of another transaction', async () => {
  await ledger.addTransactions({occurredAt: EARLIER_MS - 1});
  await renderEditForm(ledger);
  await enterText(REFERENCE_LABEL, '0099');

  await pressButtons('Save');

  expect(await screen.findByText('Possible duplicate')).toBeVisible();
});

describe('Unvoid with a duplicate reference', () => {
  beforeEach(async () => {
    await ledger.addTransactions({
      occurredAt: EARLIER_MS - 1,
      referenceNo: '0099',
      status: 'VOIDED',
    });
    await renderDetail(ledger);
    await pressButtons('Unvoid');
  });

  it('changes nothing on "Go back"', async () => {
    await pressButtons('Go back');

    const [, {status}] = await ledger.listTransactions();
    expect(status).toBe('VOIDED');
  });

  it('completes on "Unvoid anyway"', async () => {
    await pressButtons('Unvoid anyway');

    expect(await screen.findByRole('button', {name: 'Void'})).toBeVisible();
  });
});

describe('Paste', () => {
  beforeEach(() => renderAddForm(ledger));

  it('inserts the reference without its receipt label', async () => {
    ledger.adapters.clipboard.text = 'Ref No. 0000111222345\n';

    await pressButtons('Paste');

    expect(await screen.findByDisplayValue('0000 111 222345')).toBeVisible();
  });

  it('keeps the typed text if the clipboard is empty', async () => {
    await enterText(REFERENCE_LABEL, 'X9');

    await pressButtons('Paste');

    expect(await screen.findByText(/^Nothing to paste/)).toBeVisible();
    expect(screen.getByLabelText(REFERENCE_LABEL)).toHaveDisplayValue('X9');
  });

  it('is the only action that reads the clipboard', async () => {
    await focusInput(REFERENCE_LABEL);

    expect(ledger.adapters.clipboard.readText).not.toHaveBeenCalled();
  });
});

describe('the numeric keyboard after an all-digit reference', () => {
  function getReferenceInput() {
    return screen.getByLabelText(REFERENCE_LABEL);
  }

  beforeEach(async () => {
    await ledger.addTransactions({wallet: ledger.maya, referenceNo: 'A1'}, {});
    await renderAddForm(ledger);
    await focusInput(REFERENCE_LABEL);
    await screen.findByLabelText('Type letters');
  });

  it('is the default', () => {
    expect(getReferenceInput()).toHaveProp('inputMode', 'numeric');
  });

  it('can be switched to letters', async () => {
    await pressButtons('Type letters');

    expect(getReferenceInput()).toHaveProp('inputMode', 'text');
  });

  it('does not apply to a wallet whose last reference had letters', async () => {
    await pressControl('radio', 'Maya');

    await waitFor(() =>
      expect(getReferenceInput()).toHaveProp('inputMode', 'text'),
    );
  });
});
