import {injectRenderFault} from '../support/renderFault';
import type {Scenario} from './Scenario';

const READ_ERROR = 'Could not read your records';

export const FAILURE_SCENARIOS: Scenario[] = [
  {
    name: 'loading',
    seed: 100,
    async visitStates(app, inspectState) {
      await app.expectText('Today');
      await app.delaySql('SELECT');
      await app.pressButtons(/^Cash In of/);
      await inspectState('detail', 'Transaction');
      await app.pressButtons('Back', 'Search');
      await inspectState('search', 'All dates');
      await app.pressButtons('Back');
      await app.openTab('Earnings');
      await inspectState('earnings', 'Today, Jan 9');
    },
  },
  {
    name: 'read-error',
    seed: 100,
    async visitStates(app, inspectState) {
      await app.page.addInitScript(() => {
        window.sqlFault = {
          sqlPattern: 'FROM (transactions|balance_snapshots)',
          errorMessage: 'disk I/O error',
        };
      });
      await app.page.reload();
      await inspectState('ledger', READ_ERROR);
      await app.openTab('Earnings');
      await inspectState('earnings', READ_ERROR);
      await app.openTab('Settings');
      await app.pressButtons(/^Balances/);
      await inspectState('balances', READ_ERROR);
    },
  },
  {
    name: 'startup',
    seed: 'empty',
    async visitStates(app, inspectState) {
      await app.page.addInitScript(() => {
        window.sqlFault = {
          sqlPattern: 'PRAGMA',
          errorMessage: 'database disk image is malformed',
        };
      });
      await app.page.reload();
      await inspectState('error', 'Could not open your records');
    },
  },
  {
    name: 'newer-database',
    seed: 'empty',
    async visitStates(app, inspectState) {
      await app.page.goto('/?seed=newer');
      await inspectState('error', 'Update Talakita');
    },
  },
  {
    name: 'render-error',
    seed: 100,
    async visitStates(app, inspectState) {
      await injectRenderFault(app.page, 'canvas');
      await app.openTab('Earnings');
      await inspectState(
        'chart',
        'The totals on this screen are still correct.',
      );
      await injectRenderFault(app.page, 'input');
      await app.pressButtons(/^Total fees/);
      await inspectState('app', 'Something went wrong');
    },
  },
];
