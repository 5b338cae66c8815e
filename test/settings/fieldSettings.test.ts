import {screen} from '@testing-library/react-native';

import {setClock} from '../environment/clock';
import {failStatements} from '../support/databaseFaults';
import {renderApp} from '../support/renderApp';
import {createTestLedger, type TestLedger} from '../support/testLedger';
import {openTab, pressButtons, pressControl} from '../support/userActions';
import {openSetting} from './settingsActions';

let ledger: TestLedger;

beforeEach(async () => {
  setClock('2026-03-10T12:00+08:00');
  ledger = await createTestLedger();
});

/** Mounts the form first, so that it has to react to the change. */
async function launchFieldSettings() {
  await renderApp(ledger);
  await openTab('Add');
  await openSetting('Field Settings');
}

async function setSwitch(name: string, checked: boolean) {
  await pressControl('switch', name);
  await screen.findByRole('switch', {name, checked});
}

async function returnToForm() {
  await pressButtons('Back');
  await openTab('Add');
}

it('removes a hidden field from the form', async () => {
  await launchFieldSettings();

  await setSwitch('Notes shown', false);
  await returnToForm();

  expect(await screen.findByLabelText('Reference number')).toBeVisible();
  expect(screen.queryByLabelText('Notes')).not.toBeOnTheScreen();
});

it('adds a shown field to the form', async () => {
  await launchFieldSettings();

  await setSwitch('Provider charge shown', true);
  await returnToForm();

  expect(await screen.findByLabelText('Provider charge')).toBeVisible();
});

it('makes the form reject a blank required field', async () => {
  await launchFieldSettings();

  await setSwitch('Reference number required', true);
  await returnToForm();
  await pressButtons('5', 'Save');

  expect(await screen.findByText('Reference number is required')).toBeVisible();
});

it('clears and disables Required when the field is hidden', async () => {
  await ledger.setFieldSetting({field: 'NOTES', visible: true, required: true});
  await launchFieldSettings();

  await setSwitch('Notes shown', false);

  expect(screen.getByLabelText('Notes required')).not.toBeChecked();
  expect(screen.getByLabelText('Notes required')).toBeDisabled();
});

it('reports a failed write and leaves the switch unchanged', async () => {
  await launchFieldSettings();
  failStatements(ledger, 'INSERT INTO field_settings');

  await pressControl('switch', 'Notes shown');

  expect(await screen.findByText(/^Not saved.*disk I\/O error/)).toBeVisible();
  expect(screen.getByLabelText('Notes shown')).toBeChecked();
});
