import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {createTestLedger} from '../support/testLedger';
import {readLedgerData, restoreContent, stageContent} from './backupOperations';
import {
  buildBackupText,
  buildFileTransaction,
  buildFileWallet,
  type FileRecord,
} from './fileBuilders';

// Frozen: it has only the required fields of schemaVersion 1.
const MINIMAL_TEXT = readFileSync(
  join(__dirname, '../fixtures/minimalBackup.json'),
  'utf8',
);

async function restoreIntoEmptyLedger(content: string) {
  const ledger = await createTestLedger();
  await restoreContent(ledger, content);
  return readLedgerData(ledger);
}

async function restoreTransaction(overrides: FileRecord) {
  const {transactions} = await restoreIntoEmptyLedger(
    buildBackupText({transactions: [buildFileTransaction(overrides)]}),
  );
  return transactions[0];
}

function reverseKeys(_key: string, value: unknown) {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('a file with only the required fields', () => {
  it('restores a transaction as settled, with its fee on top', async () => {
    const ledger = await createTestLedger();

    await restoreContent(ledger, MINIMAL_TEXT);

    expect((await ledger.listTransactions())[0]).toEqual({
      id: 'c4a7e9d0-51b6-4f28-8e33-000000000001',
      occurredAt: Date.UTC(2026, 1, 28, 23, 30),
      walletId: '7b1f0c52-3d0e-4a53-9c1a-000000000001',
      walletNameSnapshot: 'GCash',
      txType: 'CASH_OUT',
      amountCentavos: 102_410,
      feeCentavos: 1_500,
      feeMode: 'AUTO',
      feeHandling: 'ADDED',
      providerChargeCentavos: null,
      referenceNo: '0000111222345',
      senderNo: '09170000001',
      recipientNo: null,
      customerName: null,
      notes: 'Padala ni Peña, ₱1,024.10',
      status: 'ACTIVE',
      settledAt: Date.UTC(2026, 1, 28, 23, 30),
      createdAt: Date.UTC(2026, 1, 28, 23, 30),
      updatedAt: Date.UTC(2026, 1, 28, 23, 31),
    });
  });

  it.each([
    ['a percent', {id: 'rule-1', basisPoints: 115, minFeeCentavos: 750}],
    ['a flat fee in pesos', {id: 'rule-2', flatFeeCentavos: 1_500}],
    ['a missing feeHandling', {id: 'rule-2', feeHandling: 'ADDED'}],
  ])('converts %s of a fee rule', async (_title, expectedRule) => {
    const {feeRules} = await restoreIntoEmptyLedger(MINIMAL_TEXT);

    expect(feeRules).toContainEqual(expect.objectContaining(expectedRule));
  });

  it('gives each of its two wallets all four fee rules', async () => {
    const {feeRules} = await restoreIntoEmptyLedger(MINIMAL_TEXT);

    expect(feeRules).toHaveLength(8);
  });

  it('gives the fields that it omits their default setting', async () => {
    const {fieldSettings} = await restoreIntoEmptyLedger(MINIMAL_TEXT);

    expect(fieldSettings).toMatchObject([
      {field: 'REFERENCE', visible: true, required: true},
      {field: 'SENDER', visible: false},
      {field: 'RECIPIENT', visible: true},
      {field: 'CUSTOMER_NAME', visible: true},
      {field: 'PROVIDER_CHARGE', visible: false},
      {field: 'NOTES', visible: true},
    ]);
  });
});

describe('validation by content', () => {
  it.each([
    ['minified', JSON.stringify(JSON.parse(MINIMAL_TEXT))],
    [
      'indented with tabs',
      JSON.stringify(JSON.parse(MINIMAL_TEXT), null, '\t'),
    ],
    [
      'in reverse key order',
      JSON.stringify(JSON.parse(MINIMAL_TEXT, reverseKeys)),
    ],
    ['with CRLF', MINIMAL_TEXT.replaceAll('\n', '\r\n')],
    ['with a byte order mark', `\ufeff${MINIMAL_TEXT}`],
    ['with escaped characters', MINIMAL_TEXT.replace('ñ', '\\u00f1')],
    ['without milliseconds', MINIMAL_TEXT.replaceAll('.000Z', 'Z')],
    [
      'with an offset',
      MINIMAL_TEXT.replaceAll(
        '2026-02-28T23:30:00.000Z',
        '2026-03-01T07:30:00+08:00',
      ),
    ],
    [
      'with unknown keys',
      MINIMAL_TEXT.replaceAll('{', '{"extra": [{"transactions": []}],'),
    ],
    [
      'with __proto__ keys',
      MINIMAL_TEXT.replaceAll(
        '{',
        '{"__proto__": {"feeHandling": "DEDUCTED"},',
      ),
    ],
  ])('a file %s restores the same transactions', async (_title, content) => {
    const expected = await restoreIntoEmptyLedger(MINIMAL_TEXT);

    const {transactions} = await restoreIntoEmptyLedger(content);

    expect(transactions).toEqual(expected.transactions);
  });

  it.each([
    {name: 'DOC-20260302.bin', mimeType: 'application/octet-stream'},
    {name: 'backup.json.txt', mimeType: 'text/plain'},
    {name: 'backup.mp4', mimeType: 'video/mp4'},
    {byteCount: null},
  ])('a backup that is picked as %j is accepted', async metadata => {
    const ledger = await createTestLedger();

    const {fileSummary} = await stageContent(ledger, MINIMAL_TEXT, metadata);

    expect(fileSummary.recordCounts.transactions).toBe(2);
  });
});

describe('record values', () => {
  it.each([
    [{senderNo: '+639171234567'}, {senderNo: '09171234567'}],
    [{referenceNo: '0000 111 222345'}, {referenceNo: '0000111222345'}],
    [{referenceNo: ''}, {referenceNo: null}],
    [{notes: undefined}, {notes: null}],
    [{notes: 'a\u0000b'}, {notes: 'ab'}],
    [{settledAt: null}, {settledAt: null}],
    [{feeCentavos: 1_000_500_000}, {feeCentavos: 1_000_500_000}],
    [{occurredAt: '2999-01-01T00:00:00Z'}, {occurredAt: Date.UTC(2999, 0, 1)}],
    [{occurredAt: '2028-02-29T00:00:00Z'}, {occurredAt: Date.UTC(2028, 1, 29)}],
    [{customerName: 'PEÑA'}, {searchText: 'peña'}],
  ])('stores %j as %j', async (overrides, expectedRow) => {
    expect(await restoreTransaction(overrides)).toMatchObject(expectedRow);
  });

  it('counts the length of a note in code points', async () => {
    const notes = '😀'.repeat(500);

    expect(await restoreTransaction({notes})).toMatchObject({notes});
  });

  it('stores a hidden field as not required', async () => {
    const content = buildBackupText({
      fieldSettings: [{field: 'REFERENCE', visible: false, required: true}],
    });

    const {fieldSettings} = await restoreIntoEmptyLedger(content);

    expect(fieldSettings[0]).toMatchObject({visible: false, required: false});
  });

  it('activates a wallet if the file has no active one', async () => {
    const content = buildBackupText({
      wallets: [buildFileWallet({active: false})],
    });

    const {wallets} = await restoreIntoEmptyLedger(content);

    expect(wallets).toMatchObject([{id: 'w-1', active: true}]);
  });
});

it('summarizes the file beside the ledger', async () => {
  const ledger = await createTestLedger();
  await ledger.addTransactions({}, {}, {});

  const backup = await stageContent(ledger, MINIMAL_TEXT);

  expect(backup).toMatchObject({
    exportedAt: Date.UTC(2026, 2, 2, 13),
    fileSummary: {
      recordCounts: {transactions: 2, transfers: 0, balanceSnapshots: 0},
      transactionRange: {
        startMs: Date.UTC(2026, 1, 28, 23, 30),
        endMs: Date.UTC(2026, 2, 2, 8, 12) + 1,
      },
    },
    ledgerSummary: {recordCounts: {transactions: 3}},
  });
});
