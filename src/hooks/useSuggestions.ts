import {useToday} from '../context/TodayProvider';
import {
  findLastReference,
  listQuickAmounts,
  listRecentCustomers,
} from '../database/suggestionRepository';
import {
  findReferenceMatch,
  type ReferenceLookup,
} from '../database/transactionRepository';
import type {CustomerQuery} from '../domain/customerSuggestions';
import type {TxType} from '../domain/transaction';
import {useRecordsQuery} from './databaseHooks';

export function useQuickAmounts(txType: TxType) {
  const today = useToday();
  return useRecordsQuery(['quickAmounts', txType, today], session =>
    listQuickAmounts(session, txType, today),
  );
}

export function useRecentCustomers(query: CustomerQuery) {
  return useRecordsQuery(
    ['recentCustomers', query],
    session => listRecentCustomers(session, query),
    {keepsPreviousData: true},
  );
}

export function useLastReference(walletId: string) {
  return useRecordsQuery(['lastReference', walletId], session =>
    findLastReference(session, walletId),
  );
}

export function useReferenceMatch(lookup: ReferenceLookup) {
  return useRecordsQuery(
    ['referenceMatch', lookup],
    session => findReferenceMatch(session, lookup),
    {enabled: lookup.referenceNo !== null},
  );
}
