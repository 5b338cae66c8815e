import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {AppButton} from '../../components/inputs/AppButton';
import {IconButton} from '../../components/inputs/IconButton';
import {ListCard} from '../../components/layout/ListCard';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {ValueRow} from '../../components/layout/ValueRow';
import {formatTimestamp} from '../../domain/dateText';
import {formatCustomerCopy} from '../../domain/transactionText';
import {useTextActions} from '../../hooks/useTextActions';
import {useTransaction} from '../../hooks/useTransactions';
import type {StackScreenProps} from '../../navigation/routes';
import {CountedNotice} from './CountedNotice';
import {ActionsCard} from './detail/ActionsCard';
import {FieldsCard} from './detail/FieldsCard';
import {MoneyCard} from './detail/MoneyCard';
import {SummaryCard} from './detail/SummaryCard';

const TITLE = 'Transaction';

export function TransactionDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TransactionDetail'>) {
  const query = useTransaction(route.params.transactionId);
  const {shareText} = useTextActions();
  const transaction = query.data;

  if (!query.isSuccess || !transaction) {
    return (
      <Screen header={TITLE}>
        {query.isSuccess ? (
          <EmptyState
            icon="delete-outline"
            tone="neutral"
            title="Not in your ledger"
            message="This transaction was deleted."
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={TITLE}
          actions={
            <IconButton
              icon="share"
              label="Share"
              color="onPrimary"
              onPress={() => shareText(formatCustomerCopy(transaction))}
            />
          }
        />
      }
      footer={
        <AppButton
          label="Edit"
          icon="edit"
          onPress={() => navigation.navigate('EditTransaction', {transaction})}
        />
      }>
      <ScreenScrollView>
        <SummaryCard transaction={transaction} />
        <ActionsCard transaction={transaction} />
        <CountedNotice transaction={transaction} />
        <MoneyCard transaction={transaction} />
        <FieldsCard transaction={transaction} />
        <ListCard>
          <ValueRow
            label="Created"
            value={formatTimestamp(transaction.createdAt)}
          />
          <ValueRow
            label="Updated"
            // A restored record without updatedAt has the oldest possible one.
            value={formatTimestamp(
              Math.max(transaction.createdAt, transaction.updatedAt),
            )}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
