import {formatCentavos, parseCentavos} from '../../domain/money';
import {TextField, type TextFieldProps} from './TextField';

interface MoneyFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** On blur, valid text is rewritten as "₱1,500.00"; other text is kept. */
export function MoneyField({value, onChangeText, ...props}: MoneyFieldProps) {
  function reformatText() {
    const result = parseCentavos(value);
    if (result.isValid) {
      onChangeText(formatCentavos(result.value));
    }
  }

  return (
    <TextField
      inputMode="decimal"
      placeholder="₱"
      selectTextOnFocus
      value={value}
      onChangeText={onChangeText}
      onBlur={reformatText}
      {...props}
    />
  );
}
