import {resolveDraftAmounts} from '../../domain/draftAmounts';
import {createEditDraft} from '../../domain/transactionDraft';
import type {StackScreenProps} from '../../navigation/routes';
import {CountedNotice} from './CountedNotice';
import {GuardedTransactionForm} from './form/GuardedTransactionForm';

export function EditTransactionScreen({
  route,
}: StackScreenProps<'EditTransaction'>) {
  const {transaction} = route.params;
  return (
    <GuardedTransactionForm
      title="Edit transaction"
      initialDraft={createEditDraft(transaction)}
      original={transaction}
      renderNotice={({draft, context}) => (
        <CountedNotice
          transaction={transaction}
          edited={
            resolveDraftAmounts(draft, context, Date.now()) ?? transaction
          }
        />
      )}
    />
  );
}
