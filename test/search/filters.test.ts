import {screen, waitFor} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {enterText, pressButtons, pressControl} from '../support/userActions';
import {
  launchSearch,
  listRowSummaries,
  selectDates,
  selectFilterOptions,
} from './searchActions';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
  await ledger.addTransactions(
    {amountCentavos: 10_000},
    {
      amountCentavos: 20_000,
      txType: 'CASH_OUT',
      wallet: ledger.maya,
      occurredAt: Date.parse('2026-03-09T23:59:30+08:00'),
    },
    {
      amountCentavos: 30_000,
      txType: 'LOAD',
      wallet: ledger.other,
      occurredAt: Date.parse('2026-03-01T07:30+08:00'),
    },
    {
      amountCentavos: 40_000,
      txType: 'BILLS',
      occurredAt: Date.parse('2026-02-28T12:00+08:00'),
    },
    {amountCentavos: 50_000, status: 'VOIDED'},
  );
  await launchSearch(ledger);
});

it('starts with the count, amount and fees of every active transaction', () => {
  expect(screen.getByText('4 matches')).toBeVisible();
  expect(screen.getByText(/₱1,000\.00 handled/)).toBeVisible();
  expect(screen.getByText(/₱60\.00 fees/)).toBeVisible();
});

it.each([
  ['Today', ['Cash In of ₱100.00']],
  ['Yesterday', ['Cash Out of ₱200.00']],
  [
    'This month',
    ['Cash In of ₱100.00', 'Cash Out of ₱200.00', 'Load of ₱300.00'],
  ],
])('filters by %s', async (optionLabel, expected) => {
  await selectDates(optionLabel);

  await waitFor(() => expect(listRowSummaries()).toEqual(expected));
});

describe('custom dates', () => {
  it.each([
    ['March 1, 2026', 'March 9, 2026'],
    ['March 9, 2026', 'March 1, 2026'],
  ])('include both %s and %s', async (firstDay, secondDay) => {
    await selectDates('Custom');

    await pressButtons(firstDay, secondDay, 'Use Mar 1 – Mar 9');

    await screen.findByText('2 matches');
    expect(listRowSummaries()).toEqual([
      'Cash Out of ₱200.00',
      'Load of ₱300.00',
    ]);
  });

  it('can be a single day of an earlier month', async () => {
    await selectDates('Custom');

    await pressButtons('Previous month', 'February 28, 2026', 'Use Feb 28');

    await screen.findByText('1 match');
    expect(listRowSummaries()).toEqual(['Bills Payment of ₱400.00']);
  });

  it('restart on a third day', async () => {
    await selectDates('Custom');

    await pressButtons('March 1, 2026', 'March 9, 2026', 'March 5, 2026');

    expect(await screen.findByText('Use Mar 5')).toBeVisible();
  });

  it('are not applied when the sheet is closed', async () => {
    await selectDates('Custom');

    await pressButtons('March 1, 2026', 'Close');

    expect(await screen.findByLabelText('All dates')).toBeVisible();
  });
});

it('filters by several wallets', async () => {
  await selectFilterOptions('Wallet', 'Maya', 'Other');

  await screen.findByText('2 matches');
  expect(listRowSummaries()).toEqual([
    'Cash Out of ₱200.00',
    'Load of ₱300.00',
  ]);
  expect(screen.getByText('2 wallets')).toBeVisible();
});

it('filters by several types', async () => {
  await selectFilterOptions('Type', 'Load', 'Bills Payment');

  await screen.findByText('2 matches');
  expect(listRowSummaries()).toEqual([
    'Load of ₱300.00',
    'Bills Payment of ₱400.00',
  ]);
});

it('removes one filter with Show all', async () => {
  await selectFilterOptions('Wallet', 'Maya');
  await screen.findByText('1 match');

  await pressButtons('Maya', 'Show all');

  expect(await screen.findByText('4 matches')).toBeVisible();
});

it('includes a voided row with its chip and without its money', async () => {
  await pressControl('switch', 'Include voided');

  expect(await screen.findByText('5 matches')).toBeVisible();
  expect(screen.getByText('Voided')).toBeVisible();
  expect(screen.getByText(/₱1,000\.00 handled/)).toBeVisible();
});

it('clears the query and every filter with Clear filters', async () => {
  await selectDates('Today');
  await selectFilterOptions('Wallet', 'GCash');
  await selectFilterOptions('Type', 'Cash In');
  await enterText('Search', 'absent');
  await screen.findByText('No matches');

  await pressButtons('Clear filters');

  expect(await screen.findByText('4 matches')).toBeVisible();
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

it('advances the Yesterday filter at midnight', async () => {
  await selectDates('Yesterday');
  await screen.findByText('1 match');

  setClock('2026-03-11T00:00+08:00');

  await waitFor(() =>
    expect(listRowSummaries()).toEqual(['Cash In of ₱100.00']),
  );
});
