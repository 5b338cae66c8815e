import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {pressButtons, pressControl} from '../support/userActions';

/** Launches the app, opens Search and waits for the unfiltered result. */
export async function launchSearch(ledger: TestLedger): Promise<void> {
  await renderApp(ledger);
  await pressButtons('Search');
  await screen.findByText(/^\d+ match(es)?$/);
}

export async function selectFilterOptions(
  chipLabel: 'Wallet' | 'Type',
  ...optionLabels: string[]
): Promise<void> {
  await pressButtons(chipLabel);
  for (const optionLabel of optionLabels) {
    await pressControl('checkbox', optionLabel);
  }
  await pressButtons('Done');
}

export async function selectDates(optionLabel: string): Promise<void> {
  await pressButtons('All dates');
  await pressControl('radio', optionLabel);
}

/** "Cash In of ₱500.00" for each rendered row, in list order. */
export function listRowSummaries(): string[] {
  return screen
    .queryAllByLabelText(/ of ₱.*, fee /)
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

/** Each starts on Transaction Detail and ends on the screen that opened it. */
export const DETAIL_ACTIONS = {
  async editFeeTo5() {
    await pressButtons('Edit', 'Edit fee', '5', 'Save');
    await screen.findByLabelText('Void');
    await pressButtons('Back');
  },
  async voidTransaction() {
    await pressButtons('Void');
    await screen.findByLabelText('Unvoid');
    await pressButtons('Back');
  },
  async deleteTransaction() {
    await pressButtons('Delete', 'Delete');
    await screen.findByLabelText('Include voided');
  },
};
