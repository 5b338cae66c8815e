import {screen} from '@testing-library/react-native';

import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {enterText, pressButtons, pressControl} from '../support/userActions';
import {
  openFeeRule,
  openFormFromWallet,
  pressMenuRow,
  saveFeeRule,
} from './settingsActions';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
  await renderApp(ledger);
  await openFeeRule('GCash', 'Cash In');
});

async function enterFlatFee(text: string) {
  await pressControl('radio', 'Flat');
  await enterText('Fee for any amount', text);
}

async function enterCustomPercent(text: string) {
  await pressControl('radio', 'Percent');
  await pressControl('radio', 'Custom');
  await enterText('Custom percent', text);
}

/** Enters `rows`, a trailing blank row, and a step of ₱10 for every ₱500. */
async function enterRateTable(...rows: [maxAmount: string, fee: string][]) {
  await pressControl('radio', 'Rate table');
  for (const [index, [maxAmount, fee]] of rows.entries()) {
    await enterText(`Amount up to, row ${index + 1}`, maxAmount);
    await enterText(`Fee, row ${index + 1}`, fee);
    await pressButtons('Add row');
  }
  await enterText('Add a fee of', '10');
  await enterText('For every', '500');
}

describe('saving', () => {
  it('shows a flat fee in the summary of its type', async () => {
    await enterFlatFee('7.5');

    await saveFeeRule();

    expect(await screen.findByLabelText('Cash In, ₱7.50 flat')).toBeVisible();
  });

  it('restores a custom percent when the rule is reopened', async () => {
    await enterCustomPercent('0.7');
    await enterText('Minimum fee', '10');

    await saveFeeRule();
    await pressButtons('Cash In, 0.7%, minimum ₱10.00');

    expect(await screen.findByLabelText('Custom percent')).toHaveDisplayValue(
      '0.7',
    );
    expect(screen.getByLabelText('Minimum fee')).toHaveDisplayValue('₱10.00');
  });

  it('makes the form charge by the rate table', async () => {
    await enterRateTable(['500', '10'], ['1000', '15']);

    await saveFeeRule();
    await openFormFromWallet();
    await enterText('Amount', '500.50');

    expect(await screen.findByText('Collect ₱515.50 cash')).toBeVisible();
  });

  it('makes the fee handling the default of the form', async () => {
    await enterFlatFee('15');
    await pressControl('radio', 'Fee deducted');

    await saveFeeRule();
    await openFormFromWallet();
    await enterText('Amount', '1000');

    expect(
      await screen.findByText('Collect ₱1,000.00 cash, send ₱985.00'),
    ).toBeVisible();
  });

  it('keeps the input and gives the cause after a failed write', async () => {
    await enterFlatFee('15');
    failStatements(ledger, 'INSERT INTO fee_rules');

    await pressButtons('Save');

    expect(
      await screen.findByText(/^Not saved.*disk I\/O error/),
    ).toBeVisible();
    expect(screen.getByLabelText('Fee for any amount')).toHaveDisplayValue(
      '15',
    );
  });
});

describe('editing', () => {
  it('offers the five percent presets', async () => {
    await pressControl('radio', 'Percent');

    const presets = screen.getAllByRole('radio', {name: /%$/});
    expect(presets.map(chip => chip.props.accessibilityLabel)).toEqual([
      '1%',
      '1.5%',
      '2%',
      '2.5%',
      '3%',
    ]);
  });

  it('previews the unsaved rule on sample amounts', async () => {
    await enterCustomPercent('2');
    await enterText('Minimum fee', '10');

    expect(screen.getByLabelText('Fee for ₱300, ₱10.00')).toBeVisible();
    expect(screen.getByLabelText('Fee for ₱5,000, ₱100.00')).toBeVisible();
  });

  it('keeps the inputs of a mode after switching to another and back', async () => {
    await enterCustomPercent('0.7');

    await pressControl('radio', 'Flat');
    await pressControl('radio', 'Percent');

    expect(screen.getByLabelText('Custom percent')).toHaveDisplayValue('0.7');
  });

  it('keeps the later rows when a rate table row is removed', async () => {
    await enterRateTable(['500', '10'], ['1000', '15']);

    await pressButtons('Remove row 1');

    expect(screen.getByLabelText('Amount up to, row 1')).toHaveDisplayValue(
      '1000',
    );
  });

  it('starts Cash Out with the fee deducted', async () => {
    await pressButtons('Back', /^Cash Out/);

    expect(
      await screen.findByRole('radio', {name: 'Fee deducted'}),
    ).toBeChecked();
  });

  it.each(['Load', 'Bills Payment'])(
    'offers no fee handling for %s',
    async typeLabel => {
      await pressButtons('Back');
      await pressMenuRow(typeLabel);

      expect(await screen.findByLabelText('Rate table')).toBeVisible();
      expect(screen.queryByText('Fee deducted')).not.toBeOnTheScreen();
    },
  );
});

describe('inline errors', () => {
  it('report an out-of-range percent only after Save', async () => {
    const message = 'Enter a percent from 0 to 20, like 1.75';
    await enterCustomPercent('21');
    expect(screen.queryByText(message)).not.toBeOnTheScreen();

    await pressButtons('Save');

    expect(await screen.findByText(message)).toBeVisible();
  });

  it('report a repeated tier limit', async () => {
    await enterRateTable(['500', '10'], ['500', '15']);

    await pressButtons('Save');

    expect(
      await screen.findByText('This amount is already in the table'),
    ).toBeVisible();
  });

  it.each(['Copy to other types and wallets', 'Apply to existing'])(
    'block "%s"',
    async title => {
      await enterFlatFee('10001');

      await pressMenuRow(title);

      expect(await screen.findByText('Enter ₱10,000.00 or less')).toBeVisible();
      expect(
        screen.queryByText(/^(Save and copy|Update fees)$/),
      ).not.toBeOnTheScreen();
    },
  );
});

describe('going back with unsaved changes', () => {
  it('keeps the input after Keep editing', async () => {
    await enterFlatFee('15');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Fee for any amount')).toHaveDisplayValue(
      '15',
    );
  });

  it('saves nothing after Discard', async () => {
    await enterFlatFee('15');

    await pressButtons('Back', 'Discard');

    expect(await screen.findByLabelText('Cash In, No fee')).toBeVisible();
  });
});

describe('copying', () => {
  beforeEach(async () => {
    await enterFlatFee('5');
    await pressButtons('Copy to other types and wallets');
    await pressControl('checkbox', 'GCash Load');
    await pressControl('checkbox', 'Maya Cash In');
  });

  it('saves the rule to its own type and to each selected one', async () => {
    await pressButtons('Save and copy');
    await screen.findByText('Saved and copied to 2 fee rules');
    await pressButtons('Back', 'Back');

    expect(
      await screen.findByLabelText('GCash, 2 of 4 fees set'),
    ).toBeVisible();
    expect(screen.getByLabelText('Maya, 1 of 4 fees set')).toBeVisible();
    expect(screen.getByLabelText('Other, No fees set')).toBeVisible();
  });

  it('keeps the selection after a failed write', async () => {
    failStatements(ledger, 'INSERT INTO fee_rules');

    await pressButtons('Save and copy');

    expect(await screen.findByText(/^Not saved/)).toBeVisible();
    expect(screen.getByLabelText('GCash Load')).toBeChecked();
  });
});

it('shows no error in another mode after a rejected save', async () => {
  await enterCustomPercent('21');
  await pressButtons('Save');
  await screen.findByText(/^Enter a percent/);

  await pressControl('radio', 'Flat');

  expect(screen.queryByText('Enter an amount')).toBeNull();
});
