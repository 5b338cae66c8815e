import type {Database} from '../../src/database/connection';
import {listFeeRules, saveFeeRules} from '../../src/database/feeRuleRepository';
import {saveFieldSettings} from '../../src/database/fieldSettingRepository';
import {openDatabase} from '../../src/database/openDatabase';
import {insertSnapshots} from '../../src/database/snapshotRepository';
import {
  insertTransactions,
  TRANSACTION_COLUMNS,
} from '../../src/database/transactionRepository';
import {saveTransfers} from '../../src/database/transferRepository';
import {listWallets} from '../../src/database/walletRepository';
import type {BalanceSnapshot} from '../../src/domain/balance';
import {type FeeFormula, getFeeRule} from '../../src/domain/feeRule';
import type {FieldSetting} from '../../src/domain/fieldSetting';
import type {Transaction, TxType} from '../../src/domain/transaction';
import type {Transfer} from '../../src/domain/transfer';
import type {Wallet} from '../../src/domain/wallet';
import {
  createTestAdapters,
  type TestAdapters,
} from '../standIns/createTestAdapters';
import {buildSnapshot, buildTransaction, buildTransfer} from './builders';
import {type InterceptedSqlite, interceptSqlite} from './interceptSqlite';

/** `wallet` sets `walletId` and `walletNameSnapshot`. It defaults to GCash. */
type TransactionOverrides = Partial<Transaction> & {wallet?: Wallet};

export interface TestLedger {
  adapters: TestAdapters & {sqlite: InterceptedSqlite};
  database: Database;
  gcash: Wallet;
  maya: Wallet;
  other: Wallet;
  addTransactions(...overrides: TransactionOverrides[]): Promise<Transaction[]>;
  addTransfers(...overrides: Partial<Transfer>[]): Promise<void>;
  addSnapshots(...overrides: Partial<BalanceSnapshot>[]): Promise<void>;
  setFeeRule(
    wallet: Wallet,
    txType: TxType,
    formula: FeeFormula,
  ): Promise<void>;
  setFieldSetting(setting: Omit<FieldSetting, 'updatedAt'>): Promise<void>;
  /** Every stored transaction, in insertion order. */
  listTransactions(): Promise<Transaction[]>;
}

/** A fresh install on real SQLite, with functions that arrange its data. */
export async function createTestLedger(): Promise<TestLedger> {
  const baseAdapters = createTestAdapters();
  const adapters = {
    ...baseAdapters,
    sqlite: interceptSqlite(baseAdapters.sqlite),
  };
  const database = await openDatabase(adapters.sqlite);
  const [gcash, maya, other] = await database.runRead(listWallets);

  return {
    adapters,
    database,
    gcash,
    maya,
    other,

    async addTransactions(...overrides) {
      const transactions = overrides.map(({wallet = gcash, ...fields}) =>
        buildTransaction({
          walletId: wallet.id,
          walletNameSnapshot: wallet.name,
          ...fields,
        }),
      );
      await database.runWrite(session =>
        insertTransactions(session, transactions),
      );
      return transactions;
    },

    addTransfers: (...overrides) =>
      database.runWrite(session =>
        saveTransfers(session, overrides.map(buildTransfer)),
      ),

    addSnapshots: (...overrides) =>
      database.runWrite(session =>
        insertSnapshots(session, overrides.map(buildSnapshot)),
      ),

    setFeeRule: (wallet, txType, formula) =>
      database.runWrite(async session => {
        const {id, feeHandling} = getFeeRule(
          await listFeeRules(session),
          wallet.id,
          txType,
        );
        await saveFeeRules(session, [
          {
            id,
            walletId: wallet.id,
            txType,
            feeHandling,
            updatedAt: Date.now(),
            ...formula,
          },
        ]);
      }),

    setFieldSetting: setting =>
      database.runWrite(session =>
        saveFieldSettings(session, [{...setting, updatedAt: Date.now()}]),
      ),

    listTransactions: () =>
      database.runRead(session =>
        session.selectRows(
          `SELECT ${TRANSACTION_COLUMNS} FROM transactions ORDER BY rowId`,
        ),
      ),
  };
}
