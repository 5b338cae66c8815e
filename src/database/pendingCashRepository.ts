import {
  calculateExchangedAmounts,
  type TransactionAmounts,
} from '../domain/accountDeltas';
import type {PendingTotals} from '../domain/pendingCash';
import type {Transaction} from '../domain/transaction';
import type {SqlSession} from './connection';
import {
  buildPage,
  FIRST_PAGE_CURSOR,
  type Page,
  PAGE_SIZE,
  type PageCursor,
} from './paging';
import {TRANSACTION_COLUMNS} from './transactionRepository';

export async function getPendingTotals(
  session: SqlSession,
): Promise<PendingTotals> {
  const groups = await session.selectRows<
    TransactionAmounts & {transactionCount: number}
  >(
    `SELECT txType, feeHandling, count(*) AS transactionCount,
       sum(amountCentavos) AS amountCentavos, sum(feeCentavos) AS feeCentavos
     FROM transactions INDEXED BY transactions_settlement
     WHERE status = 'ACTIVE' AND settledAt IS NULL
     GROUP BY txType, feeHandling`,
  );
  const totals = {
    unclaimed: {transactionCount: 0, cashCentavos: 0},
    unpaid: {transactionCount: 0, cashCentavos: 0},
  };
  for (const group of groups) {
    const total =
      group.txType === 'CASH_OUT' ? totals.unclaimed : totals.unpaid;
    total.transactionCount += group.transactionCount;
    total.cashCentavos += calculateExchangedAmounts(group).drawerCentavos;
  }
  return totals;
}

export async function listPendingPage(
  session: SqlSession,
  cursor: PageCursor | null,
): Promise<Page<Transaction>> {
  const {occurredAt, rowId} = cursor ?? FIRST_PAGE_CURSOR;
  const rows = await session.selectRows<Transaction & PageCursor>(
    `SELECT rowId, ${TRANSACTION_COLUMNS}
     FROM transactions INDEXED BY transactions_settlement
     WHERE status = 'ACTIVE' AND settledAt IS NULL
       AND (occurredAt, rowId) < (?, ?)
     ORDER BY occurredAt DESC, rowId DESC
     LIMIT ?`,
    [occurredAt, rowId, PAGE_SIZE],
  );
  return buildPage(rows);
}
