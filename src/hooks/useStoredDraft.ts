import {useQuery} from '@tanstack/react-query';
import throttle from 'lodash.throttle';
import {useEffect, useMemo} from 'react';
import {AppState} from 'react-native';

import {useDatabase} from '../context/DatabaseContext';
import {useShowSnackbar} from '../context/SnackbarProvider';
import {findDraft, replaceDraft} from '../database/draftRepository';
import {findLastWalletId} from '../database/suggestionRepository';
import {describeError} from '../domain/errorText';
import {
  createBlankDraft,
  type TransactionDraft,
  UNSELECTED_WALLET_ID,
} from '../domain/transactionDraft';

const WRITE_INTERVAL_MS = 400;

/** The stored draft, or a blank one on the last used wallet. Read once. */
export function useInitialDraft() {
  const database = useDatabase();
  return useQuery({
    queryKey: ['initialDraft'],
    queryFn: () =>
      database.runRead(async session => {
        const walletId =
          (await findLastWalletId(session)) ?? UNSELECTED_WALLET_ID;
        return (
          (await findDraft(session)) ?? createBlankDraft(walletId, 'CASH_IN')
        );
      }),
    gcTime: 0,
  });
}

/** Stores `draft` shortly after each change, and at once on leaving the app. */
export function useDraftPersistence(draft: TransactionDraft): void {
  const database = useDatabase();
  const showSnackbar = useShowSnackbar();

  const scheduleWrite = useMemo(() => {
    function writeDraft(latestDraft: TransactionDraft) {
      database
        .runWrite(session => replaceDraft(session, latestDraft))
        .catch(error =>
          showSnackbar({
            text: `Draft not kept. ${describeError(error)}`,
            isError: true,
          }),
        );
    }
    return throttle(writeDraft, WRITE_INTERVAL_MS, {leading: false});
  }, [database, showSnackbar]);

  useEffect(() => {
    scheduleWrite(draft);
  }, [scheduleWrite, draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      scheduleWrite.flush,
    );
    return () => {
      subscription.remove();
      scheduleWrite.cancel();
    };
  }, [scheduleWrite]);
}
