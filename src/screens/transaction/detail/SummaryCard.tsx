import dayjs from 'dayjs';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconCircle} from '../../../components/IconCircle';
import {TX_TYPE_ICONS} from '../../../components/icons';
import {LargeAmount} from '../../../components/LargeAmount';
import {Card} from '../../../components/layout/Card';
import {StatusBadge} from '../../../components/transactions/StatusBadge';
import {type Transaction, TX_TYPE_LABELS} from '../../../domain/transaction';
import {SPACING} from '../../../theme/metrics';

export function SummaryCard({transaction}: {transaction: Transaction}) {
  return (
    <Card style={styles.card}>
      <IconCircle {...TX_TYPE_ICONS[transaction.txType]} />
      <AppText variant="strong" align="center">
        {`${TX_TYPE_LABELS[transaction.txType]} · ${transaction.walletNameSnapshot}`}
      </AppText>
      <LargeAmount
        centavos={transaction.amountCentavos}
        color={transaction.status === 'VOIDED' ? 'secondaryText' : 'text'}
      />
      <View style={styles.status}>
        <AppText
          variant="caption"
          color="secondaryText"
          align="center"
          style={styles.date}>
          {dayjs(transaction.occurredAt).format('ddd, MMM D, YYYY · h:mm A')}
        </AppText>
        <StatusBadge transaction={transaction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  date: {flexShrink: 1},
});
