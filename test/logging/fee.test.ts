import {screen} from '@testing-library/react-native';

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
  submitForm,
} from './loggingActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
  await ledger.setFeeRule(ledger.gcash, 'CASH_OUT', {
    mode: 'FLAT',
    flatFeeCentavos: 1_500,
  });
  await renderAddForm(ledger);
});

describe('the automatic fee', () => {
  it('is empty for an empty amount despite the minimum fee', () => {
    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('');
  });

  it('is calculated for a pasted amount', async () => {
    await enterText('Amount', '₱1,500.00');

    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('30');
  });

  it.each([
    ['Maya', '0'],
    ['Cash Out', '15'],
  ])('is recalculated when %s is selected', async (chipName, expected) => {
    await pressKeys('500');

    await pressControl('radio', chipName);

    expect(screen.getByLabelText('Fee')).toHaveDisplayValue(expected);
  });

  it('stays automatic when its input is only focused', async () => {
    await pressKeys('500');

    await focusInput('Fee');

    expect(screen.getByText('auto')).toBeVisible();
  });
});

describe('the pencil on a ₱10 fee', () => {
  beforeEach(() => pressButtons('5', '0', '0', 'Edit fee'));

  it.each([
    ['keeps the value', '', 1_000],
    ['lets the first digit replace the value', '15', 1_500],
    ['accepts zero', '0', 0],
  ])('makes it manual and %s', async (_title, keys, feeCentavos) => {
    await pressKeys(keys);

    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([
      {amountCentavos: 50_000, feeCentavos, feeMode: 'MANUAL'},
    ]);
  });

  it('is undone by "Reset to auto"', async () => {
    await pressKeys('15');

    await pressButtons('Reset to auto');

    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('10');
    expect(screen.getByText('auto')).toBeVisible();
  });
});

describe('the cash instruction for ₱1,000', () => {
  beforeEach(() => pressButtons('₱1,000'));

  it.each([
    ['Cash In', 'Collect ₱1,020.00 cash'],
    ['Cash Out', 'Give ₱985.00 cash'],
  ])('uses the default fee handling of %s', async (typeName, expected) => {
    await pressControl('radio', typeName);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('follows the fee handling switch', async () => {
    await pressButtons('Fee on top');

    expect(
      screen.getByText('Collect ₱1,000.00 cash, send ₱980.00'),
    ).toBeVisible();
  });

  it('stores the selected fee handling', async () => {
    await pressButtons('Fee on top');

    await submitForm();

    expect(await ledger.listTransactions()).toMatchObject([
      {feeHandling: 'DEDUCTED'},
    ]);
  });

  it('has no fee handling switch for Load', async () => {
    await pressControl('radio', 'Load');

    expect(
      screen.queryByLabelText(/^Fee (on top|deducted)$/),
    ).not.toBeOnTheScreen();
  });
});
