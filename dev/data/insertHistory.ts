import type {SqlSession} from '../../src/database/connection';
import {listFeeRules, saveFeeRules} from '../../src/database/feeRuleRepository';
import {getSettings} from '../../src/database/settingsRepository';
import {insertTransactions} from '../../src/database/transactionRepository';
import {
  getPeriodRange,
  listPeriodRanges,
  type TimeRange,
} from '../../src/domain/period';
import {createRandom, type Random} from './random';
import {FEE_FORMULAS} from './storeProfile';
import {createTransactionGenerator} from './transactionGenerator';

const HOUR_MS = 3_600_000;
const OPENING_OFFSET_MS = 7 * HOUR_MS;
export const CLOSING_OFFSET_MS = 21 * HOUR_MS;

/** 50,000 rows a year. */
export const BUSY_DAILY_ROW_COUNT = 137;

export interface HistoryOptions {
  rowCount: number;
  /** The mean. Each earlier day varies by up to 40%. */
  dailyRowCount: number;
  seed: number;
}

/** Oldest day first. The counts sum to `rowCount`. */
function listDailyRowCounts(
  {rowCount, dailyRowCount}: HistoryOptions,
  random: Random,
): number[] {
  const rowCounts: number[] = [];
  let remainingCount = rowCount;
  let factor = 1;
  while (remainingCount > 0) {
    const dayRowCount = Math.min(
      remainingCount,
      Math.ceil(dailyRowCount * factor),
    );
    rowCounts.unshift(dayRowCount);
    remainingCount -= dayRowCount;
    factor = 0.6 + 0.8 * random.generateFraction();
  }
  return rowCounts;
}

/** Ascending instants within opening hours, none of them in the future. */
function listInstants(
  day: TimeRange,
  instantCount: number,
  random: Random,
): number[] {
  const lastMs = Math.min(day.startMs + CLOSING_OFFSET_MS, Date.now());
  const openingMs = day.startMs + OPENING_OFFSET_MS;
  const firstMs = openingMs < lastMs ? openingMs : day.startMs;
  return Array.from({length: instantCount}, () =>
    random.generateInteger(firstMs, lastMs),
  ).sort((left, right) => left - right);
}

/** Sets every fee rule, then inserts `rowCount` transactions that end today. */
export async function insertHistory(
  session: SqlSession,
  options: HistoryOptions,
): Promise<void> {
  const {startMs: todayMs} = getPeriodRange('day', Date.now());
  const feeRules = await listFeeRules(session);
  await saveFeeRules(
    session,
    feeRules.map(rule => ({
      ...rule,
      ...FEE_FORMULAS[rule.txType],
      updatedAt: todayMs,
    })),
  );

  const random = createRandom(options.seed);
  const generateTransaction = createTransactionGenerator(
    random,
    await getSettings(session),
  );
  const rowCounts = listDailyRowCounts(options, random);
  for (const [index, day] of listPeriodRanges(
    'day',
    todayMs,
    rowCounts.length,
  ).entries()) {
    const instants = listInstants(day, rowCounts[index]!, random);
    await insertTransactions(session, instants.map(generateTransaction));
  }
}
