import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice} from '../../../components/feedback/Notice';
import {AppButton} from '../../../components/inputs/AppButton';
import {ButtonRow} from '../../../components/inputs/ButtonRow';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {InvalidBackupError} from '../../../domain/backupErrors';
import {describeRestoreError} from '../../../domain/backupErrorText';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

interface RestoreFailureProps {
  error: unknown;
  isUndo: boolean;
  onPickFile: () => void;
  onClose: () => void;
}

export function RestoreFailure({
  error,
  isUndo,
  onPickFile,
  onClose,
}: RestoreFailureProps) {
  const {title, message} = describeFailure(error, isUndo);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen
      header="Restore"
      footer={
        <ButtonRow>
          <AppButton variant="outline" label="Close" onPress={onClose} />
          {!isUndo && <AppButton label="Choose a file" onPress={onPickFile} />}
        </ButtonRow>
      }>
      <ScreenScrollView>
        <Card>
          <EmptyState
            icon="error-outline"
            tone="error"
            title={title}
            message={message}
          />
          <Notice tone="accent" message="Your records were not changed." />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

function describeFailure(error: unknown, isUndo: boolean) {
  const isInvalidFile = error instanceof InvalidBackupError;
  if (isUndo) {
    return {
      title: 'Could not undo the restore',
      // The user never saw the undo file and cannot obtain another copy of it.
      message: isInvalidFile
        ? 'The saved copy of your earlier records is damaged.'
        : describeRestoreError(error),
    };
  }
  return {
    title: isInvalidFile
      ? 'This file is not a valid backup'
      : 'Could not restore the backup',
    message: describeRestoreError(error),
  };
}
