import {render, screen} from '@testing-library/react-native';

import {App} from '../../App';
import type {TestLedger} from './testLedger';

/** Launches the app on `ledger` and waits for the Ledger to load. */
export async function renderApp({
  adapters,
}: Pick<TestLedger, 'adapters'>): Promise<void> {
  render(<App adapters={adapters} />);
  await screen.findByLabelText(/^Fees today/);
}

/** Ends the app without notice, as the operating system does, and launches it. */
export async function relaunchApp(
  ledger: Pick<TestLedger, 'adapters'>,
): Promise<void> {
  screen.unmount();
  await renderApp(ledger);
}
