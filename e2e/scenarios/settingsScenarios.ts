import type {Scenario} from './Scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    seed: 'empty',
    async visitStates(app, inspectState) {
      await app.openTab('Settings');
      await app.pressButtons(/^Field Settings/);
      await inspectState('fields', 'Required');
      await app.pressButtons('Back', /^Appearance/);
      await inspectState('appearance', 'Light');
      await app.pressButtons('Back', /^About/);
      await inspectState('about', 'Works offline');
    },
  },
  {
    name: 'wallets',
    seed: 'empty',
    async visitStates(app, inspectState) {
      await app.pressButtons(/^Set your fees/, /^Other/, /^Deactivate/);
      await app.pressButtons('Delete wallet');
      await inspectState('delete-prompt', 'Delete Other?');
      await app.pressButtons('Cancel', 'Back');
      await inspectState('list', 'Inactive');
      await app.pressButtons('Add wallet');
      await app.enterText('Wallet name', 'maya');
      await app.pressButtons('Save');
      await inspectState('name-error', /^You already have/);
    },
  },
  {
    name: 'fee-rule',
    seed: 100,
    async visitStates(app, inspectState) {
      await app.openTab('Settings');
      await app.pressButtons(/^Wallets/, /^GCash/);
      await inspectState('wallet', 'Fee Rules');
      await app.pressButtons(/^Cash In/);
      await inspectState('rate-table', 'Amount up to');
      await inspectState('actions', 'Apply to existing');
      await app.enterText('Amount up to, row 2', '100');
      await app.pressButtons('Save');
      await inspectState('tier-error', 'This amount is already in the table');
      await app.pressControl('radio', 'None');
      await inspectState('none', /^The fee fills in as/);
      await app.pressControl('radio', 'Flat');
      await inspectState('flat', 'Fee for any amount');
      await app.pressControl('radio', 'Percent');
      await app.pressControl('radio', 'Custom');
      await inspectState('percent', 'Custom percent');
      await app.pressButtons(/^Copy to other/);
      await app.pressControl('checkbox', 'Maya Cash In');
      await inspectState('copy', 'Save and copy');
    },
  },
  {
    name: 'apply-rule',
    seed: 'sample',
    async visitStates(app, inspectState) {
      await app.openTab('Settings');
      await app.pressButtons(/^Wallets/, /^GCash/, /^Cash In/, /^Apply to/);
      await inspectState('no-changes', /^No fees would change/);
      await app.pressButtons('Back');
      await app.pressControl('radio', 'Percent');
      await app.pressButtons(/^Apply to/);
      await inspectState('preview', 'Fees that will change');
      await app.delaySql('COMMIT');
      await app.pressButtons('Update fees');
      await inspectState('progress', 'Updating fees');
      await app.clearSqlFault();
      await inspectState('result', /^\d+ updated/);
    },
  },
];
