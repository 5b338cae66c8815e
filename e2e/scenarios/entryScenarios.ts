import type {Scenario} from './Scenario';

export const ENTRY_SCENARIOS: Scenario[] = [
  {
    name: 'first-launch',
    seed: 'empty',
    async visitStates(app, inspectState) {
      await inspectState('ledger', 'No transactions yet');
      await app.openTab('Earnings');
      await inspectState('earnings', /^No transactions for this day/);
      await app.openTab('Settings');
      await inspectState('settings', 'Not set up');
      await app.openTab('Add');
      await inspectState('add', '₱500');
      await app.pressButtons('Save');
      await inspectState('amount-error', 'Enter an amount');
      await app.pressButtons('₱500', 'Save');
      await inspectState('saved', 'Cash In of ₱500.00 saved');
    },
  },
  {
    name: 'ledger',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await inspectState('list', 'Cash drawer');
      await app.swipeRow(/^Cash In of/);
      await inspectState('swipe-actions', 'Repeat');
      await app.pressButtons('Void');
      await inspectState('undo', 'Undo');
      await app.pressButtons(/unclaimed/);
      await inspectState('pending-cash', 'Claimed');
      await app.pressButtons('Claimed', 'Paid');
      await inspectState('pending-cash-empty', 'All settled');
    },
  },
  {
    name: 'add',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await app.pressButtons('Cash In');
      await app.pressKeys('1000');
      await inspectState('amount', 'Collect ₱1,015.00 cash');
      await app.pressKeys('00');
      await app.pressButtons('Fee on top', 'Edit fee');
      await inspectState('manual-fee-low-balance', / has only /);
      await app.pressButtons('Clear', '₱500', /^Date and time/);
      await inspectState('date', 'Sun');
      await app.pressButtons(/PM$/);
      await app.page.getByLabel('Time picker').fill('23:30');
      await app.pressButtons('Done');
      await inspectState('future-time', /cannot be in the future/);
      await app.pressButtons('Close');
      await app.getInput('Sender number').click();
      await inspectState('suggestions', /^\w+ \S+ · 09/);
      await app.enterText('Recipient number', '12345');
      await app.pressButtons('Save');
      await inspectState('number-error', 'Enter a valid mobile number');
    },
  },
  {
    name: 'duplicate',
    seed: 100,
    async visitStates(app, inspectState) {
      await app.pressButtons('Cash Out', '₱1,000');
      await app.enterText('Reference number', '0000 111 222345');
      await app.delaySql('COMMIT');
      await app.pressButtons('Save & new');
      await app.page.getByRole('progressbar', {name: 'Working'}).waitFor();
      await inspectState('slow-save', 'Save & new');
      await app.clearSqlFault();
      await inspectState('save-and-new', 'Cash Out of ₱1,000.00 saved');
      await app.pressButtons('₱1,000');
      await app.enterText('Reference number', '0000111222345');
      await inspectState('inline', /^Already used/);
      await app.pressButtons('Save');
      await inspectState('warning', 'Possible duplicate');
      await app.failSql('INSERT INTO transactions', 'database or disk is full');
      await app.pressButtons('Save anyway');
      await inspectState('save-error', /^Not saved/);
      await app.openTab('Ledger');
      await app.pressButtons(/^Cash Out of/, 'Repeat');
      await inspectState('repeat-prompt', 'Replace what you typed?');
    },
  },
  {
    name: 'detail',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await app.pressButtons(/^Cash In of/);
      await inspectState('active', 'Cash collected');
      await app.pressButtons('Edit', 'Backspace');
      await inspectState('edit', 'Edit transaction');
      await app.pressButtons('Back');
      await inspectState('discard-prompt', 'Discard changes?');
      await app.pressButtons('Discard', 'Mark as unpaid');
      await inspectState('unpaid', 'Mark as paid');
      await app.pressButtons('Void');
      await inspectState('voided', 'Unvoid');
      await app.pressButtons('Delete');
      await inspectState('delete-prompt', 'Delete this transaction?');
    },
  },
];
