import {DRAWER_ACCOUNT_ID} from './account';
import {calculateAccountDeltas, type ChargedAmounts} from './accountDeltas';
import type {Transaction} from './transaction';
import type {Wallet} from './wallet';

/** One count of one account. Counts that are saved together share `countedAt`. */
export interface BalanceSnapshot {
  id: string;
  accountId: string;
  countedAt: number;
  /** Null for the first count of an account, its starting balance. */
  expectedCentavos: number | null;
  countedCentavos: number;
  updatedAt: number;
}

export interface AccountBalance {
  accountId: string;
  lastCount: BalanceSnapshot;
  /** Both totals are unsigned and cover deltas after `lastCount.countedAt`. */
  inCentavos: number;
  outCentavos: number;
  expectedCentavos: number;
}

export function calculateBalance(
  lastCount: BalanceSnapshot,
  deltasCentavos: readonly number[],
): AccountBalance {
  let inCentavos = 0;
  let outCentavos = 0;
  for (const deltaCentavos of deltasCentavos) {
    if (deltaCentavos > 0) {
      inCentavos += deltaCentavos;
    } else {
      outCentavos -= deltaCentavos;
    }
  }
  return {
    accountId: lastCount.accountId,
    lastCount,
    inCentavos,
    outCentavos,
    expectedCentavos: lastCount.countedCentavos + inCentavos - outCentavos,
  };
}

export type DatedAmounts = ChargedAmounts &
  Pick<Transaction, 'walletId' | 'occurredAt' | 'settledAt'>;

interface DatedDelta {
  datedAt: number;
  centavos: number;
}

/** A wallet delta is dated `occurredAt`, a drawer delta `settledAt`. */
function findDelta(
  transaction: DatedAmounts,
  accountId: string,
): DatedDelta | null {
  const {walletCentavos, drawerCentavos} = calculateAccountDeltas(transaction);
  if (accountId === transaction.walletId) {
    return {datedAt: transaction.occurredAt, centavos: walletCentavos};
  }
  return accountId === DRAWER_ACCOUNT_ID && transaction.settledAt !== null
    ? {datedAt: transaction.settledAt, centavos: drawerCentavos}
    : null;
}

/** The accounts whose last count already includes `transaction`. */
export function listCountedAccountIds(
  transaction: DatedAmounts,
  balances: readonly AccountBalance[],
): string[] {
  return balances
    .filter(({accountId, lastCount}) => {
      const delta = findDelta(transaction, accountId);
      return delta !== null && delta.datedAt <= lastCount.countedAt;
    })
    .map(({accountId}) => accountId);
}

function getUncountedDelta(
  transaction: DatedAmounts | null,
  {accountId, lastCount}: AccountBalance,
): number {
  const delta = transaction && findDelta(transaction, accountId);
  return delta && delta.datedAt > lastCount.countedAt ? delta.centavos : 0;
}

/** How `balance` moves if `transaction` is stored, replacing any `original`. */
export function calculateBalanceChange(
  transaction: DatedAmounts,
  original: DatedAmounts | null,
  balance: AccountBalance,
): number {
  return (
    getUncountedDelta(transaction, balance) -
    getUncountedDelta(original, balance)
  );
}

/** The balance that storing `transaction` would lower below zero, if any. */
export function findInsufficientBalance(
  transaction: DatedAmounts,
  original: DatedAmounts | null,
  balances: readonly AccountBalance[],
): AccountBalance | undefined {
  return balances.find(balance => {
    const changeCentavos = calculateBalanceChange(
      transaction,
      original,
      balance,
    );
    return changeCentavos < 0 && balance.expectedCentavos + changeCentavos < 0;
  });
}

/** The drawer, the active wallets, and inactive wallets that still hold money. */
export function listAccountIdsInUse(
  wallets: readonly Wallet[],
  balances: readonly AccountBalance[],
): string[] {
  const walletsInUse = wallets.filter(
    ({id, active}) =>
      active ||
      balances.some(
        balance => balance.accountId === id && balance.expectedCentavos !== 0,
      ),
  );
  return [DRAWER_ACCOUNT_ID, ...walletsInUse.map(({id}) => id)];
}

export function listBalancesInUse(
  wallets: readonly Wallet[],
  balances: readonly AccountBalance[],
): AccountBalance[] {
  const accountIds = listAccountIdsInUse(wallets, balances);
  return balances.filter(({accountId}) => accountIds.includes(accountId));
}

export function findLastCountedAt(
  balances: readonly AccountBalance[],
): number | null {
  const instants = balances.map(({lastCount}) => lastCount.countedAt);
  return instants.length === 0 ? null : Math.max(...instants);
}
