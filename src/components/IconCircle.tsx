import {StyleSheet, View} from 'react-native';

import {usePalette} from '../theme/appTheme';
import type {Tone} from '../theme/colors';
import {Icon, type IconName} from './Icon';

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

export function IconCircle({
  icon,
  tone,
  size = 40,
}: TonedIcon & {size?: number}) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: palette[`${tone}Tint`],
        },
      ]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
