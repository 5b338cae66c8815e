import {freezeClock} from '../../test/environment/clock';
import {createTestLedger, type TestLedger} from '../../test/support/testLedger';
import type {SqlSession} from '../database/connection';
import {getSettings} from '../database/settingsRepository';
import {
  addWallet,
  deleteUnusedWallet,
  moveWallet,
  updateWallet,
} from './manageWallets';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function runService<Input>(
  service: (session: SqlSession, input: Input) => Promise<void>,
  input: NoInfer<Input>,
) {
  return ledger.database.runWrite(session => service(session, input));
}

function readSettings() {
  return ledger.database.runRead(getSettings);
}

async function listActiveNames() {
  const {wallets} = await readSettings();
  return wallets.filter(({active}) => active).map(({name}) => name);
}

describe('addWallet', () => {
  it('appends an active wallet', async () => {
    await runService(addWallet, 'GoTyme');

    expect(await listActiveNames()).toEqual([
      'GCash',
      'Maya',
      'Other',
      'GoTyme',
    ]);
  });

  it('creates a fee rule for each type', async () => {
    await runService(addWallet, 'GoTyme');

    const {wallets, feeRules} = await readSettings();
    expect(
      feeRules.filter(rule => rule.walletId === wallets[3].id),
    ).toHaveLength(4);
  });
});

describe('updateWallet', () => {
  it('renames the wallet and leaves its transactions unchanged', async () => {
    const transactions = await ledger.addTransactions({wallet: ledger.gcash});

    await runService(updateWallet, {walletId: ledger.gcash.id, name: 'GCASH'});

    expect(await listActiveNames()).toEqual(['GCASH', 'Maya', 'Other']);
    expect(await ledger.listTransactions()).toEqual(transactions);
  });

  it('advances updatedAt when the clock moved back', async () => {
    const walletId = ledger.gcash.id;
    freezeClock('2026-03-10T12:00:00Z');
    await runService(updateWallet, {walletId, active: false});
    freezeClock('2026-03-01T12:00:00Z');

    await runService(updateWallet, {walletId, active: true});

    expect((await readSettings()).wallets[0].updatedAt).toBe(
      Date.parse('2026-03-10T12:00:00.001Z'),
    );
  });

  it('keeps updatedAt when the name is unchanged', async () => {
    await runService(updateWallet, {walletId: ledger.gcash.id, name: 'GCash'});

    expect((await readSettings()).wallets[0].updatedAt).toBe(0);
  });
});

describe('moveWallet', () => {
  it.each([
    ['gcash', 1, ['Maya', 'GCash', 'Other']],
    ['gcash', 2, ['Maya', 'Other', 'GCash']],
    ['other', 0, ['Other', 'GCash', 'Maya']],
  ] as const)(
    'moves %s to index %i',
    async (walletKey, targetIndex, expected) => {
      await runService(moveWallet, {
        walletId: ledger[walletKey].id,
        targetIndex,
      });

      expect(await listActiveNames()).toEqual(expected);
    },
  );

  it('reorders wallets that have the same sortOrder', async () => {
    const walletId = ledger.maya.id;
    await runService(updateWallet, {walletId, sortOrder: 0});

    await runService(moveWallet, {walletId, targetIndex: 0});

    expect(await listActiveNames()).toEqual(['Maya', 'GCash', 'Other']);
  });

  it('does not modify a wallet whose index is unchanged', async () => {
    await runService(moveWallet, {walletId: ledger.maya.id, targetIndex: 0});

    expect((await readSettings()).wallets[2]).toEqual(ledger.other);
  });
});

describe('deleteUnusedWallet', () => {
  it('deletes the wallet with its fee rules', async () => {
    await runService(deleteUnusedWallet, ledger.maya.id);

    const {wallets, feeRules} = await readSettings();
    expect(wallets).toEqual([ledger.gcash, ledger.other]);
    expect(feeRules).toHaveLength(8);
  });

  it('rejects a wallet that has a transaction', async () => {
    await ledger.addTransactions({wallet: ledger.maya});

    await expect(
      runService(deleteUnusedWallet, ledger.maya.id),
    ).rejects.toThrow('FOREIGN KEY constraint failed');
  });
});

describe('the only active wallet', () => {
  it.each<[string, (walletId: string) => Promise<void>]>([
    [
      'deactivated',
      walletId => runService(updateWallet, {walletId, active: false}),
    ],
    ['deleted', walletId => runService(deleteUnusedWallet, walletId)],
  ])('cannot be %s', async (_title, removeWallet) => {
    await runService(updateWallet, {walletId: ledger.maya.id, active: false});
    await runService(updateWallet, {walletId: ledger.other.id, active: false});

    await expect(removeWallet(ledger.gcash.id)).rejects.toThrow(
      'At least one wallet must have active = true',
    );

    expect(await listActiveNames()).toEqual(['GCash']);
  });
});
