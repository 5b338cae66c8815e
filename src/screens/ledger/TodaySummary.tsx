import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {LargeAmount} from '../../components/LargeAmount';
import {formatCentavos} from '../../domain/money';
import {formatCount} from '../../domain/text';
import {useTodayTotals} from '../../hooks/useLedger';
import {SPACING} from '../../theme/metrics';
import {TEXT_STYLES} from '../../theme/typography';
import {BalanceStrip} from './BalanceStrip';
import {RetryCard} from './RetryCard';

export function TodaySummary() {
  const styles = useStyles();
  const query = useTodayTotals();
  const countText = formatCount(
    query.data?.transactionCount ?? 0,
    'transaction',
  );
  return (
    <View style={styles.summary}>
      <View style={styles.overscrollFill} />
      <View style={styles.totals}>
        <AppText variant="caption" color="onPrimary">
          Fees today
        </AppText>
        {query.isSuccess && (
          <View
            accessible
            role="group"
            aria-label={`Fees today, ${formatCentavos(query.data.feeCentavos)}, ${countText}`}
            style={styles.figures}>
            <LargeAmount centavos={query.data.feeCentavos} color="onPrimary" />
            <AppText variant="control" color="onPrimary" style={styles.count}>
              {countText}
            </AppText>
          </View>
        )}
        {query.isError && <RetryCard title="Could not read today’s fees" />}
      </View>
      <BalanceStrip />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  summary: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: colors.header,
  },
  // Continues the header color when iOS bounces the list downwards.
  overscrollFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -600,
    height: 600,
    backgroundColor: colors.header,
  },
  totals: {
    minHeight: TEXT_STYLES.caption.lineHeight + TEXT_STYLES.display.lineHeight,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  count: {paddingBottom: SPACING.xs},
}));
