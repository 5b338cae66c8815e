import {buildTransaction} from '../../test/support/builders';
import {
  calculateAccountDeltas,
  calculateExchangedAmounts,
  canDeductFee,
  isDeductedFeeTooHigh,
} from './accountDeltas';

describe.each([
  ['CASH_IN', 'ADDED', -100_000, 101_500],
  ['LOAD', 'ADDED', -100_000, 101_500],
  ['BILLS', 'ADDED', -100_000, 101_500],
  ['CASH_IN', 'DEDUCTED', -98_500, 100_000],
  ['CASH_OUT', 'DEDUCTED', 100_000, -98_500],
  ['CASH_OUT', 'ADDED', 101_500, -100_000],
] as const)(
  'a ₱1,000 %s with a ₱15 fee %s',
  (txType, feeHandling, walletCentavos, drawerCentavos) => {
    const transaction = buildTransaction({
      txType,
      feeHandling,
      amountCentavos: 100_000,
      feeCentavos: 1_500,
    });

    it(`changes the wallet by ${walletCentavos} and the drawer by ${drawerCentavos}`, () => {
      expect(calculateAccountDeltas(transaction)).toEqual({
        walletCentavos,
        drawerCentavos,
      });
    });

    it('exchanges the absolute values of its deltas', () => {
      expect(calculateExchangedAmounts(transaction)).toEqual({
        walletCentavos: Math.abs(walletCentavos),
        drawerCentavos: Math.abs(drawerCentavos),
      });
    });

    it('subtracts a provider charge from the wallet only', () => {
      expect(
        calculateAccountDeltas({...transaction, providerChargeCentavos: 300}),
      ).toEqual({walletCentavos: walletCentavos - 300, drawerCentavos});
    });
  },
);

it.each([
  ['CASH_IN', true],
  ['CASH_OUT', true],
  ['LOAD', false],
  ['BILLS', false],
] as const)('canDeductFee(%s) is %s', (txType, expected) => {
  expect(canDeductFee(txType)).toBe(expected);
});

it.each([
  ['DEDUCTED', 999, false],
  ['DEDUCTED', 1_000, true],
  ['DEDUCTED', 1_001, true],
  ['ADDED', 1_001, false],
] as const)(
  'isDeductedFeeTooHigh for amount 1000 and a fee %s of %i is %s',
  (feeHandling, feeCentavos, expected) => {
    const transaction = buildTransaction({
      amountCentavos: 1_000,
      feeHandling,
      feeCentavos,
    });

    expect(isDeductedFeeTooHigh(transaction)).toBe(expected);
  },
);
