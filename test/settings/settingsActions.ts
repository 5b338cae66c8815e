import {screen} from '@testing-library/react-native';

import {openTab, pressButtons} from '../support/userActions';

/** Presses the menu row that has `title`, whatever its subtitle is. */
export function pressMenuRow(title: string): Promise<void> {
  return pressButtons(new RegExp(`^${title}(,|$)`));
}

export async function openSetting(title: string): Promise<void> {
  await openTab('Settings');
  await pressMenuRow(title);
}

export async function openWallet(name: string): Promise<void> {
  await openSetting('Wallets');
  await pressMenuRow(name);
}

export async function openFeeRule(
  walletName: string,
  typeLabel: string,
): Promise<void> {
  await openWallet(walletName);
  await pressMenuRow(typeLabel);
}

/** Presses Save and waits for the wallet's screen. */
export async function saveFeeRule(): Promise<void> {
  await pressButtons('Save');
  await screen.findByText('Fee Rules');
}

export async function openFormFromWallet(): Promise<void> {
  await pressButtons('Back', 'Back');
  await openTab('Add');
}
