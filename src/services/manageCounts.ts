import {
  getBalanceSince,
  listAccountBalances,
} from '../database/balanceRepository';
import type {SqlSession} from '../database/connection';
import type {Page, PageCursor} from '../database/paging';
import {getPendingTotals} from '../database/pendingCashRepository';
import {
  deleteSnapshots,
  findLatestCountedAt,
  findLatestSnapshot,
  insertSnapshots,
  listCountPage,
  listSnapshots,
} from '../database/snapshotRepository';
import {getRangeTotals} from '../database/totalsRepository';
import {
  type CountEntry,
  type CountReport,
  type CountSummary,
  type ReviewedSnapshot,
  sumDifferences,
} from '../domain/count';
import {createRecordId} from '../domain/recordMetadata';

/** Later than every stored count, even if the device clock moved back. */
async function getNextCountedAt(session: SqlSession): Promise<number> {
  return Math.max(Date.now(), ((await findLatestCountedAt(session)) ?? 0) + 1);
}

async function findActivity(
  session: SqlSession,
  countedAt: number,
): Promise<CountReport['activity']> {
  const sinceMs = await findLatestCountedAt(session, countedAt);
  if (sinceMs === null) {
    return null;
  }
  // A count includes its own instant and excludes that of the previous count.
  const totals = await getRangeTotals(session, {
    startMs: sinceMs + 1,
    endMs: countedAt + 1,
  });
  return {sinceMs, totals};
}

/** What a count that is saved now would be compared with. */
export async function previewCount(session: SqlSession) {
  const countedAt = await getNextCountedAt(session);
  return {
    balances: await listAccountBalances(session, countedAt),
    activity: await findActivity(session, countedAt),
    pendingTotals: await getPendingTotals(session),
  };
}

/** Stores one snapshot for each entry and returns their `countedAt`. */
export async function saveCount(
  session: SqlSession,
  entries: readonly CountEntry[],
): Promise<number> {
  const countedAt = await getNextCountedAt(session);
  const balances = await listAccountBalances(session, countedAt);
  await insertSnapshots(
    session,
    entries.map(entry => ({
      ...entry,
      id: createRecordId(),
      countedAt,
      expectedCentavos:
        balances.find(({accountId}) => accountId === entry.accountId)
          ?.expectedCentavos ?? null,
      updatedAt: countedAt,
    })),
  );
  return countedAt;
}

/** Throws unless `countedAt` is the latest: each count depends on the previous. */
export async function deleteLatestCount(
  session: SqlSession,
  countedAt: number,
): Promise<void> {
  const latestCountedAt = await findLatestCountedAt(session);
  if (countedAt !== latestCountedAt) {
    throw new Error(
      `countedAt ${countedAt} is not latestCountedAt ${latestCountedAt}`,
    );
  }
  await deleteSnapshots(session, countedAt);
}

async function listReviewedSnapshots(
  session: SqlSession,
  countedAt: number,
): Promise<ReviewedSnapshot[]> {
  const snapshots: ReviewedSnapshot[] = [];
  for (const snapshot of await listSnapshots(session, countedAt)) {
    const previousCount = await findLatestSnapshot(
      session,
      snapshot.accountId,
      countedAt,
    );
    const balance =
      previousCount &&
      (await getBalanceSince(session, previousCount, countedAt));
    snapshots.push({
      ...snapshot,
      correctedCentavos: balance?.expectedCentavos ?? null,
    });
  }
  return snapshots;
}

/** Each result includes later changes to the records, as its report does. */
export async function listCountSummaries(
  session: SqlSession,
  cursor: PageCursor | null,
): Promise<Page<CountSummary>> {
  const page = await listCountPage(session, cursor);
  const records: CountSummary[] = [];
  for (const count of page.records) {
    const snapshots = await listReviewedSnapshots(session, count.occurredAt);
    records.push({
      ...count,
      accountCount: snapshots.length,
      ...sumDifferences(snapshots),
    });
  }
  return {...page, records};
}

export async function getCountReport(
  session: SqlSession,
  countedAt: number,
): Promise<CountReport> {
  const isLatest = countedAt === (await findLatestCountedAt(session));
  return {
    countedAt,
    snapshots: await listReviewedSnapshots(session, countedAt),
    activity: await findActivity(session, countedAt),
    isLatest,
    pendingTotals: isLatest ? await getPendingTotals(session) : null,
  };
}
