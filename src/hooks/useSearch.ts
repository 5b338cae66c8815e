import {
  listTransactionPage,
  searchTransactions,
} from '../database/searchRepository';
import type {TransactionFilter} from '../domain/search';
import {usePagedQuery} from './databaseHooks';

/** Results are cached by filter, so a slow result never replaces a newer one. */
export function useSearchResults(filter: TransactionFilter) {
  const query = usePagedQuery(['search', filter], async (session, cursor) => {
    const page =
      cursor === null
        ? await searchTransactions(session, filter)
        : {
            ...(await listTransactionPage(session, filter, cursor)),
            totals: null,
          };
    return {...page, queryText: filter.query};
  });
  const firstPage = query.data?.pages[0];
  return {
    query,
    totals: query.isSuccess ? firstPage?.totals : null,
    /** The text that found the visible rows, which stay while new ones load. */
    resultQueryText: firstPage?.queryText ?? '',
  };
}
