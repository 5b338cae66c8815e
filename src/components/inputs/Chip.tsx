import {StyleSheet, type ViewProps} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {usePalette} from '../../theme/appTheme';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../theme/metrics';
import {useCompactLayout} from '../../theme/useCompactLayout';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Card-colored with a border, for use on the screen background. */
  outlined?: boolean;
  /** Shares the row's width with its siblings. */
  stretch?: boolean;
  trailingIcon?: IconName;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  accessibleName = label,
  onPress,
  role = 'button',
  isSelected = false,
  outlined,
  stretch,
  trailingIcon,
  onLayout,
}: ChipProps) {
  const palette = usePalette();
  const {isNarrow} = useCompactLayout();
  const unselectedFill = outlined ? palette.card : palette.chip;
  const fillColor = isSelected ? palette.primary : unselectedFill;
  const borderColor = outlined && !isSelected ? palette.outline : fillColor;
  const contentColor = isSelected ? 'onPrimary' : 'text';
  // withTiming completes immediately if the system requests reduced motion.
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(fillColor, {duration: TRANSITION_DURATION_MS}),
    borderColor: withTiming(borderColor, {duration: TRANSITION_DURATION_MS}),
  }));

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.touchTarget, stretch && styles.stretchedTarget]}>
      <Animated.View
        style={[styles.chip, stretch && styles.stretchedChip, colorStyle]}>
        <AppText
          variant="control"
          color={contentColor}
          numberOfLines={1}
          fixedSize
          style={[styles.label, isNarrow && styles.narrowLabel]}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} color={contentColor} size={18} />
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  stretchedTarget: {flexGrow: 1},
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  stretchedChip: {paddingHorizontal: SPACING.xs},
  label: {flexShrink: 1},
  narrowLabel: {fontSize: 13},
});
