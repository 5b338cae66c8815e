import fc from 'fast-check';

import {
  formatAbbreviatedPesos,
  formatCentavos,
  formatDecimal,
  formatSignedCentavos,
  parseAmount,
  parseCentavos,
  removeZeroFraction,
} from './money';

describe('parseAmount', () => {
  it.each([
    ['0.01', 1],
    ['.5', 50],
    ['5.', 500],
    ['19.99', 1_999],
    ['1024.10', 102_410],
    ['1,500', 150_000],
    ['₱1,500.00', 150_000],
    ['PHP 1500', 150_000],
    [' p1500 ', 150_000],
    ['10,000,000.00', 1_000_000_000],
  ])('parses "%s" as %i centavos', (text, value) => {
    expect(parseAmount(text)).toEqual({isValid: true, value});
  });

  it.each(['12,50', '1.234', '0,500', '1,5000', '1 500', '-5', '1e3', '.'])(
    'rejects the malformed text "%s"',
    text => {
      expect(parseAmount(text)).toEqual({
        isValid: false,
        message:
          'Enter an amount like 1,234.50, with a period and up to 2 decimals',
      });
    },
  );

  it.each([
    ['', 'Enter an amount'],
    ['₱', 'Enter an amount'],
    ['0.00', 'Amount must be greater than 0'],
    ['10000000.01', 'Enter ₱10,000,000.00 or less'],
    ['99999999999999999999999', 'Enter ₱10,000,000.00 or less'],
  ])('rejects "%s" with "%s"', (text, message) => {
    expect(parseAmount(text)).toEqual({isValid: false, message});
  });

  it('is the inverse of formatCentavos for every amount', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 1_000_000_000}), value => {
        expect(parseAmount(formatCentavos(value))).toMatchObject({value});
      }),
      {seed: 1, numRuns: 1_000},
    );
  });
});

describe('parseCentavos', () => {
  it('accepts zero', () => {
    expect(parseCentavos('0')).toEqual({isValid: true, value: 0});
  });

  it('rejects a value above maxCentavos', () => {
    expect(parseCentavos('100.01', 10_000)).toEqual({
      isValid: false,
      message: 'Enter ₱100.00 or less',
    });
  });
});

it.each([
  [0, '₱0.00'],
  [5, '₱0.05'],
  [123_400, '₱1,234.00'],
  [1_000_000_000, '₱10,000,000.00'],
  [-98_550, '−₱985.50'],
])('formatCentavos formats %i as "%s"', (centavos, expected) => {
  expect(formatCentavos(centavos)).toBe(expected);
});

it.each([
  [123_450, '1234.50'],
  [-5, '-0.05'],
])('formatDecimal formats %i as "%s"', (hundredths, expected) => {
  expect(formatDecimal(hundredths)).toBe(expected);
});

it.each([
  [1_500, '+₱15.00'],
  [0, '₱0.00'],
  [-1_500, '−₱15.00'],
])('formatSignedCentavos formats %i as "%s"', (centavos, expected) => {
  expect(formatSignedCentavos(centavos)).toBe(expected);
});

it.each([
  ['₱1,000.00', '₱1,000'],
  ['₱7.50', '₱7.50'],
])('removeZeroFraction converts "%s" to "%s"', (text, expected) => {
  expect(removeZeroFraction(text)).toBe(expected);
});

it.each([
  [750, '7.5'],
  [48_599, '485'],
  [99_999, '999'],
  [129_900, '1.2k'],
  [99_999_999, '999k'],
  [300_000_000, '3M'],
])('formatAbbreviatedPesos truncates %i to "%s"', (centavos, expected) => {
  expect(formatAbbreviatedPesos(centavos)).toBe(expected);
});
