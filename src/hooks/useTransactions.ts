import {useShowSnackbar} from '../context/SnackbarProvider';
import {
  deleteTransaction,
  findTransaction,
  updateTransaction,
} from '../database/transactionRepository';
import {
  getPendingLabel,
  getSettledLabel,
  getSettlementTime,
  type Transaction,
  type TransactionChanges,
} from '../domain/transaction';
import {summarizeTransaction} from '../domain/transactionText';
import {saveTransaction} from '../services/saveTransaction';
import {useRecordsMutation, useRecordsQuery} from './databaseHooks';

export function useTransaction(transactionId: string) {
  return useRecordsQuery(['transaction', transactionId], session =>
    findTransaction(session, transactionId),
  );
}

export function useSaveTransaction() {
  return useRecordsMutation(saveTransaction, {rendersError: true});
}

export function useDeleteTransaction() {
  return useRecordsMutation(deleteTransaction, {rendersError: true});
}

/** One-tap changes. Each is confirmed by a snackbar that can undo it. */
export function useUndoableChanges() {
  const showSnackbar = useShowSnackbar();
  const {mutate} = useRecordsMutation(
    (session, {id, changes}: {id: string; changes: TransactionChanges}) =>
      updateTransaction(session, id, changes),
  );

  function changeProperty<Property extends keyof TransactionChanges>(
    transaction: Transaction,
    property: Property,
    value: Transaction[Property],
    text: string,
  ) {
    const {id} = transaction;
    const undoChange = () =>
      mutate({id, changes: {[property]: transaction[property]}});
    mutate(
      {id, changes: {[property]: value}},
      {
        onSuccess: () =>
          showSnackbar({text, action: {label: 'Undo', onPress: undoChange}}),
      },
    );
  }

  function voidTransaction(
    transaction: Transaction,
    note: string | null = null,
  ) {
    const text = note ? `Transaction voided. ${note}` : 'Transaction voided';
    changeProperty(transaction, 'status', 'VOIDED', text);
  }

  function settleCash(transaction: Transaction) {
    const settledAt = getSettlementTime(transaction.occurredAt, Date.now());
    const label = getSettledLabel(transaction.txType).toLowerCase();
    changeProperty(
      transaction,
      'settledAt',
      settledAt,
      `${summarizeTransaction(transaction)} marked as ${label}`,
    );
  }

  function markCashPending(transaction: Transaction) {
    const label = getPendingLabel(transaction.txType).toLowerCase();
    changeProperty(
      transaction,
      'settledAt',
      null,
      `${summarizeTransaction(transaction)} marked as ${label}`,
    );
  }

  return {voidTransaction, settleCash, markCashPending};
}
