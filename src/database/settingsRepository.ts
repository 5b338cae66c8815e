import type {Settings} from '../domain/settings';
import {getAppMeta} from './appMetaRepository';
import type {SqlSession} from './connection';
import {listFeeRules} from './feeRuleRepository';
import {listFieldSettings} from './fieldSettingRepository';
import {listWallets} from './walletRepository';

export async function getSettings(session: SqlSession): Promise<Settings> {
  return {
    wallets: await listWallets(session),
    feeRules: await listFeeRules(session),
    fieldSettings: await listFieldSettings(session),
    appMeta: await getAppMeta(session),
  };
}
