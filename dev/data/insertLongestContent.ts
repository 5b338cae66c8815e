import type {SqlSession} from '../../src/database/connection';
import {insertSnapshots} from '../../src/database/snapshotRepository';
import {insertTransactions} from '../../src/database/transactionRepository';
import {saveTransfers} from '../../src/database/transferRepository';
import {listWallets} from '../../src/database/walletRepository';
import {DRAWER_ACCOUNT_ID} from '../../src/domain/account';
import {
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../src/domain/fieldSetting';
import {MAX_REFERENCE_LENGTH} from '../../src/domain/identifiers';
import {MAX_AMOUNT_CENTAVOS} from '../../src/domain/money';
import {createRecordId} from '../../src/domain/recordMetadata';
import {TX_TYPES} from '../../src/domain/transaction';
import {updateWallet} from '../../src/services/manageWallets';

const WALLET_NAME = 'Mindanao Remittance Wallet Two';

/** Inserts records whose names, text and amounts are at their limits. */
export async function insertLongestContent(session: SqlSession): Promise<void> {
  const walletId = (await listWallets(session))[0]!.id;
  const nowMs = Date.now();
  const countedAt = nowMs - 60_000;
  const sharedFields = {
    occurredAt: nowMs,
    amountCentavos: MAX_AMOUNT_CENTAVOS,
    notes: ''.padEnd(MAX_NOTES_LENGTH, 'Padala para sa matrikula at upa. '),
    createdAt: nowMs,
    updatedAt: nowMs,
  };

  await updateWallet(session, {walletId, name: WALLET_NAME});
  await insertTransactions(
    session,
    TX_TYPES.map(txType => ({
      ...sharedFields,
      id: createRecordId(),
      walletId,
      walletNameSnapshot: WALLET_NAME,
      txType,
      feeCentavos: 20_000_000,
      feeMode: 'MANUAL',
      feeHandling: 'ADDED',
      providerChargeCentavos: 10_000_000,
      referenceNo: ''.padEnd(MAX_REFERENCE_LENGTH, 'W8M0'),
      senderNo: '09170000001',
      recipientNo: '09280000002',
      customerName: ''.padEnd(
        MAX_CUSTOMER_NAME_LENGTH,
        'Kooperatiba ng Barangay ',
      ),
      status: 'ACTIVE',
      settledAt: txType === 'CASH_IN' ? nowMs : null,
    })),
  );
  await saveTransfers(session, [
    {
      ...sharedFields,
      id: createRecordId(),
      fromAccountId: DRAWER_ACCOUNT_ID,
      toAccountId: walletId,
      costCentavos: 10_000_000,
    },
  ]);
  await insertSnapshots(
    session,
    [DRAWER_ACCOUNT_ID, walletId].map(accountId => ({
      id: createRecordId(),
      accountId,
      countedAt,
      expectedCentavos: null,
      countedCentavos: MAX_AMOUNT_CENTAVOS,
      updatedAt: countedAt,
    })),
  );
}
