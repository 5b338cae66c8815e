import {buildTransfer} from '../../test/support/builders';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {ALL_TIME} from '../domain/period';
import type {PageCursor} from './paging';
import {getRangeTotals} from './totalsRepository';
import {
  deleteTransfer,
  listTransferPage,
  sumTransferCosts,
} from './transferRepository';

function readPage({database}: TestLedger, cursor: PageCursor | null = null) {
  return database.runRead(session => listTransferPage(session, cursor));
}

describe('saveTransfers', () => {
  it('stores every field', async () => {
    const ledger = await createTestLedger();
    const transfer = buildTransfer({
      fromAccountId: ledger.maya.id,
      costCentavos: 1_800,
      notes: 'ATM',
    });

    await ledger.addTransfers(transfer);

    expect((await readPage(ledger)).records).toEqual([transfer]);
  });

  it('updates the transfer that has the same id', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransfers({id: 'transfer-1', amountCentavos: 100});

    await ledger.addTransfers({id: 'transfer-1', amountCentavos: 200});

    expect((await readPage(ledger)).records).toMatchObject([
      {amountCentavos: 200},
    ]);
  });

  it.each([
    ['DRAWER', 'DRAWER', 'CHECK'],
    [null, null, 'CHECK'],
    ['unknown', 'DRAWER', 'FOREIGN KEY'],
    ['DRAWER', 'unknown', 'FOREIGN KEY'],
  ])(
    'rejects a transfer from %s to %s',
    async (fromAccountId, toAccountId, constraint) => {
      const ledger = await createTestLedger();

      await expect(
        ledger.addTransfers({fromAccountId, toAccountId}),
      ).rejects.toThrow(`${constraint} constraint failed`);
    },
  );

  it('adds nothing to the transaction count, the fees or the amount handled', async () => {
    const ledger = await createTestLedger();

    await ledger.addTransfers({costCentavos: 1_800});

    expect(
      await ledger.database.runRead(session =>
        getRangeTotals(session, ALL_TIME),
      ),
    ).toEqual({transactionCount: 0, amountCentavos: 0, feeCentavos: 0});
  });
});

it('deleteTransfer deletes only the transfer with that id', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransfers({id: 'transfer-1'}, {id: 'transfer-2'});

  await ledger.database.runWrite(session =>
    deleteTransfer(session, 'transfer-1'),
  );

  expect((await readPage(ledger)).records).toMatchObject([{id: 'transfer-2'}]);
});

it.each([
  [100, 200, 30],
  [201, 300, 0],
])(
  'sumTransferCosts from %i up to but excluding %i is %i',
  async (startMs, endMs, expectedCentavos) => {
    const ledger = await createTestLedger();
    await ledger.addTransfers(
      {occurredAt: 99, costCentavos: 1},
      {occurredAt: 100, costCentavos: 10},
      {occurredAt: 199, costCentavos: 20},
      {occurredAt: 200, costCentavos: 400},
    );

    expect(
      await ledger.database.runRead(session =>
        sumTransferCosts(session, {startMs, endMs}),
      ),
    ).toBe(expectedCentavos);
  },
);

describe('listTransferPage', () => {
  it('lists the newest transfer first', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransfers(
      {occurredAt: 2},
      {occurredAt: 3},
      {occurredAt: 1},
    );

    const {records} = await readPage(ledger);

    expect(records.map(({occurredAt}) => occurredAt)).toEqual([3, 2, 1]);
  });

  it('continues on the next page among transfers with equal times', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransfers(
      ...Array.from({length: 52}, (_, index) => ({
        id: `id-${index}`,
        occurredAt: 1,
      })),
    );
    const {nextCursor} = await readPage(ledger);

    expect(await readPage(ledger, nextCursor)).toMatchObject({
      records: [{id: 'id-1'}, {id: 'id-0'}],
      nextCursor: null,
    });
  });
});
