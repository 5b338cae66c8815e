import {buildSearchText} from '../domain/search';
import {
  applyChanges,
  type Transaction,
  type TransactionChanges,
} from '../domain/transaction';
import type {SqlSession} from './connection';
import {insertRows, upsertRows} from './statements';

const TRANSACTION_FIELDS = [
  'id',
  'occurredAt',
  'walletId',
  'walletNameSnapshot',
  'txType',
  'amountCentavos',
  'feeCentavos',
  'feeMode',
  'feeHandling',
  'providerChargeCentavos',
  'referenceNo',
  'senderNo',
  'recipientNo',
  'customerName',
  'notes',
  'status',
  'settledAt',
  'createdAt',
  'updatedAt',
] as const satisfies readonly (keyof Transaction)[];

/** The select list that returns a `Transaction`. */
export const TRANSACTION_COLUMNS = TRANSACTION_FIELDS.join(', ');

export const TRANSACTIONS_TABLE = {
  name: 'transactions',
  columns: [...TRANSACTION_FIELDS, 'searchText'],
} as const;

export function buildTransactionRow(transaction: Transaction) {
  return {...transaction, searchText: buildSearchText(transaction)};
}

export function insertTransactions(
  session: SqlSession,
  transactions: readonly Transaction[],
): Promise<void> {
  return insertRows(
    session,
    TRANSACTIONS_TABLE,
    transactions.map(buildTransactionRow),
  );
}

export function findTransaction(
  session: SqlSession,
  transactionId: string,
): Promise<Transaction | null> {
  return session.findRow(
    `SELECT ${TRANSACTION_COLUMNS} FROM transactions WHERE id = ?`,
    [transactionId],
  );
}

/** Also advances `updatedAt`. */
export async function updateTransaction(
  session: SqlSession,
  transactionId: string,
  changes: TransactionChanges,
): Promise<void> {
  const transaction = await findTransaction(session, transactionId);
  if (!transaction) {
    throw new Error(`transactionId "${transactionId}" matches no transaction`);
  }
  await upsertRows(session, TRANSACTIONS_TABLE, 'id', [
    buildTransactionRow(applyChanges(transaction, changes, Date.now())),
  ]);
}

export async function deleteTransaction(
  session: SqlSession,
  transactionId: string,
): Promise<void> {
  await session.executeStatement('DELETE FROM transactions WHERE id = ?', [
    transactionId,
  ]);
}

export interface ReferenceLookup {
  referenceNo: string | null;
  walletId: string;
  /** The transaction that has the reference, or null if it is not stored yet. */
  id: string | null;
}

/**
 * The newest other ACTIVE transaction with the same reference, ignoring case.
 * A match on `walletId` takes precedence over a match on another wallet.
 */
export function findReferenceMatch(
  session: SqlSession,
  {referenceNo, walletId, id}: ReferenceLookup,
): Promise<Transaction | null> {
  return session.findRow(
    `SELECT ${TRANSACTION_COLUMNS}
     FROM transactions INDEXED BY transactions_reference_no
     WHERE referenceNo = ? AND status = 'ACTIVE' AND id IS NOT ?
     ORDER BY walletId = ? DESC, occurredAt DESC
     LIMIT 1`,
    [referenceNo, id, walletId],
  );
}

/** The reference match, if it is on the same wallet. */
export async function findDuplicateReference(
  session: SqlSession,
  lookup: ReferenceLookup,
): Promise<Transaction | null> {
  const match = await findReferenceMatch(session, lookup);
  return match?.walletId === lookup.walletId ? match : null;
}

/** Stops counting at `maxCount`, so its cost is independent of the table size. */
export async function countTransactionsUpTo(
  session: SqlSession,
  maxCount: number,
): Promise<number> {
  const {rowCount} = await session.getRow<{rowCount: number}>(
    'SELECT count(*) AS rowCount FROM (SELECT 1 FROM transactions LIMIT ?)',
    [maxCount],
  );
  return rowCount;
}
