import {EmptyState} from '../../../components/feedback/EmptyState';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';

export function RestoreProgress({fraction}: {fraction: number}) {
  return (
    <Screen header="Restore">
      <ScreenScrollView>
        <Card>
          <EmptyState
            icon="settings-backup-restore"
            title="Keep Talakita open"
            message="If the restore is interrupted, your records stay as they were."
          />
          <ProgressBar label="Restoring" fraction={fraction} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
