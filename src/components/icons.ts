import {DRAWER_ACCOUNT_ID} from '../domain/account';
import type {OptionalField} from '../domain/fieldSetting';
import type {TxType} from '../domain/transaction';
import type {Wallet} from '../domain/wallet';
import type {Tone} from '../theme/colors';
import type {IconName} from './Icon';
import type {TonedIcon} from './IconCircle';

export const TX_TYPE_ICONS: Record<TxType, TonedIcon> = {
  CASH_IN: {icon: 'south-west', tone: 'accent'},
  CASH_OUT: {icon: 'north-east', tone: 'warning'},
  LOAD: {icon: 'smartphone', tone: 'purple'},
  BILLS: {icon: 'receipt', tone: 'teal'},
};

export const FIELD_ICONS: Record<OptionalField, IconName> = {
  REFERENCE: 'tag',
  SENDER: 'north-east',
  RECIPIENT: 'south-west',
  CUSTOMER_NAME: 'person-outline',
  PROVIDER_CHARGE: 'toll',
  NOTES: 'notes',
};

const WALLET_TONES: Tone[] = ['accent', 'success', 'purple', 'warning'];

export function getAccountIcon(
  accountId: string,
  wallets: readonly Wallet[],
): TonedIcon {
  if (accountId === DRAWER_ACCOUNT_ID) {
    return {icon: 'payments', tone: 'teal'};
  }
  const walletIndex = wallets.findIndex(wallet => wallet.id === accountId);
  return {
    icon: 'account-balance-wallet',
    tone: WALLET_TONES[walletIndex % WALLET_TONES.length] ?? 'neutral',
  };
}
