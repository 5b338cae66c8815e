import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SaveErrorNotice} from '../../../components/feedback/SaveErrorNotice';
import {ActionButton} from '../../../components/inputs/ActionButton';
import {Card} from '../../../components/layout/Card';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import type {Transaction} from '../../../domain/transaction';
import {summarizeTransaction} from '../../../domain/transactionText';
import {
  useDeleteTransaction,
  useUndoableChanges,
} from '../../../hooks/useTransactions';
import type {StackScreenProps} from '../../../navigation/routes';
import {DuplicateSheet} from '../DuplicateSheet';
import {useCheckedSave} from '../useCheckedSave';

export function ActionsCard({transaction}: {transaction: Transaction}) {
  const navigation =
    useNavigation<StackScreenProps<'TransactionDetail'>['navigation']>();
  const showSnackbar = useShowSnackbar();
  const {voidTransaction} = useUndoableChanges();
  const {saveTransaction, duplicatePrompt, error} = useCheckedSave();
  const deleteMutation = useDeleteTransaction();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function repeatTransaction() {
    navigation.popTo('Tabs', {
      screen: 'Add',
      params: {repeatSource: transaction},
    });
  }

  function unvoidTransaction() {
    saveTransaction({
      getTransaction: () => ({...transaction, status: 'ACTIVE'}),
      onSaved: () => showSnackbar({text: 'Transaction is active again'}),
    });
  }

  async function deleteTransaction() {
    await deleteMutation.mutateAsync(transaction.id);
    showSnackbar({text: 'Transaction deleted'});
    navigation.goBack();
  }

  return (
    <>
      <Card style={styles.card}>
        <ActionButton
          label="Repeat"
          icon="replay"
          tone="accent"
          onPress={repeatTransaction}
        />
        {transaction.status === 'ACTIVE' ? (
          <ActionButton
            label="Void"
            icon="block"
            tone="warning"
            onPress={() => voidTransaction(transaction)}
          />
        ) : (
          <ActionButton
            label="Unvoid"
            icon="undo"
            tone="success"
            onPress={unvoidTransaction}
          />
        )}
        <ActionButton
          label="Delete"
          icon="delete"
          tone="error"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Card>
      <SaveErrorNotice error={error} />
      {duplicatePrompt && (
        <DuplicateSheet {...duplicatePrompt} confirmLabel="Unvoid anyway" />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          icon="delete"
          title="Delete this transaction?"
          message={`The ${summarizeTransaction(transaction)} is removed for good. To keep the record but leave it out of your totals, void it instead.`}
          confirmLabel="Delete"
          onConfirm={deleteTransaction}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
