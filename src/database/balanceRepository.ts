import {DRAWER_ACCOUNT_ID} from '../domain/account';
import {
  calculateAccountDeltas,
  type ChargedAmounts,
} from '../domain/accountDeltas';
import {
  type AccountBalance,
  type BalanceSnapshot,
  calculateBalance,
} from '../domain/balance';
import {ALL_TIME} from '../domain/period';
import {calculateTransferDelta, type TransferAmounts} from '../domain/transfer';
import type {SqlSession} from './connection';
import {findLatestSnapshot} from './snapshotRepository';
import {listWallets} from './walletRepository';

/**
 * The balance of each account that has a count: the drawer, then the wallets in
 * display order. Deltas dated after `untilMs` are excluded.
 */
export async function listAccountBalances(
  session: SqlSession,
  untilMs = ALL_TIME.endMs,
): Promise<AccountBalance[]> {
  const wallets = await listWallets(session);
  const balances: AccountBalance[] = [];
  for (const accountId of [DRAWER_ACCOUNT_ID, ...wallets.map(({id}) => id)]) {
    const lastCount = await findLatestSnapshot(session, accountId);
    if (lastCount) {
      balances.push(await getBalanceSince(session, lastCount, untilMs));
    }
  }
  return balances;
}

/** `lastCount` plus the deltas dated after it, up to and including `untilMs`. */
export async function getBalanceSince(
  session: SqlSession,
  lastCount: BalanceSnapshot,
  untilMs: number,
): Promise<AccountBalance> {
  const transactionDeltas =
    lastCount.accountId === DRAWER_ACCOUNT_ID
      ? await listDrawerDeltas(session, lastCount, untilMs)
      : await listWalletDeltas(session, lastCount, untilMs);
  const transferDeltas = await listTransferDeltas(session, lastCount, untilMs);
  return calculateBalance(lastCount, [...transactionDeltas, ...transferDeltas]);
}

async function listDrawerDeltas(
  session: SqlSession,
  {countedAt}: BalanceSnapshot,
  untilMs: number,
): Promise<number[]> {
  const groups = await session.selectRows<ChargedAmounts>(
    `SELECT txType, feeHandling, sum(amountCentavos) AS amountCentavos,
       sum(feeCentavos) AS feeCentavos, NULL AS providerChargeCentavos
     FROM transactions INDEXED BY transactions_settlement
     WHERE status = 'ACTIVE' AND settledAt > ? AND settledAt <= ?
     GROUP BY txType, feeHandling`,
    [countedAt, untilMs],
  );
  return groups.map(group => calculateAccountDeltas(group).drawerCentavos);
}

async function listWalletDeltas(
  session: SqlSession,
  {accountId, countedAt}: BalanceSnapshot,
  untilMs: number,
): Promise<number[]> {
  const groups = await session.selectRows<ChargedAmounts>(
    `SELECT txType, feeHandling, sum(amountCentavos) AS amountCentavos,
       sum(feeCentavos) AS feeCentavos,
       sum(providerChargeCentavos) AS providerChargeCentavos
     FROM transactions INDEXED BY transactions_totals
     WHERE status = 'ACTIVE' AND occurredAt > ? AND occurredAt <= ?
       AND walletId = ?
     GROUP BY txType, feeHandling`,
    [countedAt, untilMs, accountId],
  );
  return groups.map(group => calculateAccountDeltas(group).walletCentavos);
}

async function listTransferDeltas(
  session: SqlSession,
  {accountId, countedAt}: BalanceSnapshot,
  untilMs: number,
): Promise<number[]> {
  const groups = await session.selectRows<TransferAmounts>(
    `SELECT fromAccountId, toAccountId, sum(amountCentavos) AS amountCentavos,
       sum(costCentavos) AS costCentavos
     FROM transfers WHERE occurredAt > ? AND occurredAt <= ?
     GROUP BY fromAccountId, toAccountId`,
    [countedAt, untilMs],
  );
  return groups.map(group => calculateTransferDelta(group, accountId));
}
