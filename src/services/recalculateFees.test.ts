import {freezeClock} from '../../test/environment/clock';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {DRAWER_ACCOUNT_ID} from '../domain/account';
import {createDefaultFeeRule, type FeeRule} from '../domain/feeRule';
import type {Transaction} from '../domain/transaction';
import {applyRecalculation, previewRecalculation} from './recalculateFees';

const RANGE = {startMs: 1_000, endMs: 2_000};
const NOW = '2026-03-10T12:00+08:00';

let ledger: TestLedger;
let rule: FeeRule;

beforeEach(async () => {
  freezeClock(NOW);
  ledger = await createTestLedger();
  rule = {
    ...createDefaultFeeRule(ledger.gcash.id, 'CASH_IN'),
    mode: 'PERCENT',
    basisPoints: 200,
    minFeeCentavos: 1_000,
  };
});

/** By default each is in `RANGE` with a ₱10 fee that `rule` changes to ₱20. */
function addRows(...overrides: Partial<Transaction>[]) {
  return ledger.addTransactions(
    ...overrides.map(fields => ({
      occurredAt: 1_500,
      amountCentavos: 100_000,
      feeCentavos: 1_000,
      ...fields,
    })),
  );
}

function previewRule() {
  return ledger.database.runRead(session =>
    previewRecalculation(session, rule, RANGE),
  );
}

function applyRule(onProgress?: (changedCount: number) => void) {
  return ledger.database.runWrite(session =>
    applyRecalculation(session, rule, RANGE, onProgress),
  );
}

describe('previewRecalculation', () => {
  it('counts and totals only the fees that would change', async () => {
    await addRows(
      {occurredAt: 1_000},
      {occurredAt: 1_999, amountCentavos: 200_000},
      {feeCentavos: 2_000},
    );

    expect(await previewRule()).toEqual({
      changedCount: 2,
      skippedCount: 0,
      feeBeforeCentavos: 2_000,
      feeAfterCentavos: 6_000,
      movesBalances: false,
    });
  });

  it('writes nothing', async () => {
    const transactions = await addRows({});

    await previewRule();

    expect(await ledger.listTransactions()).toEqual(transactions);
  });

  it.each([
    ['drawer', 1_499, 'ADDED', true],
    ['drawer', 1_500, 'ADDED', false],
    ['drawer', 1_499, 'DEDUCTED', false],
    ['wallet', 1_499, 'DEDUCTED', true],
    ['wallet', 1_499, 'ADDED', false],
  ] as const)(
    'with a %s count at %i and an %s fee at 1500, movesBalances is %s',
    async (account, countedAt, feeHandling, expected) => {
      const accountId =
        account === 'drawer' ? DRAWER_ACCOUNT_ID : ledger.gcash.id;
      await ledger.addSnapshots({accountId, countedAt});
      await addRows({feeHandling});

      expect((await previewRule()).movesBalances).toBe(expected);
    },
  );
});

describe('applyRecalculation', () => {
  it('changes only feeCentavos and updatedAt', async () => {
    const [transaction] = await addRows({
      feeHandling: 'DEDUCTED',
      notes: 'suki',
    });

    await applyRule();

    expect(await ledger.listTransactions()).toEqual([
      {...transaction, feeCentavos: 2_000, updatedAt: Date.parse(NOW)},
    ]);
  });

  it('advances updatedAt when the clock moved back', async () => {
    const updatedAt = Date.parse('2030-01-01T00:00Z');
    await addRows({updatedAt});

    await applyRule();

    expect(await ledger.listTransactions()).toMatchObject([
      {updatedAt: updatedAt + 1},
    ]);
  });

  it.each<[string, () => Partial<Transaction>]>([
    ['a manual fee', () => ({feeMode: 'MANUAL'})],
    ['a voided transaction', () => ({status: 'VOIDED'})],
    ['another type', () => ({txType: 'LOAD'})],
    ['another wallet', () => ({walletId: ledger.maya.id})],
    ['a transaction before startMs', () => ({occurredAt: 999})],
    ['a transaction at endMs', () => ({occurredAt: 2_000})],
    ['a fee that already matches the rule', () => ({feeCentavos: 2_000})],
  ])('does not update %s', async (_title, getFields) => {
    const transactions = await addRows(getFields());

    const {changedCount} = await applyRule();

    expect(changedCount).toBe(0);
    expect(await ledger.listTransactions()).toEqual(transactions);
  });

  it('skips and reports a deducted fee that would reach the amount', async () => {
    await addRows(
      {amountCentavos: 1_000, feeCentavos: 100, feeHandling: 'DEDUCTED'},
      {amountCentavos: 1_001, feeCentavos: 100, feeHandling: 'DEDUCTED'},
      {amountCentavos: 1_000, feeCentavos: 100, feeHandling: 'ADDED'},
    );

    const summary = await applyRule();

    expect(summary).toMatchObject({changedCount: 2, skippedCount: 1});
    expect(await ledger.listTransactions()).toMatchObject([
      {feeCentavos: 100},
      {feeCentavos: 1_000},
      {feeCentavos: 1_000},
    ]);
  });

  it('reports progress after each batch of rows with equal timestamps', async () => {
    await addRows(...Array(2_100).fill({}));
    const onProgress = jest.fn();

    await applyRule(onProgress);

    expect(onProgress.mock.calls).toEqual([[1_000], [2_000], [2_100]]);
  });

  it('continues past a batch without changes', async () => {
    await addRows({}, ...Array(1_000).fill({feeCentavos: 2_000}));

    await applyRule();

    expect((await ledger.listTransactions())[0].feeCentavos).toBe(2_000);
  });

  it('rolls back the first batch when the second fails', async () => {
    const transactions = await addRows(...Array(1_001).fill({}));
    let updateCount = 0;
    ledger.adapters.sqlite.setInterceptor(sql => {
      if (sql.includes('UPDATE transactions') && ++updateCount === 2) {
        throw new Error('disk I/O error');
      }
    });

    await expect(applyRule()).rejects.toThrow('disk I/O error');

    expect(await ledger.listTransactions()).toEqual(transactions);
  });
});
