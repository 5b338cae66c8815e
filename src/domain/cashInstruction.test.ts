import {formatCashInstruction} from './cashInstruction';

it.each([
  ['CASH_IN', 'ADDED', 'Collect ₱1,015.00 cash'],
  ['LOAD', 'ADDED', 'Collect ₱1,015.00 cash'],
  ['BILLS', 'ADDED', 'Collect ₱1,015.00 cash'],
  ['CASH_IN', 'DEDUCTED', 'Collect ₱1,000.00 cash, send ₱985.00'],
  ['CASH_OUT', 'DEDUCTED', 'Give ₱985.00 cash'],
  ['CASH_OUT', 'ADDED', 'Receive ₱1,015.00, give ₱1,000.00 cash'],
] as const)(
  'a ₱1,000 %s with a ₱15 fee %s reads "%s"',
  (txType, feeHandling, expected) => {
    const instruction = formatCashInstruction({
      txType,
      feeHandling,
      amountCentavos: 100_000,
      feeCentavos: 1_500,
    });

    expect(instruction).toBe(expected);
  },
);

it('omits the wallet amount when the fee is zero', () => {
  const instruction = formatCashInstruction({
    txType: 'CASH_OUT',
    feeHandling: 'ADDED',
    amountCentavos: 100_000,
    feeCentavos: 0,
  });

  expect(instruction).toBe('Give ₱1,000.00 cash');
});
