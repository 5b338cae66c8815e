import {
  applyKeypadKey,
  BACKSPACE_KEY,
  formatKeypadDisplay,
  formatKeypadText,
} from './keypad';

describe('applyKeypadKey', () => {
  it.each([
    ['appends a digit', '50', '0', '500'],
    ['replaces a leading zero', '0', '5', '5'],
    ['ignores a second leading zero', '0', '0', '0'],
    ['prefixes a leading decimal point with zero', '', '.', '0.'],
    ['ignores a second decimal point', '1.5', '.', '1.5'],
    ['ignores a third decimal', '1.23', '4', '1.23'],
    ['accepts an eighth integer digit', '1000000', '0', '10000000'],
    ['ignores a ninth integer digit', '10000000', '0', '10000000'],
    ['deletes the last character', '1.5', BACKSPACE_KEY, '1.'],
    ['deletes nothing from empty text', '', BACKSPACE_KEY, ''],
    ['continues from a pasted amount', '₱1,500.00', '0', '15000'],
    ['deletes from invalid pasted text', '12,50', BACKSPACE_KEY, '12,5'],
  ])('%s', (_title, text, key, expected) => {
    expect(applyKeypadKey(text, key)).toBe(expected);
  });
});

it.each([
  [150_000, '1500'],
  [750, '7.50'],
  [0, '0'],
])('formatKeypadText formats %i as "%s"', (centavos, expected) => {
  expect(formatKeypadText(centavos)).toBe(expected);
});

it.each([
  ['', '₱0'],
  ['1500.', '₱1,500.'],
  ['1500.5', '₱1,500.5'],
  ['PHP 1500', '₱1,500.00'],
  ['12,50', '12,50'],
])('formatKeypadDisplay formats "%s" as "%s"', (text, expected) => {
  expect(formatKeypadDisplay(text)).toBe(expected);
});
