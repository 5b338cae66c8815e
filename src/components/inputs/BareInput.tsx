import {useTheme} from '@rneui/themed';
import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {FONTS, MAX_FONT_SCALE} from '../../theme/typography';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` with the theme's font and colors, and no decoration. */
export function BareInput({style, ...inputProps}: BareInputProps) {
  const {theme} = useTheme();
  return (
    <TextInput
      placeholderTextColor={theme.colors.secondaryText}
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.mode}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoComplete="off"
      style={[styles.input, {color: theme.colors.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
});
