import {listFeeRules} from '../../src/database/feeRuleRepository';
import {getSettings} from '../../src/database/settingsRepository';
import {
  deleteTransaction,
  findTransaction,
  updateTransaction,
} from '../../src/database/transactionRepository';
import {parseDraft} from '../../src/domain/draftValidation';
import {getFeeRule} from '../../src/domain/feeRule';
import {getPeriodRange, type PeriodUnit} from '../../src/domain/period';
import {createBlankDraft} from '../../src/domain/transactionDraft';
import {applyRecalculation} from '../../src/services/recalculateFees';
import {saveTransaction} from '../../src/services/saveTransaction';
import {exportBackupText, restoreContent} from '../backup/backupOperations';
import type {TestLedger} from '../support/testLedger';
import {
  changeRate,
  deleteRow,
  type LedgerModel,
  mergeModels,
  saveRow,
  upsertRow,
} from './ledgerModel';
import {
  type FormValues,
  MONTHS,
  type Operation,
  type RateChange,
} from './modelOperations';

export interface TestRun {
  ledger: TestLedger;
  model: LedgerModel;
  backups: {text: string; model: LedgerModel}[];
}

export function parseLocalTime(localTime: string): number {
  return Date.parse(`${localTime}+08:00`);
}

/** `period` is "2027-03" or "2027-03-01". */
export function parsePeriod(period: string): {
  unit: PeriodUnit;
  startMs: number;
} {
  return MONTHS.includes(period)
    ? {unit: 'month', startMs: parseLocalTime(`${period}-01T00:00`)}
    : {unit: 'day', startMs: parseLocalTime(`${period}T00:00`)};
}

/** Stores nothing if the form's validation rejects `values`. */
function submitForm(ledger: TestLedger, id: string, values: FormValues) {
  const blankDraft = createBlankDraft(
    ledger[values.walletKey].id,
    values.txType,
  );
  const draft = {
    ...blankDraft,
    id,
    occurredAt: parseLocalTime(values.localTime),
    amountText: String(values.amountPesos),
    manualFeeText: values.manualFeePesos?.toString() ?? null,
    fieldTexts: {
      ...blankDraft.fieldTexts,
      REFERENCE: values.referenceNo,
      NOTES: values.notes,
    },
  };
  return ledger.database.runWrite(async session => {
    const context = {
      settings: await getSettings(session),
      original: await findTransaction(session, id),
    };
    const transaction = parseDraft(draft, context, Date.now()).value;
    if (transaction) {
      await saveTransaction(session, {transaction, allowsDuplicate: true});
    }
  });
}

async function applyRate(
  ledger: TestLedger,
  {walletKey, txType, rate, period}: RateChange,
) {
  const wallet = ledger[walletKey];
  const {unit, startMs} = parsePeriod(period);
  await ledger.setFeeRule(wallet, txType, {
    mode: 'PERCENT',
    basisPoints: rate.percent * 100,
    minFeeCentavos: rate.minFeePesos * 100,
  });
  await ledger.database.runWrite(async session => {
    const rule = getFeeRule(await listFeeRules(session), wallet.id, txType);
    await applyRecalculation(session, rule, getPeriodRange(unit, startMs));
  });
}

async function runRowOperation(
  {ledger, model}: TestRun,
  operation: Extract<Operation, {rowIndex: number}>,
  version: number,
): Promise<LedgerModel> {
  if (model.rows.length === 0) {
    return model;
  }
  const row = model.rows[operation.rowIndex % model.rows.length];
  switch (operation.kind) {
    case 'edit': {
      const values = {...row, ...operation.changes};
      await submitForm(ledger, row.id, values);
      return saveRow(model, row.id, values, version);
    }
    case 'toggleVoid': {
      const status = row.isVoided ? 'ACTIVE' : 'VOIDED';
      await ledger.database.runWrite(session =>
        updateTransaction(session, row.id, {status}),
      );
      return upsertRow(model, {...row, isVoided: !row.isVoided, version});
    }
    case 'delete':
      await ledger.database.runWrite(session =>
        deleteTransaction(session, row.id),
      );
      return deleteRow(model, row.id);
  }
}

/** Runs `operation` on the app's services and returns the expected model. */
export async function runOperation(
  run: TestRun,
  operation: Operation,
  version: number,
): Promise<LedgerModel> {
  const {ledger, model, backups} = run;
  switch (operation.kind) {
    case 'add':
      await submitForm(ledger, operation.id, operation.values);
      return saveRow(model, operation.id, operation.values, version);
    case 'changeRate':
      await applyRate(ledger, operation.change);
      return changeRate(model, operation.change, version);
    case 'export':
      backups.push({text: await exportBackupText(ledger), model});
      return model;
    case 'restore': {
      if (backups.length === 0) {
        return model;
      }
      const backup = backups[operation.backupIndex % backups.length];
      await restoreContent(ledger, backup.text, operation.mode);
      return operation.mode === 'MERGE'
        ? mergeModels(model, backup.model)
        : backup.model;
    }
    default:
      return runRowOperation(run, operation, version);
  }
}
