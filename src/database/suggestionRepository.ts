import {
  type Customer,
  type CustomerColumns,
  type CustomerQuery,
  selectCustomers,
} from '../domain/customerSuggestions';
import type {TimeRange} from '../domain/period';
import {
  getQuickAmountRange,
  QUICK_AMOUNT_COUNT,
  selectQuickAmounts,
} from '../domain/quickAmounts';
import type {TxType} from '../domain/transaction';
import type {SqlSession} from './connection';

// Limits a scan to the last 5,000 inserted rows, whatever the table size.
const IS_RECENT_ROW = 'rowId > (SELECT max(rowId) FROM transactions) - 5000';

export async function listQuickAmounts(
  session: SqlSession,
  txType: TxType,
  today: TimeRange,
): Promise<number[]> {
  const {startMs, endMs} = getQuickAmountRange(today);
  const rows = await session.selectRows<{amountCentavos: number}>(
    `SELECT amountCentavos FROM transactions INDEXED BY transactions_totals
     WHERE status = 'ACTIVE' AND occurredAt >= ? AND occurredAt < ?
       AND txType = ?
     GROUP BY amountCentavos
     ORDER BY count(*) DESC, max(occurredAt) DESC
     LIMIT ?`,
    [startMs, endMs, txType, QUICK_AMOUNT_COUNT],
  );
  return selectQuickAmounts(
    txType,
    rows.map(row => row.amountCentavos),
  );
}

export async function listRecentCustomers(
  session: SqlSession,
  query: CustomerQuery,
): Promise<Customer[]> {
  const searchedValue =
    query.property === 'name'
      ? 'customerName'
      : 'coalesce(senderNo, recipientNo)';
  const rows = await session.selectRows<CustomerColumns>(
    `SELECT senderNo, recipientNo, customerName FROM transactions NOT INDEXED
     WHERE ${IS_RECENT_ROW} AND status = 'ACTIVE'
       AND ${searchedValue} IS NOT NULL AND instr(searchText, ?)
     ORDER BY rowId DESC
     LIMIT 200`,
    [query.term],
  );
  return selectCustomers(rows, query);
}

export async function findLastWalletId(
  session: SqlSession,
): Promise<string | null> {
  const row = await session.findRow<{walletId: string}>(
    'SELECT walletId FROM transactions ORDER BY rowId DESC LIMIT 1',
  );
  return row?.walletId ?? null;
}

export async function findLastReference(
  session: SqlSession,
  walletId: string,
): Promise<string | null> {
  const row = await session.findRow<{referenceNo: string}>(
    `SELECT referenceNo FROM transactions NOT INDEXED
     WHERE ${IS_RECENT_ROW} AND walletId = ? AND referenceNo IS NOT NULL
     ORDER BY rowId DESC
     LIMIT 1`,
    [walletId],
  );
  return row?.referenceNo ?? null;
}
