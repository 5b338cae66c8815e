import {ActivityIndicator, StyleSheet} from 'react-native';

import {usePalette} from '../../theme/appTheme';

export function LoadingState() {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({indicator: {padding: 48}});
