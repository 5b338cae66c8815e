import {EmptyState} from '../../../components/feedback/EmptyState';
import {AppButton} from '../../../components/inputs/AppButton';
import {Card} from '../../../components/layout/Card';
import {ListCard} from '../../../components/layout/ListCard';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {Section} from '../../../components/layout/Section';
import {ValueRow} from '../../../components/layout/ValueRow';
import {hasChanges, type MergeCounts} from '../../../domain/backupMerge';
import {formatCount, groupDigits} from '../../../domain/text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {
  RestoreMode,
  RestoreResult,
} from '../../../services/backup/applyStagedBackup';

const TITLES: Record<RestoreMode, string> = {
  REPLACE: 'Backup restored',
  MERGE: 'Backup merged',
  UNDO: 'Restore undone',
};

interface RestoreSummaryProps {
  mode: RestoreMode;
  result: RestoreResult;
  onClose: () => void;
}

export function RestoreSummary({mode, result, onClose}: RestoreSummaryProps) {
  const message = describeResult(mode, result);
  useAnnouncement(`${TITLES[mode]}. ${message}`);
  return (
    <Screen
      header="Restore"
      footer={<AppButton label="Done" onPress={onClose} />}>
      <ScreenScrollView>
        <Card>
          <EmptyState
            icon="check"
            tone="success"
            title={TITLES[mode]}
            message={message}
          />
        </Card>
        {mode === 'MERGE' && <MergeDetails result={result} />}
      </ScreenScrollView>
    </Screen>
  );
}

function MergeDetails({result}: {result: RestoreResult}) {
  const {addedCount, updatedCount, unchangedCount} = result.transactions;
  const otherChanges = [
    {label: 'Money moves', counts: result.transfers},
    {label: 'Balance counts', counts: result.balanceSnapshots},
    {label: 'Wallets, fees and fields', counts: result.settings},
  ].filter(({counts}) => hasChanges(counts));
  return (
    <>
      <Section title="Transactions in the file">
        <ListCard>
          <ValueRow label="Added" value={groupDigits(addedCount)} />
          <ValueRow label="Updated" value={groupDigits(updatedCount)} />
          <ValueRow label="Unchanged" value={groupDigits(unchangedCount)} />
        </ListCard>
      </Section>
      {otherChanges.length > 0 && (
        <Section title="Other changes">
          <ListCard>
            {otherChanges.map(({label, counts}) => (
              <ValueRow
                key={label}
                label={label}
                value={formatChanges(counts)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

function describeResult(mode: RestoreMode, result: RestoreResult): string {
  if (mode !== 'MERGE') {
    return `This phone now has ${formatCount(result.transactions.addedCount, 'transaction')}.`;
  }
  return Object.values(result).some(hasChanges)
    ? 'This phone now has its own records and those in the file.'
    : 'Nothing changed. This phone already had everything in the file.';
}

/** "2 added, 1 updated", without a count that is 0. */
function formatChanges({addedCount, updatedCount}: MergeCounts): string {
  return [
    addedCount > 0 && `${groupDigits(addedCount)} added`,
    updatedCount > 0 && `${groupDigits(updatedCount)} updated`,
  ]
    .filter(Boolean)
    .join(', ');
}
