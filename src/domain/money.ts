import {acceptValue, type ParseResult, rejectValue} from './parseResult';
import {groupDigits} from './text';

export const CENTAVOS_PER_PESO = 100;
export const MAX_AMOUNT_CENTAVOS = 10_000_000 * CENTAVOS_PER_PESO;

const CURRENCY_PREFIX = /^(₱|php|p)\s*/i;
// A comma is valid only as a thousands separator, so "12,50" does not match.
const DECIMAL_NUMBER = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/**
 * Parses a decimal with at most two fraction digits into hundredths, without
 * floating point: pesos into centavos, or a percent into basis points.
 */
export function parseHundredths(text: string): number | null {
  const [, integerPart = '', fractionPart = ''] =
    DECIMAL_NUMBER.exec(text) ?? [];
  if (integerPart === '' && fractionPart === '') {
    return null;
  }
  return Number(integerPart.replace(/,/g, '') + fractionPart.padEnd(2, '0'));
}

/** Parses pesos as typed into centavos from 0 to `maxCentavos`. */
export function parseCentavos(
  text: string,
  maxCentavos = MAX_AMOUNT_CENTAVOS,
): ParseResult<number> {
  const numberText = text.trim().replace(CURRENCY_PREFIX, '');
  if (numberText === '') {
    return rejectValue('Enter an amount');
  }
  const centavos = parseHundredths(numberText);
  if (centavos === null) {
    return rejectValue(
      'Enter an amount like 1,234.50, with a period and up to 2 decimals',
    );
  }
  return centavos > maxCentavos
    ? rejectValue(`Enter ${formatCentavos(maxCentavos)} or less`)
    : acceptValue(centavos);
}

/** Like `parseCentavos`, but rejects zero. */
export function parseAmount(text: string): ParseResult<number> {
  const result = parseCentavos(text);
  return result.isValid && result.value === 0
    ? rejectValue('Amount must be greater than 0')
    : result;
}

/** `123450` is "1234.50": no currency symbol and no separators. */
export function formatDecimal(hundredths: number): string {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  const sign = hundredths < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `123400` is "₱1,234.00". */
export function formatCentavos(centavos: number): string {
  const decimal = formatDecimal(Math.abs(centavos));
  const sign = centavos < 0 ? '−' : '';
  return `${sign}₱${groupDigits(decimal.slice(0, -3))}${decimal.slice(-3)}`;
}

/** `1500` is "+₱15.00" and `-1500` is "−₱15.00". Zero has no sign. */
export function formatSignedCentavos(centavos: number): string {
  return `${centavos > 0 ? '+' : ''}${formatCentavos(centavos)}`;
}

/** "₱1,234.00" becomes "₱1,234"; "₱7.50" is unchanged. */
export function removeZeroFraction(formattedAmount: string): string {
  return formattedAmount.replace(/\.00$/, '');
}

const ABBREVIATIONS = [
  {suffix: 'M', centavos: 1_000_000 * CENTAVOS_PER_PESO},
  {suffix: 'k', centavos: 1_000 * CENTAVOS_PER_PESO},
];

/**
 * For chart axes and calendar cells: "7.5", "485", "1.2k", "3M". Truncates to
 * one decimal below 100 units and to none above, so it never overstates.
 */
export function formatAbbreviatedPesos(centavos: number): string {
  const unit = ABBREVIATIONS.find(entry => centavos >= entry.centavos) ?? {
    suffix: '',
    centavos: CENTAVOS_PER_PESO,
  };
  const tenths = Math.floor((centavos * 10) / unit.centavos);
  return `${tenths < 1_000 ? tenths / 10 : Math.floor(tenths / 10)}${unit.suffix}`;
}
