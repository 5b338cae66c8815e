import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePalette} from '../../theme/appTheme';
import {RADIUS, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

const ICONS = {
  accent: 'info-outline',
  success: 'check-circle',
  warning: 'warning',
  error: 'error',
} as const;

interface NoticeProps {
  /** Every tone except `accent` is announced by the screen reader. */
  tone: keyof typeof ICONS;
  message: string;
}

export function Notice({tone, message}: NoticeProps) {
  const palette = usePalette();
  const isAlert = tone !== 'accent';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.notice, {backgroundColor: palette[`${tone}Tint`]}]}>
      <Icon name={ICONS[tone]} color={tone} size={18} />
      <AppText
        role={isAlert ? 'alert' : undefined}
        variant="caption"
        color={tone}
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  message: {flex: 1},
});
