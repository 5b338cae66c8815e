import {buildWallet} from '../../test/support/builders';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import type {Wallet} from '../domain/wallet';
import {hasWalletRecords, listWallets, saveWallets} from './walletRepository';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function saveWallet(wallet: Wallet) {
  return ledger.database.runWrite(session => saveWallets(session, [wallet]));
}

function hasRecords({id}: Wallet) {
  return ledger.database.runRead(session => hasWalletRecords(session, id));
}

it('lists wallets by sortOrder, inactive ones included', async () => {
  const wallet = buildWallet({name: 'GoTyme', active: false, sortOrder: -1});

  await saveWallet(wallet);

  expect(await ledger.database.runRead(listWallets)).toEqual([
    wallet,
    ledger.gcash,
    ledger.maya,
    ledger.other,
  ]);
});

it('rejects a name that differs only in the case of Ñ', async () => {
  await saveWallet(buildWallet({name: 'Peña'}));

  await expect(saveWallet(buildWallet({name: 'PEÑA'}))).rejects.toThrow(
    'UNIQUE constraint failed: wallets.nameKey',
  );
});

it.each<[string, (walletId: string) => Promise<unknown>]>([
  [
    'a voided transaction',
    walletId => ledger.addTransactions({walletId, status: 'VOIDED'}),
  ],
  [
    'an outgoing transfer',
    fromAccountId => ledger.addTransfers({fromAccountId}),
  ],
  ['an incoming transfer', toAccountId => ledger.addTransfers({toAccountId})],
  ['a count', accountId => ledger.addSnapshots({accountId})],
])(
  'hasWalletRecords is true only for the wallet of %s',
  async (_title, addRecord) => {
    await addRecord(ledger.maya.id);

    expect(await hasRecords(ledger.maya)).toBe(true);
    expect(await hasRecords(ledger.gcash)).toBe(false);
  },
);
