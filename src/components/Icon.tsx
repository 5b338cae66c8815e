import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';

import {usePalette} from '../theme/appTheme';
import type {ColorName} from '../theme/colors';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it has the accessible name. */
export function Icon({name, color = 'accent', size = 22}: IconProps) {
  const palette = usePalette();
  return (
    <MaterialIcons aria-hidden name={name} color={palette[color]} size={size} />
  );
}
