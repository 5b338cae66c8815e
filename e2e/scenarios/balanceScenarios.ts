import type {Scenario} from './Scenario';

export const BALANCE_SCENARIOS: Scenario[] = [
  {
    name: 'balances-setup',
    seed: 'empty',
    async visitStates(app, inspectState) {
      await app.openTab('Settings');
      await app.pressButtons(/^Balances/);
      await inspectState('empty', 'Know what you should have');
      await app.pressButtons('Enter starting balances', 'Save count');
      await inspectState('count-error', 'Enter at least one count');
      await app.enterText('You counted, Cash drawer', '5000');
      await app.pressButtons('Save count');
      await inspectState('one-account', 'Not counted yet');
      await app.pressButtons('Money moves');
      await inspectState('transfers-empty', 'No money moves yet');
      await app.pressButtons('Move money', 'Save');
      await inspectState('transfer-error', 'Enter an amount');
    },
  },
  {
    name: 'balances',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await app.pressButtons(/^Balances/);
      await inspectState('accounts', 'You should have');
      await app.pressButtons('Count history');
      await inspectState('count-history', '₱100.00 short');
      await app.pressButtons('Back', 'Money moves');
      await inspectState('transfers', /GCash/);
      await app.pressButtons(/GCash/);
      await inspectState('transfer-edit', 'Edit money move');
      await app.pressButtons('Delete money move');
      await inspectState('transfer-delete-prompt', 'Delete this money move?');
    },
  },
  {
    name: 'close-day',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await app.pressButtons(/^Balances/, 'Close the day');
      await app.enterText('You counted, Cash drawer', '30000');
      await app.enterText('You counted, GCash', '25000');
      await inspectState('form', 'Should be');
      await app.pressButtons('Save count');
      await inspectState('result', 'Add missed transaction');
      await app.pressButtons(/^Add missed transaction/);
      await inspectState('missed-transaction', 'Missed transaction');
      await app.pressButtons('Back', 'Delete count');
      await inspectState('delete-prompt', 'Delete this count?');
    },
  },
];
