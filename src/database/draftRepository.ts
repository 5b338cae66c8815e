import {isDraftBlank, type TransactionDraft} from '../domain/transactionDraft';
import type {SqlSession} from './connection';

export async function findDraft(
  session: SqlSession,
): Promise<TransactionDraft | null> {
  const row = await session.findRow<{draftJson: string}>(
    'SELECT draftJson FROM transaction_draft',
  );
  return row && JSON.parse(row.draftJson);
}

export async function deleteDraft(session: SqlSession): Promise<void> {
  await session.executeStatement('DELETE FROM transaction_draft WHERE id = 1');
}

/** Stores nothing if `draft` is blank or has been saved as a transaction. */
export async function replaceDraft(
  session: SqlSession,
  draft: TransactionDraft,
): Promise<void> {
  await deleteDraft(session);
  if (!isDraftBlank(draft)) {
    await session.executeStatement(
      `INSERT INTO transaction_draft (id, draftJson)
       SELECT 1, ? WHERE NOT EXISTS (SELECT 1 FROM transactions WHERE id = ?)`,
      [JSON.stringify(draft), draft.id],
    );
  }
}
