import type {AccountBalance} from '../../src/domain/balance';
import type {CountReport, ReviewedSnapshot} from '../../src/domain/count';
import {buildSnapshot} from '../support/builders';

/** A balance with no deltas since its count. By default ₱10,000, counted at 0. */
export function buildBalance(
  accountId: string,
  {countedAt = 0, expectedCentavos = 1_000_000} = {},
): AccountBalance {
  return {
    accountId,
    lastCount: buildSnapshot({
      accountId,
      countedAt,
      countedCentavos: expectedCentavos,
    }),
    inCentavos: 0,
    outCentavos: 0,
    expectedCentavos,
  };
}

export function buildReviewedSnapshot(
  overrides: Partial<ReviewedSnapshot> = {},
): ReviewedSnapshot {
  return {...buildSnapshot(), correctedCentavos: null, ...overrides};
}

export function buildCountReport(
  overrides: Partial<CountReport> = {},
): CountReport {
  return {
    countedAt: 0,
    snapshots: [],
    activity: null,
    isLatest: false,
    pendingTotals: null,
    ...overrides,
  };
}
