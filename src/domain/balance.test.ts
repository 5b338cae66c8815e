import {buildBalance} from '../../test/balances/balanceBuilders';
import {
  buildSnapshot,
  buildTransaction,
  buildWallet,
} from '../../test/support/builders';
import {
  calculateBalance,
  calculateBalanceChange,
  findInsufficientBalance,
  findLastCountedAt,
  listAccountIdsInUse,
  listBalancesInUse,
  listCountedAccountIds,
} from './balance';

describe('calculateBalance', () => {
  it.each([
    [[], 0, 0, 5_000],
    [[300, -100, 200, -50], 500, 150, 5_350],
    [[-6_000], 0, 6_000, -1_000],
  ])(
    'adds the deltas %j to a count of 5000',
    (deltas, inCentavos, outCentavos, expectedCentavos) => {
      const lastCount = buildSnapshot({countedCentavos: 5_000});

      expect(calculateBalance(lastCount, deltas)).toMatchObject({
        inCentavos,
        outCentavos,
        expectedCentavos,
      });
    },
  );
});

describe('listCountedAccountIds', () => {
  const balances = ['DRAWER', 'wallet-1', 'wallet-2'].map(accountId =>
    buildBalance(accountId, {countedAt: 100}),
  );

  it.each([
    ['before the count', 99, 99, ['DRAWER', 'wallet-1']],
    ['at the instant of the count', 100, 100, ['DRAWER', 'wallet-1']],
    ['after the count', 101, 101, []],
    ['before the count and still pending', 99, null, ['wallet-1']],
    ['before the count and settled after it', 99, 101, ['wallet-1']],
  ])(
    'lists the accounts that include a transaction dated %s',
    (_title, occurredAt, settledAt, expectedIds) => {
      const transaction = buildTransaction({occurredAt, settledAt});

      expect(listCountedAccountIds(transaction, balances)).toEqual(expectedIds);
    },
  );
});

describe('calculateBalanceChange', () => {
  const balance = buildBalance('wallet-1', {countedAt: 100});

  it.each([
    [100, 0],
    [101, -100_000],
  ])('of a new Cash In dated %i is %i', (occurredAt, expectedCentavos) => {
    const transaction = buildTransaction({occurredAt});

    expect(calculateBalanceChange(transaction, null, balance)).toBe(
      expectedCentavos,
    );
  });

  it.each([
    [
      'raises an amount after the count',
      101,
      {amountCentavos: 130_000},
      -30_000,
    ],
    ['raises an amount before the count', 99, {amountCentavos: 130_000}, 0],
    ['moves the date before the count', 101, {occurredAt: 99}, 100_000],
    ['moves the date after the count', 99, {occurredAt: 101}, -100_000],
    ['selects another wallet', 101, {walletId: 'wallet-2'}, 100_000],
  ])(
    'is the difference from the original when an edit %s',
    (_title, occurredAt, changes, expectedCentavos) => {
      const original = buildTransaction({occurredAt});

      expect(
        calculateBalanceChange({...original, ...changes}, original, balance),
      ).toBe(expectedCentavos);
    },
  );
});

describe('findInsufficientBalance', () => {
  const drawer = buildBalance('DRAWER', {expectedCentavos: 50_000});
  const wallet = buildBalance('wallet-1', {expectedCentavos: 100_000});

  it.each([
    ['the wallet for a Cash In above it', {amountCentavos: 100_001}, wallet],
    [
      'the wallet if the provider charge exceeds it',
      {providerChargeCentavos: 1},
      wallet,
    ],
    ['the drawer for a Cash Out above it', {txType: 'CASH_OUT'}, drawer],
    [
      'nothing if the wallet reaches exactly zero',
      {amountCentavos: 100_000},
      undefined,
    ],
    [
      'nothing for an unclaimed Cash Out',
      {txType: 'CASH_OUT', settledAt: null},
      undefined,
    ],
    [
      'nothing for a wallet without a count',
      {walletId: 'wallet-2', amountCentavos: 900_000},
      undefined,
    ],
  ] as const)('returns %s', (_title, overrides, expectedBalance) => {
    const transaction = buildTransaction(overrides);

    expect(findInsufficientBalance(transaction, null, [drawer, wallet])).toBe(
      expectedBalance,
    );
  });

  it('ignores a negative balance that the transaction raises', () => {
    const balance = buildBalance('DRAWER', {expectedCentavos: -500_000});

    expect(
      findInsufficientBalance(buildTransaction(), null, [balance]),
    ).toBeUndefined();
  });

  it('compares only the increase of an edited amount with the balance', () => {
    const original = buildTransaction({amountCentavos: 500_000});
    const edited = {...original, amountCentavos: 600_000};

    expect(findInsufficientBalance(edited, original, [wallet])).toBeUndefined();
  });
});

describe('accounts in use', () => {
  const wallets = [
    buildWallet({id: 'active'}),
    buildWallet({id: 'inactive-positive', active: false}),
    buildWallet({id: 'inactive-zero', active: false}),
    buildWallet({id: 'inactive-uncounted', active: false}),
  ];
  const positiveBalance = buildBalance('inactive-positive');
  const zeroBalance = buildBalance('inactive-zero', {expectedCentavos: 0});

  it('are the drawer, the active wallets and inactive wallets that hold money', () => {
    expect(
      listAccountIdsInUse(wallets, [positiveBalance, zeroBalance]),
    ).toEqual(['DRAWER', 'active', 'inactive-positive']);
  });

  it('exclude the zero balance of an inactive wallet', () => {
    expect(listBalancesInUse(wallets, [positiveBalance, zeroBalance])).toEqual([
      positiveBalance,
    ]);
  });
});

describe('findLastCountedAt', () => {
  it('returns the latest count of any account', () => {
    const balances = [
      buildBalance('DRAWER', {countedAt: 100}),
      buildBalance('wallet-1', {countedAt: 300}),
    ];

    expect(findLastCountedAt(balances)).toBe(300);
  });

  it('returns null without balances', () => {
    expect(findLastCountedAt([])).toBeNull();
  });
});
