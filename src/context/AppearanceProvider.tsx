import {ThemeProvider} from '@rneui/themed';
import type {PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import {type AppearanceMode, FORCED_COLOR_SCHEMES} from '../domain/settings';
import {APP_THEMES} from '../theme/appTheme';

export function AppearanceProvider({
  appearance,
  children,
}: PropsWithChildren<{appearance: AppearanceMode}>) {
  const systemScheme = useColorScheme();
  const isDark = (FORCED_COLOR_SCHEMES[appearance] ?? systemScheme) === 'dark';
  return (
    <ThemeProvider theme={isDark ? APP_THEMES.dark : APP_THEMES.light}>
      {children}
    </ThemeProvider>
  );
}
