import {Notice} from '../../components/feedback/Notice';
import {
  createBlankDraft,
  UNSELECTED_WALLET_ID,
} from '../../domain/transactionDraft';
import type {StackScreenProps} from '../../navigation/routes';
import {GuardedTransactionForm} from './form/GuardedTransactionForm';

export function AddMissedTransactionScreen({
  route,
}: StackScreenProps<'AddMissedTransaction'>) {
  const {countedAt} = route.params;
  return (
    <GuardedTransactionForm
      title="Missed transaction"
      initialDraft={{
        ...createBlankDraft(UNSELECTED_WALLET_ID, 'CASH_IN'),
        occurredAt: countedAt - 1,
      }}
      original={null}
      countedAt={countedAt}
      renderNotice={() => (
        <Notice
          tone="accent"
          message="This is dated before your count, so its money is not counted twice."
        />
      )}
    />
  );
}
