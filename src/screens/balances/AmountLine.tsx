import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import type {ColorName} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';

interface AmountLineProps {
  label: string;
  amount: string;
  color?: ColorName;
}

/** One term of an account's arithmetic. */
export function AmountLine({label, amount, color}: AmountLineProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${amount}`}
      style={styles.line}>
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="control" color={color} tabular style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 2,
  },
  label: {flexShrink: 1},
  amount: {marginLeft: 'auto'},
});
