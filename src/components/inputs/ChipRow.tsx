import {type PropsWithChildren, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {useCompactLayout} from '../../theme/useCompactLayout';

interface ChipRowProps {
  /** The accessible name of a single-choice group. */
  radioGroupLabel?: string;
  /** Wraps onto more lines instead of scrolling horizontally. */
  wraps?: boolean;
  /** The row scrolls to this offset whenever it changes. */
  scrollOffset?: number;
}

export function ChipRow({
  radioGroupLabel,
  wraps,
  scrollOffset,
  children,
}: PropsWithChildren<ChipRowProps>) {
  const {isNarrow} = useCompactLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const rowStyle = [styles.row, isNarrow && styles.narrowRow];

  useEffect(() => {
    if (scrollOffset !== undefined) {
      scrollViewRef.current?.scrollTo({x: scrollOffset});
    }
  }, [scrollOffset]);

  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}>
      {wraps ? (
        <View style={[rowStyle, styles.wrapping]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={rowStyle}>
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexDirection: 'row', columnGap: 6},
  narrowRow: {columnGap: SPACING.xs},
  wrapping: {flexWrap: 'wrap'},
});
