import {FIELD_SHORT_LABELS, type OptionalField} from './fieldSetting';
import {
  SEARCHABLE_FIELDS,
  type SearchableField,
  type SearchCriteria,
} from './search';
import {collapseWhitespace, foldCase} from './text';
import type {Transaction} from './transaction';
import {formatOptionalFields, getReferenceSuffix} from './transactionText';

const MAX_PREFIX_LENGTH = 20;

const FIELDS_BY_PROPERTY: Record<SearchableField, OptionalField> = {
  referenceNo: 'REFERENCE',
  senderNo: 'SENDER',
  recipientNo: 'RECIPIENT',
  customerName: 'CUSTOMER_NAME',
  notes: 'NOTES',
};

export interface Highlight {
  prefix: string;
  match: string;
  suffix: string;
}

/** Why a list row is in the search results. */
export interface RowMatch {
  isAmountMatch: boolean;
  referenceSuffix: Highlight | null;
  /** The first matching field, unless the reference suffix shows the match. */
  field: (Highlight & {label: string}) | null;
}

/** Matches any term, with the pattern `separator` between its characters. */
function buildTermPattern(terms: readonly string[], separator = ''): RegExp {
  const patterns = terms.map(term =>
    Array.from(term, character =>
      character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'),
    ).join(separator),
  );
  return new RegExp(patterns.join('|'), 'i');
}

/** Falls back to ignoring spaces, because display text groups identifiers. */
function findHighlight(
  text: string,
  terms: readonly string[],
): Highlight | null {
  const result =
    buildTermPattern(terms).exec(text) ??
    buildTermPattern(terms, ' ?').exec(text);
  if (!result) {
    return null;
  }
  const prefix = Array.from(text.slice(0, result.index));
  const ellipsis = prefix.length > MAX_PREFIX_LENGTH ? '…' : '';
  return {
    prefix: ellipsis + prefix.slice(-MAX_PREFIX_LENGTH).join(''),
    match: result[0],
    suffix: text.slice(result.index + result[0].length),
  };
}

function findFieldMatch(
  transaction: Transaction,
  terms: readonly string[],
): RowMatch['field'] {
  const property = SEARCHABLE_FIELDS.find(name => {
    const text = foldCase(collapseWhitespace(transaction[name] ?? ''));
    return terms.some(term => text.includes(term));
  });
  if (!property) {
    return null;
  }
  const field = FIELDS_BY_PROPERTY[property];
  const displayText = formatOptionalFields(transaction)[field] ?? '';
  const highlight = findHighlight(collapseWhitespace(displayText), terms);
  return highlight && {label: FIELD_SHORT_LABELS[field], ...highlight};
}

export function findRowMatch(
  transaction: Transaction,
  {terms, amountCentavos}: SearchCriteria,
): RowMatch {
  const referenceSuffix = findHighlight(
    getReferenceSuffix(transaction) ?? '',
    terms,
  );
  return {
    isAmountMatch: transaction.amountCentavos === amountCentavos,
    referenceSuffix,
    field: referenceSuffix ? null : findFieldMatch(transaction, terms),
  };
}
