// Each schema converts one record of a backup file to its domain type, and
// rejects whatever a CHECK constraint of the record's table would reject.
import * as z from 'zod/mini';

import {DRAWER_ACCOUNT_ID} from '../../domain/account';
import {canDeductFee, isDeductedFeeTooHigh} from '../../domain/accountDeltas';
import {
  InvalidBackupError,
  type RecordLocation,
} from '../../domain/backupErrors';
import type {BalanceSnapshot} from '../../domain/balance';
import {
  calculateFee,
  type FeeRule,
  type FeeTier,
  MAX_BASIS_POINTS,
  MAX_RULE_FEE_CENTAVOS,
  MAX_TIER_COUNT,
} from '../../domain/feeRule';
import {
  type FieldSetting,
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  OPTIONAL_FIELDS,
} from '../../domain/fieldSetting';
import {parsePhoneNumber, parseReference} from '../../domain/identifiers';
import {MAX_AMOUNT_CENTAVOS} from '../../domain/money';
import {parseText} from '../../domain/text';
import {type Transaction, TX_TYPES} from '../../domain/transaction';
import type {Transfer} from '../../domain/transfer';
import {parseWalletName, type Wallet} from '../../domain/wallet';
import {
  createHundredthsSchema,
  createIntegerSchema,
  createNullDefaultSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  updatedAtSchema,
} from './fieldSchemas';

// A rate table charges for each started step, so its fee can exceed the amount.
const MAX_FEE_CENTAVOS = 2 * MAX_AMOUNT_CENTAVOS;

export type RecordSchema<T> = z.ZodMiniType<T>;

const amountSchema = createIntegerSchema(1, MAX_AMOUNT_CENTAVOS);
const costSchema = createIntegerSchema(0, MAX_AMOUNT_CENTAVOS);
const ruleFeeSchema = createIntegerSchema(0, MAX_RULE_FEE_CENTAVOS);
const feeHandlingSchema = z.prefault(z.enum(['ADDED', 'DEDUCTED']), 'ADDED');
const walletNameSchema = createTextSchema(text => parseWalletName(text, []));
const notesSchema = createOptionalTextSchema(text =>
  parseText(text, MAX_NOTES_LENGTH),
);

const feeHandlingCheck = z.refine<Pick<Transaction, 'txType' | 'feeHandling'>>(
  ({txType, feeHandling}) => feeHandling === 'ADDED' || canDeductFee(txType),
  {path: ['feeHandling']},
);

export const walletSchema: RecordSchema<Wallet> = z.object({
  id: idSchema.check(z.refine(id => id !== DRAWER_ACCOUNT_ID)),
  name: walletNameSchema,
  active: z.boolean(),
  sortOrder: z.int(),
  createdAt: instantSchema,
  updatedAt: updatedAtSchema,
});

const feeRuleFields = {
  id: idSchema,
  walletId: idSchema,
  txType: z.enum(TX_TYPES),
  feeHandling: feeHandlingSchema,
  updatedAt: updatedAtSchema,
};

const flatRuleSchema = z.pipe(
  z.object({
    ...feeRuleFields,
    mode: z.literal('FLAT'),
    value: createHundredthsSchema(MAX_RULE_FEE_CENTAVOS),
  }),
  z.transform(({value, ...rule}) => ({...rule, flatFeeCentavos: value})),
);

const percentRuleSchema = z.pipe(
  z.object({
    ...feeRuleFields,
    mode: z.literal('PERCENT'),
    value: createHundredthsSchema(MAX_BASIS_POINTS),
    minFee: createHundredthsSchema(MAX_AMOUNT_CENTAVOS),
  }),
  z.transform(({value, minFee, ...rule}) => ({
    ...rule,
    basisPoints: value,
    minFeeCentavos: minFee,
  })),
);

const tieredRuleSchema = z
  .object({
    ...feeRuleFields,
    mode: z.literal('TIERED'),
    tiers: z
      .array(
        z.object({maxAmountCentavos: amountSchema, feeCentavos: ruleFeeSchema}),
      )
      .check(z.maxLength(MAX_TIER_COUNT), z.refine(areTiersAscending)),
    stepAmountCentavos: amountSchema,
    stepFeeCentavos: ruleFeeSchema,
  })
  .check(
    // Otherwise the rule could produce a fee that a later restore rejects.
    z.refine(
      rule => calculateFee(rule, MAX_AMOUNT_CENTAVOS) <= MAX_FEE_CENTAVOS,
      {path: ['stepFeeCentavos']},
    ),
  );

