import {buildTransaction} from '../../test/support/builders';
import type {Transaction} from './transaction';
import {
  describeTransaction,
  formatCustomerCopy,
  formatOptionalFields,
  getCashLabel,
} from './transactionText';

const occurredAt = Date.parse('2026-03-10T16:12:00+08:00');
const detailedTransaction = buildTransaction({
  occurredAt,
  referenceNo: '0000111222345',
  senderNo: '09171234567',
  recipientNo: '09181112222',
  customerName: 'Ana',
  providerChargeCentavos: 300,
  notes: 'Often pays late',
});

describe('describeTransaction', () => {
  it('names everything that a row shows', () => {
    expect(describeTransaction(detailedTransaction)).toBe(
      'Cash In of ₱1,000.00, GCash, fee ₱15.00, 4:12 PM, reference ending 2345, Active',
    );
  });

  it('omits a missing reference', () => {
    const transaction = buildTransaction({occurredAt, txType: 'BILLS'});

    expect(describeTransaction(transaction)).toBe(
      'Bills Payment of ₱1,000.00, GCash, fee ₱15.00, 4:12 PM, Active',
    );
  });
});

it('formatOptionalFields formats a provider charge of zero', () => {
  const transaction = buildTransaction({providerChargeCentavos: 0});

  expect(formatOptionalFields(transaction).PROVIDER_CHARGE).toBe('₱0.00');
});

it.each([
  ['CASH_IN', 1, 'Cash collected'],
  ['CASH_IN', null, 'Cash to collect'],
  ['CASH_OUT', 1, 'Cash given'],
  ['CASH_OUT', null, 'Cash to give'],
] as const)(
  'getCashLabel labels a %s with settledAt %j "%s"',
  (txType, settledAt, expected) => {
    expect(getCashLabel(buildTransaction({txType, settledAt}))).toBe(expected);
  },
);

describe('formatCustomerCopy', () => {
  it('lists every field except the notes and the provider charge', () => {
    expect(formatCustomerCopy(detailedTransaction).split('\n')).toEqual([
      'Cash In · GCash',
      'Mar 10, 2026, 4:12 PM',
      'Amount: ₱1,000.00',
      'Fee on top: ₱15.00',
      'Cash collected: ₱1,015.00',
      'Reference: 0000 111 222345',
      'Sender: 0917 123 4567',
      'Recipient: 0918 111 2222',
      'Customer: Ana',
      'This is the store’s own record, not an e-wallet receipt.',
    ]);
  });

  it('omits empty fields', () => {
    expect(formatCustomerCopy(buildTransaction())).not.toMatch(
      /Reference|Sender|Recipient|Customer|\n\n/,
    );
  });

  it.each<[Partial<Transaction>, string]>([
    [{status: 'VOIDED'}, 'Status: Voided'],
    [{settledAt: null}, 'Status: Unpaid'],
    [{settledAt: null, txType: 'CASH_OUT'}, 'Status: Unclaimed'],
  ])('marks %j with "%s"', (overrides, expected) => {
    expect(formatCustomerCopy(buildTransaction(overrides))).toContain(expected);
  });
});
