import type {SqlSession} from '../database/connection';
import {insertDefaultFeeRules} from '../database/feeRuleRepository';
import {
  deleteWallet,
  listWallets,
  saveWallets,
} from '../database/walletRepository';
import {createRecordId, getNextUpdatedAt} from '../domain/recordMetadata';
import type {Wallet} from '../domain/wallet';

type WalletChanges = Partial<Pick<Wallet, 'name' | 'active' | 'sortOrder'>>;

/** An unchanged wallet keeps its `updatedAt`, which decides a merge. */
function applyWalletChanges(wallet: Wallet, changes: WalletChanges): Wallet {
  const nextWallet = {...wallet, ...changes};
  if (JSON.stringify(nextWallet) === JSON.stringify(wallet)) {
    return wallet;
  }
  return {
    ...nextWallet,
    updatedAt: getNextUpdatedAt(wallet.updatedAt, Date.now()),
  };
}

function getWallet(wallets: readonly Wallet[], walletId: string): Wallet {
  const wallet = wallets.find(({id}) => id === walletId);
  if (!wallet) {
    throw new Error(`walletId "${walletId}" matches no wallet`);
  }
  return wallet;
}

async function assertActiveWalletExists(session: SqlSession): Promise<void> {
  const wallets = await listWallets(session);
  if (!wallets.some(wallet => wallet.active)) {
    throw new Error('At least one wallet must have active = true');
  }
}

export async function addWallet(
  session: SqlSession,
  name: string,
): Promise<void> {
  const lastWallet = (await listWallets(session)).at(-1);
  const nowMs = Date.now();
  const wallet = {
    id: createRecordId(),
    name,
    active: true,
    sortOrder: (lastWallet?.sortOrder ?? -1) + 1,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
  await saveWallets(session, [wallet]);
  await insertDefaultFeeRules(session, wallet.id);
}

export async function updateWallet(
  session: SqlSession,
  {walletId, ...changes}: {walletId: string} & WalletChanges,
): Promise<void> {
  const wallet = getWallet(await listWallets(session), walletId);
  await saveWallets(session, [applyWalletChanges(wallet, changes)]);
  await assertActiveWalletExists(session);
}

/** Renumbers the list, because a merge can leave equal `sortOrder` values. */
export async function moveWallet(
  session: SqlSession,
  {walletId, targetIndex}: {walletId: string; targetIndex: number},
): Promise<void> {
  const wallets = await listWallets(session);
  const reorderedWallets = wallets.filter(({id}) => id !== walletId);
  reorderedWallets.splice(targetIndex, 0, getWallet(wallets, walletId));
  await saveWallets(
    session,
    reorderedWallets.map((wallet, sortOrder) =>
      applyWalletChanges(wallet, {sortOrder}),
    ),
  );
}

export async function deleteUnusedWallet(
  session: SqlSession,
  walletId: string,
): Promise<void> {
  await deleteWallet(session, walletId);
  await assertActiveWalletExists(session);
}
