import {useLayoutEffect} from 'react';

import {QueryFallback} from '../../components/feedback/QueryFallback';
import {AppButton} from '../../components/inputs/AppButton';
import {ButtonRow} from '../../components/inputs/ButtonRow';
import {IconButton} from '../../components/inputs/IconButton';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useShowSnackbar} from '../../context/SnackbarProvider';
import {
  changeDraftType,
  createBlankDraft,
  createRepeatDraft,
  isDraftBlank,
  type TransactionDraft,
} from '../../domain/transactionDraft';
import {summarizeTransaction} from '../../domain/transactionText';
import {useDraftPersistence, useInitialDraft} from '../../hooks/useStoredDraft';
import type {TabScreenProps} from '../../navigation/routes';
import {TransactionForm} from './form/TransactionForm';
import {useTransactionForm} from './form/useTransactionForm';
import {useCheckedSave} from './useCheckedSave';

const TITLE = 'Add transaction';

export function AddTransactionScreen(props: TabScreenProps<'Add'>) {
  const query = useInitialDraft();
  return query.isSuccess ? (
    <AddTransactionForm {...props} initialDraft={query.data} />
  ) : (
    <Screen header={TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function AddTransactionForm({
  navigation,
  route,
  initialDraft,
}: TabScreenProps<'Add'> & {initialDraft: TransactionDraft}) {
  const showSnackbar = useShowSnackbar();
  const checkedSave = useCheckedSave();
  const form = useTransactionForm(
    initialDraft,
    {original: null},
    checkedSave.isRunning,
  );
  const {draft} = form;
  const {resetForm, createNextDraft} = form.actions;
  const {settings} = form.context;
  const {shortcut, repeatSource} = route.params ?? {};
  const isBlank = isDraftBlank(draft);

  useDraftPersistence(draft);

  // The snackbar covers the header's buttons, and its Undo would replace the
  // new input.
  useLayoutEffect(() => {
    if (!isBlank) {
      showSnackbar(null);
    }
  }, [isBlank, showSnackbar]);

  useLayoutEffect(() => {
    if (shortcut) {
      resetForm(current => changeDraftType(current, shortcut.txType));
    }
  }, [shortcut, resetForm]);

  // A repeat waits until the draft is blank; the sheet below offers to clear it.
  useLayoutEffect(() => {
    if (repeatSource && isBlank) {
      resetForm(createRepeatDraft(repeatSource, settings, draft.walletId));
      navigation.replaceParams({});
    }
  }, [repeatSource, isBlank, settings, draft.walletId, resetForm, navigation]);

  function startBlankDraft() {
    resetForm(createBlankDraft(draft.walletId, draft.txType));
    checkedSave.clearError();
  }

  function clearDraft() {
    startBlankDraft();
    showSnackbar({
      text: 'Form cleared',
      action: {label: 'Undo', onPress: () => resetForm(draft)},
    });
  }

  function saveDraft({opensLedger}: {opensLedger: boolean}) {
    checkedSave.saveTransaction({
      getTransaction: form.validateDraft,
      deletesDraft: true,
      onSaved: transaction => {
        showSnackbar({text: `${summarizeTransaction(transaction)} saved`});
        if (opensLedger) {
          startBlankDraft();
          navigation.navigate('Ledger');
        } else {
          resetForm(createNextDraft(draft));
        }
      },
    });
  }

  return (
    <TransactionForm
      title={TITLE}
      form={form}
      checkedSave={checkedSave}
      headerAction={
        !isBlank && (
          <IconButton
            icon="delete-sweep"
            label="Clear"
            color="onPrimary"
            onPress={clearDraft}
          />
        )
      }
      saveButtons={
        <ButtonRow>
          <AppButton
            variant="outline"
            label="Save & new"
            disabled={checkedSave.isBusy}
            onPress={() => saveDraft({opensLedger: false})}
          />
          <AppButton
            label="Save"
            isBusy={checkedSave.isBusy}
            onPress={() => saveDraft({opensLedger: true})}
          />
        </ButtonRow>
      }>
      {repeatSource && !isBlank && (
        <ConfirmSheet
          icon="replay"
          title="Replace what you typed?"
          message="The form has a transaction that is not saved yet. Repeat replaces it."
          cancelLabel="Keep it"
          confirmLabel="Replace"
          onConfirm={startBlankDraft}
          onClose={() => navigation.replaceParams({})}
        />
      )}
    </TransactionForm>
  );
}
