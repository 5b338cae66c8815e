import {Notice} from '../../../components/feedback/Notice';
import {ListCard} from '../../../components/layout/ListCard';
import {ValueRow} from '../../../components/layout/ValueRow';
import {formatCentavos} from '../../../domain/money';
import {groupDigits} from '../../../domain/text';
import type {RecalculationSummary} from '../../../services/recalculateFees';

export function SkippedNotice({skippedCount}: {skippedCount: number}) {
  return skippedCount === 0 ? null : (
    <Notice
      tone="warning"
      message={`${groupDigits(skippedCount)} skipped: a deducted fee must be less than the amount.`}
    />
  );
}

export function RecalculationPreview({
  summary,
}: {
  summary: RecalculationSummary;
}) {
  return (
    <>
      {summary.changedCount === 0 ? (
        <Notice tone="accent" message="No fees would change on these dates." />
      ) : (
        <ListCard>
          <ValueRow
            label="Fees that will change"
            value={groupDigits(summary.changedCount)}
          />
          <ValueRow
            label="Their total before"
            value={formatCentavos(summary.feeBeforeCentavos)}
          />
          <ValueRow
            label="Their total after"
            value={formatCentavos(summary.feeAfterCentavos)}
            valueColor="accent"
          />
        </ListCard>
      )}
      <SkippedNotice skippedCount={summary.skippedCount} />
      {summary.movesBalances && (
        <Notice
          tone="warning"
          message="Your expected balances will move, because some of these came after your last count."
        />
      )}
    </>
  );
}
