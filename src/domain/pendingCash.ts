import {formatCentavos} from './money';
import {groupDigits} from './text';

export interface PendingTotal {
  transactionCount: number;
  cashCentavos: number;
}

export interface PendingTotals {
  /** Cash that customers have not picked up. */
  unclaimed: PendingTotal;
  /** Cash that customers owe. */
  unpaid: PendingTotal;
}

/** For each kind that is open, a phrase such as "2 unpaid · ₱310.00". */
export function describePendingTotals(totals: PendingTotals): string[] {
  return (['unclaimed', 'unpaid'] as const)
    .filter(kind => totals[kind].transactionCount > 0)
    .map(kind => {
      const {transactionCount, cashCentavos} = totals[kind];
      return `${groupDigits(transactionCount)} ${kind} · ${formatCentavos(cashCentavos)}`;
    });
}
