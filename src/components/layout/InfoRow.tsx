import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconCircle, type TonedIcon} from '../IconCircle';

interface InfoRowProps extends TonedIcon {
  title: string;
  text: string;
}

/** A `ListCard` row that explains something and cannot be pressed. */
export function InfoRow({icon, tone, title, text}: InfoRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="medium">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
