import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {relaunchApp, renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {
  enterText,
  openTab,
  pressButtons,
  pressKeys,
} from '../support/userActions';
import {STORAGE_FAULTS} from './storageFaults';

describe.each(STORAGE_FAULTS)('a save with $name', fault => {
  async function saveWithFault() {
    setClock('2027-03-02T12:00:00+08:00');
    const ledger = await createTestLedger();
    await renderApp(ledger);
    await fault.injectFault(ledger);
    const initialTransactions = await ledger.listTransactions();
    await openTab('Add');
    await pressKeys('500');
    await enterText('Notes', 'For tuition');

    await pressButtons('Save');
    await screen.findByText(/^Not saved/);
    return {ledger, initialTransactions};
  }

  it('stores nothing and names the cause', async () => {
    const {ledger, initialTransactions} = await saveWithFault();

    expect(screen.getByText(`Not saved. ${fault.expectedText}`)).toBeVisible();
    expect(await ledger.listTransactions()).toEqual(initialTransactions);
  });

  it('commits the form as typed at the next attempt', async () => {
    const {ledger, initialTransactions} = await saveWithFault();
    await fault.removeFault(ledger);

    await pressButtons('Save');
    await screen.findByText('1 transaction');
    await relaunchApp(ledger);

    expect(await ledger.listTransactions()).toMatchObject([
      ...initialTransactions,
      {amountCentavos: 50_000, notes: 'For tuition'},
    ]);
  });
});
