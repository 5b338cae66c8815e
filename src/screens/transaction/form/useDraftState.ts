import {useMemo, useRef, useState} from 'react';

import {
  createBlankDraft,
  type TransactionDraft,
} from '../../../domain/transactionDraft';

type DraftUpdate = (draft: TransactionDraft) => TransactionDraft;

/**
 * Holds a draft that stays as submitted while `isSaving` returns true. Updates
 * in that time go to a type-ahead buffer, for the next transaction.
 */
export function useDraftState(
  initialDraft: TransactionDraft,
  isSaving: () => boolean,
) {
  const [draft, setDraft] = useState(initialDraft);
  const typeAheadRef = useRef<DraftUpdate[]>([]);

  const draftActions = useMemo(
    () => ({
      setDraft,

      updateDraft(update: DraftUpdate) {
        if (isSaving()) {
          typeAheadRef.current.push(update);
        } else {
          setDraft(update);
        }
      },

      clearTypeAhead() {
        typeAheadRef.current = [];
      },

      /**
       * Takes only the wallet, type and amount from the buffer. The other
       * inputs derive their updates from the values of `savedDraft`.
       */
      createNextDraft(savedDraft: TransactionDraft): TransactionDraft {
        const {walletId, txType, amountText} = typeAheadRef.current.reduce(
          (current, update) => update(current),
          createBlankDraft(savedDraft.walletId, savedDraft.txType),
        );
        return {...createBlankDraft(walletId, txType), amountText};
      },
    }),
    [isSaving],
  );

  return [draft, draftActions] as const;
}
