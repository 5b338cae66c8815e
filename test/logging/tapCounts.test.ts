import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {pressButtons} from '../support/userActions';
import {createLedgerWithFeeRule, submitForm} from './loggingActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
  await ledger.addTransactions({
    wallet: ledger.maya,
    txType: 'LOAD',
    recipientNo: '09171234567',
    customerName: 'Ana',
  });
  await renderApp(ledger);
});

/**
 * Taps each labelled control, as soon as it appears. Returns the number of
 * events fired and the transaction that they inserted.
 */
async function measureEntry(...labels: string[]) {
  const {length: rowCount} = await ledger.listTransactions();
  let tapCount = 0;
  for (const label of labels) {
    const control = await screen.findByLabelText(label);
    fireEvent(
      control,
      String(control.type) === 'TextInput' ? 'focus' : 'press',
    );
    tapCount += 1;
  }
  return waitFor(async () => {
    const transactions = await ledger.listTransactions();
    expect(transactions).toHaveLength(rowCount + 1);
    return {tapCount, transaction: transactions[rowCount]};
  });
}

it('a ₱500 Cash In on the last used wallet takes 3 taps', async () => {
  const entry = await measureEntry('Cash In', '₱500', 'Save');

  expect(entry).toMatchObject({
    tapCount: 3,
    transaction: {
      walletId: ledger.maya.id,
      txType: 'CASH_IN',
      amountCentavos: 50_000,
    },
  });
});

it('a ₱750 Cash Out takes 5 taps', async () => {
  const entry = await measureEntry('Cash Out', '7', '5', '0', 'Save');

  expect(entry).toMatchObject({
    tapCount: 5,
    transaction: {txType: 'CASH_OUT', amountCentavos: 75_000},
  });
});

it('another ₱500 after Save & new takes 2 taps', async () => {
  await pressButtons('Cash Out', '₱500');
  await submitForm('Save & new');

  const entry = await measureEntry('₱500', 'Save & new');

  expect(entry).toMatchObject({
    tapCount: 2,
    transaction: {txType: 'CASH_OUT', amountCentavos: 50_000},
  });
});

it('a ₱500 Cash In to a recent recipient with a copied reference takes 6 taps', async () => {
  ledger.adapters.clipboard.text = '0000 111 222345';

  const entry = await measureEntry(
    'Cash In',
    '₱500',
    'Paste',
    'Recipient number',
    'Ana · 0917 123 4567',
    'Save',
  );

  expect(entry).toMatchObject({
    tapCount: 6,
    transaction: {
      txType: 'CASH_IN',
      amountCentavos: 50_000,
      referenceNo: '0000111222345',
      recipientNo: '09171234567',
    },
  });
});
