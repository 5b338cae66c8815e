import {render, screen} from '@testing-library/react-native';

import {App} from '../../App';
import type {TestLedger} from './testLedger';

export function mountApp({adapters}: Pick<TestLedger, 'adapters'>): void {
  render(<App adapters={adapters} />);
}

/** Launches the app on `ledger` and waits for the Ledger to load. */
export async function renderApp(
  ledger: Pick<TestLedger, 'adapters'>,
): Promise<void> {
  mountApp(ledger);
  await screen.findByLabelText(/^Fees today/);
}

/** Ends the app without notice, as the operating system does, and launches it. */
export async function relaunchApp(
  ledger: Pick<TestLedger, 'adapters'>,
): Promise<void> {
  screen.unmount();
  await renderApp(ledger);
}
