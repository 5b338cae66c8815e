import {useState} from 'react';

import {
  deleteLatestCount,
  getCountReport,
  listCountSummaries,
  previewCount,
  saveCount,
} from '../services/manageCounts';
import {
  usePagedQuery,
  useRecordsMutation,
  useRecordsQuery,
} from './databaseHooks';

export function useCountPreview() {
  // The preview depends on the current time, so each mount reads its own.
  const [mountedAt] = useState(Date.now);
  return useRecordsQuery(['countPreview', mountedAt], previewCount);
}

export function useCountReport(countedAt: number) {
  return useRecordsQuery(['countReport', countedAt], session =>
    getCountReport(session, countedAt),
  );
}

export function useCountPages() {
  return usePagedQuery(['countPages'], listCountSummaries);
}

export function useSaveCount() {
  return useRecordsMutation(saveCount, {rendersError: true});
}

export function useDeleteLatestCount() {
  return useRecordsMutation(deleteLatestCount, {rendersError: true});
}
