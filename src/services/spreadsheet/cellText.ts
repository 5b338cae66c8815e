// CSV has no cell types: a spreadsheet infers one from the text, quoted or not.

// Includes the full-width forms, which Excel evaluates in East Asian locales.
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;
const BOOLEAN_OR_ERROR = /^(true|false|#n\/a|#[a-z/0]+[!?])$/i;
// The words that can be part of a date, a time, a currency or an exponent.
const NUMERIC_WORD =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t(ember)?)?|oct(ober)?|nov(ember)?|dec(ember)?|php|[ap]m?|e|t)$/i;
const NUMERIC_CHARACTERS = /^[\da-z\s.,:/()%+\-$₱€£¥]+$/i;

/** True for "0917", "7-11", "Jan 5", "3:30 PM" and "1E5". */
function isNumericText(text: string): boolean {
  const words = text.match(/[a-z]+/gi) ?? [];
  return (
    /\d/.test(text) &&
    NUMERIC_CHARACTERS.test(text) &&
    words.every(word => NUMERIC_WORD.test(word))
  );
}

/**
 * Prefixes an apostrophe to text that Excel or Google Sheets would evaluate or
 * convert. Sheets hides a leading apostrophe, so the text's own is doubled.
 */
export function formatTextCell(text: string): string {
  const isAmbiguous =
    FORMULA_PREFIX.test(text) ||
    BOOLEAN_OR_ERROR.test(text) ||
    text.startsWith("'") ||
    isNumericText(text);
  return isAmbiguous ? `'${text}` : text;
}

// These two run for every exported row, where dayjs's `format` is too slow.

/** The local date as "2027-01-09", which no locale reads as 1 September. */
export function formatDateCell(instantMs: number): string {
  const date = new Date(instantMs);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(padNumber)
    .join('-');
}

/** The local time as "16:12:05". */
export function formatTimeCell(instantMs: number): string {
  const date = new Date(instantMs);
  return [date.getHours(), date.getMinutes(), date.getSeconds()]
    .map(padNumber)
    .join(':');
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
