import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {Footnote} from '../../../components/layout/Footnote';
import {ListCard} from '../../../components/layout/ListCard';
import {MenuRow} from '../../../components/layout/MenuRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {Section} from '../../../components/layout/Section';
import {useToday} from '../../../context/TodayProvider';
import {formatInlineDayAndTime} from '../../../domain/dateText';
import {type BackupExport, useBackupOverview} from '../../../hooks/useBackup';
import type {RestoreController, RestoreState} from '../../../hooks/useRestore';
import {ExportRows} from './ExportRows';
import {renderExportStatus} from './exportStatus';
import {LastBackupCard} from './LastBackupCard';
import {SharePrompt} from './SharePrompt';
import {UndoRestoreSheet} from './UndoRestoreSheet';

interface BackupMenuProps {
  backupExport: BackupExport;
  restore: RestoreController;
  isBusy: boolean;
}

export function BackupMenu({backupExport, restore, isBusy}: BackupMenuProps) {
  const today = useToday();
  const overviewQuery = useBackupOverview();
  const undoPoint = overviewQuery.data?.undoPoint;
  const {state} = restore;
  const validatedSource = state.status === 'validating' ? state.source : null;
  const isReadingPickedFile =
    state.status === 'picking' || validatedSource === 'pickedFile';
  const isReadingUndoFile = validatedSource === 'undoFile';

  return (
    <Screen
      header="Backup & Restore"
      footer={renderStatus(backupExport, state)}>
      <ScreenScrollView>
        {overviewQuery.isError && <QueryFallback query={overviewQuery} />}
        <LastBackupCard
          transactionCount={
            overviewQuery.data?.summary.recordCounts.transactions
          }
        />
        <Section title="Export backup">
          <ExportRows fileExport={backupExport} isBusy={isBusy} />
        </Section>
        <Section title="From a backup">
          <ListCard>
            <MenuRow
              icon="settings-backup-restore"
              title="Restore"
              subtitle="Choose a backup file"
              isBusy={isReadingPickedFile}
              disabled={isBusy && !isReadingPickedFile}
              onPress={restore.pickBackup}
            />
            {undoPoint && (
              <MenuRow
                icon="undo"
                title="Undo last restore"
                subtitle={`Go back to ${formatInlineDayAndTime(undoPoint.restoredAt, today)}`}
                isBusy={isReadingUndoFile}
                disabled={isBusy && !isReadingUndoFile}
                onPress={() => restore.prepareUndo(undoPoint)}
              />
            )}
          </ListCard>
        </Section>
        <Footnote>
          Your records are only on this phone, so keep a backup somewhere else.
          It has your customers’ names and numbers: send it only to yourself.
        </Footnote>
      </ScreenScrollView>
      {state.status === 'confirmingUndo' && (
        <UndoRestoreSheet
          backup={state.backup}
          undoPoint={state.undoPoint}
          onConfirm={() => restore.applyBackup(state.backup, 'UNDO')}
          onClose={restore.closeRestore}
        />
      )}
    </Screen>
  );
}

/** The footer is visible at any scroll position, and moves no row. */
function renderStatus(backupExport: BackupExport, state: RestoreState) {
  if (state.status === 'validating') {
    return (
      <ProgressBar label="Checking the backup" fraction={state.fraction} />
    );
  }
  return (
    renderExportStatus(backupExport, 'backup') ??
    (backupExport.confirmShare && (
      <SharePrompt onConfirm={backupExport.confirmShare} />
    ))
  );
}
