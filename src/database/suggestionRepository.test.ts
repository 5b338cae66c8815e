import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import type {CustomerQuery} from '../domain/customerSuggestions';
import type {Transaction} from '../domain/transaction';
import type {SqlSession} from './connection';
import {
  findLastReference,
  findLastWalletId,
  listQuickAmounts,
  listRecentCustomers,
} from './suggestionRepository';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

describe('listQuickAmounts', () => {
  const today = {
    startMs: Date.parse('2026-03-31T00:00:00+08:00'),
    endMs: Date.parse('2026-04-01T00:00:00+08:00'),
  };
  const firstIncludedMs = Date.parse('2026-03-01T00:00:00+08:00');
  const listCashInAmounts = (session: SqlSession) =>
    listQuickAmounts(session, 'CASH_IN', today);

  it('returns the five most used amounts, ascending', async () => {
    const amounts = [
      600, 600, 600, 500, 500, 400, 400, 300, 300, 200, 200, 100,
    ];
    await ledger.addTransactions(
      ...amounts.map((amountCentavos, index) => ({
        amountCentavos,
        occurredAt: firstIncludedMs + index,
      })),
    );

    expect(await ledger.database.runRead(listCashInAmounts)).toEqual([
      200, 300, 400, 500, 600,
    ]);
  });

  it.each([
    ['the start of the 30th day before today', firstIncludedMs],
    ['the end of yesterday', today.startMs - 1],
  ])('includes %s', async (_title, occurredAt) => {
    await ledger.addTransactions({amountCentavos: 777, occurredAt});

    expect(await ledger.database.runRead(listCashInAmounts)).toContain(777);
  });

  it.each<[string, Partial<Transaction>]>([
    ['today', {occurredAt: today.startMs}],
    ['the 31st day before today', {occurredAt: firstIncludedMs - 1}],
    ['another type', {txType: 'LOAD'}],
    ['a voided transaction', {status: 'VOIDED'}],
  ])('excludes %s', async (_title, overrides) => {
    await ledger.addTransactions({
      amountCentavos: 777,
      occurredAt: firstIncludedMs,
      ...overrides,
    });

    expect(await ledger.database.runRead(listCashInAmounts)).not.toContain(777);
  });
});

describe('listRecentCustomers', () => {
  const nameQuery: CustomerQuery = {
    property: 'name',
    term: '',
    numberField: 'RECIPIENT',
  };

  async function readNames(overrides: Partial<CustomerQuery>) {
    const customers = await ledger.database.runRead(session =>
      listRecentCustomers(session, {...nameQuery, ...overrides}),
    );
    return customers.map(({name}) => name);
  }

  it.each<[Partial<CustomerQuery>, (string | null)[]]>([
    [{property: 'name', term: ''}, ['Ben', 'ANA PEÑA']],
    [{property: 'name', term: 'peña'}, ['ANA PEÑA']],
    [{property: 'name', term: '%'}, []],
    [{property: 'phoneNumber', term: ''}, [null, 'ANA PEÑA']],
    [{property: 'phoneNumber', term: '4567'}, ['ANA PEÑA']],
  ])('matches %j with %j, newest first', async (query, expected) => {
    await ledger.addTransactions(
      {customerName: 'ANA PEÑA', recipientNo: '09171234567'},
      {customerName: 'Ben', notes: 'Son of Ana Peña'},
      {recipientNo: '09181112222', referenceNo: '4567'},
    );

    expect(await readNames(query)).toEqual(expected);
  });

  it('excludes voided transactions', async () => {
    await ledger.addTransactions({customerName: 'Ana', status: 'VOIDED'});

    expect(await readNames({})).toEqual([]);
  });
});

describe('findLastWalletId', () => {
  it('returns null for an empty ledger', async () => {
    expect(await ledger.database.runRead(findLastWalletId)).toBeNull();
  });

  it('returns the wallet of the last entry, even a backdated one', async () => {
    await ledger.addTransactions({}, {wallet: ledger.maya, occurredAt: 1_000});

    expect(await ledger.database.runRead(findLastWalletId)).toBe(
      ledger.maya.id,
    );
  });
});

describe('findLastReference', () => {
  const findGcashReference = (session: SqlSession) =>
    findLastReference(session, ledger.gcash.id);

  it('skips other wallets and transactions without a reference', async () => {
    await ledger.addTransactions(
      {referenceNo: '001'},
      {referenceNo: '002'},
      {referenceNo: null},
      {referenceNo: 'A1', wallet: ledger.maya},
    );

    expect(await ledger.database.runRead(findGcashReference)).toBe('002');
  });
});
