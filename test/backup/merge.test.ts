import {deleteTransaction} from '../../src/database/transactionRepository';
import {createTestLedger} from '../support/testLedger';
import {
  exportBackupText,
  readLedgerData,
  restoreContent,
} from './backupOperations';
import {
  buildBackupText,
  buildFileFeeRule,
  buildFileSnapshot,
  buildFileTransaction,
  buildFileTransactions,
  buildFileTransfer,
  buildFileWallet,
  EARLIER_INSTANT,
  FILE_INSTANT,
  type FileRecord,
  LATER_INSTANT,
} from './fileBuilders';

/** Merges `fileSections` into a ledger that has exactly `localSections`. */
async function mergeSections(
  localSections: FileRecord,
  fileSections: FileRecord,
) {
  const ledger = await createTestLedger();
  await restoreContent(ledger, buildBackupText(localSections));
  const result = await restoreContent(
    ledger,
    buildBackupText(fileSections),
    'MERGE',
  );
  return {result, ...(await readLedgerData(ledger))};
}

function buildFileFieldSetting(overrides: FileRecord = {}): FileRecord {
  return {
    field: 'REFERENCE',
    visible: true,
    required: false,
    updatedAt: FILE_INSTANT,
    ...overrides,
  };
}

describe.each([
  [
    'transactions',
    buildFileTransaction,
    {feeCentavos: 1_000},
    {feeCentavos: 7},
  ],
  ['transfers', buildFileTransfer, {costCentavos: 20_000}, {costCentavos: 7}],
  [
    'balanceSnapshots',
    buildFileSnapshot,
    {countedCentavos: 500_000},
    {countedCentavos: 7},
  ],
  ['wallets', buildFileWallet, {name: 'GCash'}, {name: 'GCash Main'}],
  ['fieldSettings', buildFileFieldSetting, {required: false}, {required: true}],
] as const)('%s', (section, buildRecord, localValues, fileValues) => {
  it.each([
    ['a newer record wins', LATER_INSTANT, fileValues],
    ['an older record loses', EARLIER_INSTANT, localValues],
    ['a tie keeps the local record', FILE_INSTANT, localValues],
    ['a record without updatedAt loses', undefined, localValues],
  ])('%s', async (_title, updatedAt, expectedValues) => {
    const data = await mergeSections(
      {[section]: [buildRecord(localValues)]},
      {[section]: [buildRecord({...fileValues, updatedAt})]},
    );

    expect(data[section][0]).toMatchObject(expectedValues);
  });
});

it('an unchanged seeded row loses to a record without updatedAt', async () => {
  const ledger = await createTestLedger();
  const content = buildBackupText({
    fieldSettings: [
      buildFileFieldSetting({required: true, updatedAt: undefined}),
    ],
  });

  await restoreContent(ledger, content, 'MERGE');

  const {fieldSettings} = await readLedgerData(ledger);
  expect(fieldSettings[0]).toMatchObject({field: 'REFERENCE', required: true});
});

it('counts added, updated and unchanged records across batches', async () => {
  const transactions = buildFileTransactions(2_100);
  transactions[1_099] = buildFileTransaction({
    id: 't-1100',
    updatedAt: LATER_INSTANT,
  });

  const {result} = await mergeSections(
    {transactions: buildFileTransactions(1_500)},
    {transactions},
  );

  expect(result.transactions).toEqual({
    addedCount: 600,
    updatedCount: 1,
    unchangedCount: 1_499,
  });
});

it('restores a transaction that was deleted on this phone', async () => {
  const ledger = await createTestLedger();
  const expectedTransactions = await ledger.addTransactions({id: 't-1'});
  const content = await exportBackupText(ledger);
  await ledger.database.runWrite(session => deleteTransaction(session, 't-1'));

  await restoreContent(ledger, content, 'MERGE');

  expect(await ledger.listTransactions()).toEqual(expectedTransactions);
});

