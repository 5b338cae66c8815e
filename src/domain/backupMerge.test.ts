import fc from 'fast-check';

import {buildWallet} from '../../test/support/builders';
import {mergeSettings} from './backupMerge';
import type {Wallet} from './wallet';

type WalletFields = Partial<Wallet>;

/** Unless a wallet sets `updatedAt`, the file's is newer. */
function mergeWallets(
  localWallets: WalletFields[],
  fileWallets: WalletFields[],
): Wallet[] {
  const buildSettings = (wallets: WalletFields[], updatedAt: number) => ({
    wallets: wallets.map(fields =>
      buildWallet({createdAt: 0, updatedAt, ...fields}),
    ),
    feeRules: [],
    fieldSettings: [],
  });
  return mergeSettings(
    buildSettings(localWallets, 10),
    buildSettings(fileWallets, 20),
  ).settings.wallets;
}

it('matches a name ignoring case, Ñ included', () => {
  const wallets = mergeWallets(
    [{id: 'a', name: 'Niño'}],
    [{id: 'b', name: 'NIÑO'}],
  );

  expect(wallets).toMatchObject([{id: 'a', name: 'NIÑO'}]);
});

it('keeps two wallets that differ in id and name', () => {
  const wallets = mergeWallets(
    [{id: 'a', name: 'Palawan'}],
    [{id: 'b', name: 'ShopeePay'}],
  );

  expect(wallets).toMatchObject([{name: 'Palawan'}, {name: 'ShopeePay'}]);
});

it('matches by id before any wallet matches by name', () => {
  const wallets = mergeWallets(
    [{id: 'a', name: 'GCash'}],
    [
      {id: 'b', name: 'GCash'},
      {id: 'a', name: 'Old SIM'},
    ],
  );

  expect(wallets).toMatchObject([
    {id: 'a', name: 'Old SIM'},
    {id: 'b', name: 'GCash'},
  ]);
});

it('adds the first unused suffix to the incoming name of a collision', () => {
  const wallets = mergeWallets(
    [
      {id: 'a', name: 'Other'},
      {id: 'b', name: 'Maya'},
      {id: 'c', name: 'maya 2'},
    ],
    [{id: 'a', name: 'Maya'}],
  );

  expect(wallets.map(wallet => wallet.name)).toEqual([
    'Maya 3',
    'Maya',
    'maya 2',
  ]);
});

it('keeps a suffixed name within 30 characters', () => {
  const name = '😀'.repeat(30);

  const wallets = mergeWallets(
    [
      {id: 'a', name: 'Other'},
      {id: 'b', name},
    ],
    [{id: 'a', name}],
  );

  expect(wallets[0]?.name).toBe(`${'😀'.repeat(28)} 2`);
});

it('keeps one wallet active if each phone deactivated a different one', () => {
  const wallets = mergeWallets(
    [
      {id: 'a', name: 'GCash'},
      {id: 'b', name: 'Maya', active: false},
    ],
    [{id: 'a', name: 'GCash', active: false}],
  );

  expect(wallets.map(wallet => wallet.active)).toEqual([true, false]);
});

describe('for any two wallet lists', () => {
  const walletList = fc.uniqueArray(
    fc.record({
      id: fc.constantFrom(...'abcde'),
      name: fc.constantFrom('GCash', 'GCash 2', 'GCash 3', 'Maya', 'Other'),
      active: fc.boolean(),
      updatedAt: fc.nat(3),
    }),
    {
      minLength: 1,
      maxLength: 4,
      comparator: (left, right) =>
        left.id === right.id || left.name === right.name,
    },
  );
  const parameters = {seed: 20_260_401, numRuns: 2_000};

  it('the merged names are unique', () => {
    fc.assert(
      fc.property(walletList, walletList, (localWallets, fileWallets) => {
        const names = mergeWallets(localWallets, fileWallets).map(
          wallet => wallet.name,
        );

        expect(names).toEqual([...new Set(names)]);
      }),
      parameters,
    );
  });

  it('a second merge changes nothing', () => {
    fc.assert(
      fc.property(walletList, walletList, (localWallets, fileWallets) => {
        const mergedWallets = mergeWallets(localWallets, fileWallets);

        expect(mergeWallets(mergedWallets, fileWallets)).toEqual(mergedWallets);
      }),
      parameters,
    );
  });
});
