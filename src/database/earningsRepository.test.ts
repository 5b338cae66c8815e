import {setTimeZone} from '../../test/environment/clock';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import type {PeriodUnit} from '../domain/period';
import {getEarnings} from './earningsRepository';

const occurredAt = Date.parse('2026-03-01T07:30+08:00');

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function readEarnings(unit: PeriodUnit, instantMs = occurredAt) {
  return ledger.database.runRead(session =>
    getEarnings(session, unit, instantMs),
  );
}

function addFees(feesByTime: Record<string, number>) {
  return ledger.addTransactions(
    ...Object.entries(feesByTime).map(([time, feeCentavos]) => ({
      occurredAt: Date.parse(time),
      feeCentavos,
    })),
  );
}

it.each([
  ['day', 1_200, 200],
  ['month', 2_800, 300],
] as const)(
  'sums the local %s and the one before it',
  async (unit, feeCentavos, previousFeeCentavos) => {
    await addFees({
      '2026-02-01T00:00:00+08:00': 100,
      '2026-02-28T23:59:30+08:00': 200,
      '2026-03-01T07:30:00+08:00': 400,
      '2026-03-01T23:59:30+08:00': 800,
      '2026-03-02T00:00:00+08:00': 1_600,
      '2026-04-01T00:00:00+08:00': 3_200,
    });

    expect(await readEarnings(unit)).toMatchObject({
      totals: {feeCentavos},
      previousFeeCentavos,
    });
  },
);

it('includes all 25 hours of the day on which daylight saving ends', async () => {
  setTimeZone('America/New_York');
  await addFees({
    '2024-11-03T00:00-04:00': 100,
    '2024-11-03T23:59-05:00': 200,
    '2024-11-04T00:00-05:00': 400,
  });

  const {totals} = await readEarnings(
    'day',
    Date.parse('2024-11-03T12:00-05:00'),
  );

  expect(totals.feeCentavos).toBe(300);
});

it('groups by wallet id and type, ignoring the name snapshot', async () => {
  await ledger.addTransactions(
    {occurredAt},
    {occurredAt, walletNameSnapshot: 'Old name'},
    {occurredAt, txType: 'LOAD'},
    {occurredAt, wallet: ledger.maya},
  );

  const {groups} = await readEarnings('day');

  expect(groups).toHaveLength(3);
  expect(groups).toContainEqual(
    expect.objectContaining({
      walletId: ledger.gcash.id,
      txType: 'CASH_IN',
      transactionCount: 2,
      amountCentavos: 200_000,
      feeCentavos: 3_000,
    }),
  );
});

it('excludes a voided transaction from every figure', async () => {
  await ledger.addTransactions({
    occurredAt,
    status: 'VOIDED',
    providerChargeCentavos: 300,
  });

  expect(await readEarnings('day')).toEqual({
    totals: {transactionCount: 0, amountCentavos: 0, feeCentavos: 0},
    groups: [],
    previousFeeCentavos: 0,
    providerChargeCentavos: 0,
    transferCostCentavos: 0,
  });
});

it('counts the fee of pending cash on the day it occurred', async () => {
  await ledger.addTransactions({occurredAt, settledAt: null, feeCentavos: 700});

  expect((await readEarnings('day')).totals.feeCentavos).toBe(700);
});

it('reports the costs of the period separately from its fees', async () => {
  await ledger.addTransactions(
    {occurredAt, providerChargeCentavos: 300},
    {occurredAt, providerChargeCentavos: 200, txType: 'LOAD'},
  );
  await ledger.addTransfers(
    {occurredAt, costCentavos: 20_000},
    {occurredAt: 0, costCentavos: 5_000},
  );

  expect(await readEarnings('day')).toMatchObject({
    totals: {transactionCount: 2, amountCentavos: 200_000, feeCentavos: 3_000},
    providerChargeCentavos: 500,
    transferCostCentavos: 20_000,
  });
});
