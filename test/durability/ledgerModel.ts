// The expected behavior in whole pesos. It imports nothing from the app.
import type {FormValues, Rate, RateChange, RuleKey} from './modelOperations';

interface Versioned {
  id: string;
  /** The index of the last operation that changed the record. */
  version: number;
}

export interface ModelRow extends FormValues, Versioned {
  feePesos: number;
  isVoided: boolean;
}

/** Immutable, so a backup is a reference to an earlier value. */
export interface LedgerModel {
  /** In insertion order. */
  rows: readonly ModelRow[];
  rates: readonly (Rate & Versioned)[];
}

export const EMPTY_MODEL: LedgerModel = {rows: [], rates: []};

export function getRuleId({walletKey, txType}: RuleKey): string {
  return `${walletKey} ${txType}`;
}

function calculateFeePesos({rates}: LedgerModel, values: FormValues): number {
  const rate = rates.find(({id}) => id === getRuleId(values));
  return rate
    ? Math.max(
        rate.minFeePesos,
        Math.round((values.amountPesos * rate.percent) / 100),
      )
    : 0;
}

/** The fee of a Cash Out is deducted, so it must be less than the amount. */
function isFeeValid({txType, feePesos, amountPesos}: ModelRow): boolean {
  return txType !== 'CASH_OUT' || feePesos < amountPesos;
}

/** Appends the records with a new id. Otherwise the greater version wins. */
function mergeRecords<T extends Versioned>(
  local: readonly T[],
  incoming: readonly T[],
): T[] {
  const recordsById = new Map(local.map(record => [record.id, record]));
  for (const record of incoming) {
    if (record.version > (recordsById.get(record.id)?.version ?? -1)) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}

export function mergeModels(
  local: LedgerModel,
  backup: LedgerModel,
): LedgerModel {
  return {
    rows: mergeRecords(local.rows, backup.rows),
    rates: mergeRecords(local.rates, backup.rates),
  };
}

export function upsertRow(model: LedgerModel, row: ModelRow): LedgerModel {
  return {...model, rows: mergeRecords(model.rows, [row])};
}

export function deleteRow(model: LedgerModel, id: string): LedgerModel {
  return {...model, rows: model.rows.filter(row => row.id !== id)};
}

/** Adds or edits a row. Invalid `values` change nothing. */
export function saveRow(
  model: LedgerModel,
  id: string,
  values: FormValues,
  version: number,
): LedgerModel {
  const original = model.rows.find(row => row.id === id);
  const keepsFee =
    original?.manualFeePesos === null &&
    original.amountPesos === values.amountPesos &&
    getRuleId(original) === getRuleId(values);
  const autoFeePesos = keepsFee
    ? original.feePesos
    : calculateFeePesos(model, values);
  const savedRow = {
    ...values,
    id,
    version,
    feePesos: values.manualFeePesos ?? autoFeePesos,
    isVoided: original?.isVoided ?? false,
  };
  return isFeeValid(savedRow) ? upsertRow(model, savedRow) : model;
}

/** Stores the rate and applies it to the rows of `change.period`. */
export function changeRate(
  model: LedgerModel,
  change: RateChange,
  version: number,
): LedgerModel {
  const id = getRuleId(change);
  const rates = mergeRecords(model.rates, [{...change.rate, id, version}]);
  const rows = model.rows.map(row => {
    const feePesos = calculateFeePesos({...model, rates}, row);
    const changedRow = {...row, feePesos, version};
    const isChanged =
      getRuleId(row) === id &&
      row.localTime.startsWith(change.period) &&
      row.manualFeePesos === null &&
      !row.isVoided &&
      feePesos !== row.feePesos &&
      isFeeValid(changedRow);
    return isChanged ? changedRow : row;
  });
  return {rows, rates};
}

/** Among equal times, the row that was inserted last comes first. */
export function listNewestFirst({rows}: LedgerModel): ModelRow[] {
  return [...rows]
    .reverse()
    .sort((left, right) => right.localTime.localeCompare(left.localTime));
}

export function listActiveRows(
  {rows}: LedgerModel,
  period: string,
): ModelRow[] {
  return rows.filter(row => !row.isVoided && row.localTime.startsWith(period));
}

/** `query` is in lower case. */
export function matchesQuery(row: ModelRow, query: string): boolean {
  return (
    String(row.amountPesos) === query ||
    [row.referenceNo, row.notes].some(text =>
      text.toLowerCase().includes(query),
    )
  );
}

/** A voided row is counted, but is in no money total. */
export function sumRows(rows: readonly ModelRow[]) {
  const totals = {
    transactionCount: rows.length,
    amountCentavos: 0,
    feeCentavos: 0,
  };
  for (const row of rows.filter(({isVoided}) => !isVoided)) {
    totals.amountCentavos += row.amountPesos * 100;
    totals.feeCentavos += row.feePesos * 100;
  }
  return totals;
}
