import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName, Tone} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Badge} from '../Badge';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  badge?: {label: string; tone: Tone};
  /** An icon button after the value. */
  action?: ReactNode;
}

/**
 * Its accessible name is "label, value". A value that does not fit beside the
 * label moves below it.
 */
export function ValueRow({
  label,
  value,
  valueColor,
  badge,
  action,
}: ValueRowProps) {
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={[label, value, badge?.label].filter(Boolean).join(', ')}
        style={styles.content}>
        <AppText color="secondaryText" style={styles.text}>
          {label}
        </AppText>
        <View style={styles.value}>
          {badge && <Badge {...badge} />}
          <AppText variant="medium" color={valueColor} style={styles.text}>
            {value}
          </AppText>
        </View>
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: 13,
  },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: {flexShrink: 1},
  action: {marginRight: -SPACING.md},
});
