import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../components/Icon';
import {usePalette} from '../theme/appTheme';

export function TabBarIcon({
  name,
  isFocused,
}: {
  name: IconName;
  isFocused: boolean;
}) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.indicator,
        isFocused && {backgroundColor: palette.accentTint},
      ]}>
      <Icon name={name} color={isFocused ? 'accent' : 'secondaryText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
  },
});
