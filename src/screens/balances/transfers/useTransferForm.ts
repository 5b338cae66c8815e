import {useState} from 'react';

import {useFormErrors} from '../../../components/inputs/useFormErrors';
import {useSettings} from '../../../context/SettingsContext';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import {listAccountIdsInUse} from '../../../domain/balance';
import {describeCountedAccounts} from '../../../domain/balanceText';
import type {Transfer} from '../../../domain/transfer';
import {
  changeTransferDraft,
  completeTransfer,
  createTransferDraft,
  listCountedTransferAccountIds,
  parseTransferDraft,
  type TransferDraft,
} from '../../../domain/transferDraft';
import {useBalances} from '../../../hooks/useBalances';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useDeleteTransfer, useSaveTransfers} from '../../../hooks/useTransfers';

export type TransferForm = ReturnType<typeof useTransferForm>;

export function useTransferForm(original: Transfer | null) {
  const {wallets} = useSettings();
  const {data: balances = []} = useBalances();
  const showSnackbar = useShowSnackbar();
  const saveMutation = useSaveTransfers();
  const deleteMutation = useDeleteTransfer();
  const {runAction, error: saveError, isBusy} = useExclusiveAction();

  const selectableIds = [
    ...listAccountIdsInUse(wallets, balances),
    original?.fromAccountId,
    original?.toAccountId,
  ];
  const walletIds = wallets
    .map(({id}) => id)
    .filter(id => selectableIds.includes(id));
  const [initialDraft] = useState(() =>
    createTransferDraft(original, walletIds),
  );
  const [draft, setDraft] = useState(initialDraft);
  const {submitForm, ...errorState} = useFormErrors(parseTransferDraft(draft));
  const guard = useDiscardGuard(draft, initialDraft);

  const countedAccountIds = listCountedTransferAccountIds(
    draft,
    original,
    balances,
  );

  function changeDraft(changes: Partial<TransferDraft>) {
    setDraft(current => changeTransferDraft(current, changes, walletIds));
  }

  function saveTransfer() {
    runAction(async () => {
      const values = submitForm();
      if (values) {
        await saveMutation.mutateAsync([
          completeTransfer(draft, values, original, Date.now()),
        ]);
        showSnackbar({text: 'Money move saved'});
        guard.closeScreen();
      }
    });
  }

  async function deleteTransfer() {
    await deleteMutation.mutateAsync(draft.id);
    showSnackbar({text: 'Money move deleted'});
    guard.closeScreen();
  }

  return {
    draft,
    walletIds,
    countedNote: describeCountedAccounts(countedAccountIds, wallets),
    errorState,
    saveError,
    isBusy,
    guard,
    changeDraft,
    saveTransfer,
    deleteTransfer,
  };
}
