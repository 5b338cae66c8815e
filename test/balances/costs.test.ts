import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';
import {
  createCountedLedger,
  createUncountedLedger,
  findBalanceStrip,
  YESTERDAY_MS,
} from './balanceActions';

describe('the provider charge', () => {
  it('is hidden on the form by default', async () => {
    await renderApp(await createUncountedLedger());

    await openTab('Add');
    await screen.findByLabelText('Notes');

    expect(screen.queryByLabelText('Provider charge')).toBeNull();
  });

  it('can be shown in Field Settings and is then subtracted from the wallet', async () => {
    await renderApp(await createCountedLedger());
    await openTab('Settings');
    await pressButtons(/^Field Settings/);
    await pressControl('switch', 'Provider charge shown');
    await pressButtons('Back');
    await openTab('Add');
    await pressKeys('100');
    await enterText('Provider charge', '3');

    await pressButtons('Save');

    expect(await findBalanceStrip('₱10,100.00', '₱4,897.00')).toBeVisible();
  });
});

describe('Earnings', () => {
  it('shows no net for a day without costs', async () => {
    const ledger = await createUncountedLedger();
    await ledger.addTransactions(
      {},
      {status: 'VOIDED', providerChargeCentavos: 300},
    );
    await ledger.addTransfers({occurredAt: YESTERDAY_MS, costCentavos: 500});
    await renderApp(ledger);

    await openTab('Earnings');
    await screen.findByLabelText('Transactions, 1');

    expect(screen.queryByText('Net earnings')).toBeNull();
  });

  it('shows the costs and the net beside the unchanged total fees', async () => {
    const ledger = await createUncountedLedger();
    await ledger.addTransactions({
      feeCentavos: 1_500,
      providerChargeCentavos: 300,
    });
    await ledger.addTransfers({costCentavos: 500});
    await renderApp(ledger);

    await openTab('Earnings');

    expect(await screen.findByLabelText('Net earnings, ₱7.00')).toBeVisible();
    expect(screen.getByLabelText('Provider charges, −₱3.00')).toBeVisible();
    expect(screen.getByLabelText('Cost of moving money, −₱5.00')).toBeVisible();
    expect(screen.getByLabelText(/^Total fees, ₱15.00/)).toBeVisible();
  });

  it('shows a negative net for a month that has only a transfer cost', async () => {
    const ledger = await createUncountedLedger();
    await ledger.addTransfers({occurredAt: YESTERDAY_MS, costCentavos: 20_000});
    await renderApp(ledger);
    await openTab('Earnings');

    await pressControl('radio', 'Month');

    expect(
      await screen.findByLabelText('Net earnings, −₱200.00'),
    ).toBeVisible();
  });
});
