import {
  type AutoFeeRow,
  listAutoFeeRows,
  updateAutoFees,
} from '../database/autoFeeRepository';
import {listAccountBalances} from '../database/balanceRepository';
import type {SqlSession} from '../database/connection';
import {isDeductedFeeTooHigh} from '../domain/accountDeltas';
import {calculateBalanceChange} from '../domain/balance';
import {calculateFee, type FeeRule} from '../domain/feeRule';
import type {TimeRange} from '../domain/period';
import {getNextUpdatedAt} from '../domain/recordMetadata';

export interface RecalculationSummary {
  changedCount: number;
  /** Transactions whose new deducted fee would reach their amount. */
  skippedCount: number;
  /** Both totals cover only the changed transactions. */
  feeBeforeCentavos: number;
  feeAfterCentavos: number;
  movesBalances: boolean;
}

/** Returns what `applyRecalculation` would change, and writes nothing. */
export function previewRecalculation(
  session: SqlSession,
  rule: FeeRule,
  range: TimeRange,
): Promise<RecalculationSummary> {
  return recalculateFees(session, rule, range);
}

/** Stores the fee that `rule` gives for each AUTO, ACTIVE transaction in `range`. */
export function applyRecalculation(
  session: SqlSession,
  rule: FeeRule,
  range: TimeRange,
  onProgress?: (changedCount: number) => void,
): Promise<RecalculationSummary> {
  return recalculateFees(
    session,
    rule,
    range,
    async (changedRows, changedCount) => {
      await updateAutoFees(session, changedRows);
      onProgress?.(changedCount);
    },
  );
}

async function recalculateFees(
  session: SqlSession,
  rule: FeeRule,
  range: TimeRange,
  onBatch?: (changedRows: AutoFeeRow[], changedCount: number) => Promise<void>,
): Promise<RecalculationSummary> {
  const nowMs = Date.now();
  const balances = await listAccountBalances(session);
  const summary = {
    changedCount: 0,
    skippedCount: 0,
    feeBeforeCentavos: 0,
    feeAfterCentavos: 0,
    movesBalances: false,
  };

  let rows = await listAutoFeeRows(session, rule, range, null);
  while (rows.length > 0) {
    const changedRows: AutoFeeRow[] = [];
    for (const row of rows) {
      const changedRow = {
        ...row,
        feeCentavos: calculateFee(rule, row.amountCentavos),
        updatedAt: getNextUpdatedAt(row.updatedAt, nowMs),
      };
      if (isDeductedFeeTooHigh(changedRow)) {
        summary.skippedCount += 1;
      } else if (changedRow.feeCentavos !== row.feeCentavos) {
        changedRows.push(changedRow);
        summary.changedCount += 1;
        summary.feeBeforeCentavos += row.feeCentavos;
        summary.feeAfterCentavos += changedRow.feeCentavos;
        summary.movesBalances ||= balances.some(
          balance => calculateBalanceChange(changedRow, row, balance) !== 0,
        );
      }
    }
    await onBatch?.(changedRows, summary.changedCount);
    rows = await listAutoFeeRows(session, rule, range, rows.at(-1) ?? null);
  }
  return summary;
}
