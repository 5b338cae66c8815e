import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {AppButton} from '../../../components/inputs/AppButton';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {SPACING} from '../../../theme/metrics';

const QUESTION = 'Did you send the backup?';

/** Follows a share whose result Android did not report. It can be ignored. */
export function SharePrompt({onConfirm}: {onConfirm: () => void}) {
  useAnnouncement(QUESTION);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="strong">{QUESTION}</AppText>
        <AppText variant="caption" color="secondaryText">
          Confirm so that it counts.
        </AppText>
      </View>
      <AppButton label="I sent it" onPress={onConfirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
