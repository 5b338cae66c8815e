import {type ReactNode, useState} from 'react';

import {AppButton} from '../../../components/inputs/AppButton';
import {DiscardSheet} from '../../../components/sheets/DiscardSheet';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import type {
  DraftContext,
  TransactionDraft,
} from '../../../domain/transactionDraft';
import {summarizeTransaction} from '../../../domain/transactionText';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useCheckedSave} from '../useCheckedSave';
import {TransactionForm} from './TransactionForm';
import {
  type TransactionFormState,
  useTransactionForm,
} from './useTransactionForm';

interface GuardedTransactionFormProps extends Omit<DraftContext, 'settings'> {
  title: string;
  initialDraft: TransactionDraft;
  renderNotice: (form: TransactionFormState) => ReactNode;
}

/** The form on the stack. Its draft is not stored, so going back asks first. */
export function GuardedTransactionForm({
  title,
  initialDraft,
  renderNotice,
  ...options
}: GuardedTransactionFormProps) {
  const showSnackbar = useShowSnackbar();
  const checkedSave = useCheckedSave();
  const form = useTransactionForm(initialDraft, options, checkedSave.isRunning);
  const [unchangedDraft] = useState(form.draft);
  const guard = useDiscardGuard(form.draft, unchangedDraft);

  function saveDraft() {
    checkedSave.saveTransaction({
      getTransaction: form.validateDraft,
      keepsStoredStatus: true,
      onSaved: transaction => {
        showSnackbar({text: `${summarizeTransaction(transaction)} saved`});
        guard.closeScreen();
      },
    });
  }

  return (
    <TransactionForm
      title={title}
      form={form}
      checkedSave={checkedSave}
      notice={renderNotice(form)}
      saveButtons={
        <AppButton
          label="Save"
          isBusy={checkedSave.isBusy}
          onPress={saveDraft}
        />
      }>
      <DiscardSheet guard={guard} />
    </TransactionForm>
  );
}
