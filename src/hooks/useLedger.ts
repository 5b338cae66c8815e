import {type InfiniteData, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useToday} from '../context/TodayProvider';
import {getLedgerPage} from '../database/ledgerRepository';
import {getRangeTotals} from '../database/totalsRepository';
import {RECORDS_KEY, usePagedQuery, useRecordsQuery} from './databaseHooks';

const LEDGER_KEY = 'ledger';

export function useLedgerPages() {
  return usePagedQuery([LEDGER_KEY], getLedgerPage);
}

/** A refetch reads every loaded page; the returned function keeps only one. */
export function useDropLaterLedgerPages(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    const queryKey = [RECORDS_KEY, LEDGER_KEY];
    const data = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
    if (data && data.pages.length > 1) {
      queryClient.setQueryData(queryKey, {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      });
      // setQueryData marks the query as fresh, even if it was stale.
      queryClient.invalidateQueries({queryKey});
    }
  }, [queryClient]);
}

export function useTodayTotals() {
  const today = useToday();
  return useRecordsQuery(['rangeTotals', today], session =>
    getRangeTotals(session, today),
  );
}
