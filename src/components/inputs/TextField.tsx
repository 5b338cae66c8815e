import {makeStyles} from '@rneui/themed';
import {useState} from 'react';
import {View} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {FONTS} from '../../theme/typography';
import {AppText} from '../AppText';
import {InlineError} from '../feedback/InlineError';
import {BareInput, type BareInputProps} from './BareInput';

// With selectTextOnFocus, Android also selects at the next layout, which can
// follow the first keystroke, so the second keystroke would replace it.
export interface TextFieldProps extends Omit<
  BareInputProps,
  'style' | 'onFocus' | 'onBlur' | 'selectTextOnFocus'
> {
  /** The accessible name. */
  label: string;
  /** The visible label. Defaults to `label`; null shows none. */
  caption?: string | null;
  error?: string;
  onBlur?: () => void;
}

/** A filled input with its label above and its error below. */
export function TextField({
  label,
  caption = label,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {caption !== null && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
      <BareInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.value !== '' && styles.filled,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      <InlineError message={error} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {gap: SPACING.xs},
  input: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.chip,
    backgroundColor: colors.chip,
  },
  filled: {fontFamily: FONTS.semiBold},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.error},
}));
