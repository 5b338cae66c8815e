import {listAccountBalances} from '../../src/database/balanceRepository';
import type {SqlSession} from '../../src/database/connection';
import {insertSnapshots} from '../../src/database/snapshotRepository';
import {saveTransfers} from '../../src/database/transferRepository';
import {listWallets} from '../../src/database/walletRepository';
import {DRAWER_ACCOUNT_ID} from '../../src/domain/account';
import type {AccountBalance} from '../../src/domain/balance';
import {getPeriodRange} from '../../src/domain/period';
import {createRecordId} from '../../src/domain/recordMetadata';
import type {Transfer} from '../../src/domain/transfer';
import {CLOSING_OFFSET_MS} from './insertHistory';

// The drawer, GCash and Maya.
const STARTING_CENTAVOS = [3_000_000, 2_000_000, 2_000_000];
const WALLET_TARGET_CENTAVOS = 2_000_000;
const TRANSFER_STEP_CENTAVOS = 500_000;
// The drawer's counted minus expected balance on each day, up to yesterday.
const DRAWER_DIFFERENCES_CENTAVOS = [0, 0, -2_000, 0, 0, 500, 0, 0, -10_000, 0];

function getClosingTime(dayOffset: number): number {
  return (
    getPeriodRange('day', Date.now(), dayOffset).startMs +
    CLOSING_OFFSET_MS +
    5 * 60_000
  );
}

/** At most one transfer, which moves a wallet towards its target balance. */
function listRebalancingTransfers(
  {accountId, expectedCentavos}: AccountBalance,
  occurredAt: number,
): Transfer[] {
  const stepCount = Math.trunc(
    (WALLET_TARGET_CENTAVOS - expectedCentavos) / TRANSFER_STEP_CENTAVOS,
  );
  if (accountId === DRAWER_ACCOUNT_ID || stepCount === 0) {
    return [];
  }
  const isTopUp = stepCount > 0;
  return [
    {
      id: createRecordId(),
      occurredAt,
      fromAccountId: isTopUp ? DRAWER_ACCOUNT_ID : accountId,
      toAccountId: isTopUp ? accountId : DRAWER_ACCOUNT_ID,
      amountCentavos: Math.abs(stepCount) * TRANSFER_STEP_CENTAVOS,
      costCentavos: isTopUp ? 0 : 1_800,
      notes: isTopUp ? null : 'ATM',
      createdAt: occurredAt,
      updatedAt: occurredAt,
    },
  ];
}

/** Inserts starting balances, then a closing count for each day since. */
export async function insertBalanceHistory(session: SqlSession): Promise<void> {
  const accountIds = [
    DRAWER_ACCOUNT_ID,
    ...(await listWallets(session)).map(({id}) => id),
  ];
  const dayCount = DRAWER_DIFFERENCES_CENTAVOS.length;
  const startedAt = getClosingTime(-dayCount - 1);
  await insertSnapshots(
    session,
    STARTING_CENTAVOS.map((countedCentavos, index) => ({
      id: createRecordId(),
      accountId: accountIds[index]!,
      countedAt: startedAt,
      expectedCentavos: null,
      countedCentavos,
      updatedAt: startedAt,
    })),
  );

  for (const [
    index,
    differenceCentavos,
  ] of DRAWER_DIFFERENCES_CENTAVOS.entries()) {
    const countedAt = getClosingTime(index - dayCount);
    const balances = await listAccountBalances(session, countedAt);
    await insertSnapshots(
      session,
      balances.map(({accountId, expectedCentavos}) => ({
        id: createRecordId(),
        accountId,
        countedAt,
        expectedCentavos,
        countedCentavos: Math.max(
          0,
          expectedCentavos +
            (accountId === DRAWER_ACCOUNT_ID ? differenceCentavos : 0),
        ),
        updatedAt: countedAt,
      })),
    );
    await saveTransfers(
      session,
      balances.flatMap(balance =>
        listRebalancingTransfers(balance, countedAt + 20 * 60_000),
      ),
    );
  }
}
