import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {enterText, pressButtons} from '../support/userActions';

export const YESTERDAY_MS = Date.parse('2027-03-01T15:00:00+08:00');
const COUNTED_AT = Date.parse('2027-03-02T07:00:00+08:00');
export const NOON_MS = Date.parse('2027-03-02T12:00:00+08:00');

/** The accessible name of the balances in the Ledger's header. */
export const BALANCE_STRIP = /^Balances, Cash drawer/;

/** A fresh install at 9:00 PM on the day of `COUNTED_AT`. */
export function createUncountedLedger(): Promise<TestLedger> {
  setClock('2027-03-02T21:00:00+08:00');
  return createTestLedger();
}

/** The drawer holds ₱10,000 and GCash ₱5,000 at `COUNTED_AT`. */
export async function createCountedLedger(): Promise<TestLedger> {
  const ledger = await createUncountedLedger();
  await ledger.addSnapshots(
    {accountId: 'DRAWER', countedAt: COUNTED_AT, countedCentavos: 1_000_000},
    {
      accountId: ledger.gcash.id,
      countedAt: COUNTED_AT,
      countedCentavos: 500_000,
    },
  );
  return ledger;
}

export function findBalanceStrip(drawerAmount: string, gcashAmount: string) {
  return screen.findByLabelText(
    `Balances, Cash drawer ${drawerAmount}, GCash ${gcashAmount}`,
  );
}

/** Saves a count from the Ledger and waits for its detail screen. */
export async function closeDay(textsByAccountName: Record<string, string>) {
  await pressButtons(BALANCE_STRIP, 'Close the day');
  for (const [accountName, text] of Object.entries(textsByAccountName)) {
    await enterText(`You counted, ${accountName}`, text);
  }
  await pressButtons('Save count');
  await screen.findByRole('button', {name: 'Done'});
}
