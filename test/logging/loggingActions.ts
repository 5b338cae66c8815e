import {fireEvent, screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {openTab, pressButtons} from '../support/userActions';

/** Matches the accessible name of any transaction row. */
export const ROW_NAME = /^[\w ]+ of ₱[\d,.]+, /;

/** It is 10 March 2026, 4:00 PM, and a GCash Cash In costs 2%, at least ₱10. */
export async function createLedgerWithFeeRule(): Promise<TestLedger> {
  setClock('2026-03-10T16:00:00+08:00');
  const ledger = await createTestLedger();
  await ledger.setFeeRule(ledger.gcash, 'CASH_IN', {
    mode: 'PERCENT',
    basisPoints: 200,
    minFeeCentavos: 1_000,
  });
  return ledger;
}

export async function openAddForm(): Promise<void> {
  await openTab('Add');
  await screen.findByLabelText('Amount');
}

export async function renderAddForm(ledger: TestLedger): Promise<void> {
  await renderApp(ledger);
  await openAddForm();
}

/** Opens Detail for the oldest transaction. */
export async function renderDetail(ledger: TestLedger): Promise<void> {
  await renderApp(ledger);
  await pressButtons(ROW_NAME);
  await screen.findByLabelText('Share');
}

/** Opens Edit for the oldest transaction. */
export async function renderEditForm(ledger: TestLedger): Promise<void> {
  await renderDetail(ledger);
  await pressButtons('Edit');
  await screen.findByLabelText('Amount');
}

/** Presses `buttonName` and waits for the confirmation. */
export async function submitForm(buttonName = 'Save'): Promise<void> {
  await pressButtons(buttonName);
  await screen.findByText(/^[\w ]+ of ₱[\d,.]+ saved$/);
}

/** Jest has no layout for Swipeable to measure, so this fires its event. */
export async function swipeRow(name: RegExp = ROW_NAME): Promise<void> {
  const row = await screen.findByRole('button', {name});
  fireEvent(row, 'swipeableOpenStartDrag', 'left');
}

/** Fires `click`, because the actions keep pointerEvents "none" in Jest. */
export async function runSwipeAction(name: string): Promise<void> {
  await swipeRow();
  fireEvent(screen.getByRole('button', {name}), 'click');
}

/** The accessible names of the rendered buttons that match `name`, in order. */
export function listButtonNames(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', {name})
    .map(button => button.props.accessibilityLabel);
}
