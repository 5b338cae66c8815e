import {StyleSheet} from 'react-native';

// One family per weight: with fontWeight 700, Android uses the system font.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TEXT_STYLES = StyleSheet.create({
  display: {
    fontFamily: FONTS.bold,
    fontSize: 38,
    lineHeight: 46,
    letterSpacing: -1,
  },
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24},
  strong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  medium: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  control: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  small: {fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16},
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** The limit of the system font scale for running text. */
export const MAX_FONT_SCALE = 2;

/** From this system font scale, a name and an amount do not fit on one line. */
export const LARGE_FONT_SCALE = 1.5;

/** The limit for text that is already large or has a fixed-size container. */
export const MAX_FIXED_FONT_SCALE = 1.2;
