// Converts records to the backup file's units: ISO strings, percents and pesos.
// recordSchemas.ts is the inverse.
import type {BackupSettings, HistoryRecords} from '../../domain/backup';
import type {FeeFormula} from '../../domain/feeRule';
import {CENTAVOS_PER_PESO} from '../../domain/money';

const BASIS_POINTS_PER_PERCENT = 100;

export function serializeInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export const HISTORY_SERIALIZERS: {
  [Section in keyof HistoryRecords]: (
    record: HistoryRecords[Section],
  ) => object;
} = {
  transactions: transaction => ({
    ...transaction,
    occurredAt: serializeInstant(transaction.occurredAt),
    settledAt:
      transaction.settledAt === null
        ? null
        : serializeInstant(transaction.settledAt),
    createdAt: serializeInstant(transaction.createdAt),
    updatedAt: serializeInstant(transaction.updatedAt),
  }),
  transfers: transfer => ({
    ...transfer,
    occurredAt: serializeInstant(transfer.occurredAt),
    createdAt: serializeInstant(transfer.createdAt),
    updatedAt: serializeInstant(transfer.updatedAt),
  }),
  balanceSnapshots: snapshot => ({
    ...snapshot,
    countedAt: serializeInstant(snapshot.countedAt),
    updatedAt: serializeInstant(snapshot.updatedAt),
  }),
};

export function serializeSettings({
  wallets,
  feeRules,
  fieldSettings,
}: BackupSettings): Record<keyof BackupSettings, object[]> {
  return {
    wallets: wallets.map(wallet => ({
      ...wallet,
      createdAt: serializeInstant(wallet.createdAt),
      updatedAt: serializeInstant(wallet.updatedAt),
    })),
    feeRules: feeRules.map(rule => ({
      id: rule.id,
      walletId: rule.walletId,
      txType: rule.txType,
      mode: rule.mode,
      value: 0,
      minFee: 0,
      ...serializeFormula(rule),
      feeHandling: rule.feeHandling,
      updatedAt: serializeInstant(rule.updatedAt),
    })),
    fieldSettings: fieldSettings.map(setting => ({
      ...setting,
      updatedAt: serializeInstant(setting.updatedAt),
    })),
  };
}

function serializeFormula(formula: FeeFormula): object {
  switch (formula.mode) {
    case 'NONE':
      return {};
    case 'FLAT':
      return {value: formula.flatFeeCentavos / CENTAVOS_PER_PESO};
    case 'PERCENT':
      return {
        value: formula.basisPoints / BASIS_POINTS_PER_PERCENT,
        minFee: formula.minFeeCentavos / CENTAVOS_PER_PESO,
      };
    case 'TIERED':
      return {
        tiers: formula.tiers,
        stepAmountCentavos: formula.stepAmountCentavos,
        stepFeeCentavos: formula.stepFeeCentavos,
      };
  }
}
