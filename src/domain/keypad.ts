import {
  formatCentavos,
  formatDecimal,
  parseCentavos,
  removeZeroFraction,
} from './money';
import {groupDigits} from './text';

export const BACKSPACE_KEY = 'Backspace';

// Eight integer digits reach the ₱10,000,000 limit.
const KEYPAD_TEXT = /^(\d{0,8})(\.\d{0,2})?$/;

/** The text that the keypad produces for `centavos`: "1500" or "7.50". */
export function formatKeypadText(centavos: number): string {
  return removeZeroFraction(formatDecimal(centavos));
}

/** Converts pasted text such as "₱1,500.00". Invalid text is unchanged. */
function normalizeKeypadText(text: string): string {
  const result = parseCentavos(text);
  return !KEYPAD_TEXT.test(text) && result.isValid
    ? formatKeypadText(result.value)
    : text;
}

/** `key` is a digit, "." or `BACKSPACE_KEY`. An invalid key changes nothing. */
export function applyKeypadKey(text: string, key: string): string {
  const currentText = normalizeKeypadText(text);
  if (key === BACKSPACE_KEY) {
    return currentText.slice(0, -1);
  }
  const nextText = (currentText + key)
    .replace(/^0(?=\d)/, '')
    .replace(/^\./, '0.');
  return KEYPAD_TEXT.test(nextText) ? nextText : currentText;
}

/** "1500." is displayed as "₱1,500.". Invalid text is displayed as typed. */
export function formatKeypadDisplay(text: string): string {
  const match = KEYPAD_TEXT.exec(text);
  if (match) {
    return `₱${groupDigits(match[1] || '0')}${match[2] ?? ''}`;
  }
  const result = parseCentavos(text);
  return result.isValid ? formatCentavos(result.value) : text;
}
