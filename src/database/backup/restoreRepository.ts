import type {BackupSettings, HistorySection} from '../../domain/backup';
import type {MergeCounts} from '../../domain/backupMerge';
import type {SqlSession} from '../connection';
import {insertDefaultFeeRules, saveFeeRules} from '../feeRuleRepository';
import {saveFieldSettings} from '../fieldSettingRepository';
import {buildUpsertClause} from '../statements';
import {saveWallets} from '../walletRepository';
import {countRows} from './historyRepository';
import {BATCH_ROW_COUNT, LEDGER_TABLES, STAGING_TABLES} from './historyTables';

type BatchListener = (rowCount: number) => void;

/** Deletes everything that a backup contains. */
export async function deleteLedger(
  session: SqlSession,
  onBatch: BatchListener,
): Promise<void> {
  for (const {name} of Object.values(LEDGER_TABLES)) {
    let deletedRowCount: number;
    do {
      deletedRowCount = await session.executeStatement(
        `DELETE FROM ${name}
         WHERE rowId IN (SELECT rowId FROM ${name} ORDER BY rowId LIMIT ?)`,
        [BATCH_ROW_COUNT],
      );
      onBatch(deletedRowCount);
    } while (deletedRowCount === BATCH_ROW_COUNT);
  }
  // Cascades to fee_rules.
  await session.executeStatement('DELETE FROM wallets');
  await session.executeStatement('DELETE FROM field_settings');
}

/** `wallets` must include every stored wallet. */
export async function saveMergedSettings(
  session: SqlSession,
  {wallets, feeRules, fieldSettings}: BackupSettings,
): Promise<void> {
  // UNIQUE is checked after each row, so two wallets can swap names only
  // through temporary keys. No name contains a line feed.
  await session.executeStatement('UPDATE wallets SET nameKey = char(10) || id');
  await saveWallets(session, wallets);
  await saveFeeRules(session, feeRules);
  for (const wallet of wallets) {
    await insertDefaultFeeRules(session, wallet.id);
  }
  await saveFieldSettings(session, fieldSettings);
}

/**
 * Upserts the staged rows by id, in file order. A stored row changes only if
 * the staged one has a greater `updatedAt`.
 */
export async function mergeStagedRows(
  session: SqlSession,
  section: HistorySection,
  localWalletIds: ReadonlyMap<string, string>,
  onBatch: BatchListener,
): Promise<MergeCounts> {
  const table = LEDGER_TABLES[section];
  const sql = buildMergeStatement(section);
  const walletIdPairsJson = JSON.stringify([...localWalletIds]);
  const stagedRowCount = await countRows(session, STAGING_TABLES[section]);
  const initialRowCount = await countRows(session, table);

  let changedRowCount = 0;
  for (let cursor = 0; cursor < stagedRowCount; cursor += BATCH_ROW_COUNT) {
    changedRowCount += await session.executeStatement(sql, [
      walletIdPairsJson,
      cursor,
      BATCH_ROW_COUNT,
    ]);
    onBatch(Math.min(BATCH_ROW_COUNT, stagedRowCount - cursor));
  }

  const addedCount = (await countRows(session, table)) - initialRowCount;
  return {
    addedCount,
    updatedCount: changedRowCount - addedCount,
    unchangedCount: stagedRowCount - changedRowCount,
  };
}

function buildMergeStatement(section: HistorySection): string {
  const table = LEDGER_TABLES[section];
  const values = table.columns.map(column =>
    table.accountColumns.includes(column)
      ? `coalesce((SELECT localId FROM wallet_ids WHERE fileId = ${column}), ${column})`
      : column,
  );
  return `WITH wallet_ids (fileId, localId) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1 FROM json_each(?)
    )
    INSERT INTO ${table.name} (${table.columns.join(', ')})
    SELECT ${values.join(', ')} FROM ${STAGING_TABLES[section].name}
    WHERE rowId > ? ORDER BY rowId LIMIT ?
    ${buildUpsertClause(table, 'id')}
    WHERE excluded.updatedAt > ${table.name}.updatedAt`;
}
