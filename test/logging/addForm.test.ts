import {act, screen} from '@testing-library/react-native';
import {
  KeyboardController,
  KeyboardEvents,
} from 'react-native-keyboard-controller';

import {failStatements, suspendStatement} from '../support/databaseFaults';
import type {TestLedger} from '../support/testLedger';
import {
  enterText,
  focusInput,
  openTab,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  renderAddForm,
  submitForm,
} from './loggingActions';

const INSERT_SQL = 'INSERT INTO transactions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
});

describe('Save', () => {
  it('stores every field', async () => {
    await ledger.setFieldSetting({
      field: 'PROVIDER_CHARGE',
      visible: true,
      required: false,
    });
    await renderAddForm(ledger);
    await pressControl('radio', 'Maya');
    await pressControl('radio', 'Bills');
    await pressKeys('1024.1');
    await enterText('Reference number', 'A1B2 C3D4 E5F6');
    await enterText('Sender number', '+63 917 123 4567');
    await enterText('Recipient number', '09181112222');
    await enterText('Customer name', 'Ana Peña');
    await enterText('Provider charge', '3');
    await enterText('Notes', 'Meralco');
    await pressControl('switch', 'Unpaid');

    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([
      {
        walletId: ledger.maya.id,
        txType: 'BILLS',
        amountCentavos: 102_410,
        referenceNo: 'A1B2C3D4E5F6',
        senderNo: '09171234567',
        recipientNo: '09181112222',
        customerName: 'Ana Peña',
        providerChargeCentavos: 300,
        notes: 'Meralco',
        settledAt: null,
      },
    ]);
  });

  it('returns to the updated Ledger with a confirmation', async () => {
    await renderAddForm(ledger);
    await pressKeys('500');

    await pressButtons('Save');

    expect(await screen.findByText('Cash In of ₱500.00 saved')).toBeVisible();
    expect(
      await screen.findByLabelText('Fees today, ₱10.00, 1 transaction'),
    ).toBeVisible();
    expect(await screen.findByLabelText(/^Cash In of ₱500.00,/)).toBeVisible();
  });

  it('writes once for two taps during a slow write', async () => {
    await renderAddForm(ledger);
    await pressKeys('5');
    const {resumeStatement} = suspendStatement(ledger, INSERT_SQL);

    await pressButtons('Save', 'Save');
    resumeStatement();

    await screen.findByText('1 transaction');
    const transactions = await ledger.listTransactions();
    expect(transactions).toMatchObject([
      {updatedAt: transactions[0].createdAt},
    ]);
  });
});

describe('a failed save', () => {
  const ERROR_TEXT =
    'Not saved. Your phone’s storage is full. Free some space, then try again.';
  let removeFault: () => void;

  beforeEach(async () => {
    await renderAddForm(ledger);
    await pressKeys('5');
    await enterText('Notes', 'Suki');
    removeFault = failStatements(
      ledger,
      INSERT_SQL,
      'database or disk is full',
    );
    await pressButtons('Save');
    await screen.findByText(ERROR_TEXT);
  });

  it('keeps the form as typed', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Suki');
  });

  it('can be repeated', async () => {
    removeFault();

    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([{notes: 'Suki'}]);
  });

  it('is no longer reported after Clear', async () => {
    await pressButtons('Clear');

    expect(screen.queryByText(ERROR_TEXT)).not.toBeOnTheScreen();
  });
});

describe('Save & new', () => {
  beforeEach(async () => {
    await renderAddForm(ledger);
    await pressControl('radio', 'Maya');
    await pressControl('radio', 'Cash Out');
    await pressButtons('9', 'Edit fee', '5');
    await enterText('Notes', 'Suki');
    await submitForm('Save & new');
  });

  it('keeps the wallet and the type', () => {
    expect(screen.getByRole('radio', {name: 'Maya'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'Cash Out'})).toBeChecked();
  });

  it('resets every other input', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
    expect(screen.getByText('auto')).toBeVisible();
  });
});

describe('the keypad', () => {
  beforeEach(() => renderAddForm(ledger));

  it('types the amount when the form opens', async () => {
    await pressButtons('1', '2', 'Backspace', 'Decimal point', '5');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.5');
  });

  it('is hidden while a text field has focus, unlike the Save buttons', async () => {
    await focusInput('Notes');

    expect(screen.queryByLabelText('Backspace')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save & new'})).toBeVisible();
  });

  it('returns when the system keyboard closes', async () => {
    await focusInput('Notes');
    const [eventName, listener] = jest.mocked(KeyboardEvents.addListener).mock
      .lastCall!;

    act(() => listener(KeyboardController.state()));

    expect(eventName).toBe('keyboardDidHide');
    expect(screen.getByLabelText('Backspace')).toBeVisible();
  });
});

describe('an inline error', () => {
  it('is absent before the first Save', async () => {
    await renderAddForm(ledger);

    await enterText('Recipient number', '12345');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('disappears when its input is corrected', async () => {
    await renderAddForm(ledger);
    await pressButtons('Save');
    await screen.findByText('Enter an amount');

    await pressKeys('5');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('is absent when a shortcut starts the next entry', async () => {
    await renderAddForm(ledger);
    await pressButtons('Save');
    await screen.findByText('Enter an amount');
    await openTab('Ledger');

    await pressButtons('Load');

    await screen.findByRole('radio', {name: 'Load', checked: true});
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('returns the keypad to a missing amount', async () => {
    await renderAddForm(ledger);
    await pressButtons('Edit fee', '5', 'Save');
    await screen.findByText('Enter an amount');

    await pressKeys('30');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('30');
  });

  it('rejects a number with an excess digit instead of truncating it', async () => {
    await renderAddForm(ledger);
    await pressKeys('5');
    await enterText('Sender number', '091712345678');

    await pressButtons('Save');

    expect(
      await screen.findByText('Enter a valid mobile number'),
    ).toBeVisible();
  });

  it('names an empty required field', async () => {
    await ledger.setFieldSetting({
      field: 'REFERENCE',
      visible: true,
      required: true,
    });
    await renderAddForm(ledger);

    await pressButtons('5', 'Save');

    expect(
      await screen.findByText('Reference number is required'),
    ).toBeVisible();
  });
});

it('a hidden field is not in the form', async () => {
  await ledger.setFieldSetting({
    field: 'SENDER',
    visible: false,
    required: false,
  });

  await renderAddForm(ledger);

  expect(screen.queryByLabelText('Sender number')).not.toBeOnTheScreen();
});

it('typing after Clear removes its Undo', async () => {
  await renderAddForm(ledger);
  await pressButtons('5', 'Clear');
  await screen.findByText('Undo');

  await pressKeys('7');

  expect(screen.queryByText('Undo')).toBeNull();
});
