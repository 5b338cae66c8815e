import {DRAWER_ACCOUNT_ID} from './account';
import type {BalanceSnapshot} from './balance';
import {parseCentavos} from './money';
import {
  collectValue,
  type FormErrors,
  type FormResult,
  hasErrors,
} from './parseResult';
import type {PendingTotals} from './pendingCash';
import type {Totals} from './totals';

export type CountEntry = Pick<BalanceSnapshot, 'accountId' | 'countedCentavos'>;

/** One row of the count history: all snapshots that share a `countedAt`. */
export interface CountSummary {
  id: string;
  /** Their `countedAt`. */
  occurredAt: number;
  accountCount: number;
  /** Both are unsigned, and null if every snapshot is a starting balance. */
  shortCentavos: number | null;
  overCentavos: number | null;
}

export interface ReviewedSnapshot extends BalanceSnapshot {
  /** `expectedCentavos` recalculated from the records as they are now. */
  correctedCentavos: number | null;
}

export interface CountReport {
  countedAt: number;
  snapshots: ReviewedSnapshot[];
  /** The transactions since the previous count. Null for the first count. */
  activity: {sinceMs: number; totals: Totals} | null;
  isLatest: boolean;
  /** The current totals. Null unless `isLatest`. */
  pendingTotals: PendingTotals | null;
}

export function hasMismatch({snapshots}: CountReport): boolean {
  return snapshots.some(
    ({correctedCentavos, countedCentavos}) =>
      correctedCentavos !== null && correctedCentavos !== countedCentavos,
  );
}

/** An account whose text is blank is skipped. Errors are named by account id. */
export function parseCountTexts(
  accountIds: readonly string[],
  texts: Partial<Record<string, string>>,
): FormResult<CountEntry[]> {
  const errors: FormErrors = {};
  const entries: CountEntry[] = [];
  for (const accountId of accountIds) {
    const text = texts[accountId]?.trim();
    const countedCentavos = text
      ? collectValue(errors, accountId, parseCentavos(text))
      : null;
    if (countedCentavos !== null) {
      entries.push({accountId, countedCentavos});
    }
  }
  if (entries.length === 0 && !hasErrors(errors)) {
    errors[DRAWER_ACCOUNT_ID] = 'Enter at least one count';
  }
  return {value: hasErrors(errors) ? null : entries, errors};
}
