import {BALANCE_TABLES} from './version1/balanceTables';
import {RESTORE_TABLES} from './version1/restoreTables';
import {SETTINGS_TABLES} from './version1/settingsTables';
import {TRANSACTION_TABLES} from './version1/transactionTables';

/** One statement per string: the driver ignores any after the first. */
export type Migration = readonly string[];

/**
 * The migration at index n upgrades schema version n to n + 1.
 * A released migration never changes.
 */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...SETTINGS_TABLES,
    ...TRANSACTION_TABLES,
    ...BALANCE_TABLES,
    ...RESTORE_TABLES,
  ],
];
