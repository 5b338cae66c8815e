import {screen, waitFor} from '@testing-library/react-native';

import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import {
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

const UNCLAIMED_CASH_OUT = {
  txType: 'CASH_OUT',
  feeHandling: 'DEDUCTED',
  amountCentavos: 200_000,
  feeCentavos: 3_000,
  customerName: 'Aling Nena',
  occurredAt: YESTERDAY_MS,
  settledAt: null,
} as const;
const UNCLAIMED_TOTAL = '1 unclaimed · ₱1,970.00';

describe('without balances', () => {
  it.each([
    ['Cash Out', 'Unclaimed', '1 unclaimed · ₱50.00'],
    ['Load', 'Unpaid', '1 unpaid · ₱50.00'],
  ])(
    'a %s that is marked %s on the form appears in the Ledger as "%s"',
    async (typeName, switchName, expectedText) => {
      await renderApp(await createUncountedLedger());
      await openTab('Add');
      await pressControl('radio', typeName);
      await pressKeys('50');
      await pressControl('switch', switchName);

      await pressButtons('Save');

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('a transaction that is marked unpaid in Detail appears in the Ledger’s total', async () => {
    const ledger = await createUncountedLedger();
    await ledger.addTransactions({occurredAt: NOON_MS});
    await renderApp(ledger);

    await pressButtons(/^Cash In of/, 'Mark as unpaid', 'Back');

    expect(await screen.findByText('1 unpaid · ₱1,015.00')).toBeVisible();
  });

  it('Detail shows when the cash was claimed', async () => {
    const ledger = await createUncountedLedger();
    await ledger.addTransactions(UNCLAIMED_CASH_OUT);
    await renderApp(ledger);

    await pressButtons(/^Cash Out of/, 'Mark as claimed');

    expect(
      await screen.findByLabelText(/^Claimed, Mar 2, 2027, 9:\d\d PM$/),
    ).toBeVisible();
  });

  it('one tap in the list settles only that transaction', async () => {
    const ledger = await createUncountedLedger();
    await ledger.addTransactions(UNCLAIMED_CASH_OUT, {settledAt: null});
    await renderApp(ledger);
    await pressButtons(`${UNCLAIMED_TOTAL}, 1 unpaid · ₱1,015.00`);

    await pressButtons('Paid', 'Back');

    expect(await screen.findByLabelText(UNCLAIMED_TOTAL)).toBeVisible();
  });
});

describe('the list with yesterday’s unclaimed ₱1,970', () => {
  async function openPendingList() {
    const ledger = await createCountedLedger();
    await ledger.addTransactions(UNCLAIMED_CASH_OUT);
    await renderApp(ledger);
    await pressButtons(UNCLAIMED_TOTAL);
    return ledger;
  }

  it('shows the customer and the cash to give', async () => {
    await openPendingList();

    expect(await screen.findByText('Aling Nena')).toBeVisible();
    expect(screen.getByText('Cash to give ₱1,970.00')).toBeVisible();
  });

  it('lowers today’s drawer when it is claimed', async () => {
    await openPendingList();

    await pressButtons('Claimed', 'Back');

    expect(await findBalanceStrip('₱8,030.00', '₱5,000.00')).toBeVisible();
  });

  it('shows it again after Undo', async () => {
    await openPendingList();
    await pressButtons('Claimed');
    await screen.findByText('All settled');

    await pressButtons('Undo');

    expect(await screen.findByText('Cash to give ₱1,970.00')).toBeVisible();
  });

  it('stores it as pending again after Undo', async () => {
    const ledger = await openPendingList();

    await pressButtons('Claimed', 'Undo');

    await waitFor(async () =>
      expect(await ledger.listTransactions()).toMatchObject([
        {settledAt: null},
      ]),
    );
  });

  it('keeps it and names the cause if settling fails', async () => {
    failStatements(await openPendingList(), 'COMMIT');

    await pressButtons('Claimed');

    expect(
      await screen.findByText('Not saved. Your phone reported: disk I/O error'),
    ).toBeVisible();
    expect(screen.getByText('Cash to give ₱1,970.00')).toBeVisible();
  });
});

it('Close the day explains the pending cash in and outside the drawer', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions(UNCLAIMED_CASH_OUT, {settledAt: null});
  await renderApp(ledger);

  await pressButtons(BALANCE_STRIP, 'Close the day');

  expect(
    await screen.findByLabelText('Unclaimed, still in drawer, ₱1,970.00'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('Unpaid, not in drawer, ₱1,015.00'),
  ).toBeVisible();
});
