import type {SqlSession} from '../database/connection';
import {deleteDraft} from '../database/draftRepository';
import {
  findDuplicateReference,
  findTransaction,
  insertTransactions,
  updateTransaction,
} from '../database/transactionRepository';
import type {Transaction} from '../domain/transaction';

export interface SaveRequest {
  transaction: Transaction;
  /** True once the user has accepted the "Possible duplicate" warning. */
  allowsDuplicate: boolean;
  /** True if the transaction comes from the Add tab, whose draft is stored. */
  deletesDraft?: boolean;
  /** True for an edit, because a Void can commit after the form opened. */
  keepsStoredStatus?: boolean;
}

export type SaveResult =
  {status: 'saved'} | {status: 'duplicate'; duplicate: Transaction};

/** Inserts the transaction, or updates the one that has its id. */
export async function saveTransaction(
  session: SqlSession,
  {transaction, allowsDuplicate, deletesDraft, keepsStoredStatus}: SaveRequest,
): Promise<SaveResult> {
  const duplicate = allowsDuplicate
    ? null
    : await findDuplicateReference(session, transaction);
  if (duplicate) {
    return {status: 'duplicate', duplicate};
  }
  const storedTransaction = await findTransaction(session, transaction.id);
  if (storedTransaction) {
    const {status} = keepsStoredStatus ? storedTransaction : transaction;
    await updateTransaction(session, transaction.id, {...transaction, status});
  } else {
    await insertTransactions(session, [transaction]);
  }
  if (deletesDraft) {
    await deleteDraft(session);
  }
  return {status: 'saved'};
}
