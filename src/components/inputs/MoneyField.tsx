import type {StyleProp, ViewStyle} from 'react-native';

import {formatCentavos, parseCentavos} from '../../domain/money';
import {MAX_FIXED_FONT_SCALE} from '../../theme/typography';
import {ScrollAnchor} from '../layout/ScrollAnchor';
import type {FormErrorState} from './useFormErrors';
import {TextField, type TextFieldProps} from './TextField';

interface MoneyFieldProps extends Omit<TextFieldProps, 'error'> {
  /** The key of this input in `errorState.errors`. */
  name: string;
  errorState: FormErrorState;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** On blur, valid text is rewritten as "₱1,500.00"; other text is kept. */
export function MoneyField({
  name,
  errorState,
  value,
  onChangeText,
  style,
  ...fieldProps
}: MoneyFieldProps) {
  function reformatText() {
    const result = parseCentavos(value);
    if (result.isValid) {
      onChangeText(formatCentavos(result.value));
    }
  }

  return (
    <ScrollAnchor name={name} request={errorState.scrollRequest} style={style}>
      <TextField
        inputMode="decimal"
        placeholder="₱"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        value={value}
        error={errorState.errors[name]}
        onChangeText={onChangeText}
        onBlur={reformatText}
        {...fieldProps}
      />
    </ScrollAnchor>
  );
}
