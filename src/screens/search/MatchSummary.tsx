import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {formatCentavos} from '../../domain/money';
import {formatCount} from '../../domain/text';
import type {Totals} from '../../domain/totals';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../theme/metrics';

/** `children` are rendered beside the totals. */
export function MatchSummary({
  totals,
  children,
}: PropsWithChildren<{totals?: Totals | null}>) {
  const countText = totals
    ? formatCount(totals.transactionCount, 'match', 'matches')
    : undefined;
  useAnnouncement(countText);
  return (
    <View style={styles.row}>
      <View style={styles.totals}>
        {totals && (
          <>
            <AppText variant="strong">{countText}</AppText>
            <AppText
              variant="caption"
              color="secondaryText">{`${formatCentavos(totals.amountCentavos)} handled`}</AppText>
            <AppText
              variant="caption"
              color="secondaryText">{`${formatCentavos(totals.feeCentavos)} fees`}</AppText>
          </>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  totals: {flexGrow: 1, flexBasis: 150, minHeight: 57},
});
