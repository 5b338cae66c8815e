import type {HistorySection} from '../../domain/backup';
import {SNAPSHOTS_TABLE} from '../snapshotRepository';
import type {Table} from '../statements';
import {TRANSACTIONS_TABLE} from '../transactionRepository';
import {TRANSFERS_TABLE} from '../transferRepository';

/**
 * The rows that one statement moves. A statement's journal is in memory
 * (`temp_store = MEMORY`) and grows with the pages that it changes.
 */
export const BATCH_ROW_COUNT = 1_000;

export interface HistoryTable extends Table<string> {
  /** The columns whose value can be a wallet id. */
  accountColumns: readonly string[];
}

export type HistoryTables = Record<HistorySection, HistoryTable>;

export const LEDGER_TABLES: HistoryTables = {
  transactions: {...TRANSACTIONS_TABLE, accountColumns: ['walletId']},
  transfers: {
    ...TRANSFERS_TABLE,
    accountColumns: ['fromAccountId', 'toAccountId'],
  },
  balanceSnapshots: {...SNAPSHOTS_TABLE, accountColumns: ['accountId']},
};

/** They exist only from the validation of a backup to the end of its restore. */
export const STAGING_TABLES: HistoryTables = {
  transactions: {...LEDGER_TABLES.transactions, name: 'staged_transactions'},
  transfers: {...LEDGER_TABLES.transfers, name: 'staged_transfers'},
  balanceSnapshots: {
    ...LEDGER_TABLES.balanceSnapshots,
    name: 'staged_balance_snapshots',
  },
};
