import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/feedback/EmptyState';
import {AppButton} from '../../components/inputs/AppButton';
import {DayGroupedList} from '../../components/layout/DayGroupedList';
import {Screen} from '../../components/layout/Screen';
import {TransactionRow} from '../../components/transactions/TransactionRow';
import {calculateExchangedAmounts} from '../../domain/accountDeltas';
import {formatCentavos} from '../../domain/money';
import {getSettledLabel, type Transaction} from '../../domain/transaction';
import {formatOptionalFields, getCashLabel} from '../../domain/transactionText';
import {usePendingPages} from '../../hooks/usePendingCash';
import {useUndoableChanges} from '../../hooks/useTransactions';
import type {StackScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';

export function PendingCashScreen({
  navigation,
}: StackScreenProps<'PendingCash'>) {
  const query = usePendingPages();
  const {settleCash} = useUndoableChanges();

  function renderTransaction(transaction: Transaction) {
    const fields = formatOptionalFields(transaction);
    const customer = fields.CUSTOMER_NAME ?? fields.RECIPIENT ?? fields.SENDER;
    const {drawerCentavos} = calculateExchangedAmounts(transaction);
    return (
      <View>
        <TransactionRow
          transaction={transaction}
          onPress={() =>
            navigation.navigate('TransactionDetail', {
              transactionId: transaction.id,
            })
          }
        />
        <View style={styles.settlement}>
          <View accessible style={styles.text}>
            {customer !== null && (
              <AppText variant="medium" numberOfLines={2}>
                {customer}
              </AppText>
            )}
            <AppText
              variant="label"
              color="warning">{`${getCashLabel(transaction)} ${formatCentavos(drawerCentavos)}`}</AppText>
          </View>
          <AppButton
            variant="outline"
            icon="check"
            label={getSettledLabel(transaction.txType)}
            onPress={() => settleCash(transaction)}
          />
        </View>
      </View>
    );
  }

  return (
    <Screen header="Unclaimed and unpaid">
      <DayGroupedList
        query={query}
        renderRecord={renderTransaction}
        emptyState={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="All settled"
            message="No cash is waiting to be claimed or paid."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  settlement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  text: {flex: 1},
});
