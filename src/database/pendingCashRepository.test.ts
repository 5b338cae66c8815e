import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import type {PageCursor} from './paging';
import {getPendingTotals, listPendingPage} from './pendingCashRepository';
import {getRangeTotals} from './totalsRepository';

function readPage({database}: TestLedger, cursor: PageCursor | null = null) {
  return database.runRead(session => listPendingPage(session, cursor));
}

describe('getPendingTotals', () => {
  it('sums the cash to give for each pending Cash Out as unclaimed', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions(
      {txType: 'CASH_OUT', feeHandling: 'DEDUCTED', settledAt: null},
      {txType: 'CASH_OUT', feeHandling: 'DEDUCTED', settledAt: null},
      {txType: 'CASH_OUT', feeHandling: 'ADDED', settledAt: null},
    );

    expect(await ledger.database.runRead(getPendingTotals)).toEqual({
      unclaimed: {transactionCount: 3, cashCentavos: 297_000},
      unpaid: {transactionCount: 0, cashCentavos: 0},
    });
  });

  it('sums the cash to collect for every other type as unpaid', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions(
      {txType: 'CASH_IN', feeHandling: 'DEDUCTED', settledAt: null},
      {txType: 'LOAD', providerChargeCentavos: 300, settledAt: null},
      {txType: 'BILLS', settledAt: null},
    );

    expect(await ledger.database.runRead(getPendingTotals)).toEqual({
      unclaimed: {transactionCount: 0, cashCentavos: 0},
      unpaid: {transactionCount: 3, cashCentavos: 303_000},
    });
  });

  it('excludes settled and voided transactions', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions({}, {status: 'VOIDED', settledAt: null});

    const {unpaid} = await ledger.database.runRead(getPendingTotals);

    expect(unpaid).toEqual({transactionCount: 0, cashCentavos: 0});
  });
});

describe('listPendingPage', () => {
  it('lists the ACTIVE pending transactions, newest first', async () => {
    const ledger = await createTestLedger();
    const [newer, older] = await ledger.addTransactions(
      {occurredAt: 2, settledAt: null},
      {occurredAt: 1, settledAt: null},
      {occurredAt: 3, settledAt: null, status: 'VOIDED'},
      {occurredAt: 4, settledAt: 5},
    );

    expect((await readPage(ledger)).records).toEqual([newer, older]);
  });

  it('continues on the next page among transactions with equal times', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions(
      ...Array.from({length: 52}, (_, index) => ({
        id: `id-${index}`,
        occurredAt: 1,
        settledAt: null,
      })),
    );
    const {nextCursor} = await readPage(ledger);

    expect(await readPage(ledger, nextCursor)).toMatchObject({
      records: [{id: 'id-1'}, {id: 'id-0'}],
      nextCursor: null,
    });
  });
});

it.each([null, 500])(
  'a fee counts in the period of occurredAt when settledAt is %s',
  async settledAt => {
    const ledger = await createTestLedger();
    await ledger.addTransactions({
      occurredAt: 50,
      settledAt,
      feeCentavos: 3_000,
    });

    const totals = await ledger.database.runRead(session =>
      getRangeTotals(session, {startMs: 0, endMs: 100}),
    );

    expect(totals.feeCentavos).toBe(3_000);
  },
);
