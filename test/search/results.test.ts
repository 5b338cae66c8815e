import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, ScrollView} from 'react-native';

import {setClock} from '../environment/clock';
import {failStatements, suspendStatement} from '../support/databaseFaults';
import {recordStatements} from '../support/recordStatements';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {enterText, pressButtons} from '../support/userActions';
import {DETAIL_ACTIONS, launchSearch, listRowSummaries} from './searchActions';

const SEARCH_FRAGMENT = 'INDEXED BY transactions_search';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
  await ledger.addTransactions(
    {amountCentavos: 10_000, customerName: 'Ana PEÑA'},
    {amountCentavos: 20_000, customerName: 'Ben', referenceNo: '0000111222345'},
    {amountCentavos: 30_000, customerName: 'Ben'},
  );
});

async function launchSearchForBen() {
  await launchSearch(ledger);
  await enterText('Search', 'ben');
  await screen.findByText('2 matches');
}

describe('highlighting', () => {
  it.each([
    ['peña', 'Customer Ana PEÑA', 'PEÑA'],
    ['0000 111', 'Reference 0000 111 222345', '0000 111'],
  ])(
    'shows the field that "%s" matches',
    async (query, fieldText, matchText) => {
      await launchSearch(ledger);

      await enterText('Search', query);

      expect(await screen.findByText(fieldText)).toBeVisible();
      expect(screen.getByText(matchText)).toBeVisible();
    },
  );

  it('adds no field when the row shows the match', async () => {
    await launchSearch(ledger);

    await enterText('Search', '345');

    expect(await screen.findByText('345')).toBeVisible();
    expect(screen.queryByText(/^Reference/)).not.toBeOnTheScreen();
  });
});

describe('a slow search', () => {
  /** The list scrolls to the top once the throttled query is applied. */
  async function applyQuery(query: string) {
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await enterText('Search', query);
    await waitFor(() => expect(scrollTo).toHaveBeenCalled());
  }

  it('is never shown once the query has changed', async () => {
    await launchSearch(ledger);
    const olderSearch = suspendStatement(ledger, 'ana');
    await enterText('Search', 'ana');
    await waitFor(() => expect(olderSearch.isSuspended).toBe(true));
    const newerSearch = suspendStatement(ledger, 'ben');
    await applyQuery('ben');
    const announceText = jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mockClear();

    olderSearch.resumeStatement();
    await waitFor(() => expect(newerSearch.isSuspended).toBe(true));
    newerSearch.resumeStatement();

    await screen.findByText('2 matches');
    expect(announceText.mock.calls).toEqual([['2 matches']]);
  });

  it('skips a queued search that is already superseded', async () => {
    await launchSearch(ledger);
    const slowSearch = suspendStatement(ledger, 'x');
    await enterText('Search', 'x');
    await waitFor(() => expect(slowSearch.isSuspended).toBe(true));
    await applyQuery('ana');
    await applyQuery('ben');
    const statements = recordStatements(ledger);

    slowSearch.resumeStatement();

    await screen.findByText('2 matches');
    expect(statements).toHaveLength(1);
  });
});

describe('the scroll position', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(async () => {
    await launchSearchForBen();
    scrollTo.mockClear();
  });

  it('is reset by a new query', async () => {
    await enterText('Search', 'ana');

    await screen.findByText('1 match');
    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  it('is kept with the query after opening a result', async () => {
    await pressButtons(/^Cash In of ₱200/);
    await screen.findByLabelText('Void');
    await pressButtons('Back');

    expect(await screen.findByLabelText('Search')).toHaveDisplayValue('ben');
    expect(listRowSummaries()).toHaveLength(2);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('is kept at midnight', async () => {
    setClock('2026-03-11T00:00+08:00');

    await screen.findByText('Yesterday');
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

it.each([
  ['an edit', DETAIL_ACTIONS.editFeeTo5, /₱20\.00 fees/, 2],
  ['a void', DETAIL_ACTIONS.voidTransaction, /₱15\.00 fees/, 1],
  ['a delete', DETAIL_ACTIONS.deleteTransaction, /₱15\.00 fees/, 1],
])(
  'is current after %s',
  async (_title, changeTransaction, expectedFees, rowCount) => {
    await launchSearchForBen();
    await pressButtons(/^Cash In of ₱200/);

    await changeTransaction();

    expect(await screen.findByText(expectedFees)).toBeVisible();
    expect(listRowSummaries()).toHaveLength(rowCount);
  },
);

describe('a failed search', () => {
  let removeFault: () => void;

  beforeEach(async () => {
    await launchSearch(ledger);
    removeFault = failStatements(ledger, SEARCH_FRAGMENT);
    await enterText('Search', 'ben');
    await screen.findByText('Could not read your records');
  });

  it('shows neither the previous result nor "No matches"', () => {
    expect(listRowSummaries()).toEqual([]);
    expect(screen.queryByText(/ matches$/)).not.toBeOnTheScreen();
  });

  it('runs again on Retry', async () => {
    removeFault();

    await pressButtons('Retry');

    expect(await screen.findByText('2 matches')).toBeVisible();
  });
});
