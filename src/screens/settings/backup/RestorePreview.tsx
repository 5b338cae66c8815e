import {useState} from 'react';

import {AppButton} from '../../../components/inputs/AppButton';
import {ButtonRow} from '../../../components/inputs/ButtonRow';
import {InfoRow} from '../../../components/layout/InfoRow';
import {ListCard} from '../../../components/layout/ListCard';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {formatCount} from '../../../domain/text';
import type {RestoreMode} from '../../../services/backup/applyStagedBackup';
import type {StagedBackup} from '../../../services/backup/stageBackup';
import {BackupComparisonCard} from './BackupComparisonCard';

interface RestorePreviewProps {
  backup: StagedBackup;
  fileName: string | null;
  onRestore: (mode: RestoreMode) => void;
}

export function RestorePreview({
  backup,
  fileName,
  onRestore,
}: RestorePreviewProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const ledgerCount = backup.ledgerSummary.recordCounts.transactions;
  const fileCount = backup.fileSummary.recordCounts.transactions;

  function requestReplace() {
    if (ledgerCount > 0) {
      setIsConfirming(true);
    } else {
      onRestore('REPLACE');
    }
  }

  return (
    <Screen
      header="Restore"
      footer={
        <ButtonRow>
          <AppButton
            variant="outline"
            label="Replace all"
            onPress={requestReplace}
          />
          <AppButton label="Merge" onPress={() => onRestore('MERGE')} />
        </ButtonRow>
      }>
      <ScreenScrollView>
        <BackupComparisonCard backup={backup} fileName={fileName} />
        <ListCard>
          <InfoRow
            icon="call-merge"
            tone="accent"
            title="Merge keeps both"
            text="The newer copy of each record stays. Records you deleted on this phone come back if the file has them."
          />
          <InfoRow
            icon="swap-horiz"
            tone="warning"
            title="Replace all keeps only the file"
            text="It erases this phone’s transactions, wallets, fees and balances first."
          />
        </ListCard>
      </ScreenScrollView>
      {isConfirming && (
        <ConfirmSheet
          icon="swap-horiz"
          title="Replace all records?"
          message={`The ${formatCount(ledgerCount, 'transaction')} on this phone will be replaced by the ${formatCount(fileCount, 'transaction')} in the file. You can undo this afterwards.`}
          confirmLabel="Replace"
          onConfirm={() => onRestore('REPLACE')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
