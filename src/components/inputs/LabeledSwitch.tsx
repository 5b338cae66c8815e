import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {usePalette} from '../../theme/appTheme';
import {
  MIN_TOUCH_SIZE,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Touchable} from './Touchable';

const THUMB_SIZE = 18;
const THUMB_TRAVEL = 16;
const TRACK_PADDING = 3;

interface LabeledSwitchProps {
  /** The accessible name. */
  label: string;
  /** The visible text before the switch, which is part of the touch target. */
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Drawn here because the platform switch's touch target is below 48 dp. */
export function LabeledSwitch({
  label,
  caption,
  value,
  onChange,
  disabled,
}: LabeledSwitchProps) {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}>
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText" fixedSize>
          {caption}
        </AppText>
      )}
      <View
        style={[
          styles.track,
          {backgroundColor: value ? palette.primary : palette.disabled},
        ]}>
        <Animated.View
          style={[
            styles.thumb,
            {backgroundColor: palette.onPrimary},
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2},
});
