import {ALL_TIME} from '../domain/period';

export const PAGE_SIZE = 50;

/** The sort key of the last row of a page. The next page starts below it. */
export interface PageCursor {
  occurredAt: number;
  rowId: number;
}

/** Sorts above every row. */
export const FIRST_PAGE_CURSOR: PageCursor = {
  occurredAt: ALL_TIME.endMs,
  rowId: 0,
};

export interface Page<T> {
  /** Newest first. */
  records: T[];
  /** Null if the page is not full. */
  nextCursor: PageCursor | null;
}

export function buildPage<Row extends PageCursor>(
  rows: readonly Row[],
  pageSize = PAGE_SIZE,
): Page<Omit<Row, 'rowId'>> {
  const lastRow = rows[pageSize - 1];
  return {
    records: rows.map(({rowId: _rowId, ...record}) => record),
    nextCursor: lastRow
      ? {occurredAt: lastRow.occurredAt, rowId: lastRow.rowId}
      : null,
  };
}
