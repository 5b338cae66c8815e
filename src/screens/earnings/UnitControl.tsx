import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/inputs/Touchable';
import type {PeriodUnit} from '../../domain/period';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';

const OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'month', label: 'Month'},
] as const;

interface UnitControlProps {
  unit: PeriodUnit;
  onSelect: (unit: PeriodUnit) => void;
}

/** The Day/Month segmented control. */
export function UnitControl({unit, onSelect}: UnitControlProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Period" style={styles.control}>
      <View style={styles.track} />
      {OPTIONS.map(({value, label}) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === unit}
          onPress={() => onSelect(value)}
          style={styles.touchTarget}>
          <View
            style={[styles.segment, value === unit && styles.selectedSegment]}>
            <AppText
              variant="control"
              color={value === unit ? 'headerInset' : 'onPrimary'}
              fixedSize>
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  control: {
    flexDirection: 'row',
    marginRight: SPACING.md,
    paddingHorizontal: 3,
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 5,
    bottom: 5,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.headerInset,
  },
  touchTarget: {height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  segment: {
    width: 68,
    height: 32,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  selectedSegment: {backgroundColor: colors.onPrimary},
}));
