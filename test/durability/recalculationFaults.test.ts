import {screen} from '@testing-library/react-native';

import {listFeeRules} from '../../src/database/feeRuleRepository';
import {getFeeRule} from '../../src/domain/feeRule';
import {ALL_TIME} from '../../src/domain/period';
import {applyRecalculation} from '../../src/services/recalculateFees';
import {setClock} from '../environment/clock';
import {limitDatabaseGrowth} from '../support/databaseFaults';
import {relaunchApp, renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {openTab, pressButtons} from '../support/userActions';
import {STORAGE_FAULTS} from './storageFaults';

/** SQLite stores 0 in no bytes, so each recalculated row needs more space. */
async function createLedgerWithOutdatedFees(rowCount: number) {
  setClock('2027-03-02T12:00:00+08:00');
  const ledger = await createTestLedger();
  await ledger.addTransactions(
    ...Array.from({length: rowCount}, () => ({feeCentavos: 0})),
  );
  await ledger.setFeeRule(ledger.gcash, 'CASH_IN', {
    mode: 'FLAT',
    flatFeeCentavos: 50_000,
  });
  return ledger;
}

describe.each(STORAGE_FAULTS)('Apply to existing with $name', fault => {
  async function applyWithFault() {
    const ledger = await createLedgerWithOutdatedFees(300);
    await renderApp(ledger);
    await openTab('Settings');
    await pressButtons(/^Wallets/, /^GCash/, /^Cash In/, /^Apply to existing/);
    await screen.findByLabelText('Fees that will change, 300');
    await fault.injectFault(ledger);
    const initialTransactions = await ledger.listTransactions();

    await pressButtons('Update fees');
    await screen.findByText(/^Not saved/);
    return {ledger, initialTransactions};
  }

  it('changes no fee and names the cause', async () => {
    const {ledger, initialTransactions} = await applyWithFault();

    expect(screen.getByText(`Not saved. ${fault.expectedText}`)).toBeVisible();
    expect(await ledger.listTransactions()).toEqual(initialTransactions);
  });

  it('commits every fee at the next attempt', async () => {
    const {ledger} = await applyWithFault();
    await fault.removeFault(ledger);

    await pressButtons('Update fees');
    await screen.findByText('300 updated');
    await relaunchApp(ledger);

    expect(
      screen.getByLabelText('Fees today, ₱150,000.00, 300 transactions'),
    ).toBeVisible();
  });
});

it('a disk that fills during Apply to existing rolls back the batches before it', async () => {
  const ledger = await createLedgerWithOutdatedFees(5_000);
  const initialTransactions = await ledger.listTransactions();
  const feeRules = await ledger.database.runRead(listFeeRules);
  const rule = getFeeRule(feeRules, ledger.gcash.id, 'CASH_IN');
  const onProgress = jest.fn();
  // Enough for the first batch of 1,000 rows, but not for all five.
  await limitDatabaseGrowth(ledger, 10);

  await expect(
    ledger.database.runWrite(session =>
      applyRecalculation(session, rule, ALL_TIME, onProgress),
    ),
  ).rejects.toThrow('disk is full');

  expect(onProgress).toHaveBeenCalled();
  expect(await ledger.listTransactions()).toEqual(initialTransactions);
});
