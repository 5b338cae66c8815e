import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';

/** Gives each child an equal share of the width. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  cell: {flex: 1},
});
