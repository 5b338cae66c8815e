import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {emitAppState} from '../support/appState';
import {createTestLedger} from '../support/testLedger';
import {pressButtons, pressControl} from '../support/userActions';
import {addDailyFees, launchEarnings} from './earningsActions';

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  const ledger = await createTestLedger();
  await addDailyFees(ledger, {
    '2026-03-10': 100,
    '2026-03-09': 300,
    '2026-02-25': 900,
    '2026-02-03': 2_700,
    '2025-01-15': 8_100,
  });
  await launchEarnings(ledger);
});

function listBarLabels(): string[] {
  return screen
    .getAllByLabelText(/, fees ₱/)
    .map(bar => bar.props.accessibilityLabel);
}

describe('the arrows', () => {
  it('select the previous day and compare it with the day before', async () => {
    await pressButtons('Previous day');

    expect(
      await screen.findByLabelText(
        'Total fees, ₱3.00, ₱3.00 more than the day before',
      ),
    ).toBeVisible();
    expect(screen.getByLabelText('Yesterday, Mar 9')).toBeVisible();
  });

  it('step by month in Month mode', async () => {
    await pressControl('radio', 'Month');

    await pressButtons('Previous month', 'Previous month', 'Next month');

    expect(await screen.findByLabelText(/^Total fees, ₱36\.00/)).toBeVisible();
  });

  it('stop at the current period', () => {
    expect(screen.getByLabelText('Next day')).toBeDisabled();
  });
});

describe('the chart', () => {
  it.each([
    [
      'Last 14 days',
      'Day',
      14,
      'Wed, Feb 25, fees ₱9.00',
      'Today, Mar 10, fees ₱1.00',
    ],
    [
      'Last 12 months',
      'Month',
      12,
      'April 2025, fees ₱0.00',
      'March 2026, fees ₱4.00',
    ],
  ])(
    '"%s" labels each bar for a screen reader',
    async (title, mode, barCount, firstLabel, lastLabel) => {
      await pressControl('radio', mode);
      await screen.findByText(title);

      const labels = listBarLabels();
      expect(labels).toHaveLength(barCount);
      expect([labels[0], labels.at(-1)]).toEqual([firstLabel, lastLabel]);
    },
  );

  it('selects a tapped bar without shifting', async () => {
    const expectedLabels = listBarLabels();

    await pressButtons('Wed, Feb 25, fees ₱9.00');

    await screen.findByLabelText(/^Total fees, ₱9\.00/);
    expect(screen.getByLabelText('Wed, Feb 25, fees ₱9.00')).toBeSelected();
    expect(listBarLabels()).toEqual(expectedLabels);
  });

  it('moves to a period outside it', async () => {
    await pressButtons(/^Wed, Feb 25, fees/, 'Previous day');

    expect(await screen.findByText('14 days to Feb 24')).toBeVisible();
  });

  it('does not shift on a tap after it has moved', async () => {
    await pressButtons(
      /^Wed, Feb 25, fees/,
      'Previous day',
      /^Wed, Feb 11, fees/,
      'Previous day',
    );

    await pressButtons(/^Tue, Feb 3, fees/);

    await screen.findByLabelText(/^Total fees, ₱27\.00/);
    expect(screen.getByText('14 days to Feb 10')).toBeVisible();
  });
});

describe('the calendar', () => {
  it('shows the fees of each day and of the month', async () => {
    await pressButtons('Today, Mar 10');

    expect(
      await screen.findByLabelText('March 9, 2026, fees ₱3.00'),
    ).toHaveTextContent('9+3');
    expect(screen.getByText('₱4.00')).toBeVisible();
  });

  it('disables future days', async () => {
    await pressButtons('Today, Mar 10');

    expect(await screen.findByLabelText('March 11, 2026')).toBeDisabled();
  });

  it('selects a day of another year through the month grid', async () => {
    await pressButtons('Today, Mar 10', 'March 2026', 'Previous year');

    await pressButtons(
      'January 2025, fees ₱81.00',
      'January 15, 2025, fees ₱81.00',
    );

    expect(await screen.findByLabelText(/^Total fees, ₱81\.00/)).toBeVisible();
    expect(screen.getByText('14 days to Jan 15, 2025')).toBeVisible();
  });

  it('returns to today with Today', async () => {
    await pressButtons(/^Wed, Feb 25, fees/, 'Previous day');

    await pressButtons('Tue, Feb 24', 'Today');

    expect(
      await screen.findByLabelText(
        'Total fees, ₱1.00, ₱2.00 less than yesterday',
      ),
    ).toBeVisible();
    expect(screen.getByText('Last 14 days')).toBeVisible();
  });
});

describe('Month mode', () => {
  it('starts with the month of the selected day', async () => {
    await pressButtons(/^Wed, Feb 25, fees/);

    await pressControl('radio', 'Month');

    expect(await screen.findByLabelText(/^Total fees, ₱36\.00/)).toBeVisible();
  });

  it('selects a month from the grid', async () => {
    await pressControl('radio', 'Month');

    await pressButtons(
      'March 2026',
      'Previous year',
      'January 2025, fees ₱81.00',
    );

    expect(await screen.findByLabelText(/^Total fees, ₱81\.00/)).toBeVisible();
    expect(screen.getByText('12 months to Jan 2025')).toBeVisible();
  });

  it('disables future months in the grid', async () => {
    await pressControl('radio', 'Month');

    await pressButtons('March 2026');

    expect(await screen.findByLabelText('April 2026')).toBeDisabled();
  });
});

describe('a change of date', () => {
  it('advances Today at midnight', async () => {
    setClock('2026-03-11T00:00+08:00');

    expect(
      await screen.findByLabelText(
        'Total fees, ₱0.00, ₱1.00 less than yesterday',
      ),
    ).toBeVisible();
  });

  it('advances Today as soon as the app resumes', async () => {
    setClock('2026-03-12T08:00+08:00');

    await emitAppState('active');

    expect(screen.getByLabelText('Today, Mar 12')).toBeVisible();
  });

  it('advances the current month', async () => {
    await pressControl('radio', 'Month');

    setClock('2026-04-01T00:00+08:00');

    expect(
      await screen.findByLabelText(
        'Total fees, ₱0.00, ₱4.00 less than last month',
      ),
    ).toBeVisible();
  });

  it('keeps an earlier day selected', async () => {
    await pressButtons('Previous day');

    setClock('2026-03-11T00:00+08:00');

    expect(await screen.findByLabelText('Mon, Mar 9')).toBeVisible();
  });

  it('keeps the oldest bar in the chart while it is selected', async () => {
    await pressButtons(/^Wed, Feb 25, fees/);

    setClock('2026-03-11T00:00+08:00');

    await screen.findByText('14 days to Feb 25');
    expect(screen.getByLabelText(/^Wed, Feb 25, fees/)).toBeSelected();
  });

  it('selects today if the clock moves back before the selected day', async () => {
    await pressButtons('Previous day');

    setClock('2026-03-05T12:00+08:00');

    expect(await screen.findByLabelText('Today, Mar 5')).toBeVisible();
  });
});
