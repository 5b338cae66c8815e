import {useMemo} from 'react';

import type {TransactionFormState} from './useTransactionForm';

export type FieldsState = ReturnType<typeof useFieldsState>;

/** The part of `form` that the optional fields use. A keypad key leaves it identical. */
export function useFieldsState(form: TransactionFormState) {
  const {id, walletId, txType, isCashPending, fieldTexts} = form.draft;
  const {context, activeInput, errors, actions} = form;
  const scrollRequest =
    form.scrollRequest?.anchorName === 'TOP' ? null : form.scrollRequest;
  const draft = useMemo(
    () => ({id, walletId, txType, isCashPending, fieldTexts}),
    [id, walletId, txType, isCashPending, fieldTexts],
  );
  return useMemo(
    () => ({draft, context, activeInput, errors, scrollRequest, actions}),
    [draft, context, activeInput, errors, scrollRequest, actions],
  );
}
