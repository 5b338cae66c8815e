import {screen} from '@testing-library/react-native';

import {TransactionRow} from '../../src/components/transactions/TransactionRow';
import {LedgerScreen} from '../../src/screens/ledger/LedgerScreen';
import {TodaySummary} from '../../src/screens/ledger/TodaySummary';
import {renderApp} from '../support/renderApp';
import {createTestLedger} from '../support/testLedger';
import {openTab, pressKeys} from '../support/userActions';

// Each mock calls the real component, so its call count is the render count.
jest.mock('../../src/components/transactions/TransactionRow', () =>
  mockComponent(
    '../../src/components/transactions/TransactionRow',
    'TransactionRow',
  ),
);
jest.mock('../../src/screens/ledger/LedgerScreen', () =>
  mockComponent('../../src/screens/ledger/LedgerScreen', 'LedgerScreen'),
);
jest.mock('../../src/screens/ledger/TodaySummary', () =>
  mockComponent('../../src/screens/ledger/TodaySummary', 'TodaySummary'),
);

function mockComponent(modulePath: string, componentName: string) {
  const actualModule = jest.requireActual(modulePath);
  const component = jest.fn(actualModule[componentName]);
  // React Navigation warns unless a screen's name is capitalized.
  Object.defineProperty(component, 'name', {value: componentName});
  return {...actualModule, [componentName]: component};
}

function getRenderCounts() {
  return {
    screen: jest.mocked(LedgerScreen).mock.calls.length,
    header: jest.mocked(TodaySummary).mock.calls.length,
    row: jest.mocked(TransactionRow).mock.calls.length,
  };
}

it('a keypad tap does not re-render the Ledger', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions({});
  await renderApp(ledger);
  await screen.findByLabelText(/^Cash In of/);
  await openTab('Add');
  await screen.findByRole('button', {name: '₱500'});
  const initialCounts = getRenderCounts();
  expect(Object.values(initialCounts)).not.toContain(0);

  await pressKeys('750');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('750');
  expect(getRenderCounts()).toEqual(initialCounts);
});