export const feeRuleSchema: RecordSchema<FeeRule> = z
  .discriminatedUnion('mode', [
    z.object({...feeRuleFields, mode: z.literal('NONE')}),
    flatRuleSchema,
    percentRuleSchema,
    tieredRuleSchema,
  ])
  .check(feeHandlingCheck);

/** `saveFieldSettings` clears `required` for a hidden field. */
export const fieldSettingSchema: RecordSchema<FieldSetting> = z.object({
  field: z.enum(OPTIONAL_FIELDS),
  visible: z.boolean(),
  required: z.boolean(),
  updatedAt: updatedAtSchema,
});

export const transactionSchema: RecordSchema<Transaction> = z.pipe(
  z
    .object({
      id: idSchema,
      occurredAt: instantSchema,
      walletId: idSchema,
      walletNameSnapshot: walletNameSchema,
      txType: z.enum(TX_TYPES),
      amountCentavos: amountSchema,
      feeCentavos: createIntegerSchema(0, MAX_FEE_CENTAVOS),
      feeMode: z.enum(['AUTO', 'MANUAL']),
      feeHandling: feeHandlingSchema,
      providerChargeCentavos: createNullDefaultSchema(costSchema),
      referenceNo: createOptionalTextSchema(parseReference),
      senderNo: createOptionalTextSchema(parsePhoneNumber),
      recipientNo: createOptionalTextSchema(parsePhoneNumber),
      customerName: createOptionalTextSchema(text =>
        parseText(text, MAX_CUSTOMER_NAME_LENGTH),
      ),
      notes: notesSchema,
      status: z.enum(['ACTIVE', 'VOIDED']),
      settledAt: z.nullish(instantSchema),
      createdAt: instantSchema,
      updatedAt: updatedAtSchema,
    })
    .check(
      feeHandlingCheck,
      z.refine(transaction => !isDeductedFeeTooHigh(transaction), {
        path: ['feeCentavos'],
      }),
    ),
  z.transform(transaction => ({
    ...transaction,
    // Null is pending cash. A missing value is cash that was never pending.
    settledAt:
      transaction.settledAt === undefined
        ? transaction.occurredAt
        : transaction.settledAt,
  })),
);

export const transferSchema: RecordSchema<Transfer> = z
  .object({
    id: idSchema,
    occurredAt: instantSchema,
    fromAccountId: createNullDefaultSchema(idSchema),
    toAccountId: createNullDefaultSchema(idSchema),
    amountCentavos: amountSchema,
    costCentavos: z.prefault(costSchema, 0),
    notes: notesSchema,
    createdAt: instantSchema,
    updatedAt: updatedAtSchema,
  })
  .check(
    z.refine(transfer => transfer.fromAccountId !== transfer.toAccountId, {
      path: ['toAccountId'],
    }),
  );

export const snapshotSchema: RecordSchema<BalanceSnapshot> = z.object({
  id: idSchema,
  accountId: idSchema,
  countedAt: instantSchema,
  expectedCentavos: createNullDefaultSchema(z.int()),
  countedCentavos: z.int().check(z.nonnegative()),
  updatedAt: updatedAtSchema,
});

/** Throws an `InvalidBackupError` that names the first invalid field. */
export function parseRecord<T>(
  schema: RecordSchema<T>,
  element: unknown,
  location: RecordLocation,
): T {
  const result = schema.safeParse(element);
  if (result.success) {
    return result.data;
  }
  const field = result.error.issues[0]?.path[0];
  if (typeof field !== 'string') {
    throw new InvalidBackupError({kind: 'invalidRecord', ...location});
  }
  const value = (element as Record<string, unknown>)[field];
  throw new InvalidBackupError({
    kind: 'invalidField',
    ...location,
    field,
    value,
  });
}

function areTiersAscending(tiers: readonly FeeTier[]): boolean {
  return tiers.every(
    (tier, index) =>
      tier.maxAmountCentavos > (tiers[index - 1]?.maxAmountCentavos ?? 0),
  );
}
