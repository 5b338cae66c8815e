import {ThemeProvider} from '@rneui/themed';
import type {PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import type {AppearanceMode} from '../domain/settings';
import {APP_THEMES} from '../theme/appTheme';

export function AppearanceProvider({
  appearance,
  children,
}: PropsWithChildren<{appearance: AppearanceMode}>) {
  const systemScheme = useColorScheme();
  const isDark =
    appearance === 'SYSTEM' ? systemScheme === 'dark' : appearance === 'DARK';
  return (
    <ThemeProvider theme={isDark ? APP_THEMES.dark : APP_THEMES.light}>
      {children}
    </ThemeProvider>
  );
}
