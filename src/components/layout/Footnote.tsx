import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';

/** Explanatory text on the screen background, beside a card. */
export function Footnote({children}: {children: string}) {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({text: {paddingHorizontal: SPACING.xs}});
