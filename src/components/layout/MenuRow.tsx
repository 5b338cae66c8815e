import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {usePalette} from '../../theme/appTheme';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {IconCircle, type TonedIcon} from '../IconCircle';
import {Touchable} from '../inputs/Touchable';

interface MenuRowProps {
  /** A `TonedIcon` is drawn in a tinted circle. */
  icon: IconName | TonedIcon;
  title: string;
  subtitle?: string;
  onPress: () => void;
  /** Icon buttons that replace the chevron. */
  actions?: ReactNode;
  isBusy?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

/** Its accessible name is "title, subtitle". */
export function MenuRow({
  icon,
  title,
  subtitle,
  onPress,
  actions,
  isBusy,
  isDestructive,
  disabled,
}: MenuRowProps) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={subtitle ? `${title}, ${subtitle}` : title}
        aria-busy={isBusy}
        disabled={disabled}
        onPress={isBusy ? undefined : () => onPress()}
        style={styles.content}>
        {typeof icon === 'string' ? (
          <Icon
            name={icon}
            color={isDestructive ? 'error' : 'accent'}
            size={24}
          />
        ) : (
          <IconCircle {...icon} />
        )}
        <View style={styles.text}>
          <AppText variant="medium" color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {isBusy && <ActivityIndicator aria-hidden color={palette.accent} />}
        {!isBusy && !actions && (
          <Icon name="chevron-right" color="secondaryText" size={24} />
        )}
      </Touchable>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
  actions: {flexDirection: 'row', marginRight: -SPACING.md},
});
