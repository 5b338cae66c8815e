import {makeStyles} from '@rneui/themed';
import type {Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {AppText} from '../../../components/AppText';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

interface KeypadInputProps {
  ref?: Ref<TextInput>;
  label: string;
  text: string;
  displayText: string;
  fontSize: number;
  /** Whether the keypad types into this input. */
  isActive: boolean;
  isSelected?: boolean;
  onActivate: () => void;
  onChangeText: (text: string) => void;
}

/**
 * Shows `displayText` under a transparent `TextInput` that never opens the
 * system keyboard. That input serves paste, hardware keyboards and screen readers.
 */
export function KeypadInput({
  ref,
  label,
  text,
  displayText,
  fontSize,
  isActive,
  isSelected,
  onActivate,
  onChangeText,
}: KeypadInputProps) {
  const styles = useStyles();

  function activateInput() {
    onActivate();
    KeyboardController.dismiss({keepFocus: true});
  }

  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="display"
        color={text === '' ? 'secondaryText' : 'text'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.display,
          {fontSize, lineHeight: fontSize * 1.2},
          isSelected && styles.selected,
        ]}>
        {displayText}
      </AppText>
      <View
        style={[
          styles.caret,
          {height: fontSize},
          isActive && !isSelected && styles.visibleCaret,
        ]}
      />
      <TextInput
        ref={ref}
        aria-label={label}
        // Not selectTextOnFocus, which can select the first typed character.
        value={isSelected ? '' : text}
        placeholder={isSelected ? text : undefined}
        onChangeText={onChangeText}
        onFocus={activateInput}
        showSoftInputOnFocus={false}
        caretHidden
        autoComplete="off"
        autoCorrect={false}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  display: {flexShrink: 1, letterSpacing: -0.5},
  selected: {backgroundColor: colors.chartBar},
  caret: {width: 2, marginLeft: 2},
  visibleCaret: {backgroundColor: colors.accent},
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {
    width: '100%',
    padding: 0,
    fontSize: 1,
    color: colors.card,
    opacity: 0.02,
  },
}));
