import {describePendingTotals} from './pendingCash';

const NONE = {transactionCount: 0, cashCentavos: 0};
const UNCLAIMED = {transactionCount: 1, cashCentavos: 197_000};
const UNPAID = {transactionCount: 1_200, cashCentavos: 31_000};

it.each([
  [[], NONE, NONE],
  [['1 unclaimed · ₱1,970.00'], UNCLAIMED, NONE],
  [['1,200 unpaid · ₱310.00'], NONE, UNPAID],
  [['1 unclaimed · ₱1,970.00', '1,200 unpaid · ₱310.00'], UNCLAIMED, UNPAID],
])(
  'describePendingTotals lists only the open kinds: %j',
  (expectedPhrases, unclaimed, unpaid) => {
    expect(describePendingTotals({unclaimed, unpaid})).toEqual(expectedPhrases);
  },
);
