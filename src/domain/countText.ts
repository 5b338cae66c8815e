import {getAccountName} from './account';
import {describeDifference} from './balanceText';
import type {CountReport, ReviewedSnapshot} from './count';
import {formatTimestamp} from './dateText';
import {formatCentavos} from './money';
import {describePendingTotals} from './pendingCash';
import {groupDigits} from './text';
import type {Wallet} from './wallet';

function formatSnapshotLine(
  {accountId, countedCentavos, correctedCentavos}: ReviewedSnapshot,
  wallets: readonly Wallet[],
): string {
  const result =
    correctedCentavos === null
      ? 'starting balance'
      : describeDifference(countedCentavos - correctedCentavos).toLowerCase();
  return `${getAccountName(accountId, wallets)}: ${formatCentavos(countedCentavos)} (${result})`;
}

/** The day's summary, for the share sheet. */
export function formatCountReport(
  {countedAt, snapshots, activity, pendingTotals}: CountReport,
  wallets: readonly Wallet[],
): string {
  const lines = [
    `Count of ${formatTimestamp(countedAt)}`,
    ...snapshots.map(snapshot => formatSnapshotLine(snapshot, wallets)),
  ];
  if (activity) {
    lines.push(
      '',
      `Since ${formatTimestamp(activity.sinceMs)}`,
      `Transactions: ${groupDigits(activity.totals.transactionCount)}`,
      `Amount handled: ${formatCentavos(activity.totals.amountCentavos)}`,
      `Fees earned: ${formatCentavos(activity.totals.feeCentavos)}`,
    );
  }
  if (pendingTotals) {
    lines.push(...describePendingTotals(pendingTotals));
  }
  return lines.join('\n');
}
