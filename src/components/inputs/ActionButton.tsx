import {StyleSheet} from 'react-native';

import {usePalette} from '../../theme/appTheme';
import {SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import type {TonedIcon} from '../IconCircle';
import {Touchable} from './Touchable';

interface ActionButtonProps extends TonedIcon {
  label: string;
  onPress: () => void;
  tinted?: boolean;
}

/** An icon above a label. Siblings in a row share its width equally. */
export function ActionButton({
  icon,
  tone,
  label,
  onPress,
  tinted,
}: ActionButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        tinted && {backgroundColor: palette[`${tone}Tint`]},
      ]}>
      <Icon name={icon} color={tone} />
      <AppText variant="label" color={tone} fixedSize>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
