import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from './Touchable';

const INDICATORS = {
  radio: {on: 'radio-button-checked', off: 'radio-button-unchecked'},
  checkbox: {on: 'check-box', off: 'check-box-outline-blank'},
} as const;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}>
      <Icon
        name={INDICATORS[role][isSelected ? 'on' : 'off']}
        color={isSelected ? 'accent' : 'secondaryText'}
        size={24}
      />
      <View style={styles.text}>
        <AppText variant="medium">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
