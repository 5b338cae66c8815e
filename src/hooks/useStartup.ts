import {skipToken, useQuery} from '@tanstack/react-query';

import {useAdapters} from '../context/AdaptersContext';
import type {Database} from '../database/connection';
import {NewerSchemaError, openDatabase} from '../database/openDatabase';
import {getSettings} from '../database/settingsRepository';
import type {Settings} from '../domain/settings';
import {SETTINGS_KEY} from './databaseHooks';

export interface StartupFailure {
  status: 'failed';
  error: Error;
  isNewerSchema: boolean;
  retryStartup: () => void;
}

type StartupState =
  | {status: 'loading'}
  | {status: 'ready'; database: Database; settings: Settings}
  | StartupFailure;

/** Opens the database and keeps the settings loaded. */
export function useStartup(): StartupState {
  const {sqlite} = useAdapters();
  const databaseQuery = useQuery({
    queryKey: ['database'],
    queryFn: () => openDatabase(sqlite),
    gcTime: Infinity,
  });
  const database = databaseQuery.data;
  const settingsQuery = useQuery({
    queryKey: [SETTINGS_KEY],
    queryFn: database ? () => database.runRead(getSettings) : skipToken,
  });

  const {error, refetch} = database ? settingsQuery : databaseQuery;
  if (error) {
    return {
      status: 'failed',
      error,
      isNewerSchema: error instanceof NewerSchemaError,
      retryStartup: () => refetch(),
    };
  }
  return database && settingsQuery.data
    ? {status: 'ready', database, settings: settingsQuery.data}
    : {status: 'loading'};
}
