import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {updateWallet} from '../../src/services/manageWallets';
import {setClock} from '../environment/clock';
import {launchEarnings} from '../earnings/earningsActions';
import {
  DETAIL_ACTIONS,
  launchSearch,
  selectFilterOptions,
} from '../search/searchActions';
import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';
import {
  openFormFromWallet,
  openSetting,
  openWallet,
  pressMenuRow,
} from './settingsActions';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
});

async function saveWalletName(name: string) {
  await enterText('Wallet name', name);
  await pressButtons('Save');
}

function deactivateWallet(walletId: string) {
  return ledger.database.runWrite(session =>
    updateWallet(session, {walletId, active: false}),
  );
}

describe('adding a wallet', () => {
  beforeEach(async () => {
    await renderApp(ledger);
    await openSetting('Wallets');
    await pressButtons('Add wallet');
  });

  it('offers it on the form', async () => {
    await saveWalletName('GoTyme');
    await screen.findByLabelText('GoTyme, No fees set');
    await pressButtons('Back');
    await openTab('Add');

    expect(await screen.findByRole('radio', {name: 'GoTyme'})).toBeVisible();
  });

  it('shows an inline error for a duplicate name', async () => {
    await saveWalletName('maya');

    expect(
      await screen.findByText('You already have a wallet with this name'),
    ).toBeVisible();
  });

  it('keeps the typed name after a failed write', async () => {
    failStatements(ledger, 'INSERT INTO fee_rules');

    await saveWalletName('GoTyme');

    expect(await screen.findByText(/^Not saved/)).toBeVisible();
    expect(screen.getByLabelText('Wallet name')).toHaveDisplayValue('GoTyme');
  });
});

describe('renaming a wallet', () => {
  it('accepts a change of case', async () => {
    await renderApp(ledger);
    await openWallet('GCash');

    await pressButtons('Rename');
    await saveWalletName('GCASH');

    expect(await screen.findByRole('heading', {name: 'GCASH'})).toBeVisible();
  });

  it('shows the new name in totals and filters, and the old name on rows', async () => {
    await ledger.addTransactions({wallet: ledger.other});
    await launchEarnings(ledger);
    await openWallet('Other');

    await pressButtons('Rename');
    await saveWalletName('GoTyme');
    await screen.findByRole('heading', {name: 'GoTyme'});
    await pressButtons('Back', 'Back');
    await openTab('Earnings');
    await pressButtons(/^GoTyme, ₱15\.00 fees/);

    expect(
      await screen.findByLabelText(/^Cash In of ₱1,000\.00, Other,/),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'GoTyme'})).toBeVisible();
  });
});

describe('reordering wallets', () => {
  beforeEach(async () => {
    await renderApp(ledger);
    await openSetting('Wallets');
  });

  it('changes their order on the form', async () => {
    await pressButtons('Move Maya up');
    await screen.findByRole('button', {name: 'Move Maya up', disabled: true});
    await pressButtons('Back');
    await openTab('Add');

    const chips = await screen.findAllByRole('radio', {
      name: /^(GCash|Maya|Other)$/,
    });
    expect(chips.map(chip => chip.props.accessibilityLabel)).toEqual([
      'Maya',
      'GCash',
      'Other',
    ]);
  });

  it('announces the new position to a screen reader', async () => {
    await pressButtons('Move GCash down');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'GCash is now 2 of 3',
      ),
    );
  });

  it('disables moves past either end', () => {
    expect(screen.getByLabelText('Move GCash up')).toBeDisabled();
    expect(screen.getByLabelText('Move Other down')).toBeDisabled();
  });
});

describe('removing the wallet that an unsaved form has selected', () => {
  beforeEach(async () => {
    await renderApp(ledger);
    await openTab('Add');
    await pressControl('radio', 'Maya');
    await pressKeys('5');
    await openWallet('Maya');
  });

  it('by deactivating it selects an active wallet', async () => {
    await pressMenuRow('Deactivate');
    await screen.findByText('Reactivate');
    await openFormFromWallet();

    expect(await screen.findByRole('radio', {name: 'GCash'})).toBeChecked();
    expect(screen.queryByRole('radio', {name: 'Maya'})).not.toBeOnTheScreen();
  });

  it('by deleting it selects an active wallet and keeps the amount', async () => {
    await pressButtons('Delete wallet', 'Delete');
    await waitFor(() =>
      expect(screen.queryByText('Maya')).not.toBeOnTheScreen(),
    );
    await pressButtons('Back');
    await openTab('Add');

    expect(await screen.findByRole('radio', {name: 'GCash'})).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });
});

it('reactivates an inactive wallet', async () => {
  await deactivateWallet(ledger.maya.id);
  await renderApp(ledger);
  await openSetting('Wallets');

  await pressButtons('Maya, Inactive', /^Reactivate/);
  await screen.findByText('Deactivate');
  await openFormFromWallet();

  expect(await screen.findByRole('radio', {name: 'Maya'})).toBeVisible();
});

it('disables Delete for a wallet that has records', async () => {
  await ledger.addTransactions({wallet: ledger.maya});
  await renderApp(ledger);

  await openWallet('Maya');

  expect(
    await screen.findByText(
      'This wallet has records, so it cannot be deleted.',
    ),
  ).toBeVisible();
  expect(screen.getByLabelText('Delete wallet')).toBeDisabled();
});

it('disables Deactivate and Delete for the only active wallet', async () => {
  await deactivateWallet(ledger.maya.id);
  await deactivateWallet(ledger.other.id);
  await renderApp(ledger);

  await openWallet('GCash');

  expect(await screen.findByText('One wallet must stay active.')).toBeVisible();
  expect(screen.getByLabelText(/^Deactivate/)).toBeDisabled();
  expect(screen.getByLabelText('Delete wallet')).toBeDisabled();
});

it('reports a failed delete and keeps the wallet', async () => {
  await renderApp(ledger);
  await openWallet('Maya');
  failStatements(ledger, 'DELETE FROM wallets');

  await pressButtons('Delete wallet', 'Delete');

  expect(await screen.findByText(/^Not saved/)).toBeVisible();
  expect(screen.getByText('Maya')).toBeVisible();
});

it('lists an inactive wallet in Earnings only if it has transactions', async () => {
  await ledger.addTransactions({wallet: ledger.maya});
  await deactivateWallet(ledger.maya.id);
  await deactivateWallet(ledger.other.id);

  await launchEarnings(ledger);

  expect(screen.getByLabelText(/^Maya, ₱15\.00 fees/)).toBeVisible();
  expect(screen.queryByText('Other')).not.toBeOnTheScreen();
});

it('keeps an edited transaction on its inactive wallet', async () => {
  await ledger.addTransactions({
    wallet: ledger.maya,
    walletNameSnapshot: 'PayMaya',
  });
  await deactivateWallet(ledger.maya.id);
  await launchSearch(ledger);
  await selectFilterOptions('Wallet', 'Maya');

  await pressButtons(/^Cash In of/);
  await DETAIL_ACTIONS.editFeeTo5();

  expect(
    await screen.findByLabelText(/^Cash In of ₱1,000\.00, PayMaya, fee ₱5\.00/),
  ).toBeVisible();
});
