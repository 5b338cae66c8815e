import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {useDatabase} from '../context/DatabaseContext';
import {useShowSnackbar} from '../context/SnackbarProvider';
import type {SqlOperation, SqlSession} from '../database/connection';
import type {Page, PageCursor} from '../database/paging';
import {describeError} from '../domain/errorText';

export const RECORDS_KEY = 'records';
export const SETTINGS_KEY = 'settings';

interface RecordsQueryOptions {
  enabled?: boolean;
  /** Returns the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from the database. Every mutation invalidates the query, but it
 * refetches only while its screen is focused.
 */
export function useRecordsQuery<T>(
  key: readonly unknown[],
  readData: SqlOperation<T>,
  {enabled = true, keepsPreviousData}: RecordsQueryOptions = {},
) {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [RECORDS_KEY, ...key],
    queryFn: () => database.runRead(readData),
    enabled: enabled && isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** `useRecordsQuery` for a keyset-paged list. The first cursor is null. */
export function usePagedQuery<Result extends Page<unknown>>(
  key: readonly unknown[],
  readPage: (session: SqlSession, cursor: PageCursor | null) => Promise<Result>,
) {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: [RECORDS_KEY, ...key],
    queryFn: ({pageParam, signal}) =>
      database.runRead(session => {
        // The key can change while this read waits for the connection.
        if (signal.aborted) {
          throw new Error(`Query ${JSON.stringify(key)} was aborted`);
        }
        return readPage(session, pageParam);
      }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    enabled: isFocused,
    placeholderData: keepPreviousData,
    // Frees the pages of a key as soon as no screen uses it.
    gcTime: 0,
  });
}

/** The returned function refetches every failed query of the focused screen. */
export function useRetryFailedQueries(): () => void {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.status === 'error',
    });
}

interface MutationOptions {
  /** The caller renders `error`. Otherwise a snackbar reports it. */
  rendersError?: boolean;
}

type WriteData<Variables, Result> = (
  session: SqlSession,
  variables: Variables,
) => Promise<Result>;

function useWriteMutation<Variables, Result>(
  writeData: WriteData<Variables, Result>,
  onSuccess: () => void | Promise<void>,
  {rendersError}: MutationOptions = {},
) {
  const database = useDatabase();
  const showSnackbar = useShowSnackbar();
  return useMutation({
    mutationFn: (variables: Variables) =>
      database.runWrite(session => writeData(session, variables)),
    onSuccess,
    onError: error => {
      if (!rendersError) {
        showSnackbar({
          text: `Not saved. ${describeError(error)}`,
          isError: true,
        });
      }
    },
  });
}

async function invalidateRecords(queryClient: QueryClient): Promise<void> {
  const queryKey = [RECORDS_KEY];
  // Invalidation does not restart the fetch of an unfocused screen, which would
  // mark the pages that it read before the write as fresh.
  await queryClient.cancelQueries({queryKey, type: 'inactive'});
  // Not awaited: the mutation completes at COMMIT, before the refetches.
  queryClient.invalidateQueries({queryKey});
}

/** Runs `writeData` in one SQL transaction and invalidates the records. */
export function useRecordsMutation<Variables = void, Result = void>(
  writeData: WriteData<Variables, Result>,
  options?: MutationOptions,
) {
  const queryClient = useQueryClient();
  return useWriteMutation(
    writeData,
    () => invalidateRecords(queryClient),
    options,
  );
}

/** Like `useRecordsMutation`, and completes once `useSettings` is current. */
export function useSettingsMutation<Variables = void, Result = void>(
  writeData: WriteData<Variables, Result>,
  options?: MutationOptions,
) {
  return useWriteMutation(writeData, useInvalidateAll(), options);
}

/** The returned function resolves once `useSettings` is current. */
export function useInvalidateAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await queryClient.invalidateQueries({queryKey: [SETTINGS_KEY]});
    await invalidateRecords(queryClient);
  };
}
