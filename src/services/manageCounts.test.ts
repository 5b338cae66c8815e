import {freezeClock} from '../../test/environment/clock';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {listAccountBalances} from '../database/balanceRepository';
import {
  deleteLatestCount,
  getCountReport,
  listCountSummaries,
  previewCount,
  saveCount,
} from './manageCounts';

const CLOSING_TIME = '2027-03-02T21:00:00+08:00';
const OPENING_MS = Date.parse('2027-03-02T07:00:00+08:00');
const NOON_MS = Date.parse('2027-03-02T12:00:00+08:00');
const CLOSING_MS = Date.parse(CLOSING_TIME);

let ledger: TestLedger;

// At closing, the drawer should hold ₱11,015 and GCash ₱9,000.
beforeEach(async () => {
  freezeClock(CLOSING_TIME);
  ledger = await createTestLedger();
  await ledger.addSnapshots(
    {accountId: 'DRAWER', countedAt: OPENING_MS},
    {accountId: ledger.gcash.id, countedAt: OPENING_MS},
  );
  await ledger.addTransactions({occurredAt: NOON_MS});
});

function countAccount(accountId: string, countedCentavos: number) {
  return ledger.database.runWrite(session =>
    saveCount(session, [{accountId, countedCentavos}]),
  );
}

function deleteCount(countedAt: number) {
  return ledger.database.runWrite(session =>
    deleteLatestCount(session, countedAt),
  );
}

function readReport(countedAt: number) {
  return ledger.database.runRead(session => getCountReport(session, countedAt));
}

async function readSummaries() {
  const page = await ledger.database.runRead(session =>
    listCountSummaries(session, null),
  );
  return page.records;
}

async function readBalances() {
  const [drawer, gcash] = await ledger.database.runRead(listAccountBalances);
  return {drawer: drawer.expectedCentavos, gcash: gcash.expectedCentavos};
}

describe('previewCount', () => {
  it('returns the expected balances and the activity since the last count', async () => {
    expect(await ledger.database.runRead(previewCount)).toMatchObject({
      balances: [{expectedCentavos: 1_101_500}, {expectedCentavos: 900_000}],
      activity: {sinceMs: OPENING_MS, totals: {transactionCount: 1}},
    });
  });

  it('excludes a transaction that is dated after the current time', async () => {
    await ledger.addTransactions({occurredAt: CLOSING_MS + 1});

    const {balances} = await ledger.database.runRead(previewCount);

    expect(balances[0].expectedCentavos).toBe(1_101_500);
  });
});

describe('saveCount', () => {
  it('stores the time, the expected balance and the counted one', async () => {
    const countedAt = await countAccount('DRAWER', 1_091_500);

    expect((await readReport(countedAt)).snapshots).toMatchObject([
      {
        accountId: 'DRAWER',
        countedAt: CLOSING_MS,
        expectedCentavos: 1_101_500,
        countedCentavos: 1_091_500,
      },
    ]);
  });

  it('stores no expected balance for the first count of an account', async () => {
    const countedAt = await countAccount(ledger.maya.id, 50_000);

    expect((await readReport(countedAt)).snapshots).toMatchObject([
      {expectedCentavos: null, correctedCentavos: null},
    ]);
  });

  it('restarts the counted account and leaves a skipped one unchanged', async () => {
    await countAccount('DRAWER', 1_091_500);

    expect(await readBalances()).toEqual({drawer: 1_091_500, gcash: 900_000});
  });

  it('becomes the latest count although the clock moved back', async () => {
    freezeClock('2027-03-01T09:00:00+08:00');

    expect(await countAccount('DRAWER', 500_000)).toBe(OPENING_MS + 1);
  });
});

describe('deleteLatestCount', () => {
  it('restores the balances of the previous count', async () => {
    const countedAt = await countAccount('DRAWER', 5);

    await deleteCount(countedAt);

    expect(await readBalances()).toEqual({drawer: 1_101_500, gcash: 900_000});
  });

  it('rejects a count that is not the latest', async () => {
    await countAccount('DRAWER', 5);

    await expect(deleteCount(OPENING_MS)).rejects.toThrow(
      `countedAt ${OPENING_MS} is not latestCountedAt ${CLOSING_MS}`,
    );
  });
});

describe('getCountReport', () => {
  it('has no activity for the first count', async () => {
    expect((await readReport(OPENING_MS)).activity).toBeNull();
  });

  it('totals the transactions after the previous count, up to and including its own instant', async () => {
    await ledger.addTransactions(
      {occurredAt: OPENING_MS, feeCentavos: 1},
      {occurredAt: CLOSING_MS, feeCentavos: 20},
      {occurredAt: CLOSING_MS + 1, feeCentavos: 300},
    );
    await countAccount('DRAWER', 0);

    expect((await readReport(CLOSING_MS)).activity?.totals).toEqual({
      transactionCount: 2,
      amountCentavos: 200_000,
      feeCentavos: 1_520,
    });
  });

  it('has the pending totals only for the latest count', async () => {
    await ledger.addTransactions({occurredAt: NOON_MS, settledAt: null});
    await countAccount('DRAWER', 0);

    const reports = [
      await readReport(OPENING_MS),
      await readReport(CLOSING_MS),
    ];

    expect(reports).toMatchObject([
      {isLatest: false, pendingTotals: null},
      {isLatest: true, pendingTotals: {unpaid: {cashCentavos: 101_500}}},
    ]);
  });
});

it('listCountSummaries returns the result of each count, newest first', async () => {
  await countAccount('DRAWER', 1_091_500);

  expect(await readSummaries()).toMatchObject([
    {
      occurredAt: CLOSING_MS,
      accountCount: 1,
      shortCentavos: 10_000,
      overCentavos: 0,
    },
    {
      occurredAt: OPENING_MS,
      accountCount: 2,
      shortCentavos: null,
      overCentavos: null,
    },
  ]);
});

describe('a missed transaction that is dated before a count of the drawer', () => {
  beforeEach(async () => {
    await countAccount('DRAWER', 1_203_000);
    await ledger.addTransactions({occurredAt: CLOSING_MS - 1});
  });

  it('moves only the skipped account', async () => {
    expect(await readBalances()).toEqual({drawer: 1_203_000, gcash: 800_000});
  });

  it('corrects the report and keeps the original expected balance', async () => {
    expect((await readReport(CLOSING_MS)).snapshots).toMatchObject([
      {expectedCentavos: 1_101_500, correctedCentavos: 1_203_000},
    ]);
  });

  it('corrects the summary in the count history', async () => {
    const [summary] = await readSummaries();

    expect(summary).toMatchObject({shortCentavos: 0, overCentavos: 0});
  });
});
