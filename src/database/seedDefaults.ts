import {
  createDefaultFieldSetting,
  OPTIONAL_FIELDS,
} from '../domain/fieldSetting';
import {createRecordId, SEEDED_UPDATED_AT} from '../domain/recordMetadata';
import type {SqlSession} from './connection';
import {insertDefaultFeeRules} from './feeRuleRepository';
import {saveFieldSettings} from './fieldSettingRepository';
import {saveWallets} from './walletRepository';

const SEEDED_WALLET_NAMES = ['GCash', 'Maya', 'Other'];

export async function seedDefaults(
  session: SqlSession,
  nowMs: number,
): Promise<void> {
  const wallets = SEEDED_WALLET_NAMES.map((name, sortOrder) => ({
    id: createRecordId(),
    name,
    active: true,
    sortOrder,
    createdAt: nowMs,
    updatedAt: SEEDED_UPDATED_AT,
  }));
  await saveWallets(session, wallets);
  for (const wallet of wallets) {
    await insertDefaultFeeRules(session, wallet.id);
  }
  await saveFieldSettings(
    session,
    OPTIONAL_FIELDS.map(createDefaultFieldSetting),
  );
}
