import {screen} from '@testing-library/react-native';

import {failStatements, suspendStatement} from '../support/databaseFaults';
import type {TestLedger} from '../support/testLedger';
import {
  enterText,
  focusInput,
  pressButtons,
  pressControl,
  pressKeys,
} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  renderAddForm,
  submitForm,
} from './loggingActions';

describe('a slow Save & new of ₱5 with a manual fee', () => {
  let ledger: TestLedger;
  let resumeStatement: () => void;

  beforeEach(async () => {
    ledger = await createLedgerWithFeeRule();
    await renderAddForm(ledger);
    await enterText('Reference number', 'X9');
    await focusInput('Amount');
    await pressButtons('5', 'Edit fee', '2');
    ({resumeStatement} = suspendStatement(ledger, 'INSERT INTO transactions'));
    await pressButtons('Save & new');
  });

  async function completeSave() {
    resumeStatement();
    await screen.findByText('Cash In of ₱5.00 saved');
  }

  it('marks Save as busy', async () => {
    expect(
      await screen.findByRole('button', {name: 'Save', busy: true}),
    ).toBeVisible();
  });

  it('ends the busy state when it completes', async () => {
    await screen.findByRole('button', {name: 'Save', busy: true});

    await completeSave();

    expect(screen.getByRole('button', {name: 'Save'})).not.toBeBusy();
  });

  it('starts the next amount with the keys pressed during it', async () => {
    await pressKeys('15');

    await completeSave();
    await pressKeys('00');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500');
  });

  it('applies the wallet and type selected during it to the next transaction', async () => {
    await pressControl('radio', 'Maya');
    await pressControl('radio', 'Load');

    await completeSave();

    expect(screen.getByRole('radio', {name: 'Maya'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'Load'})).toBeChecked();
  });

  it('does not copy edited text to the next transaction', async () => {
    await enterText('Reference number', 'X91');

    await completeSave();

    expect(screen.getByLabelText('Reference number')).toHaveDisplayValue('');
  });

  describe('that fails after a key was pressed', () => {
    beforeEach(async () => {
      await pressKeys('7');
      const removeFault = failStatements(ledger, 'COMMIT');
      resumeStatement();
      await screen.findByText(/^Not saved/);
      removeFault();
    });

    it('keeps the submitted amount and fee', () => {
      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
      expect(screen.getByLabelText('Fee')).toHaveDisplayValue('2');
    });

    it('discards that key at the next attempt', async () => {
      await submitForm('Save & new');

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    });
  });
});
