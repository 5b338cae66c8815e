import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';

export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  title: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs},
});
