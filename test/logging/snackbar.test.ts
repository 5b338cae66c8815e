import {fireEvent, screen} from '@testing-library/react-native';

import {failStatements} from '../support/databaseFaults';
import type {TestLedger} from '../support/testLedger';
import {pressButtons} from '../support/userActions';
import {createLedgerWithFeeRule, renderDetail} from './loggingActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
  await ledger.addTransactions({referenceNo: 'X9'});
  await renderDetail(ledger);
});

/** `fireEvent.press` does not emit the responder events of a touch. */
function startTouch() {
  fireEvent(screen.getByLabelText('Edit'), 'startShouldSetResponderCapture');
}

it('a touch dismisses a confirmation', async () => {
  await pressButtons('Copy reference number');
  await screen.findByText('Reference number copied');

  startTouch();

  expect(screen.queryByText('Reference number copied')).not.toBeOnTheScreen();
});

it('a touch keeps a confirmation that has Undo', async () => {
  await pressButtons('Void');
  await screen.findByText('Undo');

  startTouch();

  expect(screen.getByText('Undo')).toBeVisible();
});

it('a touch keeps an error', async () => {
  failStatements(ledger, 'COMMIT');
  await pressButtons('Void');
  await screen.findByText(/^Not saved/);

  startTouch();

  expect(screen.getByText(/^Not saved/)).toBeVisible();
});
