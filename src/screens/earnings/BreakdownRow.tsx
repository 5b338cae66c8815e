import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ProportionBar} from '../../components/feedback/ProportionBar';
import {IconCircle, type TonedIcon} from '../../components/IconCircle';
import {Touchable} from '../../components/inputs/Touchable';
import {formatCentavos} from '../../domain/money';
import {formatCount} from '../../domain/text';
import type {Totals} from '../../domain/totals';
import {SPACING} from '../../theme/metrics';
import {useCompactLayout} from '../../theme/useCompactLayout';

interface BreakdownRowProps {
  icon: TonedIcon;
  name: string;
  totals: Totals;
  periodFeeCentavos: number;
  onPress: () => void;
}

export function BreakdownRow({
  icon,
  name,
  totals,
  periodFeeCentavos,
  onPress,
}: BreakdownRowProps) {
  const {hasLargeText} = useCompactLayout();
  const feeText = formatCentavos(totals.feeCentavos);
  const countText = formatCount(totals.transactionCount, 'transaction');
  const amountText = `${formatCentavos(totals.amountCentavos)} handled`;
  return (
    <Touchable
      aria-label={`${name}, ${feeText} fees, ${countText}, ${amountText}`}
      onPress={onPress}
      style={styles.row}>
      <IconCircle {...icon} />
      <View style={styles.content}>
        <View style={[styles.line, hasLargeText && styles.wrapping]}>
          <AppText
            variant="strong"
            numberOfLines={1}
            style={hasLargeText ? styles.shrinkable : styles.name}>
            {name}
          </AppText>
          <AppText variant="strong" tabular>
            {feeText}
          </AppText>
        </View>
        <ProportionBar
          fraction={
            periodFeeCentavos > 0 ? totals.feeCentavos / periodFeeCentavos : 0
          }
          tone={icon.tone}
        />
        <View style={[styles.line, styles.wrapping]}>
          <AppText variant="caption" color="secondaryText">
            {countText}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.shrinkable}>
            {amountText}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  content: {flex: 1, gap: SPACING.xs},
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wrapping: {flexWrap: 'wrap'},
  name: {flex: 1},
  shrinkable: {flexShrink: 1},
});
