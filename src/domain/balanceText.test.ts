import {buildBalance} from '../../test/balances/balanceBuilders';
import {buildWallet} from '../../test/support/builders';
import {
  describeCountedAccounts,
  describeDifference,
  describeInsufficientBalance,
} from './balanceText';

const wallets = [buildWallet({id: 'wallet-1', name: 'GCash'})];

it.each([
  [0, 'Matches'],
  [-10_000, '₱100.00 short'],
  [1, '₱0.01 over'],
])('describeDifference(%i) is "%s"', (differenceCentavos, expectedText) => {
  expect(describeDifference(differenceCentavos)).toBe(expectedText);
});

it.each([
  ['DRAWER', 'Cash drawer has only ₱500.00'],
  ['wallet-1', 'GCash has only ₱500.00'],
])('describeInsufficientBalance of %s is "%s"', (accountId, expectedText) => {
  const balance = buildBalance(accountId, {expectedCentavos: 50_000});

  expect(describeInsufficientBalance(balance, wallets)).toBe(expectedText);
});

it('describeInsufficientBalance says how far a negative balance is below zero', () => {
  const balance = buildBalance('wallet-1', {expectedCentavos: -20_000});

  expect(describeInsufficientBalance(balance, wallets)).toBe(
    'GCash is ₱200.00 below zero',
  );
});

describe('describeCountedAccounts', () => {
  it('names each account', () => {
    expect(describeCountedAccounts(['DRAWER', 'wallet-1'], wallets)).toBe(
      'This is from before your last count, so changing it does not move the Cash drawer or GCash balance.',
    );
  });

  it('returns null without accounts', () => {
    expect(describeCountedAccounts([], wallets)).toBeNull();
  });
});
