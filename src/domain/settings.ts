import type {FeeRule} from './feeRule';
import type {FieldSetting} from './fieldSetting';
import type {Wallet} from './wallet';

export type AppearanceMode = 'SYSTEM' | 'LIGHT' | 'DARK';

export const FORCED_COLOR_SCHEMES = {
  SYSTEM: null,
  LIGHT: 'light',
  DARK: 'dark',
} as const;

/** State of this installation. It is not part of a backup. */
export interface AppMeta {
  appearance: AppearanceMode;
  lastBackupAt: number | null;
  backupReminderDismissedAt: number | null;
  feePromptDismissedAt: number | null;
}

/** The small tables, which stay in memory while the app runs. */
export interface Settings {
  /** In display order, inactive wallets included. */
  wallets: Wallet[];
  feeRules: FeeRule[];
  /** One for each of `OPTIONAL_FIELDS`, in that order. */
  fieldSettings: FieldSetting[];
  appMeta: AppMeta;
}
