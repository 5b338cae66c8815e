import {StyleSheet, View} from 'react-native';

import {usePalette} from '../theme/appTheme';
import type {Tone} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/metrics';
import {AppText} from './AppText';

export function Badge({label, tone}: {label: string; tone: Tone}) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, {backgroundColor: palette[`${tone}Tint`]}]}>
      <AppText variant="small" color={tone}>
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
