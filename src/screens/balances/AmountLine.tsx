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
      <AppText variant="control" color={color} tabular>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 2,
  },
  label: {flex: 1},
});
