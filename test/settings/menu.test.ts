import {screen, waitFor} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {relaunchApp, renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {openTab, pressButtons, pressControl} from '../support/userActions';
import {openSetting, saveFeeRule} from './settingsActions';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
});

describe('the Settings menu', () => {
  it('shows the current value under each title', async () => {
    await ledger.setFieldSetting({
      field: 'NOTES',
      visible: true,
      required: true,
    });
    await ledger.addSnapshots({
      countedAt: Date.parse('2026-03-09T21:05+08:00'),
    });
    await renderApp(ledger);

    await openTab('Settings');

    expect(
      await screen.findByLabelText('Balances, Last counted yesterday, 9:05 PM'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Field Settings, 5 shown, 1 required'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Backup & Restore, No backup yet'),
    ).toBeVisible();
    expect(screen.getByLabelText('Appearance, Same as phone')).toBeVisible();
  });

  it('opens About with the version, the independence statement and the uninstall warning', async () => {
    await renderApp(ledger);

    await openSetting('About Talakita');

    expect(
      await screen.findByText('Uninstalling erases your records'),
    ).toBeVisible();
    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    expect(
      screen.getByText(/not affiliated with any e-wallet provider/),
    ).toBeVisible();
  });
});

describe('Appearance', () => {
  const DARK_TEXT_STYLE = {color: '#e8e8e8'};

  async function selectAppearance(name: string) {
    await pressControl('radio', name);
    await screen.findByRole('radio', {name, checked: true});
  }

  beforeEach(async () => {
    await renderApp(ledger);
    await openSetting('Appearance');
  });

  it('applies the dark theme at once', async () => {
    await selectAppearance('Dark');

    expect(screen.getByText('Dark')).toHaveStyle(DARK_TEXT_STYLE);
  });

  it('keeps the dark theme after a relaunch', async () => {
    await selectAppearance('Dark');

    await relaunchApp(ledger);

    expect(await screen.findByText('No transactions yet')).toHaveStyle(
      DARK_TEXT_STYLE,
    );
  });

  it.each([
    ['Light', 'light'],
    ['Same as phone', null],
  ])('%s sets the scheme of system controls to %p', async (name, expected) => {
    await selectAppearance('Dark');

    await selectAppearance(name);

    expect(ledger.adapters.overrideColorScheme).toHaveBeenLastCalledWith(
      expected,
    );
  });
});

describe('the "Set your fees" card', () => {
  it.each([0, 1])(
    'is on a Ledger with %i transactions while every rule is NONE',
    async rowCount => {
      await ledger.addTransactions(...Array(rowCount).fill({}));

      await renderApp(ledger);

      expect(await screen.findByText('Set your fees')).toBeVisible();
    },
  );

  it('leads to the fee rules and disappears once one is set', async () => {
    await renderApp(ledger);

    await pressButtons(/^Set your fees/, /^GCash/, /^Load/);
    await pressControl('radio', 'Percent');
    await saveFeeRule();
    await pressButtons('Back', 'Back');

    expect(await screen.findByText('No transactions yet')).toBeVisible();
    expect(screen.queryByText('Set your fees')).not.toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    await renderApp(ledger);
    await pressButtons('Dismiss fee reminder');
    await waitFor(() =>
      expect(screen.queryByText('Set your fees')).not.toBeOnTheScreen(),
    );

    await relaunchApp(ledger);

    expect(await screen.findByText('No transactions yet')).toBeVisible();
    expect(screen.queryByText('Set your fees')).not.toBeOnTheScreen();
  });
});
