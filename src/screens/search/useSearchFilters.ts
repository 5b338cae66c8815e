import {useMemo, useState} from 'react';

import {useToday} from '../../context/TodayProvider';
import {
  type DateSelection,
  resolveDateSelection,
} from '../../domain/dateSelection';
import type {TransactionFilter} from '../../domain/search';
import type {RootRoutes} from '../../navigation/routes';

export interface FilterSelections extends Omit<
  TransactionFilter,
  'query' | 'range'
> {
  dates: DateSelection;
}

const NO_SELECTIONS: FilterSelections = {
  dates: {kind: 'ALL'},
  walletIds: [],
  txTypes: [],
  includeVoided: false,
};

function getInitialSelections(params: RootRoutes['Search']): FilterSelections {
  if (!params) {
    return NO_SELECTIONS;
  }
  return {
    dates: {kind: 'CUSTOM', range: params.range},
    walletIds: params.walletId ? [params.walletId] : [],
    txTypes: params.txType ? [params.txType] : [],
    includeVoided: false,
  };
}

export function useSearchFilters(query: string, params: RootRoutes['Search']) {
  const today = useToday();
  const [selections, setSelections] = useState(getInitialSelections(params));

  const {dates, walletIds, txTypes, includeVoided} = selections;
  const {startMs, endMs} = resolveDateSelection(dates, today);
  // A new object resets the scroll position, so it depends only on the values.
  const filter = useMemo(
    (): TransactionFilter => ({
      query,
      range: {startMs, endMs},
      walletIds,
      txTypes,
      includeVoided,
    }),
    [query, startMs, endMs, walletIds, txTypes, includeVoided],
  );

  return {
    filter,
    selections,
    changeSelections: (changes: Partial<FilterSelections>) =>
      setSelections(current => ({...current, ...changes})),
    clearSelections: () => setSelections(NO_SELECTIONS),
  };
}
