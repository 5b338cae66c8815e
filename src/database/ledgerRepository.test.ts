import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {getLedgerPage} from './ledgerRepository';
import type {PageCursor} from './paging';

const MARCH_1_MS = Date.parse('2026-03-01T00:00:00+08:00');
const MARCH_2_MS = Date.parse('2026-03-02T00:00:00+08:00');

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function readPage(cursor: PageCursor | null = null) {
  return ledger.database.runRead(session => getLedgerPage(session, cursor));
}

function addSimultaneousTransactions(rowCount: number) {
  return ledger.addTransactions(
    ...Array(rowCount).fill({occurredAt: MARCH_1_MS, feeCentavos: 100}),
  );
}

describe('getLedgerPage', () => {
  it('returns an empty last page for an empty ledger', async () => {
    expect(await readPage()).toEqual({
      records: [],
      nextCursor: null,
      dailyFees: [],
    });
  });

  it('lists active and voided rows by occurredAt, newest first', async () => {
    await ledger.addTransactions(
      {id: 'b', occurredAt: 2_000, status: 'VOIDED'},
      {id: 'c', occurredAt: 3_000},
      {id: 'a', occurredAt: 1_000},
    );

    const {records} = await readPage();

    expect(records.map(({id}) => id)).toEqual(['c', 'b', 'a']);
  });

  it('returns each row once when equal times span two pages', async () => {
    const transactions = await addSimultaneousTransactions(60);

    const firstPage = await readPage();
    const secondPage = await readPage(firstPage.nextCursor);

    expect([...firstPage.records, ...secondPage.records]).toEqual(
      transactions.reverse(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  it('repeats no row when one is inserted between two reads', async () => {
    const [oldest] = await addSimultaneousTransactions(51);
    const {nextCursor} = await readPage();
    await ledger.addTransactions({occurredAt: MARCH_2_MS});

    const {records} = await readPage(nextCursor);

    expect(records).toEqual([oldest]);
  });

  it('sums the active fees of each local day', async () => {
    await ledger.addTransactions(
      {occurredAt: Date.parse('2026-03-01T07:30:00+08:00'), feeCentavos: 100},
      {occurredAt: Date.parse('2026-03-01T23:59:30+08:00'), feeCentavos: 200},
      {occurredAt: MARCH_1_MS, feeCentavos: 400, status: 'VOIDED'},
      {occurredAt: MARCH_2_MS, feeCentavos: 800},
    );

    const {dailyFees} = await readPage();

    expect(dailyFees).toMatchObject([
      {startMs: MARCH_2_MS, feeCentavos: 800},
      {startMs: MARCH_1_MS, feeCentavos: 300},
    ]);
  });

  it('includes the rows of later pages in the fees of a day', async () => {
    await addSimultaneousTransactions(60);

    const {dailyFees} = await readPage();

    expect(dailyFees).toMatchObject([{feeCentavos: 6_000}]);
  });
});
