import {acceptValue, type ParseResult, rejectValue} from './parseResult';

// Every control character except tab, line feed and carriage return.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/g;

/** The SQLite driver truncates text at a NUL, so stored text contains none. */
export function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '');
}

/** SQLite folds ASCII only; this also folds characters such as `Ñ`. */
export function foldCase(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

/** Counts code points, as SQLite's `length` does. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function parseText(
  text: string,
  maxLength: number,
): ParseResult<string> {
  const trimmedText = removeControlCharacters(text).normalize('NFC').trim();
  return countCharacters(trimmedText) > maxLength
    ? rejectValue(`Use ${maxLength} characters or fewer`)
    : acceptValue(trimmedText);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Inserts thousands separators into a non-negative integer. */
export function groupDigits(integer: number | string): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(1200, 'transaction')` is "1,200 transactions". */
export function formatCount(
  count: number,
  singularNoun: string,
  pluralNoun = `${singularNoun}s`,
): string {
  return `${groupDigits(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