it('remaps every reference to a wallet that matches by name', async () => {
  const data = await mergeSections(
    {wallets: [buildFileWallet({id: 'local', name: 'GCASH'})]},
    {
      feeRules: [buildFileFeeRule()],
      transactions: [buildFileTransaction()],
      transfers: [
        buildFileTransfer(),
        buildFileTransfer({id: 'm-2', fromAccountId: 'w-1', toAccountId: null}),
      ],
      balanceSnapshots: [buildFileSnapshot()],
    },
  );

  expect(data).toMatchObject({
    wallets: [{id: 'local'}],
    feeRules: expect.arrayContaining([
      expect.objectContaining({walletId: 'local', basisPoints: 200}),
    ]),
    transactions: [{walletId: 'local'}],
    transfers: [
      {fromAccountId: 'DRAWER', toAccountId: 'local'},
      {fromAccountId: 'local', toAccountId: null},
    ],
    balanceSnapshots: [{accountId: 'local'}],
  });
});

it('swaps the names of two wallets', async () => {
  const {wallets} = await mergeSections(
    {wallets: [buildFileWallet(), buildFileWallet({id: 'w-2', name: 'Maya'})]},
    {
      wallets: [
        buildFileWallet({name: 'Maya', updatedAt: LATER_INSTANT}),
        buildFileWallet({id: 'w-2', sortOrder: 1, updatedAt: LATER_INSTANT}),
      ],
    },
  );

  expect(wallets).toMatchObject([
    {id: 'w-1', name: 'Maya'},
    {id: 'w-2', name: 'GCash'},
  ]);
});

it.each([
  [LATER_INSTANT, 300],
  [EARLIER_INSTANT, 200],
])(
  'matches a fee rule of %s by wallet and type',
  async (updatedAt, basisPoints) => {
    const {feeRules} = await mergeSections(
      {feeRules: [buildFileFeeRule({id: 'local', value: 2})]},
      {feeRules: [buildFileFeeRule({id: 'file', value: 3, updatedAt})]},
    );

    expect(feeRules.filter(rule => rule.txType === 'CASH_IN')).toMatchObject([
      {id: 'local', basisPoints},
    ]);
  },
);

it('keeps the fee rules of two wallets that use one rule id', async () => {
  const {feeRules} = await mergeSections(
    {feeRules: [buildFileFeeRule({value: 2})]},
    {
      wallets: [buildFileWallet({id: 'w-2', name: 'Maya'})],
      feeRules: [buildFileFeeRule({walletId: 'w-2', value: 3})],
    },
  );

  expect(feeRules.filter(rule => rule.txType === 'CASH_IN')).toMatchObject([
    {walletId: 'w-1', basisPoints: 200},
    {walletId: 'w-2', basisPoints: 300},
  ]);
});

describe('a new install with two transactions', () => {
  async function createLedgerAndBackup() {
    const sourceLedger = await createTestLedger();
    await sourceLedger.setFeeRule(sourceLedger.maya, 'LOAD', {
      mode: 'FLAT',
      flatFeeCentavos: 300,
    });
    await sourceLedger.addTransactions({}, {wallet: sourceLedger.maya}, {});
    const targetLedger = await createTestLedger();
    await targetLedger.addTransactions({}, {});
    return {targetLedger, content: await exportBackupText(sourceLedger)};
  }

  it('has three wallets, the file’s fee rules and every transaction', async () => {
    const {targetLedger, content} = await createLedgerAndBackup();

    await restoreContent(targetLedger, content, 'MERGE');

    const {wallets, feeRules, transactions} =
      await readLedgerData(targetLedger);
    expect(wallets.map(wallet => wallet.name)).toEqual([
      'GCash',
      'Maya',
      'Other',
    ]);
    expect(feeRules.filter(rule => rule.mode !== 'NONE')).toMatchObject([
      {walletId: targetLedger.maya.id, txType: 'LOAD', flatFeeCentavos: 300},
    ]);
    expect(transactions).toHaveLength(5);
  });

  it('is unchanged by a second merge', async () => {
    const {targetLedger, content} = await createLedgerAndBackup();
    await restoreContent(targetLedger, content, 'MERGE');
    const expectedData = await readLedgerData(targetLedger);

    await restoreContent(targetLedger, content, 'MERGE');

    expect(await readLedgerData(targetLedger)).toEqual(expectedData);
  });
});
