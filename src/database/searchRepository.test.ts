import {recordStatements} from '../../test/support/recordStatements';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {ALL_TRANSACTIONS, type TransactionFilter} from '../domain/search';
import type {Transaction} from '../domain/transaction';
import type {PageCursor} from './paging';
import {listTransactionPage, searchTransactions} from './searchRepository';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function runSearch(filter: Partial<TransactionFilter>) {
  return ledger.database.runRead(session =>
    searchTransactions(session, {...ALL_TRANSACTIONS, ...filter}),
  );
}

async function listMatches(filter: Partial<TransactionFilter>) {
  return (await runSearch(filter)).records;
}

function readPage(cursor: PageCursor | null) {
  return ledger.database.runRead(session =>
    listTransactionPage(session, ALL_TRANSACTIONS, cursor, 2),
  );
}

function addCopies(rowCount: number, fields: Partial<Transaction>) {
  return ledger.addTransactions(
    ...Array(rowCount).fill({occurredAt: 1_000, ...fields}),
  );
}

describe('the query', () => {
  it.each<[string, Partial<Transaction>]>([
    ['2345', {referenceNo: '0000111222345'}],
    ['2345', {senderNo: '09171234567'}],
    ['2345', {recipientNo: '09171234567'}],
    ['ab123', {referenceNo: 'AB123'}],
    ['1500', {amountCentavos: 150_000}],
    ['peña', {customerName: 'PEÑA'}],
    ['PEÑA', {notes: 'For Aling peña'}],
    ['pay later', {notes: 'Will pay\nlater'}],
    ['0000 111', {referenceNo: '0000111222345'}],
    ['+63917', {senderNo: '09171234567'}],
    ['+63 917 123 4567', {recipientNo: '09171234567'}],
    ['+63917', {notes: 'Call +639171234567'}],
    ['639', {referenceNo: '1116391'}],
    ['%', {notes: '2% promo'}],
    ['_', {notes: 'juan_cruz'}],
    ["'", {customerName: "O'Neil"}],
    ['"', {notes: 'Said "later"'}],
    ['\\', {notes: 'a\\b'}],
  ])('%j finds only %j', async (query, fields) => {
    const [expected] = await ledger.addTransactions(fields, {
      referenceNo: 'ZZ888',
      senderNo: '09988888888',
      notes: 'Unrelated',
    });

    expect(await listMatches({query})).toEqual([expected]);
  });

  it.each<[string, Partial<Transaction>]>([
    ['150', {amountCentavos: 150_000}],
    ['1500', {amountCentavos: 150_050}],
    ['15', {feeCentavos: 1_500}],
    ['a%c', {referenceNo: 'ABC'}],
    ['a_c', {referenceNo: 'ABC'}],
    ['120917', {referenceNo: 'AB12', senderNo: '09171234567'}],
    ['ana paid', {customerName: 'Ana', notes: 'Paid'}],
    ['ana\npaid', {customerName: 'Ana', notes: 'Paid'}],
    ['null', {referenceNo: null}],
  ])('%j does not find %j', async (query, fields) => {
    await ledger.addTransactions(fields);

    expect(await listMatches({query})).toEqual([]);
  });
});

describe('the filters', () => {
  it('include startMs and exclude endMs', async () => {
    await ledger.addTransactions(
      ...[999, 1_000, 1_999, 2_000].map(occurredAt => ({occurredAt})),
    );

    expect(
      await listMatches({range: {startMs: 1_000, endMs: 2_000}}),
    ).toMatchObject([{occurredAt: 1_999}, {occurredAt: 1_000}]);
  });

  it('require the query, one of the wallets and one of the types', async () => {
    const {gcash, maya, other} = ledger;
    const [first, second] = await ledger.addTransactions(
      {wallet: gcash, txType: 'LOAD', notes: 'suki', occurredAt: 2_000},
      {wallet: maya, txType: 'BILLS', notes: 'suki', occurredAt: 1_000},
      {wallet: other, txType: 'LOAD', notes: 'suki'},
      {wallet: maya, txType: 'CASH_IN', notes: 'suki'},
      {wallet: maya, txType: 'LOAD'},
    );

    expect(
      await listMatches({
        query: 'suki',
        walletIds: [gcash.id, maya.id],
        txTypes: ['LOAD', 'BILLS'],
      }),
    ).toEqual([first, second]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])(
    'with includeVoided %s return %i voided rows',
    async (includeVoided, rowCount) => {
      await ledger.addTransactions({status: 'VOIDED', amountCentavos: 150_000});

      expect(await listMatches({query: '1500', includeVoided})).toHaveLength(
        rowCount,
      );
    },
  );
});

describe('paging', () => {
  it('returns rows with equal timestamps once each, last inserted first', async () => {
    const [first, second, third] = await addCopies(3, {});

    const firstPage = await readPage(null);
    const lastPage = await readPage(firstPage.nextCursor);

    expect(firstPage.records).toEqual([third, second]);
    expect(lastPage).toEqual({records: [first], nextCursor: null});
  });

  it('reaches a backdated row that was inserted last', async () => {
    await addCopies(2, {});
    const backdated = await ledger.addTransactions({occurredAt: 500});

    const {nextCursor} = await readPage(null);

    expect((await readPage(nextCursor)).records).toEqual(backdated);
  });

  it('repeats no row after a newer row is inserted', async () => {
    const [oldest] = await addCopies(3, {});
    const {nextCursor} = await readPage(null);

    await addCopies(1, {});

    expect((await readPage(nextCursor)).records).toEqual([oldest]);
  });
});

describe('the totals', () => {
  it.each([
    [0, 0, 0],
    [49, 4_900, 490],
    [50, 5_000, 500],
    [51, 5_100, 510],
    [120, 12_000, 1_200],
  ])(
    'cover all %i matches',
    async (transactionCount, amountCentavos, feeCentavos) => {
      await addCopies(5, {notes: 'Unrelated'});
      await addCopies(transactionCount, {
        notes: 'suki',
        amountCentavos: 100,
        feeCentavos: 10,
      });

      const {totals} = await runSearch({query: 'suki'});

      expect(totals).toEqual({transactionCount, amountCentavos, feeCentavos});
    },
  );

  it('count voided rows of every page without adding their money', async () => {
    await addCopies(1, {status: 'VOIDED'});
    await addCopies(60, {amountCentavos: 100, feeCentavos: 10});
    await addCopies(1, {status: 'VOIDED'});

    const {totals} = await runSearch({includeVoided: true});

    expect(totals).toEqual({
      transactionCount: 62,
      amountCentavos: 6_000,
      feeCentavos: 600,
    });
  });

  it('need no second statement when the first page is not full', async () => {
    await addCopies(49, {});
    const statements = recordStatements(ledger);

    await runSearch({});

    expect(statements).toHaveLength(1);
  });
});
