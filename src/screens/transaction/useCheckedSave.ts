import {useState} from 'react';
import {Keyboard} from 'react-native';

import type {Transaction} from '../../domain/transaction';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useSaveTransaction} from '../../hooks/useTransactions';
import type {SaveRequest} from '../../services/saveTransaction';

interface SaveOptions extends Pick<
  SaveRequest,
  'deletesDraft' | 'keepsStoredStatus'
> {
  /** Called for each attempt, so that "Save anyway" takes the current time. */
  getTransaction: () => Transaction | null;
  onSaved: (transaction: Transaction) => void;
}

export interface DuplicatePrompt {
  duplicate: Transaction;
  confirmSave: () => void;
  cancelSave: () => void;
}

export type CheckedSave = ReturnType<typeof useCheckedSave>;

/** Saves a transaction, asking first if its reference is a duplicate. */
export function useCheckedSave() {
  const {mutateAsync} = useSaveTransaction();
  const {runAction, error, clearError, isRunning, isBusy} =
    useExclusiveAction();
  const [duplicatePrompt, setDuplicatePrompt] =
    useState<DuplicatePrompt | null>(null);

  function saveTransaction(options: SaveOptions, allowsDuplicate = false) {
    return runAction(async () => {
      setDuplicatePrompt(null);
      const transaction = options.getTransaction();
      if (!transaction) {
        return;
      }
      const result = await mutateAsync({
        transaction,
        allowsDuplicate,
        deletesDraft: options.deletesDraft,
        keepsStoredStatus: options.keepsStoredStatus,
      });
      if (result.status === 'saved') {
        options.onSaved(transaction);
        return;
      }
      Keyboard.dismiss();
      setDuplicatePrompt({
        duplicate: result.duplicate,
        confirmSave: () => saveTransaction(options, true),
        cancelSave: () => setDuplicatePrompt(null),
      });
    });
  }

  return {
    saveTransaction,
    duplicatePrompt,
    error,
    clearError,
    isRunning,
    isBusy,
  };
}
