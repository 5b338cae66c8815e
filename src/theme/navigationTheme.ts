import type {Theme} from '@react-navigation/native';

import type {Palette} from './colors';
import {FONTS} from './typography';

export function createNavigationTheme(palette: Palette, dark: boolean): Theme {
  return {
    dark,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.divider,
      notification: palette.error,
    },
    fonts: {
      regular: {fontFamily: FONTS.regular, fontWeight: 'normal'},
      medium: {fontFamily: FONTS.medium, fontWeight: 'normal'},
      bold: {fontFamily: FONTS.semiBold, fontWeight: 'normal'},
      heavy: {fontFamily: FONTS.bold, fontWeight: 'normal'},
    },
  };
}
