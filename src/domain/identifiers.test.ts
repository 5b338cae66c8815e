import {
  formatPhoneNumber,
  formatReference,
  normalizePhoneNumber,
  parsePhoneNumber,
  parseReference,
} from './identifiers';

describe('parseReference', () => {
  it.each([
    ['0000 111 222345', '0000111222345'],
    ['A1B2 C3D4 E5F6', 'A1B2C3D4E5F6'],
    ['ab-12–3', 'ab123'],
    ['\u202a0012\u200b34\u202c\n', '001234'],
    ['Ref No. 0000 111 222345', '0000111222345'],
    ['Reference ID: A1B2', 'A1B2'],
    ['#2345', '2345'],
    ['REFNO123', 'REFNO123'],
    ['7'.repeat(40), '7'.repeat(40)],
  ])('parses %j as "%s"', (text, value) => {
    expect(parseReference(text)).toEqual({isValid: true, value});
  });

  it.each([
    ['AB_12', 'Use letters and numbers only'],
    ['Ñ123', 'Use letters and numbers only'],
    ['--', 'Use letters and numbers only'],
    ['7'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects "%s" with "%s"', (text, message) => {
    expect(parseReference(text)).toEqual({isValid: false, message});
  });
});

it.each([
  ['0000111222345', '0000 111 222345'],
  ['A1B2C3D4E5F6', 'A1B2 C3D4 E5F6'],
  ['AB123', 'AB123'],
])('formatReference formats "%s" as "%s"', (referenceNo, expected) => {
  expect(formatReference(referenceNo)).toBe(expected);
});

describe('parsePhoneNumber', () => {
  it.each([
    '09171234567',
    '+639171234567',
    '+63 917 123 4567',
    '(0917) 123-4567',
    '(+63) 917 123 4567',
    '\u202a+63\u00a0917\u2011123\u20114567\u202c',
  ])('normalizes %j', text => {
    expect(parsePhoneNumber(text)).toEqual({
      isValid: true,
      value: '09171234567',
    });
  });

  it.each([
    '12345',
    '0917123456',
    '091712345678',
    '9171234567',
    '639171234567',
    '08171234567',
    '+6309171234567',
    '0917123456a',
  ])('rejects "%s"', text => {
    expect(parsePhoneNumber(text)).toEqual({
      isValid: false,
      message: 'Enter a valid mobile number',
    });
  });
});

it('normalizePhoneNumber converts the country code of a fragment', () => {
  expect(normalizePhoneNumber('+63 917')).toBe('0917');
});

it('formatPhoneNumber groups the digits as 4, 3 and 4', () => {
  expect(formatPhoneNumber('09171234567')).toBe('0917 123 4567');
});
