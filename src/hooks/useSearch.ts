import {
  listTransactionPage,
  searchTransactions,
} from '../database/searchRepository';
import type {TransactionFilter} from '../domain/search';
import {usePagedQuery} from './databaseHooks';

/** Results are cached by filter, so a slow result never replaces a newer one. */
export function useSearchResults(filter: TransactionFilter) {
  const query = usePagedQuery(['search', filter], async (session, cursor) =>
    cursor === null
      ? searchTransactions(session, filter)
      : {...(await listTransactionPage(session, filter, cursor)), totals: null},
  );
  return {query, totals: query.isSuccess ? query.data.pages[0]?.totals : null};
}
