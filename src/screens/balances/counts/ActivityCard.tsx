import {ListCard} from '../../../components/layout/ListCard';
import {ValueRow} from '../../../components/layout/ValueRow';
import {useToday} from '../../../context/TodayProvider';
import type {CountReport} from '../../../domain/count';
import {formatDayAndTime} from '../../../domain/dateText';
import {formatCentavos} from '../../../domain/money';
import {groupDigits} from '../../../domain/text';

export function ActivityCard({
  activity,
  pendingTotals,
}: Pick<CountReport, 'activity' | 'pendingTotals'>) {
  const today = useToday();
  if (!activity) {
    return null;
  }
  const unclaimedCentavos = pendingTotals?.unclaimed.cashCentavos ?? 0;
  const unpaidCentavos = pendingTotals?.unpaid.cashCentavos ?? 0;
  return (
    <ListCard>
      <ValueRow
        label="Since last count"
        value={formatDayAndTime(activity.sinceMs, today)}
      />
      <ValueRow
        label="Transactions"
        value={groupDigits(activity.totals.transactionCount)}
      />
      <ValueRow
        label="Fees earned"
        value={formatCentavos(activity.totals.feeCentavos)}
      />
      {unclaimedCentavos > 0 && (
        <ValueRow
          label="Unclaimed, still in drawer"
          value={formatCentavos(unclaimedCentavos)}
        />
      )}
      {unpaidCentavos > 0 && (
        <ValueRow
          label="Unpaid, not in drawer"
          value={formatCentavos(unpaidCentavos)}
        />
      )}
    </ListCard>
  );
}
