import {normalizePhoneNumber, normalizeReference} from './identifiers';
import {parseAmount} from './money';
import {getParsedValue} from './parseResult';
import {ALL_TIME, type TimeRange} from './period';
import {collapseWhitespace, foldCase, removeControlCharacters} from './text';
import type {Transaction, TxType} from './transaction';

export interface TransactionFilter {
  /** As typed. Blank matches every transaction. */
  query: string;
  range: TimeRange;
  /** Empty matches every wallet. */
  walletIds: readonly string[];
  /** Empty matches every type. */
  txTypes: readonly TxType[];
  includeVoided: boolean;
}

export const ALL_TRANSACTIONS: TransactionFilter = {
  query: '',
  range: ALL_TIME,
  walletIds: [],
  txTypes: [],
  includeVoided: true,
};

export const SEARCHABLE_FIELDS = [
  'referenceNo',
  'senderNo',
  'recipientNo',
  'customerName',
  'notes',
] as const;
export type SearchableField = (typeof SEARCHABLE_FIELDS)[number];

/**
 * One line for each non-null searchable field. No search term contains a line
 * feed, so a match never spans two fields.
 */
export function buildSearchText(
  transaction: Pick<Transaction, SearchableField>,
): string {
  const lines = SEARCHABLE_FIELDS.map(field => transaction[field])
    .filter(value => value !== null)
    .map(collapseWhitespace);
  return foldCase(lines.join('\n'));
}

/** A transaction matches if it contains any term or has the exact amount. */
export interface SearchCriteria {
  /** Case-folded, distinct and non-empty. */
  terms: string[];
  amountCentavos: number | null;
}

/** Returns null for a blank query. */
export function parseSearchQuery(query: string): SearchCriteria | null {
  const text = foldCase(collapseWhitespace(removeControlCharacters(query)));
  if (text === '') {
    return null;
  }
  // Without "+", only a complete number is read as having the country code:
  // "639" alone would otherwise match every phone number.
  const phoneNumber = normalizePhoneNumber(text).replace(/^63(?=9\d{9}$)/, '0');
  const identifiers = [normalizeReference(text), phoneNumber].filter(term =>
    /^[a-z0-9]+$/.test(term),
  );
  // "0917" is part of a number or a reference, not the amount ₱917.
  const hasLeadingZero = /^0\d/.test(text);
  return {
    terms: [...new Set([text, ...identifiers])],
    amountCentavos: hasLeadingZero ? null : getParsedValue(parseAmount(text)),
  };
}
