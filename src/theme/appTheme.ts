import {createTheme, type CreateThemeOptions, useTheme} from '@rneui/themed';

import {DARK_COLORS, LIGHT_COLORS, type Palette} from './colors';

declare module '@rneui/themed' {
  interface Colors extends Omit<Palette, RneuiColorName> {}
}

/** The palette keys that RNEUI's `Colors` already declares. */
type RneuiColorName =
  | 'primary'
  | 'background'
  | 'divider'
  | 'disabled'
  | 'success'
  | 'error'
  | 'warning';

const components: CreateThemeOptions['components'] = {
  Divider: (_props, theme) => ({width: 1, color: theme.colors.divider}),
};

export const APP_THEMES = {
  light: createTheme({mode: 'light', lightColors: LIGHT_COLORS, components}),
  dark: createTheme({mode: 'dark', darkColors: DARK_COLORS, components}),
};

export function usePalette(): Palette {
  return useTheme().theme.colors;
}
