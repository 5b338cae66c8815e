import {StyleSheet, View} from 'react-native';

import {usePalette} from '../../theme/appTheme';
import type {Tone} from '../../theme/colors';

/** Decorative. `fraction` is from 0 to 1. */
export function ProportionBar({
  fraction,
  tone,
}: {
  fraction: number;
  tone: Tone;
}) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, {backgroundColor: palette.neutralTint}]}>
      <View
        style={[
          styles.bar,
          {width: `${fraction * 100}%`, backgroundColor: palette[tone]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: 3}});
