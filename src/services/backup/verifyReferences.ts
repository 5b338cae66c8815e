import {findUnknownAccount} from '../../database/backup/stagingRepository';
import type {SqlSession} from '../../database/connection';
import {DRAWER_ACCOUNT_ID} from '../../domain/account';
import {
  type BackupSection,
  type BackupSettings,
  HISTORY_SECTIONS,
} from '../../domain/backup';
import {InvalidBackupError} from '../../domain/backupErrors';
import {foldCase} from '../../domain/text';

/**
 * Verifies the unique keys and the wallet references of a staged backup. It
 * runs after the whole file is read, because the sections are in any order.
 */
export async function verifyReferences(
  session: SqlSession,
  {wallets, feeRules, fieldSettings}: BackupSettings,
): Promise<void> {
  if (wallets.length === 0) {
    throw new InvalidBackupError({kind: 'missingSection', section: 'wallets'});
  }
  verifyUnique('wallets', wallets, 'id');
  verifyUnique('wallets', wallets, 'name', wallet => foldCase(wallet.name));
  verifyUnique('feeRules', feeRules, 'id');
  verifyUnique(
    'feeRules',
    feeRules,
    'txType',
    rule => `${rule.txType} ${rule.walletId}`,
  );
  verifyUnique('fieldSettings', fieldSettings, 'field');

  const walletIds = wallets.map(wallet => wallet.id);
  for (const [index, {walletId}] of feeRules.entries()) {
    if (!walletIds.includes(walletId)) {
      throw new InvalidBackupError({
        kind: 'unknownWallet',
        section: 'feeRules',
        index,
        field: 'walletId',
        value: walletId,
      });
    }
  }
  for (const section of HISTORY_SECTIONS) {
    const reference = await findUnknownAccount(
      session,
      section,
      section === 'transactions'
        ? walletIds
        : [...walletIds, DRAWER_ACCOUNT_ID],
    );
    if (reference) {
      throw new InvalidBackupError({
        kind: 'unknownWallet',
        section,
        ...reference,
      });
    }
  }
}

function verifyUnique<T>(
  section: BackupSection,
  records: readonly T[],
  field: keyof T & string,
  getKey: (record: T) => unknown = record => record[field],
): void {
  const keys = new Set<unknown>();
  for (const [index, record] of records.entries()) {
    const key = getKey(record);
    if (keys.has(key)) {
      throw new InvalidBackupError({
        kind: 'repeatedValue',
        section,
        index,
        field,
        value: record[field],
      });
    }
    keys.add(key);
  }
}
