import {screen} from '@testing-library/react-native';

import {updateWallet} from '../../src/services/manageWallets';
import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';
import {
  BALANCE_STRIP,
  createCountedLedger,
  createUncountedLedger,
  findBalanceStrip,
  NOON_MS,
  YESTERDAY_MS,
} from './balanceActions';

const COUNTED_NOTE =
  'This is from before your last count, so changing it does not move the Cash drawer or GCash balance.';

describe('without starting balances', () => {
  it('logging takes no extra tap and the Ledger shows no balances', async () => {
    await renderApp(await createUncountedLedger());
    await openTab('Add');
    await pressKeys('5');

    await pressButtons('Save');

    expect(await screen.findByText('1 transaction')).toBeVisible();
    expect(screen.queryByLabelText(/^Balances/)).toBeNull();
  });

  it('counts that are entered under Settings appear in the Ledger', async () => {
    await renderApp(await createUncountedLedger());
    await openTab('Settings');
    await pressButtons('Balances, Not set up', 'Enter starting balances');
    await enterText('You counted, Cash drawer', '8,000');
    await enterText('You counted, GCash', '2500.50');

    await pressButtons('Save count');
    await screen.findByText('You should have');
    await pressButtons('Back');
    await openTab('Ledger');

    expect(await findBalanceStrip('₱8,000.00', '₱2,500.50')).toBeVisible();
  });
});

describe('the Ledger’s balances', () => {
  it('include a transaction as soon as it is saved', async () => {
    const ledger = await createCountedLedger();
    await ledger.setFeeRule(ledger.gcash, 'CASH_IN', {
      mode: 'FLAT',
      flatFeeCentavos: 1_500,
    });
    await renderApp(ledger);
    await openTab('Add');
    await pressKeys('1000');

    await pressButtons('Save');

    expect(await findBalanceStrip('₱11,015.00', '₱4,000.00')).toBeVisible();
  });

  it('exclude a transaction as soon as it is voided', async () => {
    const ledger = await createCountedLedger();
    await ledger.addTransactions({occurredAt: NOON_MS});
    await renderApp(ledger);

    await pressButtons(/^Cash In of/, 'Void', 'Back');

    expect(await findBalanceStrip('₱10,000.00', '₱5,000.00')).toBeVisible();
  });

  it('keep an inactive wallet that still holds money', async () => {
    const ledger = await createCountedLedger();
    await ledger.database.runWrite(session =>
      updateWallet(session, {walletId: ledger.gcash.id, active: false}),
    );

    await renderApp(ledger);

    expect(await findBalanceStrip('₱10,000.00', '₱5,000.00')).toBeVisible();
  });

  it('load on a retry after a failed read', async () => {
    const ledger = await createCountedLedger();
    const removeFault = failStatements(ledger, 'FROM balance_snapshots');
    await renderApp(ledger);
    await screen.findByText('Could not read the balances');
    removeFault();

    await pressButtons(/retry/i);

    expect(await findBalanceStrip('₱10,000.00', '₱5,000.00')).toBeVisible();
  });
});

describe('the Balances screen', () => {
  beforeEach(async () => {
    const ledger = await createCountedLedger();
    await ledger.addTransactions(
      {txType: 'CASH_IN'},
      {txType: 'CASH_OUT', feeHandling: 'DEDUCTED', amountCentavos: 50_000},
    );
    await renderApp(ledger);
    await pressButtons(BALANCE_STRIP);
  });

  it('shows the last count, money in and money out of each account', async () => {
    const lines = await screen.findAllByLabelText(
      /^(Counted|Money in|Money out)/,
    );

    expect(lines.map(line => line.props['aria-label'])).toEqual([
      'Counted today, 7:00 AM, ₱10,000.00',
      'Money in, +₱1,015.00',
      'Money out, −₱485.00',
      'Counted today, 7:00 AM, ₱5,000.00',
      'Money in, +₱500.00',
      'Money out, −₱1,000.00',
    ]);
  });

  it('shows the total of the counted accounts', async () => {
    expect(await screen.findByText('₱15,030.00')).toBeVisible();
  });

  it('marks each wallet that has no count', async () => {
    expect(await screen.findAllByText('Not counted yet')).toHaveLength(2);
  });
});

describe('the form’s balance warning', () => {
  it.each([
    ['Cash In', '5001', 'GCash has only ₱5,000.00'],
    ['Cash Out', '10001', 'Cash drawer has only ₱10,000.00'],
  ])('for a %s of %s is "%s"', async (typeName, keys, expectedText) => {
    await renderApp(await createCountedLedger());
    await openTab('Add');
    await pressControl('radio', typeName);

    await pressKeys(keys);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('disappears when the amount is lowered', async () => {
    await renderApp(await createCountedLedger());
    await openTab('Add');
    await pressKeys('6000');
    await screen.findByText(/has only/);

    await pressButtons('Backspace');

    expect(screen.queryByText(/has only/)).toBeNull();
  });

  it('does not block the save', async () => {
    await renderApp(await createCountedLedger());
    await openTab('Add');
    await pressKeys('6000');

    await pressButtons('Save');

    expect(await findBalanceStrip('₱16,000.00', '−₱1,000.00')).toBeVisible();
  });
});

describe('a transaction from before the count', () => {
  beforeEach(async () => {
    const ledger = await createCountedLedger();
    await ledger.addTransactions({occurredAt: YESTERDAY_MS});
    await renderApp(ledger);
    await pressButtons(/^Cash In of/);
  });

  it('has a note in Detail that it moves no balance', async () => {
    expect(await screen.findByText(COUNTED_NOTE)).toBeVisible();
  });

  it('has the same note in the edit form', async () => {
    await pressButtons('Edit');
    await screen.findByText('Edit transaction');

    expect(screen.getByText(COUNTED_NOTE)).toBeVisible();
  });

  it('moves no balance when it is voided', async () => {
    await pressButtons('Void', 'Back');
    await screen.findByLabelText(/^Cash In of.*Voided$/);

    expect(await findBalanceStrip('₱10,000.00', '₱5,000.00')).toBeVisible();
  });
});

it('a transaction from after the count has no note in Detail', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions({occurredAt: NOON_MS});
  await renderApp(ledger);
  await screen.findByLabelText(BALANCE_STRIP);

  await pressButtons(/^Cash In of/);
  await screen.findByRole('button', {name: 'Edit'});

  expect(screen.queryByText(/before your last count/)).toBeNull();
});

it('Edit drops the count note once the date is after the count', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions({occurredAt: YESTERDAY_MS});
  await renderApp(ledger);
  await pressButtons(/^Cash In of/, 'Edit');
  await screen.findByText(COUNTED_NOTE);

  await pressButtons(/^Date and time/, 'Use current time');

  expect(screen.queryByText(COUNTED_NOTE)).toBeNull();
});
