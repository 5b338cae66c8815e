import {Button} from '@rneui/themed';
import {StyleSheet} from 'react-native';

import {usePalette} from '../../theme/appTheme';
import type {ColorName} from '../../theme/colors';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';

const VARIANTS = {
  filled: {type: 'solid', fill: 'primary', content: 'onPrimary'},
  danger: {type: 'solid', fill: 'danger', content: 'onPrimary'},
  outline: {type: 'outline', fill: 'card', content: 'accent'},
  text: {type: 'clear', fill: 'card', content: 'accent'},
} as const satisfies Record<
  string,
  {type: string; fill: ColorName; content: ColorName}
>;

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  isBusy,
}: AppButtonProps) {
  const palette = usePalette();
  const {type, fill, content} = VARIANTS[variant];
  const colorStyle =
    type === 'solid'
      ? {backgroundColor: palette[fill]}
      : {borderColor: palette[content]};
  return (
    <Button
      aria-label={label}
      type={type}
      onPress={() => onPress()}
      disabled={disabled}
      loading={isBusy}
      loadingProps={{color: palette[content], 'aria-label': 'Working'}}
      radius={RADIUS.button}
      // RNEUI derives the Android ripple color from titleStyle.
      titleStyle={{color: palette[content]}}
      buttonStyle={[
        styles.button,
        type === 'outline' && styles.outline,
        colorStyle,
      ]}
      disabledStyle={[styles.disabled, colorStyle]}>
      {icon && <Icon name={icon} color={content} size={20} />}
      <AppText
        variant="strong"
        color={content}
        align="center"
        fixedSize
        style={styles.label}>
        {label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    gap: SPACING.sm,
  },
  outline: {borderWidth: 1},
  disabled: {opacity: DISABLED_OPACITY},
  label: {flexShrink: 1},
});
