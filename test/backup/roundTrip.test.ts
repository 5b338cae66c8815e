import fc from 'fast-check';

import type {FeeFormula} from '../../src/domain/feeRule';
import {TX_TYPES} from '../../src/domain/transaction';
import {freezeClock} from '../environment/clock';
import {createTestLedger} from '../support/testLedger';
import {
  exportBackupText,
  limitChunkSize,
  readLedgerData,
  restoreContent,
} from './backupOperations';

const instant = fc.integer({min: 0, max: Date.UTC(2100, 0, 1)});
const amount = fc.integer({min: 1, max: 1_000_000_000});
const ruleFee = fc.nat(1_000_000);
const phoneNumber = fc.option(fc.stringMatching(/^09\d{9}$/));
const text = fc
  .string({
    unit: fc.constantFrom(...'añÑ₱😀漢"\\{}[],: \n\u2028'),
    maxLength: 60,
  })
  .map(value => value.trim() || null);

const transaction = fc
  .record({
    occurredAt: instant,
    txType: fc.constantFrom(...TX_TYPES),
    amountCentavos: amount,
    feeCentavos: fc.nat(1_000_000_000),
    feeMode: fc.constantFrom('AUTO', 'MANUAL'),
    providerChargeCentavos: fc.option(fc.nat(1_000_000_000)),
    referenceNo: fc.option(fc.stringMatching(/^[A-Za-z0-9]{1,40}$/)),
    senderNo: phoneNumber,
    recipientNo: phoneNumber,
    customerName: text,
    notes: text,
    status: fc.constantFrom('ACTIVE', 'VOIDED'),
    settledAt: fc.option(instant),
    createdAt: instant,
    updatedAt: instant,
  })
  .map(fields => {
    const isDeducted =
      fields.txType === 'CASH_OUT' &&
      fields.feeCentavos < fields.amountCentavos;
    return {...fields, feeHandling: isDeducted ? 'DEDUCTED' : 'ADDED'} as const;
  });

const formula: fc.Arbitrary<FeeFormula> = fc.oneof(
  fc.record({mode: fc.constant('FLAT'), flatFeeCentavos: ruleFee}),
  fc.record({
    mode: fc.constant('PERCENT'),
    basisPoints: fc.nat(2_000),
    minFeeCentavos: ruleFee,
  }),
  fc.record({
    mode: fc.constant('TIERED'),
    tiers: fc.array(ruleFee).map(fees =>
      fees.map((feeCentavos, index) => ({
        maxAmountCentavos: (index + 1) * 50_000,
        feeCentavos,
      })),
    ),
    stepAmountCentavos: fc.integer({min: 10_000, max: 1_000_000}),
    stepFeeCentavos: fc.nat(10_000),
  }),
);

const ledgerContent = fc.record({
  transactions: fc.array(transaction),
  transfers: fc.array(
    fc.record({
      occurredAt: instant,
      amountCentavos: amount,
      costCentavos: ruleFee,
      notes: text,
    }),
  ),
  snapshots: fc.array(
    fc.record({
      countedAt: instant,
      expectedCentavos: fc.option(fc.integer()),
      countedCentavos: fc.nat(),
    }),
  ),
  formula,
  isNotesRequired: fc.boolean(),
});

it('export, restore and export give equal data at any chunk size', async () => {
  freezeClock('2027-01-09T08:00:00Z');

  await fc.assert(
    fc.asyncProperty(
      ledgerContent,
      fc.integer({min: 1, max: 40}),
      async (content, chunkByteCount) => {
        const source = await createTestLedger();
        await source.addTransactions(...content.transactions);
        await source.addTransfers(
          ...content.transfers.map(transfer => ({
            ...transfer,
            fromAccountId: source.maya.id,
          })),
        );
        await source.addSnapshots(...content.snapshots);
        await source.setFeeRule(source.gcash, 'CASH_OUT', content.formula);
        await source.setFieldSetting({
          field: 'NOTES',
          visible: true,
          required: content.isNotesRequired,
        });
        const target = await createTestLedger();
        limitChunkSize(target, chunkByteCount);

        const backupText = await exportBackupText(source);
        await restoreContent(target, backupText);

        expect(await readLedgerData(target)).toEqual(
          await readLedgerData(source),
        );
        expect(await exportBackupText(target)).toBe(backupText);
      },
    ),
    {seed: 20_270_109, numRuns: 40},
  );
});

it.each([999, 1_000, 2_001])(
  'keeps the order of %i transactions that have one occurredAt',
  async rowCount => {
    const source = await createTestLedger();
    const expectedTransactions = await source.addTransactions(
      ...Array.from({length: rowCount}, () => ({
        occurredAt: 1_000,
        notes: '₱😀'.repeat(50),
      })),
    );
    const target = await createTestLedger();

    await restoreContent(target, await exportBackupText(source));

    expect(await target.listTransactions()).toEqual(expectedTransactions);
  },
);

it('restores the largest rate table that the app stores', async () => {
  const source = await createTestLedger();
  await source.setFeeRule(source.gcash, 'CASH_IN', {
    mode: 'TIERED',
    tiers: Array.from({length: 200}, (_, index) => ({
      maxAmountCentavos: 999_999_000 + index,
      feeCentavos: 1_000_000,
    })),
    stepAmountCentavos: 1_000_000,
    stepFeeCentavos: 1_000_000,
  });
  const target = await createTestLedger();

  await restoreContent(target, await exportBackupText(source));

  expect(await readLedgerData(target)).toEqual(await readLedgerData(source));
});
