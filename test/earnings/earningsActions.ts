import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {openTab} from '../support/userActions';

/** Launches the app, opens Earnings and waits for today's figures. */
export async function launchEarnings(ledger: TestLedger): Promise<void> {
  await renderApp(ledger);
  await openTab('Earnings');
  await screen.findByLabelText(/^Total fees/);
}

/** Adds one transaction at 09:00 in Manila on each date. */
export async function addDailyFees(
  ledger: TestLedger,
  feeCentavosByDate: Record<string, number>,
): Promise<void> {
  await ledger.addTransactions(
    ...Object.entries(feeCentavosByDate).map(([date, feeCentavos]) => ({
      occurredAt: Date.parse(`${date}T09:00+08:00`),
      feeCentavos,
    })),
  );
}
