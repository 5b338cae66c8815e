import {StyleSheet, Text, type TextProps} from 'react-native';

import {usePalette} from '../theme/appTheme';
import type {ColorName} from '../theme/colors';
import {
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for money in columns. */
  tabular?: boolean;
  /** Applies `MAX_FIXED_FONT_SCALE`. */
  fixedSize?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  fixedSize,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={fixedSize ? MAX_FIXED_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        {color: palette[color], textAlign: align},
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
