import type {Wallet} from './wallet';

/** An account id is this value or a wallet id. */
export const DRAWER_ACCOUNT_ID = 'DRAWER';

export function getAccountName(
  accountId: string,
  wallets: readonly Wallet[],
): string {
  if (accountId === DRAWER_ACCOUNT_ID) {
    return 'Cash drawer';
  }
  // A cached query result can name a wallet that a restore has just removed.
  return wallets.find(wallet => wallet.id === accountId)?.name ?? 'Wallet';
}
