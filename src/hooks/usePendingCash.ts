import {
  getPendingTotals,
  listPendingPage,
} from '../database/pendingCashRepository';
import {usePagedQuery, useRecordsQuery} from './databaseHooks';

export function usePendingTotals() {
  return useRecordsQuery(['pendingTotals'], getPendingTotals);
}

export function usePendingPages() {
  return usePagedQuery(['pendingPages'], listPendingPage);
}
