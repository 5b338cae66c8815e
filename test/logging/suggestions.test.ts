import {screen, waitFor} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {
  enterText,
  focusInput,
  openTab,
  pressButtons,
  pressControl,
} from '../support/userActions';
import {
  createLedgerWithFeeRule,
  listButtonNames,
  renderAddForm,
} from './loggingActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createLedgerWithFeeRule();
});

describe('a Ledger shortcut', () => {
  it.each(['Cash In', 'Cash Out', 'Load', 'Bills'])(
    'opens the form with %s selected',
    async name => {
      await renderApp(ledger);

      await pressButtons(name);

      expect(await screen.findByRole('radio', {name})).toBeChecked();
    },
  );

  it('applies again after the user selected another type', async () => {
    await renderApp(ledger);
    await pressButtons('Load');
    await pressControl('radio', 'Bills');
    await openTab('Ledger');

    await pressButtons('Load');

    expect(await screen.findByRole('radio', {name: 'Load'})).toBeChecked();
  });
});

describe('the quick amounts', () => {
  const QUICK_AMOUNT_NAME = /^₱[\d,.]+$/;

  it('come from the history of the selected type', async () => {
    await ledger.addTransactions({
      occurredAt: Date.parse('2026-03-09T12:00:00+08:00'),
      txType: 'LOAD',
      amountCentavos: 14_950,
    });
    await renderAddForm(ledger);

    await pressControl('radio', 'Load');

    await screen.findByLabelText('₱149.50');
    expect(listButtonNames(QUICK_AMOUNT_NAME)).toEqual([
      '₱20',
      '₱50',
      '₱99',
      '₱100',
      '₱149.50',
    ]);
  });

  it('include the amounts of today after midnight', async () => {
    await ledger.addTransactions({amountCentavos: 75_000});
    await renderAddForm(ledger);
    await screen.findByLabelText('₱500');

    setClock('2026-03-11T00:00:00+08:00');

    expect(await screen.findByLabelText('₱750')).toBeVisible();
  });

  it('set the amount even while the fee is being edited', async () => {
    await renderAddForm(ledger);
    await pressButtons('Edit fee', '2');

    await pressButtons('₱500');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('2');
  });
});

describe('recent customers', () => {
  const SUGGESTION_NAME = / · 09/;
  const ANA = 'Ana Peña · 0917 123 4567';
  const BEN = 'Ben · 0918 111 2222';

  beforeEach(async () => {
    await ledger.addTransactions(
      {customerName: 'Ana Peña', recipientNo: '09171234567'},
      {customerName: 'Ben', senderNo: '09181112222'},
    );
    await renderAddForm(ledger);
  });

  it.each(['Customer name', 'Sender number', 'Recipient number'])(
    'are suggested when %s takes focus',
    async label => {
      await focusInput(label);

      await screen.findByLabelText(ANA);
      expect(listButtonNames(SUGGESTION_NAME)).toEqual([BEN, ANA]);
    },
  );

  it.each([
    ['Customer name', 'PEÑ'],
    ['Recipient number', '+63917'],
  ])('narrow when %s contains "%s"', async (label, text) => {
    await enterText(label, text);

    await waitFor(() =>
      expect(listButtonNames(SUGGESTION_NAME)).toEqual([ANA]),
    );
  });

  it('fill the name and the number in one tap', async () => {
    await focusInput('Customer name');

    await pressButtons(ANA);

    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue(
      'Ana Peña',
    );
    expect(screen.getByLabelText('Recipient number')).toHaveDisplayValue(
      '0917 123 4567',
    );
  });
});
