import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {listAccountBalances} from './balanceRepository';
import {updateTransaction} from './transactionRepository';

const COUNTED_AT = 1_000;

/** The drawer and GCash each hold ₱10,000 at `COUNTED_AT`. */
async function createCountedLedger() {
  const ledger = await createTestLedger();
  await ledger.addSnapshots(
    {accountId: 'DRAWER', countedAt: COUNTED_AT},
    {accountId: ledger.gcash.id, countedAt: COUNTED_AT},
  );
  return ledger;
}

async function readBalances({database}: TestLedger, untilMs?: number) {
  const [drawer, gcash] = await database.runRead(session =>
    listAccountBalances(session, untilMs),
  );
  return {drawer: drawer.expectedCentavos, gcash: gcash.expectedCentavos};
}

it('an account without a count has no balance', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions({});
  await ledger.addTransfers({});

  expect(await ledger.database.runRead(listAccountBalances)).toEqual([]);
});

it('lists the drawer first and then the counted wallets in display order', async () => {
  const {database, addSnapshots, gcash, other} = await createTestLedger();
  await addSnapshots(
    {accountId: other.id},
    {accountId: gcash.id},
    {accountId: 'DRAWER'},
  );

  const balances = await database.runRead(listAccountBalances);

  expect(balances.map(({accountId}) => accountId)).toEqual([
    'DRAWER',
    gcash.id,
    other.id,
  ]);
});

it('each account starts from its own latest count', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions({occurredAt: 2_000});
  await ledger.addSnapshots({countedAt: 3_000, countedCentavos: 700_000});

  expect(await readBalances(ledger)).toEqual({drawer: 700_000, gcash: 900_000});
});

describe.each([
  ['before', COUNTED_AT - 1, 1_000_000, 1_000_000],
  ['at the instant of', COUNTED_AT, 1_000_000, 1_000_000],
  ['after', COUNTED_AT + 1, 1_100_000, 900_000],
])(
  '₱1,000 from GCash to the drawer %s the count',
  (_title, occurredAt, drawer, gcash) => {
    it(`as a transaction leaves ${drawer} and ${gcash}`, async () => {
      const ledger = await createCountedLedger();
      await ledger.addTransactions({occurredAt, feeCentavos: 0});

      expect(await readBalances(ledger)).toEqual({drawer, gcash});
    });

    it(`as a transfer leaves ${drawer} and ${gcash}`, async () => {
      const ledger = await createCountedLedger();
      await ledger.addTransfers({occurredAt, fromAccountId: ledger.gcash.id});

      expect(await readBalances(ledger)).toEqual({drawer, gcash});
    });
  },
);

it.each([
  [
    'a voided transaction moves no account',
    {status: 'VOIDED'},
    1_000_000,
    1_000_000,
  ],
  [
    'an unpaid transaction moves only the wallet',
    {settledAt: null},
    1_000_000,
    900_000,
  ],
  [
    'a provider charge is subtracted only from the wallet',
    {providerChargeCentavos: 300},
    1_101_500,
    899_700,
  ],
] as const)('%s', async (_title, overrides, drawer, gcash) => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions(overrides);

  expect(await readBalances(ledger)).toEqual({drawer, gcash});
});

it('a transaction on an uncounted wallet moves only the drawer', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions({wallet: ledger.maya});

  expect(await readBalances(ledger)).toEqual({
    drawer: 1_101_500,
    gcash: 1_000_000,
  });
});

it('paying out ₱1,970 that was unclaimed at the count lowers only the drawer', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions({
    txType: 'CASH_OUT',
    feeHandling: 'DEDUCTED',
    amountCentavos: 200_000,
    feeCentavos: 3_000,
    occurredAt: COUNTED_AT - 1,
    settledAt: COUNTED_AT + 1,
  });

  expect(await readBalances(ledger)).toEqual({
    drawer: 803_000,
    gcash: 1_000_000,
  });
});

it.each([
  ['editing', {amountCentavos: 500_000}],
  ['voiding', {status: 'VOIDED'}],
] as const)(
  '%s a transaction from before the count moves no account',
  async (_title, changes) => {
    const ledger = await createCountedLedger();
    const [{id}] = await ledger.addTransactions({occurredAt: COUNTED_AT - 1});

    await ledger.database.runWrite(session =>
      updateTransaction(session, id, changes),
    );

    expect(await readBalances(ledger)).toEqual({
      drawer: 1_000_000,
      gcash: 1_000_000,
    });
  },
);

it('a ₱10,000 top-up with a ₱200 cost takes ₱10,200 from the drawer', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransfers({
    fromAccountId: 'DRAWER',
    toAccountId: ledger.gcash.id,
    amountCentavos: 1_000_000,
    costCentavos: 20_000,
  });

  expect(await readBalances(ledger)).toEqual({
    drawer: -20_000,
    gcash: 2_000_000,
  });
});

it('money in and money out are summed separately', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions(
    {txType: 'CASH_IN'},
    {txType: 'CASH_IN'},
    {txType: 'CASH_OUT', feeHandling: 'DEDUCTED'},
  );
  await ledger.addTransfers(
    {fromAccountId: null, toAccountId: 'DRAWER', amountCentavos: 7_000},
    {fromAccountId: 'DRAWER', toAccountId: null, amountCentavos: 500},
  );

  expect(await ledger.database.runRead(listAccountBalances)).toMatchObject([
    {inCentavos: 210_000, outCentavos: 99_000},
    {inCentavos: 100_000, outCentavos: 200_000},
  ]);
});

it('untilMs is an inclusive upper bound of the deltas', async () => {
  const ledger = await createCountedLedger();
  await ledger.addTransactions({occurredAt: 2_000}, {occurredAt: 2_001});
  await ledger.addTransfers({occurredAt: 2_000}, {occurredAt: 2_001});

  expect(await readBalances(ledger, 2_000)).toEqual({
    drawer: 1_201_500,
    gcash: 900_000,
  });
});
