import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {getRangeTotals, listPeriodFees} from './totalsRepository';

const RANGE = {
  startMs: Date.parse('2026-03-01T00:00+08:00'),
  endMs: Date.parse('2026-03-02T00:00+08:00'),
};
const EMPTY_RANGE = {startMs: 0, endMs: 1_000};

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
  await ledger.addTransactions(
    {occurredAt: RANGE.startMs - 1, feeCentavos: 100},
    {occurredAt: RANGE.startMs, feeCentavos: 200},
    {occurredAt: RANGE.startMs, feeCentavos: 400, status: 'VOIDED'},
    {occurredAt: RANGE.endMs - 1, feeCentavos: 800},
    {occurredAt: RANGE.endMs, feeCentavos: 1_600},
  );
});

it('getRangeTotals sums the ACTIVE transactions of a half-open range', async () => {
  const totals = await ledger.database.runRead(session =>
    getRangeTotals(session, RANGE),
  );

  expect(totals).toEqual({
    transactionCount: 2,
    amountCentavos: 200_000,
    feeCentavos: 1_000,
  });
});

it('getRangeTotals returns zeros for a range without transactions', async () => {
  const totals = await ledger.database.runRead(session =>
    getRangeTotals(session, EMPTY_RANGE),
  );

  expect(totals).toEqual({
    transactionCount: 0,
    amountCentavos: 0,
    feeCentavos: 0,
  });
});

it('listPeriodFees returns the ACTIVE fees of each range in the order given', async () => {
  const periodFees = await ledger.database.runRead(session =>
    listPeriodFees(session, [RANGE, EMPTY_RANGE]),
  );

  expect(periodFees).toEqual([
    {...RANGE, feeCentavos: 1_000},
    {...EMPTY_RANGE, feeCentavos: 0},
  ]);
});
