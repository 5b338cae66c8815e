import {
  buildCountReport,
  buildReviewedSnapshot,
} from '../../test/balances/balanceBuilders';
import {hasMismatch, parseCountTexts, sumDifferences} from './count';

describe('parseCountTexts', () => {
  const accountIds = ['DRAWER', 'gcash', 'maya'];

  it('skips an account whose text is blank or missing', () => {
    const texts = {DRAWER: ' ', gcash: '₱1,500.25'};

    expect(parseCountTexts(accountIds, texts).value).toEqual([
      {accountId: 'gcash', countedCentavos: 150_025},
    ]);
  });

  it('accepts a count of zero', () => {
    expect(parseCountTexts(accountIds, {maya: '0'}).value).toEqual([
      {accountId: 'maya', countedCentavos: 0},
    ]);
  });

  it('requires at least one count', () => {
    expect(parseCountTexts(accountIds, {})).toEqual({
      value: null,
      errors: {DRAWER: 'Enter at least one count'},
    });
  });

  it('rejects the whole count if the text of one account is invalid', () => {
    const texts = {DRAWER: '100', maya: '12,50'};

    expect(parseCountTexts(accountIds, texts)).toEqual({
      value: null,
      errors: {
        maya: 'Enter an amount like 1,234.50, with a period and up to 2 decimals',
      },
    });
  });
});

describe('hasMismatch for a count of 500', () => {
  it.each([
    [false, 'a starting balance', null, null],
    [false, 'a match', 500, 500],
    [true, 'a shortage', 600, 600],
    [true, 'an excess', 400, 400],
    [false, 'a shortage that a later change explains', 600, 500],
    [true, 'a match that a later change contradicts', 500, 600],
  ])(
    'is %s for %s',
    (expected, _title, expectedCentavos, correctedCentavos) => {
      const snapshot = buildReviewedSnapshot({
        countedCentavos: 500,
        expectedCentavos,
        correctedCentavos,
      });

      expect(hasMismatch(buildCountReport({snapshots: [snapshot]}))).toBe(
        expected,
      );
    },
  );
});

describe('sumDifferences', () => {
  it('sums shortages and excesses separately', () => {
    const snapshots = [600, 530, 400, 500, null].map(correctedCentavos =>
      buildReviewedSnapshot({countedCentavos: 500, correctedCentavos}),
    );

    expect(sumDifferences(snapshots)).toEqual({
      shortCentavos: 130,
      overCentavos: 100,
    });
  });

  it('returns nulls if every snapshot is a starting balance', () => {
    const snapshot = buildReviewedSnapshot({correctedCentavos: null});

    expect(sumDifferences([snapshot])).toEqual({
      shortCentavos: null,
      overCentavos: null,
    });
  });
});
