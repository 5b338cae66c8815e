import {groupByDay} from '../domain/dayGroups';
import {ALL_TRANSACTIONS} from '../domain/search';
import type {PeriodFees} from '../domain/totals';
import type {Transaction} from '../domain/transaction';
import type {SqlSession} from './connection';
import type {Page, PageCursor} from './paging';
import {listTransactionPage} from './searchRepository';
import {listPeriodFees} from './totalsRepository';

export interface LedgerPage extends Page<Transaction> {
  /** The whole day's fees, for each day that has a row in this page. */
  dailyFees: PeriodFees[];
}

export async function getLedgerPage(
  session: SqlSession,
  cursor: PageCursor | null,
): Promise<LedgerPage> {
  const page = await listTransactionPage(session, ALL_TRANSACTIONS, cursor);
  const days = groupByDay(page.records).map(({day}) => day);
  return {...page, dailyFees: await listPeriodFees(session, days)};
}
