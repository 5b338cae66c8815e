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

/** Both are unsigned, and null if every snapshot is a starting balance. */
interface CountDifferences {
  shortCentavos: number | null;
  overCentavos: number | null;
}

/** One row of the count history: all snapshots that share a `countedAt`. */
export interface CountSummary extends CountDifferences {
  id: string;
  /** Their `countedAt`. */
  occurredAt: number;
  accountCount: number;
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

export function sumDifferences(
  snapshots: readonly ReviewedSnapshot[],
): CountDifferences {
  const differences = snapshots.flatMap(
    ({countedCentavos, correctedCentavos}) =>
      correctedCentavos === null ? [] : [countedCentavos - correctedCentavos],
  );
  if (differences.length === 0) {
    return {shortCentavos: null, overCentavos: null};
  }
  const sums = {shortCentavos: 0, overCentavos: 0};
  for (const differenceCentavos of differences) {
    sums.shortCentavos += Math.max(-differenceCentavos, 0);
    sums.overCentavos += Math.max(differenceCentavos, 0);
  }
  return sums;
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
