import type {Scenario} from './Scenario';

export const REPORT_SCENARIOS: Scenario[] = [
  {
    name: 'search',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await app.pressButtons('Search');
      await app.enterText('Search', '345');
      await inspectState('results', '345');
      await app.pressButtons('Wallet');
      await app.pressControl('checkbox', 'Maya');
      await inspectState('wallet-filter', 'Show all');
      await app.pressButtons('Done', 'All dates');
      await inspectState('date-filter', 'This month');
      await app.pressControl('radio', 'Custom');
      await app.pressButtons('January 4, 2027', 'January 8, 2027');
      await inspectState('custom-dates', 'Use Jan 4 – Jan 8');
      await app.pressButtons('Use Jan 4 – Jan 8');
      await app.enterText('Search', 'zzz');
      await inspectState('empty', 'No matches');
    },
  },
  {
    name: 'earnings',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await app.openTab('Earnings');
      await inspectState('day', 'Last 14 days');
      await inspectState('breakdown', 'Bills Payment');
      await app.pressButtons('Today, Jan 9', 'Previous month');
      await inspectState('calendar', 'Fees in December');
      await app.pressButtons('Close');
      await app.pressControl('radio', 'Month');
      await app.pressButtons('Previous month');
      await inspectState('month', 'Last 12 months');
      await app.pressButtons('December 2026');
      await inspectState('month-grid', 'Fees in 2026');
    },
  },
];
