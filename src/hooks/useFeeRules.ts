import {useState} from 'react';

import {saveFeeRules} from '../database/feeRuleRepository';
import type {FeeRule} from '../domain/feeRule';
import type {TimeRange} from '../domain/period';
import {
  applyRecalculation,
  previewRecalculation,
} from '../services/recalculateFees';
import {
  useRecordsMutation,
  useRecordsQuery,
  useSettingsMutation,
} from './databaseHooks';

export function useSaveFeeRules() {
  return useSettingsMutation(saveFeeRules, {rendersError: true});
}

export function useRecalculation(rule: FeeRule, range: TimeRange) {
  const [changedCount, setChangedCount] = useState(0);
  const mutation = useRecordsMutation(
    session => {
      setChangedCount(0);
      return applyRecalculation(session, rule, range, setChangedCount);
    },
    {rendersError: true},
  );
  const previewQuery = useRecordsQuery(
    ['recalculationPreview', rule, range],
    session => previewRecalculation(session, rule, range),
    {
      enabled: mutation.isIdle || mutation.isError,
      // `range` can advance at midnight while the mutation is pending.
      keepsPreviousData: true,
    },
  );
  // During a fetch, `data` describes other dates or older records.
  const preview =
    previewQuery.isSuccess && !previewQuery.isFetching
      ? previewQuery.data
      : null;
  return {preview, previewQuery, mutation, changedCount};
}
