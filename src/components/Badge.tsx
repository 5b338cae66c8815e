import {StyleSheet, View} from 'react-native';

import {usePalette} from '../theme/appTheme';
import type {Tone} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/metrics';
import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** Applies `MAX_FIXED_FONT_SCALE`. */
  fixedSize?: boolean;
}

export function Badge({label, tone, fixedSize}: BadgeProps) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, {backgroundColor: palette[`${tone}Tint`]}]}>
      <AppText variant="small" color={tone} fixedSize={fixedSize}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
  },
});
