import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {ProportionBar} from './ProportionBar';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const percent = Math.floor(fraction * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="medium" style={styles.label}>
          {label}
        </AppText>
        <AppText color="secondaryText" tabular>{`${percent}%`}</AppText>
      </View>
      <ProportionBar fraction={fraction} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingVertical: SPACING.sm},
  labels: {flexDirection: 'row', gap: SPACING.sm},
  label: {flex: 1},
});
