import {screen, within} from '@testing-library/react-native';
import {View} from 'react-native';

import {
  enterText,
  focusInput,
  pressButtons,
  pressKeys,
} from '../support/userActions';
import {createLedgerWithFeeRule, renderAddForm} from './loggingActions';

/** Jest has no layout, so this returns the view that was last measured. */
function getScrollTarget() {
  const view = jest.mocked(View.prototype.measureLayout).mock.contexts.at(-1);
  return screen.root.find(node => node.instance === view);
}

beforeEach(async () => {
  await renderAddForm(await createLedgerWithFeeRule());
  await pressKeys('5');
  await enterText('Recipient number', '12345');
  await focusInput('Amount');
});

it('Save scrolls to the field that has an error', async () => {
  await pressButtons('Save');

  expect(within(getScrollTarget()).getByRole('alert')).toHaveTextContent(
    'Enter a valid mobile number',
  );
});

it('a key scrolls back to the amount that it changes', async () => {
  await pressButtons('Save');

  await pressKeys('0');

  expect(within(getScrollTarget()).getByLabelText('Amount')).toHaveDisplayValue(
    '50',
  );
});
