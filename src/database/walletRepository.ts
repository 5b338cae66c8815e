import {foldCase} from '../domain/text';
import type {Wallet} from '../domain/wallet';
import type {SqlSession} from './connection';
import {upsertRows} from './statements';

const WALLETS_TABLE = {
  name: 'wallets',
  columns: [
    'id',
    'name',
    'nameKey',
    'active',
    'sortOrder',
    'createdAt',
    'updatedAt',
  ],
} as const;

type WalletRow = Omit<Wallet, 'active'> & {active: number};

/** In display order, inactive wallets included. */
export async function listWallets(session: SqlSession): Promise<Wallet[]> {
  const rows = await session.selectRows<WalletRow>(
    `SELECT id, name, active, sortOrder, createdAt, updatedAt
     FROM wallets ORDER BY sortOrder, createdAt, nameKey`,
  );
  return rows.map(row => ({...row, active: row.active === 1}));
}

/** Inserts or updates by id. A new wallet also needs `insertDefaultFeeRules`. */
export function saveWallets(
  session: SqlSession,
  wallets: readonly Wallet[],
): Promise<void> {
  const rows = wallets.map(wallet => ({
    ...wallet,
    nameKey: foldCase(wallet.name),
    active: Number(wallet.active),
  }));
  return upsertRows(session, WALLETS_TABLE, 'id', rows);
}

/** Whether a transaction, a transfer or a count references the wallet. */
export async function hasWalletRecords(
  session: SqlSession,
  walletId: string,
): Promise<boolean> {
  const {hasRecords} = await session.getRow<{hasRecords: number}>(
    `SELECT EXISTS (SELECT 1 FROM transactions WHERE walletId = ?)
       OR EXISTS (SELECT 1 FROM transfers WHERE ? IN (fromAccountId, toAccountId))
       OR EXISTS (SELECT 1 FROM balance_snapshots WHERE accountId = ?)
       AS hasRecords`,
    [walletId, walletId, walletId],
  );
  return hasRecords === 1;
}

/** Also deletes its fee rules. A foreign key rejects a wallet that has records. */
export async function deleteWallet(
  session: SqlSession,
  walletId: string,
): Promise<void> {
  await session.executeStatement('DELETE FROM wallets WHERE id = ?', [
    walletId,
  ]);
}
