import {fireEvent, screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {suspendStatement} from '../support/databaseFaults';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {pressButtons} from '../support/userActions';
import {launchSearch} from './searchActions';

let ledger: TestLedger;

// The first page holds the 50 Cash In rows; the Load is on the second.
beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
  await ledger.addTransactions({txType: 'LOAD'}, ...Array(50).fill({}));
  await launchSearch(ledger);
});

/** FlashList's Jest setup measures 100 for each row and 900 for the list. */
function scrollToEndOfFirstPage() {
  fireEvent.scroll(screen.getAllByLabelText(/^Cash In of/)[0], {
    nativeEvent: {
      contentOffset: {x: 0, y: 4_500},
      contentSize: {width: 400, height: 5_400},
      layoutMeasurement: {width: 400, height: 900},
    },
  });
}

it('counts the matches beyond the first page', () => {
  expect(screen.getByText('51 matches')).toBeVisible();
});

it('loads the next page and keeps the count', async () => {
  scrollToEndOfFirstPage();

  expect(await screen.findByLabelText(/^Load of/)).toBeVisible();
  expect(screen.getByText('51 matches')).toBeVisible();
});

it('is current after a write that commits while it is unfocused and loading a page', async () => {
  const slowWrite = suspendStatement(ledger, 'COMMIT');
  await pressButtons(/^Cash In of/, 'Void', 'Back');
  scrollToEndOfFirstPage();
  await pressButtons(/^Cash In of/);

  slowWrite.resumeStatement();
  await screen.findByLabelText('Repeat');
  await pressButtons('Back');

  expect(await screen.findByText('50 matches')).toBeVisible();
});
