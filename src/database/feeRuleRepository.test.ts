import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import {type FeeFormula, getFeeRule} from '../domain/feeRule';
import {
  insertDefaultFeeRules,
  listFeeRules,
  saveFeeRules,
} from './feeRuleRepository';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function listRules() {
  return ledger.database.runRead(listFeeRules);
}

it.each<FeeFormula>([
  {mode: 'NONE'},
  {mode: 'FLAT', flatFeeCentavos: 0},
  {mode: 'PERCENT', basisPoints: 175, minFeeCentavos: 750},
  {
    mode: 'TIERED',
    tiers: [{maxAmountCentavos: 10_000, feeCentavos: 500}],
    stepAmountCentavos: 50_000,
    stepFeeCentavos: 1_000,
  },
])('reads back exactly the $mode rule that replaced another', async formula => {
  await ledger.setFeeRule(ledger.maya, 'CASH_IN', {
    mode: 'PERCENT',
    basisPoints: 300,
    minFeeCentavos: 2_000,
  });
  const {id, walletId, txType} = getFeeRule(
    await listRules(),
    ledger.maya.id,
    'CASH_IN',
  );
  const rule = {
    id,
    walletId,
    txType,
    feeHandling: 'DEDUCTED' as const,
    updatedAt: 5_000,
    ...formula,
  };

  await ledger.database.runWrite(session => saveFeeRules(session, [rule]));

  expect(getFeeRule(await listRules(), walletId, txType)).toStrictEqual(rule);
});

it('insertDefaultFeeRules keeps existing rules', async () => {
  await ledger.setFeeRule(ledger.maya, 'LOAD', {
    mode: 'FLAT',
    flatFeeCentavos: 300,
  });
  const expected = await listRules();

  await ledger.database.runWrite(session =>
    insertDefaultFeeRules(session, ledger.maya.id),
  );

  expect(await listRules()).toEqual(expected);
});

it('rejects a deducted fee for Load', async () => {
  const rule = getFeeRule(await listRules(), ledger.maya.id, 'LOAD');

  const result = ledger.database.runWrite(session =>
    saveFeeRules(session, [{...rule, feeHandling: 'DEDUCTED'}]),
  );

  await expect(result).rejects.toThrow('CHECK constraint failed');
});
