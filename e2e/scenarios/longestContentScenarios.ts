import type {Scenario} from './Scenario';

export const LONGEST_CONTENT_SCENARIOS: Scenario[] = [
  {
    name: 'longest-transaction',
    seed: 'longest',
    async visitStates(app, inspectState) {
      await inspectState('ledger', 'Cash drawer');
      await app.pressButtons('Search');
      await app.enterText('Search', 'upa');
      await inspectState('search', 'upa');
      await app.pressButtons(/^Cash Out of/);
      await inspectState('detail', 'Repeat');
      await inspectState('detail-fields', 'Provider charge');
      await app.pressButtons('Edit');
      await inspectState('edit', 'Edit transaction');
    },
  },
  {
    name: 'longest-totals',
    seed: 'longest',
    async visitStates(app, inspectState) {
      await app.pressButtons(/unclaimed/);
      await inspectState('pending-cash', 'Paid');
      await app.pressButtons('Back', /^Balances/);
      await inspectState('balances', 'You should have');
      await app.pressButtons('Close the day');
      await inspectState('close-day', 'Should be');
      await app.pressButtons('Back', 'Money moves');
      await inspectState('transfers', /^Cash drawer to/);
      await app.pressButtons('Back', 'Back');
      await app.openTab('Earnings');
      await inspectState('earnings', 'Amount handled');
      await inspectState('earnings-breakdown', 'Maya');
      await app.openTab('Settings');
      await app.pressButtons(/^Wallets/);
      await inspectState('wallets', 'Add wallet');
      await app.pressButtons(/^Mindanao/, /^Bills Payment/);
      await inspectState('fee-rule', 'Rate table');
    },
  },
];
