import {acceptValue, type ParseResult, rejectValue} from './parseResult';

export const MAX_REFERENCE_LENGTH = 40;

// Whitespace, hyphens and dashes, and the zero-width and directional marks
// that contact and messaging apps add to copied numbers.
const SEPARATORS = /[\s\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g;
// The label that precedes a reference on a receipt, such as "Ref No." or "#".
const REFERENCE_LABEL = /^\s*(ref(erence)?[.\s]+(no|number|id)\b[.:\s]*)?#?/i;

export function normalizeReference(text: string): string {
  return text.replace(REFERENCE_LABEL, '').replace(SEPARATORS, '');
}

export function parseReference(text: string): ParseResult<string> {
  const referenceNo = normalizeReference(text);
  if (!/^[A-Za-z0-9]+$/.test(referenceNo)) {
    return rejectValue('Use letters and numbers only');
  }
  return referenceNo.length > MAX_REFERENCE_LENGTH
    ? rejectValue(`Use ${MAX_REFERENCE_LENGTH} characters or fewer`)
    : acceptValue(referenceNo);
}

/** Groups 13 digits as GCash receipts do, and 12 characters as Maya's do. */
export function formatReference(referenceNo: string): string {
  return referenceNo
    .replace(/^(\d{4})(\d{3})(\d{6})$/, '$1 $2 $3')
    .replace(/^(\w{4})(\w{4})(\w{4})$/, '$1 $2 $3');
}

export function removePhoneSeparators(text: string): string {
  return text.replace(SEPARATORS, '').replace(/[()]/g, '');
}

/** Also accepts a fragment: "+63 917" becomes "0917". Does not validate. */
export function normalizePhoneNumber(text: string): string {
  return removePhoneSeparators(text).replace(/^\+63/, '0');
}

export function parsePhoneNumber(text: string): ParseResult<string> {
  const phoneNumber = normalizePhoneNumber(text);
  return /^09\d{9}$/.test(phoneNumber)
    ? acceptValue(phoneNumber)
    : rejectValue('Enter a valid mobile number');
}

/** "09171234567" becomes "0917 123 4567". */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^(\d{4})(\d{3})(\d{4})$/, '$1 $2 $3');
}
