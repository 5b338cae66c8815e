import {Notice} from '../../../components/feedback/Notice';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useToday} from '../../../context/TodayProvider';
import type {UndoPoint} from '../../../domain/backup';
import {formatInlineDayAndTime} from '../../../domain/dateText';
import {formatCount} from '../../../domain/text';
import type {StagedUndo} from '../../../services/backup/stageBackup';

interface UndoRestoreSheetProps {
  backup: StagedUndo;
  undoPoint: UndoPoint;
  onConfirm: () => void;
  onClose: () => void;
}

export function UndoRestoreSheet({
  backup,
  undoPoint,
  onConfirm,
  onClose,
}: UndoRestoreSheetProps) {
  const today = useToday();
  const restoreTime = formatInlineDayAndTime(undoPoint.restoredAt, today);
  const earlierCount = formatCount(
    backup.fileSummary.recordCounts.transactions,
    'transaction',
  );
  return (
    <ConfirmSheet
      icon="undo"
      title="Undo last restore?"
      message={`Your records go back to ${restoreTime}, when you had ${earlierCount}. You can undo this too.`}
      confirmLabel="Undo restore"
      onConfirm={onConfirm}
      onClose={onClose}>
      <RemovalNotice {...backup.removedCounts} />
    </ConfirmSheet>
  );
}

function RemovalNotice({
  transactionCount,
  laterTransactionCount,
}: StagedUndo['removedCounts']) {
  if (transactionCount === 0) {
    return <Notice tone="accent" message="This removes no transactions." />;
  }
  const restoredCount = transactionCount - laterTransactionCount;
  const removals = [
    laterTransactionCount > 0 &&
      `${formatCount(laterTransactionCount, 'transaction')} that you logged after the restore`,
    restoredCount > 0 &&
      `${formatCount(restoredCount, 'transaction')} that the restore added`,
  ].filter(Boolean);
  return (
    <Notice
      tone="warning"
      message={`This removes ${removals.join(' and ')}.`}
    />
  );
}
