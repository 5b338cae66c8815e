import {buildTransfer} from '../../test/support/builders';
import {calculateTransferDelta, getTransferKind} from './transfer';

describe('calculateTransferDelta of ₱10,000 with a ₱200 cost', () => {
  it.each([
    ['DRAWER', 'gcash', 'DRAWER', -1_020_000],
    ['DRAWER', 'gcash', 'gcash', 1_000_000],
    ['DRAWER', 'gcash', 'maya', 0],
    ['gcash', 'DRAWER', 'gcash', -1_020_000],
    ['gcash', 'DRAWER', 'DRAWER', 1_000_000],
    [null, 'gcash', 'gcash', 980_000],
    ['gcash', null, 'gcash', -1_020_000],
  ])(
    'from %s to %s changes %s by %i',
    (fromAccountId, toAccountId, accountId, expectedCentavos) => {
      const transfer = buildTransfer({
        fromAccountId,
        toAccountId,
        amountCentavos: 1_000_000,
        costCentavos: 20_000,
      });

      expect(calculateTransferDelta(transfer, accountId)).toBe(
        expectedCentavos,
      );
    },
  );
});

it.each([
  ['DRAWER', 'gcash', 'TOP_UP'],
  ['maya', 'gcash', 'TOP_UP'],
  ['gcash', 'DRAWER', 'WITHDRAWAL'],
  [null, 'DRAWER', 'OWNER_DEPOSIT'],
  ['gcash', null, 'OWNER_WITHDRAWAL'],
])(
  'getTransferKind from %s to %s is %s',
  (fromAccountId, toAccountId, expectedKind) => {
    const transfer = buildTransfer({fromAccountId, toAccountId});

    expect(getTransferKind(transfer)).toBe(expectedKind);
  },
);
