import {
  buildCountReport,
  buildReviewedSnapshot,
} from '../../test/balances/balanceBuilders';
import {buildWallet} from '../../test/support/builders';
import {formatCountReport} from './countText';

const wallets = [buildWallet({id: 'wallet-1', name: 'GCash'})];

it.each([
  ['GCash: ₱900.00 (starting balance)', null],
  ['GCash: ₱900.00 (matches)', 90_000],
  ['GCash: ₱900.00 (₱100.00 short)', 100_000],
  ['GCash: ₱900.00 (₱50.00 over)', 85_000],
])(
  'formatCountReport writes the line "%s"',
  (expectedLine, correctedCentavos) => {
    const snapshot = buildReviewedSnapshot({
      accountId: 'wallet-1',
      countedCentavos: 90_000,
      correctedCentavos,
    });

    const text = formatCountReport(
      buildCountReport({snapshots: [snapshot]}),
      wallets,
    );

    expect(text.split('\n').slice(1)).toEqual([expectedLine]);
  },
);

it('formatCountReport appends the activity and the pending cash', () => {
  const report = buildCountReport({
    countedAt: Date.parse('2027-03-02T21:05:00+08:00'),
    snapshots: [
      buildReviewedSnapshot({countedCentavos: 500, correctedCentavos: 500}),
    ],
    activity: {
      sinceMs: Date.parse('2027-03-01T21:00:00+08:00'),
      totals: {
        transactionCount: 12,
        amountCentavos: 840_000,
        feeCentavos: 18_500,
      },
    },
    pendingTotals: {
      unclaimed: {transactionCount: 1, cashCentavos: 197_000},
      unpaid: {transactionCount: 0, cashCentavos: 0},
    },
  });

  expect(formatCountReport(report, wallets).split('\n')).toEqual([
    'Count of Mar 2, 2027, 9:05 PM',
    'Cash drawer: ₱5.00 (matches)',
    '',
    'Since Mar 1, 2027, 9:00 PM',
    'Transactions: 12',
    'Amount handled: ₱8,400.00',
    'Fees earned: ₱185.00',
    '1 unclaimed · ₱1,970.00',
  ]);
});
