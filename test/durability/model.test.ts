import fc from 'fast-check';

import type {SqlSession} from '../../src/database/connection';
import {getEarnings} from '../../src/database/earningsRepository';
import {getLedgerPage} from '../../src/database/ledgerRepository';
import type {Page, PageCursor} from '../../src/database/paging';
import {
  listTransactionPage,
  searchTransactions,
} from '../../src/database/searchRepository';
import {ALL_TRANSACTIONS} from '../../src/domain/search';
import {freezeClock} from '../environment/clock';
import {closeAllDatabases} from '../standIns/inMemorySqlite';
import {createTestLedger} from '../support/testLedger';
import {
  EMPTY_MODEL,
  getRuleId,
  listActiveRows,
  listNewestFirst,
  matchesQuery,
  sumRows,
} from './ledgerModel';
import {
  addArbitrary,
  DAYS,
  MONTHS,
  type Operation,
  operationArbitrary,
} from './modelOperations';
import {
  parseLocalTime,
  parsePeriod,
  runOperation,
  type TestRun,
} from './runOperation';

const START_MS = Date.parse('2027-03-02T12:00:00+08:00');
const QUERIES = ['', 'ab1', '123', '1500', 'peña', '%', 'absent'];

async function runOperations(operations: Operation[]): Promise<TestRun> {
  freezeClock(new Date(START_MS).toISOString());
  const run: TestRun = {
    ledger: await createTestLedger(),
    model: EMPTY_MODEL,
    backups: [],
  };
  for (const [index, operation] of operations.entries()) {
    freezeClock(new Date(START_MS + index * 1_000).toISOString());
    run.model = await runOperation(run, operation, index);
  }
  return run;
}

async function readAllPages<T extends Page<unknown>>(
  readPage: (cursor: PageCursor | null) => Promise<T>,
): Promise<T[]> {
  const pages: T[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: T = await readPage(cursor);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

async function expectLedgerToAgree(
  session: SqlSession,
  {ledger, model}: TestRun,
) {
  const pages = await readAllPages(cursor => getLedgerPage(session, cursor));

  expect(pages.flatMap(page => page.records)).toMatchObject(
    listNewestFirst(model).map(row => ({
      id: row.id,
      occurredAt: parseLocalTime(row.localTime),
      walletId: ledger[row.walletKey].id,
      txType: row.txType,
      amountCentavos: row.amountPesos * 100,
      feeCentavos: row.feePesos * 100,
      feeMode: row.manualFeePesos === null ? 'AUTO' : 'MANUAL',
      referenceNo: row.referenceNo || null,
      notes: row.notes || null,
      status: row.isVoided ? 'VOIDED' : 'ACTIVE',
    })),
  );

  const dailyFees = pages.flatMap(page => page.dailyFees);
  for (const day of DAYS) {
    const header = dailyFees.find(
      ({startMs}) => startMs === parsePeriod(day).startMs,
    );
    expect(header?.feeCentavos ?? 0).toBe(
      sumRows(listActiveRows(model, day)).feeCentavos,
    );
  }
}

async function expectSearchToAgree(session: SqlSession, {model}: TestRun) {
  for (const query of QUERIES) {
    for (const includeVoided of [false, true]) {
      const filter = {...ALL_TRANSACTIONS, query, includeVoided};
      const expectedRows = listNewestFirst(model).filter(
        row => matchesQuery(row, query) && (includeVoided || !row.isVoided),
      );

      const {totals} = await searchTransactions(session, filter);
      const pages = await readAllPages(cursor =>
        listTransactionPage(session, filter, cursor),
      );

      expect(totals).toEqual(sumRows(expectedRows));
      expect(pages.flatMap(page => page.records).map(({id}) => id)).toEqual(
        expectedRows.map(({id}) => id),
      );
    }
  }
}

async function expectEarningsToAgree(
  session: SqlSession,
  {ledger, model}: TestRun,
) {
  for (const period of [...DAYS, ...MONTHS]) {
    const {unit, startMs} = parsePeriod(period);
    const rows = listActiveRows(model, period);

    const {totals, groups} = await getEarnings(session, unit, startMs);

    expect(totals).toEqual(sumRows(rows));
    expect(groups).toHaveLength(new Set(rows.map(getRuleId)).size);
    for (const group of groups) {
      const groupRows = rows.filter(
        row =>
          ledger[row.walletKey].id === group.walletId &&
          row.txType === group.txType,
      );
      expect(group).toMatchObject(sumRows(groupRows));
    }
  }
}

it('the Ledger, Search and Earnings agree with the model after any sequence of operations', async () => {
  const property = fc.asyncProperty(
    // Up to 80 initial rows, so that some runs have more than one page.
    fc.array(addArbitrary, {maxLength: 80, size: 'max'}),
    fc.array(operationArbitrary, {maxLength: 80, size: 'max'}),
    async (initialAdds, operations) => {
      const run = await runOperations([...initialAdds, ...operations]);

      await run.ledger.database.runRead(async session => {
        await expectLedgerToAgree(session, run);
        await expectSearchToAgree(session, run);
        await expectEarningsToAgree(session, run);
      });
    },
  );

  await fc.assert(property.afterEach(closeAllDatabases), {
    seed: 20_270_302,
    numRuns: 30,
  });
});
