import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../inputs/IconButton';
import {Touchable} from '../inputs/Touchable';

interface PeriodStepperProps {
  /** Names the arrows: "Previous month", "Next month". */
  unit: 'day' | 'month' | 'year';
  title: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  onPressTitle?: () => void;
  color?: ColorName;
}

export function PeriodStepper({
  unit,
  title,
  hasNext,
  onStep,
  onPressTitle,
  color = 'accent',
}: PeriodStepperProps) {
  const titleText = (
    <AppText variant="strong" color={color} fixedSize aria-live="polite">
      {title}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        color={color}
        onPress={() => onStep(-1)}
      />
      {onPressTitle ? (
        <Touchable
          aria-label={title}
          onPress={onPressTitle}
          style={styles.titleButton}>
          {titleText}
          <Icon name="arrow-drop-down" color={color} />
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        color={color}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titleButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
  },
});
