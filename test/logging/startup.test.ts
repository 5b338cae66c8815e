import {screen} from '@testing-library/react-native';

import {failStatements} from '../support/databaseFaults';
import {mountApp, relaunchApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {pressButtons, pressKeys} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  renderAddForm,
  ROW_NAME,
  submitForm,
} from './loggingActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
});

it('a saved transaction is in the Ledger after a relaunch', async () => {
  await renderAddForm(ledger);
  await pressKeys('500');
  await submitForm();

  await relaunchApp(ledger);

  expect(
    await screen.findByLabelText(/^Cash In of ₱500.00, GCash/),
  ).toBeVisible();
});

it('a database that fails to open shows the cause', async () => {
  jest
    .spyOn(ledger.adapters.sqlite, 'openConnection')
    .mockRejectedValue(new Error('unable to open database file'));

  mountApp(ledger);

  expect(await screen.findByText('Could not open your records')).toBeVisible();
  expect(screen.getByText(/unable to open database file$/)).toBeVisible();
});

it.each(['PRAGMA user_version', 'FROM wallets'])(
  'Retry opens the records after the statement with "%s" failed',
  async sqlFragment => {
    await ledger.addTransactions({});
    const removeFault = failStatements(ledger, sqlFragment);
    mountApp(ledger);
    await screen.findByText('Could not open your records');
    removeFault();

    await pressButtons('Retry');

    expect(await screen.findByLabelText(ROW_NAME)).toBeVisible();
  },
);

it('a database of a newer version asks for an update instead of a retry', async () => {
  await ledger.database.runWrite(session =>
    session.executeStatement('PRAGMA user_version = 99'),
  );

  mountApp(ledger);

  expect(await screen.findByText('Update Talakita')).toBeVisible();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

describe('a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    ledger.adapters.TimePicker = () => {
      throw new Error('TimePicker failed');
    };
    await ledger.addTransactions({});
    await renderAddForm(ledger);
    await pressButtons('Date and time, Now', /^4:\d\d PM$/);
  });

  it('shows the cause instead of ending the app', async () => {
    expect(await screen.findByText('Something went wrong')).toBeVisible();
    expect(screen.getByText(/TimePicker failed$/)).toBeVisible();
  });

  it('returns to the Ledger on Retry', async () => {
    await pressButtons('Retry');

    expect(await screen.findByLabelText(ROW_NAME)).toBeVisible();
  });
});
