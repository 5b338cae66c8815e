import fc from 'fast-check';

import {closeAllDatabases} from '../../test/standIns/inMemorySqlite';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {listAccountBalances} from './balanceRepository';
import {updateTransaction} from './transactionRepository';

const STARTING_CENTAVOS = 1_000_000;
const OWNER_INDEX = 4;

const amountArbitrary = fc.integer({min: 1, max: 1_000_000_000});
const costArbitrary = fc.nat(100_000);

const transactionArbitrary = fc
  .record({
    kind: fc.constant('transaction'),
    walletIndex: fc.nat(2),
    fields: fc.record({
      txType: fc.constantFrom('CASH_IN', 'CASH_OUT', 'LOAD', 'BILLS'),
      feeHandling: fc.constantFrom('ADDED', 'DEDUCTED'),
      amountCentavos: amountArbitrary,
      feeCentavos: costArbitrary,
      providerChargeCentavos: fc.option(costArbitrary),
    }),
    settlementDelayMs: fc.nat(5),
  })
  .filter(
    ({fields}) =>
      fields.feeHandling === 'ADDED' ||
      (fields.txType.startsWith('CASH') &&
        fields.feeCentavos < fields.amountCentavos),
  );

const voidArbitrary = fc.record({
  kind: fc.constant('void'),
  activeIndex: fc.nat(3),
});

const transferArbitrary = fc
  .record({
    kind: fc.constant('transfer'),
    fromIndex: fc.nat(OWNER_INDEX),
    toIndex: fc.nat(OWNER_INDEX),
    amountCentavos: amountArbitrary,
    costCentavos: costArbitrary,
  })
  .filter(({fromIndex, toIndex}) => fromIndex !== toIndex);

const stepArbitrary = fc.oneof(
  transactionArbitrary,
  voidArbitrary,
  transferArbitrary,
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

function listAccountIds({gcash, maya, other}: TestLedger) {
  return [gcash.id, maya.id, other.id, 'DRAWER'];
}

async function storeSteps(ledger: TestLedger, steps: Step[]) {
  const accountIds = listAccountIds(ledger);
  const activeIds: string[] = [];
  for (const [index, step] of steps.entries()) {
    const occurredAt = index + 1;
    if (step.kind === 'transaction') {
      const [{id}] = await ledger.addTransactions({
        ...step.fields,
        walletId: accountIds[step.walletIndex],
        occurredAt,
        settledAt: occurredAt + step.settlementDelayMs,
      });
      activeIds.push(id);
    } else if (step.kind === 'void') {
      for (const id of activeIds.splice(step.activeIndex, 1)) {
        await ledger.database.runWrite(session =>
          updateTransaction(session, id, {status: 'VOIDED'}),
        );
      }
    } else {
      await ledger.addTransfers({
        occurredAt,
        fromAccountId: accountIds[step.fromIndex] ?? null,
        toAccountId: accountIds[step.toIndex] ?? null,
        amountCentavos: step.amountCentavos,
        costCentavos: step.costCentavos,
      });
    }
  }
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Uses no account delta, so it is independent of the code under test. */
function calculateExpectedChange(steps: Step[]): number {
  const activeNetFees: number[] = [];
  let costCentavos = 0;
  let netDepositCentavos = 0;
  for (const step of steps) {
    if (step.kind === 'transaction') {
      const {feeCentavos, providerChargeCentavos} = step.fields;
      activeNetFees.push(feeCentavos - (providerChargeCentavos ?? 0));
    } else if (step.kind === 'void') {
      activeNetFees.splice(step.activeIndex, 1);
    } else {
      costCentavos += step.costCentavos;
      if (step.fromIndex === OWNER_INDEX) {
        netDepositCentavos += step.amountCentavos;
      } else if (step.toIndex === OWNER_INDEX) {
        netDepositCentavos -= step.amountCentavos;
      }
    }
  }
  return sumValues(activeNetFees) - costCentavos + netDepositCentavos;
}

it('the total of all accounts changes by fees minus costs plus the owner’s net deposits', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {maxLength: 40, size: 'max'});
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const ledger = await createTestLedger();
    await ledger.addSnapshots(
      ...listAccountIds(ledger).map(accountId => ({
        accountId,
        countedAt: 0,
        countedCentavos: STARTING_CENTAVOS,
      })),
    );

    await storeSteps(ledger, steps);

    const balances = await ledger.database.runRead(listAccountBalances);
    const changes = balances.map(
      ({expectedCentavos}) => expectedCentavos - STARTING_CENTAVOS,
    );
    expect(sumValues(changes)).toBe(calculateExpectedChange(steps));
  });

  await fc.assert(property.afterEach(closeAllDatabases), {
    seed: 20_270_302,
    numRuns: 60,
  });
});
