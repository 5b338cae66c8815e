import {makeStyles} from '@rneui/themed';
import {Pressable, View} from 'react-native';

import {formatTimeOfDay} from '../../domain/dateText';
import {formatCentavos, formatSignedCentavos} from '../../domain/money';
import type {RowMatch} from '../../domain/searchHighlight';
import {type Transaction, TX_TYPE_SHORT_LABELS} from '../../domain/transaction';
import {
  describeTransaction,
  getReferenceSuffix,
} from '../../domain/transactionText';
import {SPACING} from '../../theme/metrics';
import {useCompactLayout} from '../../theme/useCompactLayout';
import {AppText} from '../AppText';
import {IconCircle} from '../IconCircle';
import {TX_TYPE_ICONS} from '../icons';
import {HighlightedText} from './HighlightedText';
import {StatusBadge} from './StatusBadge';

interface TransactionRowProps {
  transaction: Transaction;
  onPress?: () => void;
  match?: RowMatch | null;
}

export function TransactionRow({
  transaction,
  onPress,
  match,
}: TransactionRowProps) {
  const styles = useStyles();
  const {isNarrow, hasLargeText} = useCompactLayout();
  const {txType, amountCentavos, feeCentavos} = transaction;
  const isVoided = transaction.status === 'VOIDED';
  const referenceSuffix = getReferenceSuffix(transaction);
  const field = match?.field;
  const lineStyle = [styles.line, hasLargeText && styles.wrapping];
  const leadingStyle = hasLargeText ? styles.fullWidth : styles.flexible;
  return (
    <Pressable
      role={onPress ? 'button' : 'group'}
      aria-label={describeTransaction(transaction)}
      accessibilityHint={
        field
          ? `${field.label} ${field.prefix}${field.match}${field.suffix}`
          : undefined
      }
      onPress={onPress}
      style={({pressed}) => [styles.row, pressed && onPress && styles.pressed]}>
      <IconCircle {...TX_TYPE_ICONS[txType]} size={isNarrow ? 28 : undefined} />
      <View style={styles.content}>
        <View style={lineStyle}>
          <AppText variant="strong" numberOfLines={2} style={leadingStyle}>
            {`${TX_TYPE_SHORT_LABELS[txType]} · ${transaction.walletNameSnapshot}`}
          </AppText>
          <AppText
            variant="strong"
            color={isVoided ? 'secondaryText' : 'text'}
            tabular
            style={[
              isVoided && styles.voided,
              match?.isAmountMatch && styles.highlighted,
            ]}>
            {formatCentavos(amountCentavos)}
          </AppText>
        </View>
        <View style={lineStyle}>
          <View style={[styles.details, leadingStyle]}>
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.caption}>
              {formatTimeOfDay(transaction.occurredAt)}
              {referenceSuffix && ' · #'}
              {match?.referenceSuffix ? (
                <HighlightedText {...match.referenceSuffix} />
              ) : (
                referenceSuffix
              )}
            </AppText>
            <StatusBadge transaction={transaction} />
          </View>
          <AppText
            variant="label"
            color={isVoided || feeCentavos === 0 ? 'secondaryText' : 'success'}
            tabular
            style={isVoided && styles.voided}>
            {formatSignedCentavos(feeCentavos)}
          </AppText>
        </View>
        {field && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {field.label} <HighlightedText {...field} />
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    backgroundColor: colors.card,
  },
  pressed: {backgroundColor: colors.chip},
  content: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs},
  wrapping: {flexWrap: 'wrap', rowGap: 0},
  flexible: {flex: 1},
  fullWidth: {width: '100%'},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: 2,
  },
  caption: {flexShrink: 1},
  voided: {textDecorationLine: 'line-through'},
  highlighted: {color: colors.text, backgroundColor: colors.highlight},
}));
