import {getAccountName} from './account';
import type {AccountBalance} from './balance';
import {formatCentavos} from './money';
import type {Wallet} from './wallet';

/** `differenceCentavos` is the counted balance minus the expected one. */
export function describeDifference(differenceCentavos: number): string {
  if (differenceCentavos === 0) {
    return 'Matches';
  }
  const direction = differenceCentavos < 0 ? 'short' : 'over';
  return `${formatCentavos(Math.abs(differenceCentavos))} ${direction}`;
}

export function describeInsufficientBalance(
  {accountId, expectedCentavos}: AccountBalance,
  wallets: readonly Wallet[],
): string {
  const name = getAccountName(accountId, wallets);
  const amount = formatCentavos(Math.abs(expectedCentavos));
  return expectedCentavos < 0
    ? `${name} is ${amount} below zero`
    : `${name} has only ${amount}`;
}

/** Returns null if `accountIds` is empty. */
export function describeCountedAccounts(
  accountIds: readonly string[],
  wallets: readonly Wallet[],
): string | null {
  if (accountIds.length === 0) {
    return null;
  }
  const names = accountIds.map(id => getAccountName(id, wallets)).join(' or ');
  return `This is from before your last count, so changing it does not move the ${names} balance.`;
}
