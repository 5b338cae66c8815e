import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

interface ChipRowProps {
  /** The accessible name of a single-choice group. */
  radioGroupLabel?: string;
  /** Wraps onto more lines instead of scrolling horizontally. */
  wraps?: boolean;
}

export function ChipRow({
  radioGroupLabel,
  wraps,
  children,
}: PropsWithChildren<ChipRowProps>) {
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}>
      {wraps ? (
        <View style={[styles.row, styles.wrapping]}>{children}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.row}>
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexDirection: 'row', columnGap: 6},
  wrapping: {flexWrap: 'wrap'},
});
