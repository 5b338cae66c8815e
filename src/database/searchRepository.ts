import type {SqlValue} from '../adapters/DeviceAdapters';
import {parseSearchQuery, type TransactionFilter} from '../domain/search';
import {sumTotals, type Totals} from '../domain/totals';
import type {Transaction} from '../domain/transaction';
import type {SqlSession} from './connection';
import {buildPage, type Page, PAGE_SIZE, type PageCursor} from './paging';
import {buildPlaceholders} from './statements';
import {TRANSACTION_COLUMNS} from './transactionRepository';

/** A null `cursor` returns the first page. */
export async function listTransactionPage(
  session: SqlSession,
  filter: TransactionFilter,
  cursor: PageCursor | null,
  pageSize = PAGE_SIZE,
): Promise<Page<Transaction>> {
  const {condition, params} = buildCondition(filter, cursor);
  const rows = await session.selectRows<Transaction & PageCursor>(
    `SELECT rowId, ${TRANSACTION_COLUMNS}
     FROM transactions INDEXED BY transactions_search
     WHERE ${condition}
     ORDER BY occurredAt DESC, rowId DESC
     LIMIT ?`,
    [...params, pageSize],
  );
  return buildPage(rows, pageSize);
}

export interface SearchResult extends Page<Transaction> {
  /** Of all matches, not only those of this page. */
  totals: Totals;
}

/**
 * Returns the first page and the totals. The aggregate starts where the page
 * ended, so each index entry is scanned once.
 */
export async function searchTransactions(
  session: SqlSession,
  filter: TransactionFilter,
): Promise<SearchResult> {
  const page = await listTransactionPage(session, filter, null);
  const parts = page.records.map(getTransactionTotals);
  if (page.nextCursor) {
    const {condition, params} = buildCondition(filter, page.nextCursor);
    // Without voided rows the clause is redundant, and it slows the scan.
    const activeOnly = filter.includeVoided
      ? "FILTER (WHERE status = 'ACTIVE')"
      : '';
    const remainingTotals = await session.getRow<Totals>(
      `SELECT count(*) AS transactionCount,
         coalesce(sum(amountCentavos) ${activeOnly}, 0) AS amountCentavos,
         coalesce(sum(feeCentavos) ${activeOnly}, 0) AS feeCentavos
       FROM transactions INDEXED BY transactions_search
       WHERE ${condition}`,
      params,
    );
    parts.push(remainingTotals);
  }
  return {...page, totals: sumTotals(parts)};
}

function getTransactionTotals(transaction: Transaction): Totals {
  const isActive = transaction.status === 'ACTIVE';
  return {
    transactionCount: 1,
    amountCentavos: isActive ? transaction.amountCentavos : 0,
    feeCentavos: isActive ? transaction.feeCentavos : 0,
  };
}

function buildCondition(filter: TransactionFilter, cursor: PageCursor | null) {
  // Every rowId is positive, so rowId 0 excludes the rows at endMs.
  const upperBound = cursor ?? {occurredAt: filter.range.endMs, rowId: 0};
  const conditions = ['occurredAt >= ?', '(occurredAt, rowId) < (?, ?)'];
  const params: SqlValue[] = [
    filter.range.startMs,
    upperBound.occurredAt,
    upperBound.rowId,
  ];

  const criteria = parseSearchQuery(filter.query);
  if (criteria) {
    const alternatives = criteria.terms.map(() => 'instr(searchText, ?)');
    params.push(...criteria.terms);
    if (criteria.amountCentavos !== null) {
      alternatives.push('amountCentavos = ?');
      params.push(criteria.amountCentavos);
    }
    conditions.push(`(${alternatives.join(' OR ')})`);
  }
  if (!filter.includeVoided) {
    conditions.push("status = 'ACTIVE'");
  }
  if (filter.txTypes.length > 0) {
    conditions.push(`txType IN (${buildPlaceholders(filter.txTypes)})`);
    params.push(...filter.txTypes);
  }
  if (filter.walletIds.length > 0) {
    conditions.push(`walletId IN (${buildPlaceholders(filter.walletIds)})`);
    params.push(...filter.walletIds);
  }
  return {condition: conditions.join(' AND '), params};
}
