import {usePreventRemove} from '@react-navigation/native';

import {useShowSnackbar} from '../../../context/SnackbarProvider';
import {useBackupExport} from '../../../hooks/useBackup';
import {useRestore} from '../../../hooks/useRestore';
import {BackupMenu} from './BackupMenu';
import {BUSY_MESSAGE} from './busyMessage';
import {RestoreFailure} from './RestoreFailure';
import {RestorePreview} from './RestorePreview';
import {RestoreProgress} from './RestoreProgress';
import {RestoreSummary} from './RestoreSummary';

export function BackupScreen() {
  const showSnackbar = useShowSnackbar();
  const backupExport = useBackupExport();
  const restore = useRestore();
  const {state} = restore;
  const isBusy =
    backupExport.progress !== null ||
    state.status === 'picking' ||
    state.status === 'validating' ||
    state.status === 'restoring';

  // Back from a step of the restore returns to the menu.
  usePreventRemove(isBusy || state.status !== 'idle', () => {
    if (isBusy) {
      showSnackbar(BUSY_MESSAGE);
    } else {
      restore.closeRestore();
    }
  });

  switch (state.status) {
    case 'previewing':
      return (
        <RestorePreview
          backup={state.backup}
          fileName={state.fileName}
          onRestore={mode => restore.applyBackup(state.backup, mode)}
        />
      );
    case 'restoring':
      return <RestoreProgress fraction={state.fraction} />;
    case 'restored':
      return (
        <RestoreSummary
          mode={state.mode}
          result={state.result}
          onClose={restore.closeRestore}
        />
      );
    case 'failed':
      return (
        <RestoreFailure
          error={state.error}
          isUndo={state.source === 'undoFile'}
          onPickFile={restore.pickBackup}
          onClose={restore.closeRestore}
        />
      );
    default:
      return (
        <BackupMenu
          backupExport={backupExport}
          restore={restore}
          isBusy={isBusy}
        />
      );
  }
}
