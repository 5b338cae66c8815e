import {freezeClock} from '../../test/environment/clock';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {ALL_TRANSACTIONS} from '../domain/search';
import type {TransactionChanges} from '../domain/transaction';
import {searchTransactions} from './searchRepository';
import {
  countTransactionsUpTo,
  deleteTransaction,
  findDuplicateReference,
  findReferenceMatch,
  findTransaction,
  type ReferenceLookup,
  updateTransaction,
} from './transactionRepository';

let ledger: TestLedger;

beforeEach(async () => {
  freezeClock('2026-03-10T12:00:00+08:00');
  ledger = await createTestLedger();
});

function readTransaction(id: string) {
  return ledger.database.runRead(session => findTransaction(session, id));
}

describe('insertTransactions', () => {
  it('stores every field unchanged', async () => {
    const [transaction] = await ledger.addTransactions({
      amountCentavos: 1_000_000_000,
      providerChargeCentavos: 300,
      referenceNo: '0000111222345',
      senderNo: '09171234567',
      recipientNo: '09181112222',
      customerName: 'Peña',
      notes: `It's "100%"\n😀`,
      settledAt: null,
    });

    expect(await readTransaction(transaction.id)).toEqual(transaction);
  });

  it('stores more rows than one statement has parameters for', async () => {
    await ledger.addTransactions(...Array(2_001).fill({}));

    expect(await ledger.listTransactions()).toHaveLength(2_001);
  });

  it('rejects a repeated id', async () => {
    const result = ledger.addTransactions({id: 'same'}, {id: 'same'});

    await expect(result).rejects.toThrow('UNIQUE constraint failed');
  });
});

it('findTransaction returns null for an unknown id', async () => {
  expect(await readTransaction('absent')).toBeNull();
});

describe('updateTransaction', () => {
  function writeChanges(id: string, changes: TransactionChanges) {
    return ledger.database.runWrite(session =>
      updateTransaction(session, id, changes),
    );
  }

  it('changes only the given fields and updatedAt of one row', async () => {
    const [first, second] = await ledger.addTransactions({}, {});
    freezeClock('2026-03-11T08:00:00+08:00');

    await writeChanges(first.id, {notes: 'Suki'});

    expect(await ledger.listTransactions()).toEqual([
      {...first, notes: 'Suki', updatedAt: Date.parse('2026-03-11T00:00:00Z')},
      second,
    ]);
  });

  it('advances updatedAt although the clock moved back', async () => {
    const [{id, updatedAt}] = await ledger.addTransactions({});
    freezeClock('2020-01-01T00:00:00+08:00');

    await writeChanges(id, {status: 'VOIDED'});

    expect(await readTransaction(id)).toMatchObject({updatedAt: updatedAt + 1});
  });

  it('rebuilds the search text', async () => {
    const [{id}] = await ledger.addTransactions({notes: 'Before'});

    await writeChanges(id, {notes: 'After'});

    const {records} = await ledger.database.runRead(session =>
      searchTransactions(session, {...ALL_TRANSACTIONS, query: 'after'}),
    );
    expect(records).toMatchObject([{id}]);
  });

  it('throws for an unknown id', async () => {
    await expect(writeChanges('absent', {})).rejects.toThrow(
      'transactionId "absent" matches no transaction',
    );
  });
});

it('deleteTransaction deletes only the given row', async () => {
  const [first, second] = await ledger.addTransactions({}, {});

  await ledger.database.runWrite(session =>
    deleteTransaction(session, first.id),
  );

  expect(await ledger.listTransactions()).toEqual([second]);
});

describe('the reference lookup', () => {
  function buildLookup(overrides?: Partial<ReferenceLookup>): ReferenceLookup {
    return {
      id: null,
      referenceNo: 'X9',
      walletId: ledger.gcash.id,
      ...overrides,
    };
  }

  function readMatch(overrides?: Partial<ReferenceLookup>) {
    return ledger.database.runRead(session =>
      findReferenceMatch(session, buildLookup(overrides)),
    );
  }

  it('ignores case', async () => {
    const [match] = await ledger.addTransactions({referenceNo: 'x9'});

    expect(await readMatch()).toEqual(match);
  });

  it('ignores a longer reference', async () => {
    await ledger.addTransactions({referenceNo: 'X99'});

    expect(await readMatch()).toBeNull();
  });

  it('ignores a voided transaction', async () => {
    await ledger.addTransactions({referenceNo: 'X9', status: 'VOIDED'});

    expect(await readMatch()).toBeNull();
  });

  it('ignores the transaction that is being edited', async () => {
    const [{id}] = await ledger.addTransactions({referenceNo: 'X9'});

    expect(await readMatch({id})).toBeNull();
  });

  it('does not match two missing references', async () => {
    await ledger.addTransactions({referenceNo: null});

    expect(await readMatch({referenceNo: null})).toBeNull();
  });

  it('prefers the newest match on the same wallet', async () => {
    const [expected] = await ledger.addTransactions(
      {referenceNo: 'X9', occurredAt: 2_000},
      {referenceNo: 'X9', occurredAt: 1_000},
      {referenceNo: 'X9', occurredAt: 3_000, wallet: ledger.maya},
    );

    expect(await readMatch()).toEqual(expected);
  });

  it('returns a match on another wallet', async () => {
    const [match] = await ledger.addTransactions({referenceNo: 'X9'});

    expect(await readMatch({walletId: ledger.maya.id})).toEqual(match);
  });

  it('does not report a match on another wallet as a duplicate', async () => {
    await ledger.addTransactions({referenceNo: 'X9', wallet: ledger.maya});

    const duplicate = await ledger.database.runRead(session =>
      findDuplicateReference(session, buildLookup()),
    );

    expect(duplicate).toBeNull();
  });
});

it.each([
  [2, 2],
  [5, 3],
])(
  'countTransactionsUpTo with maxCount %i counts %i of 3 rows',
  async (maxCount, expected) => {
    await ledger.addTransactions({}, {}, {});

    const rowCount = await ledger.database.runRead(session =>
      countTransactionsUpTo(session, maxCount),
    );

    expect(rowCount).toBe(expected);
  },
);
