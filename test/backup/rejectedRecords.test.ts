import {createTestLedger} from '../support/testLedger';
import {getFailureText, stageContent} from './backupOperations';
import {
  buildBackupText,
  buildFileFeeRule,
  buildFileSnapshot,
  buildFileTransaction,
  buildFileTransactions,
  buildFileTransfer,
  buildFileWallet,
  type FileRecord,
} from './fileBuilders';

const TIERED_RULE = {
  mode: 'TIERED',
  tiers: [],
  stepAmountCentavos: 50_000,
  stepFeeCentavos: 1_000,
};
const TIER = {maxAmountCentavos: 10_000, feeCentavos: 500};
const NOTES_SETTING = {field: 'NOTES', visible: true, required: false};

async function stageSections(sections: FileRecord) {
  return stageContent(await createTestLedger(), buildBackupText(sections));
}

describe('the cause names the record and the value', () => {
  it.each<[string, FileRecord]>([
    [
      'Transaction 1 uses a wallet that is not in the file: “w-9”.',
      {transactions: [buildFileTransaction({walletId: 'w-9'})]},
    ],
    [
      'Transaction 1 uses a wallet that is not in the file: “DRAWER”.',
      {transactions: [buildFileTransaction({walletId: 'DRAWER'})]},
    ],
    [
      'Fee rule 1 uses a wallet that is not in the file: “w-9”.',
      {feeRules: [buildFileFeeRule({walletId: 'w-9'})]},
    ],
    [
      'Money move 1 uses a wallet that is not in the file: “w-9”.',
      {transfers: [buildFileTransfer({toAccountId: 'w-9'})]},
    ],
    [
      'Balance count 1 uses a wallet that is not in the file: “w-9”.',
      {balanceSnapshots: [buildFileSnapshot({accountId: 'w-9'})]},
    ],
    [
      'Transaction 2 has the same ID as an earlier one: “t-1”.',
      {transactions: [buildFileTransaction(), buildFileTransaction()]},
    ],
    [
      'Transaction 1,201 has the same ID as an earlier one: “t-1”.',
      {transactions: [...buildFileTransactions(1_200), buildFileTransaction()]},
    ],
    [
      'Wallet 2 has the same ID as an earlier one: “w-1”.',
      {wallets: [buildFileWallet(), buildFileWallet({name: 'Maya'})]},
    ],
    [
      'Wallet 2 has the same name as an earlier one: “NIÑO”.',
      {
        wallets: [
          buildFileWallet({name: 'Niño'}),
          buildFileWallet({id: 'w-2', name: 'NIÑO'}),
        ],
      },
    ],
    [
      'Fee rule 2 has the same ID as an earlier one: “r-1”.',
      {feeRules: [buildFileFeeRule(), buildFileFeeRule({txType: 'LOAD'})]},
    ],
    [
      'Fee rule 2 has the same type as an earlier one: “CASH_IN”.',
      {feeRules: [buildFileFeeRule(), buildFileFeeRule({id: 'r-2'})]},
    ],
    [
      'Field setting 2 has the same field as an earlier one: “NOTES”.',
      {fieldSettings: [NOTES_SETTING, NOTES_SETTING]},
    ],
    [
      'Transaction 1 has an invalid date: “2026-02-31T00:00:00Z”.',
      {
        transactions: [
          buildFileTransaction({occurredAt: '2026-02-31T00:00:00Z'}),
        ],
      },
    ],
    [
      'Transaction 1 has an invalid amount in centavos: “100.5”.',
      {transactions: [buildFileTransaction({amountCentavos: 100.5})]},
    ],
    [
      `Transaction 1 has an invalid note: “${'a'.repeat(40)}…”.`,
      {transactions: [buildFileTransaction({notes: 'a'.repeat(501)})]},
    ],
    [
      'Transaction 1 has no type.',
      {transactions: [buildFileTransaction({txType: undefined})]},
    ],
    ['Transaction 1 is damaged.', {transactions: [null]}],
  ])('%s', async (expectedText, sections) => {
    expect(await getFailureText(stageSections(sections))).toBe(expectedText);
  });
});

describe.each<{
  section: string;
  buildRecord: (overrides: FileRecord) => FileRecord;
  cases: [field: string, overrides: FileRecord][];
}>([
  {
    section: 'transactions',
    buildRecord: buildFileTransaction,
    cases: [
      ['id', {id: ''}],
      ['id', {id: 'a\u0000b'}],
      ['occurredAt', {occurredAt: '2026-03-01T07:30:00'}],
      ['occurredAt', {occurredAt: '2026-02-29T00:00:00Z'}],
      ['occurredAt', {occurredAt: '9999-12-31T23:00:00-08:00'}],
      ['amountCentavos', {amountCentavos: 0}],
      ['amountCentavos', {amountCentavos: 1_000_000_001}],
      ['amountCentavos', {amountCentavos: '500'}],
      ['feeCentavos', {feeCentavos: -1}],
      ['feeCentavos', {feeCentavos: 2_000_000_001}],
      ['feeCentavos', {feeHandling: 'DEDUCTED', feeCentavos: 50_000}],
      ['feeHandling', {feeHandling: 'DEDUCTED', txType: 'LOAD'}],
      ['providerChargeCentavos', {providerChargeCentavos: -1}],
      ['referenceNo', {referenceNo: '1'.repeat(41)}],
      ['senderNo', {senderNo: '12345'}],
      ['customerName', {customerName: 'a'.repeat(61)}],
      ['status', {status: 'DELETED'}],
      ['settledAt', {settledAt: 'yesterday'}],
      ['updatedAt', {updatedAt: 0}],
    ],
  },
  {
    section: 'wallets',
    buildRecord: buildFileWallet,
    cases: [
      ['id', {id: 'DRAWER'}],
      ['name', {name: ' '}],
      ['name', {name: 'a'.repeat(31)}],
      ['sortOrder', {sortOrder: 0.5}],
    ],
  },
  {
    section: 'feeRules',
    buildRecord: buildFileFeeRule,
    cases: [
      ['mode', {mode: 'SLIDING'}],
      ['value', {value: 20.01}],
      ['value', {value: 1.234}],
      ['value', {mode: 'FLAT', value: 10_000.01}],
      ['minFee', {minFee: -1}],
      ['feeHandling', {txType: 'BILLS', feeHandling: 'DEDUCTED'}],
      ['tiers', {...TIERED_RULE, tiers: [TIER, TIER]}],
      ['tiers', {...TIERED_RULE, tiers: [null]}],
      ['stepAmountCentavos', {...TIERED_RULE, stepAmountCentavos: 0}],
      ['stepFeeCentavos', {...TIERED_RULE, stepAmountCentavos: 1}],
    ],
  },
  {
    section: 'transfers',
    buildRecord: buildFileTransfer,
    cases: [
      ['toAccountId', {toAccountId: 'DRAWER'}],
      ['toAccountId', {fromAccountId: null, toAccountId: null}],
      ['costCentavos', {costCentavos: -1}],
    ],
  },
  {
    section: 'balanceSnapshots',
    buildRecord: buildFileSnapshot,
    cases: [['countedCentavos', {countedCentavos: -1}]],
  },
])('$section', ({section, buildRecord, cases}) => {
  it.each(cases)('rejects %s of %j', async (field, overrides) => {
    const staging = stageSections({[section]: [buildRecord(overrides)]});

    await expect(staging).rejects.toMatchObject({
      defect: {kind: 'invalidField', section, index: 0, field},
    });
  });
});
