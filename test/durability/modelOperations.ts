import fc from 'fast-check';

/** Manila times on both sides of a day and a month boundary. */
const LOCAL_TIMES = [
  '2027-02-28T00:00:00.000',
  '2027-02-28T23:59:59.999',
  '2027-03-01T00:00:00.000',
  '2027-03-01T07:30:00.000',
  '2027-03-01T23:59:30.000',
  '2027-03-02T00:00:00.000',
];
export const DAYS = ['2027-02-28', '2027-03-01', '2027-03-02'];
export const MONTHS = ['2027-02', '2027-03'];
export const WALLET_KEYS = ['gcash', 'maya'] as const;
export const MODEL_TX_TYPES = ['CASH_IN', 'CASH_OUT', 'LOAD'] as const;

export interface RuleKey {
  walletKey: (typeof WALLET_KEYS)[number];
  txType: (typeof MODEL_TX_TYPES)[number];
}

/** What the user enters in the transaction form. */
export interface FormValues extends RuleKey {
  localTime: string;
  amountPesos: number;
  /** Null for an automatic fee. */
  manualFeePesos: number | null;
  referenceNo: string;
  notes: string;
}

export interface Rate {
  percent: number;
  minFeePesos: number;
}

export interface RateChange extends RuleKey {
  rate: Rate;
  /** The day or month for Apply to existing. */
  period: string;
}

/** An index is taken modulo the number of rows or backups. */
export type Operation =
  | {kind: 'add'; id: string; values: FormValues}
  | {kind: 'edit'; rowIndex: number; changes: Partial<FormValues>}
  | {kind: 'toggleVoid'; rowIndex: number}
  | {kind: 'delete'; rowIndex: number}
  | {kind: 'changeRate'; change: RateChange}
  | {kind: 'export'}
  | {kind: 'restore'; backupIndex: number; mode: 'REPLACE' | 'MERGE'};

const ruleKeyFields = {
  walletKey: fc.constantFrom(...WALLET_KEYS),
  txType: fc.constantFrom(...MODEL_TX_TYPES),
};

const formFields = {
  ...ruleKeyFields,
  localTime: fc.constantFrom(...LOCAL_TIMES),
  amountPesos: fc.oneof(
    fc.constantFrom(10, 25, 1_500),
    fc.integer({min: 1, max: 50_000}),
  ),
  manualFeePesos: fc.option(fc.nat(30), {freq: 2}),
  referenceNo: fc.constantFrom('', 'AB123', 'xab1500', '0001234'),
  notes: fc.constantFrom('', 'PEÑA', 'Lab1 fee', '100% paid'),
};

const rowIndex = fc.nat(1_000);

export const addArbitrary: fc.Arbitrary<Operation> = fc.record({
  kind: fc.constant('add'),
  id: fc.noShrink(fc.noBias(fc.uuid({version: 4}))),
  values: fc.record(formFields),
});

export const operationArbitrary: fc.Arbitrary<Operation> = fc.oneof(
  addArbitrary,
  fc.record({
    kind: fc.constant('edit'),
    rowIndex,
    changes: fc.oneof(
      fc.record(formFields, {requiredKeys: []}),
      fc.record({notes: formFields.notes}),
    ),
  }),
  fc.record({kind: fc.constant('toggleVoid'), rowIndex}),
  fc.record({kind: fc.constant('delete'), rowIndex}),
  fc.record({
    kind: fc.constant('changeRate'),
    change: fc.record({
      ...ruleKeyFields,
      rate: fc.record({percent: fc.nat(20), minFeePesos: fc.nat(30)}),
      period: fc.constantFrom(...DAYS, ...MONTHS),
    }),
  }),
  fc.record({kind: fc.constant('export')}),
  fc.record({
    kind: fc.constant('restore'),
    backupIndex: fc.nat(100),
    mode: fc.constantFrom('REPLACE', 'MERGE'),
  }),
);
