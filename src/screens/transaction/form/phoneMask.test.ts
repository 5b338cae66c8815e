import {maskPhoneText} from './phoneMask';

describe('maskPhoneText', () => {
  it.each([
    ['groups a local number', '09171234567', '0917 123 4567'],
    ['groups an international number', '+639171234567', '+63 917 123 4567'],
    ['keeps a pasted country code', '+63 917 123 4567', '+63 917 123 4567'],
    ['replaces other separators', '(0917) 123-4567', '0917 123 4567'],
    [
      'removes the formatting marks of a copied contact',
      '\u202a+63\u00a0917\u2011123\u20114567\u202c',
      '+63 917 123 4567',
    ],
    ['keeps an excess digit', '091712345678', '0917 123 45678'],
    ['keeps an invalid character', '0917x234567', '0917 x23 4567'],
    ['adds no separator after a complete group', '0917', '0917'],
    ['adds a separator before the next group', '09171', '0917 1'],
    ['accepts empty text', '', ''],
  ])('%s', (_title, text, expected) => {
    expect(maskPhoneText(text)).toBe(expected);
  });
});
