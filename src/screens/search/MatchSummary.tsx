import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {formatCentavos} from '../../domain/money';
import {formatCount} from '../../domain/text';
import type {Totals} from '../../domain/totals';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../theme/metrics';

/** `children` are rendered beside the count. */
export function MatchSummary({
  totals,
  children,
}: PropsWithChildren<{totals?: Totals | null}>) {
  const countText = totals
    ? formatCount(totals.transactionCount, 'match', 'matches')
    : undefined;
  useAnnouncement(countText);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <AppText variant="strong" fixedSize style={styles.count}>
          {countText}
        </AppText>
        {children}
      </View>
      <AppText
        variant="caption"
        color="secondaryText"
        fixedSize
        style={styles.totals}>
        {totals &&
          `${formatCentavos(totals.amountCentavos)} handled · ${formatCentavos(totals.feeCentavos)} fees`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  count: {flex: 1},
  totals: {minHeight: 18, marginTop: -10, pointerEvents: 'none'},
});
