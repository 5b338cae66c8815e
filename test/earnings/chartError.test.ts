import {screen} from '@testing-library/react-native';

import BarCanvas from '../../src/screens/earnings/BarCanvas';
import {createTestLedger} from '../support/testLedger';
import {pressButtons} from '../support/userActions';
import {launchEarnings} from './earningsActions';

jest.mock('../../src/screens/earnings/BarCanvas', () => ({
  __esModule: true,
  default: jest.fn(),
}));

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(BarCanvas).mockImplementation(() => {
    throw new Error('BarCanvas failed');
  });
  const ledger = await createTestLedger();
  await ledger.addTransactions({feeCentavos: 1_500});
  await launchEarnings(ledger);
  await screen.findByText('Could not draw the chart');
});

it('a render error in the chart leaves the totals visible', () => {
  expect(screen.getByLabelText(/^Total fees, ₱15\.00/)).toBeVisible();
});

it('Retry renders the chart again', async () => {
  jest.mocked(BarCanvas).mockReset();

  await pressButtons('Retry');

  expect(await screen.findByLabelText(/^Today, .*fees ₱15\.00$/)).toBeVisible();
});
