import {useEffect, useState} from 'react';

import {useSettings} from '../context/SettingsContext';
import {useShowSnackbar} from '../context/SnackbarProvider';
import {useToday} from '../context/TodayProvider';
import {summarizeHistory} from '../database/backup/historyRepository';
import {findUndoPoint} from '../database/backup/undoPointRepository';
import {countTransactionsUpTo} from '../database/transactionRepository';
import {
  isBackupReminderDue,
  MIN_REMINDER_TRANSACTION_COUNT,
} from '../domain/backupReminder';
import {exportBackup} from '../services/backup/exportBackup';
import {deleteTemporaryData} from '../services/backup/temporaryData';
import {useRecordsQuery} from './databaseHooks';
import {useUpdateAppMeta} from './useAppMeta';
import {type FileExport, useFileExport} from './useFileExport';
import {useLedgerStorage} from './useLedgerStorage';

export function useBackupOverview() {
  return useRecordsQuery(['backupOverview'], async session => ({
    summary: await summarizeHistory(session),
    undoPoint: await findUndoPoint(session),
  }));
}

export interface BackupExport extends FileExport {
  /** Records a share that the system did not confirm. Null if there is none. */
  confirmShare: (() => void) | null;
}

export function useBackupExport(): BackupExport {
  const showSnackbar = useShowSnackbar();
  const updateAppMeta = useUpdateAppMeta();
  const [unconfirmedExportedAt, setUnconfirmedExportedAt] = useState<
    number | null
  >(null);

  function recordBackup(exportedAt: number, text: string) {
    updateAppMeta.mutate(
      {lastBackupAt: exportedAt},
      {
        onSuccess: () => {
          setUnconfirmedExportedAt(null);
          showSnackbar({text});
        },
      },
    );
  }

  const fileExport = useFileExport(exportBackup, (result, {exportedAt}) => {
    if (result === 'saved') {
      recordBackup(exportedAt, 'Backup saved');
    } else if (result === 'shared') {
      recordBackup(exportedAt, 'Backup sent');
    } else if (result === 'unconfirmed') {
      setUnconfirmedExportedAt(exportedAt);
    }
  });

  return {
    ...fileExport,
    confirmShare:
      unconfirmedExportedAt === null
        ? null
        : () => recordBackup(unconfirmedExportedAt, 'Backup sent'),
  };
}

export function useBackupReminder() {
  const {appMeta} = useSettings();
  const today = useToday();
  const updateAppMeta = useUpdateAppMeta();
  const isDue = isBackupReminderDue(appMeta, today, Date.now());
  const countQuery = useRecordsQuery(
    ['backupReminderCount'],
    session => countTransactionsUpTo(session, MIN_REMINDER_TRANSACTION_COUNT),
    {enabled: isDue},
  );
  return {
    isVisible: isDue && countQuery.data === MIN_REMINDER_TRANSACTION_COUNT,
    dismissReminder: () =>
      updateAppMeta.mutate({backupReminderDismissedAt: Date.now()}),
  };
}

/**
 * Deletes the temporary data of an interrupted export or restore. Call it in an
 * ancestor of the first screen, whose effects then queue its reads first.
 */
export function useLaunchCleanup(): void {
  const storage = useLedgerStorage();
  useEffect(() => {
    void deleteTemporaryData(storage);
  }, [storage]);
}
