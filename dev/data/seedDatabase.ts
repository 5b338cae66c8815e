import type {SqliteAdapter} from '../../src/adapters/DeviceAdapters';
import {updateAppMeta} from '../../src/database/appMetaRepository';
import type {SqlSession} from '../../src/database/connection';
import {MIGRATIONS} from '../../src/database/migrations';
import {openDatabase} from '../../src/database/openDatabase';
import {listTransactionPage} from '../../src/database/searchRepository';
import {updateTransaction} from '../../src/database/transactionRepository';
import {getPeriodRange} from '../../src/domain/period';
import {ALL_TRANSACTIONS} from '../../src/domain/search';
import type {Seed} from '../seedParameter';
import {insertBalanceHistory} from './insertBalanceHistory';
import {
  BUSY_DAILY_ROW_COUNT,
  CLOSING_OFFSET_MS,
  insertHistory,
} from './insertHistory';
import {insertLongestContent} from './insertLongestContent';

const RANDOM_SEED = 1;
const SAMPLE_DAILY_ROW_COUNT = 32;

export async function seedDatabase(
  sqlite: SqliteAdapter,
  dataset: Exclude<Seed, 'empty'>,
): Promise<void> {
  const database = await openDatabase(sqlite);
  await database.runWrite(session => {
    switch (dataset) {
      case 'sample':
        return insertSampleStore(session);
      case 'longest':
        return insertLongestContent(session);
      case 'newer':
        return incrementSchemaVersion(session);
      default:
        return insertHistory(session, {
          rowCount: dataset,
          dailyRowCount: BUSY_DAILY_ROW_COUNT,
          seed: RANDOM_SEED,
        });
    }
  });
}

async function incrementSchemaVersion(session: SqlSession): Promise<void> {
  await session.executeStatement(
    `PRAGMA user_version = ${MIGRATIONS.length + 1}`,
  );
}

/** A year at a small store that tracks its balances. */
async function insertSampleStore(session: SqlSession): Promise<void> {
  await insertHistory(session, {
    rowCount: 365 * SAMPLE_DAILY_ROW_COUNT,
    dailyRowCount: SAMPLE_DAILY_ROW_COUNT,
    seed: RANDOM_SEED,
  });

  const {records} = await listTransactionPage(
    session,
    {...ALL_TRANSACTIONS, includeVoided: false},
    null,
  );
  for (const txType of ['CASH_OUT', 'LOAD']) {
    const transaction = records.find(record => record.txType === txType);
    if (transaction) {
      await updateTransaction(session, transaction.id, {settledAt: null});
    }
  }

  await insertBalanceHistory(session);
  const backupDay = getPeriodRange('day', Date.now(), -3);
  await updateAppMeta(session, {
    lastBackupAt: backupDay.startMs + CLOSING_OFFSET_MS,
  });
}
