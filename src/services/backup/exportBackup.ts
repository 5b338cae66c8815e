import type {FileSystemAdapter} from '../../adapters/DeviceAdapters';
import {
  listHistoryPage,
  summarizeHistory,
} from '../../database/backup/historyRepository';
import type {SqlSession} from '../../database/connection';
import {getSettings} from '../../database/settingsRepository';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  countHistoryRecords,
  HISTORY_SECTIONS,
  type HistorySection,
} from '../../domain/backup';
import {createExportFile, type ExportFile} from '../exportFiles';
import {appendText} from '../fileChunks';
import type {LedgerStorage} from '../LedgerStorage';
import {createProgressCounter, type ProgressListener} from '../progress';
import {
  HISTORY_SERIALIZERS,
  serializeInstant,
  serializeSettings,
} from './fileRecords';

const BACKUP_FILE_TYPE = {
  namePrefix: 'talakita-backup',
  extension: 'json',
  mimeType: 'application/json',
};

/** Writes one snapshot of the ledger to a new file in the cache directory. */
export function exportBackup(
  {database, fileSystem}: LedgerStorage,
  onProgress?: ProgressListener,
): Promise<ExportFile> {
  return createExportFile(fileSystem, BACKUP_FILE_TYPE, path =>
    database.runRead(async session => {
      const recordCount = countHistoryRecords(await summarizeHistory(session));
      const addProgress = createProgressCounter(recordCount, onProgress);
      await writeBackupFile(session, fileSystem, path, addProgress);
    }),
  );
}

/** Writes one record per line, a page at a time. `path` must not exist. */
export async function writeBackupFile(
  session: SqlSession,
  fileSystem: FileSystemAdapter,
  path: string,
  onPage: (recordCount: number) => void,
): Promise<void> {
  const writeText = (text: string) => appendText(fileSystem, path, text);

  async function writeHistory<Section extends HistorySection>(
    section: Section,
  ) {
    await writeText(`,\n"${section}":[`);
    let records = await listHistoryPage(session, section, null);
    let separator = '';
    while (records.length > 0) {
      const elements = records.map(HISTORY_SERIALIZERS[section]);
      await writeText(separator + formatElements(elements));
      onPage(records.length);
      separator = ',';
      records = await listHistoryPage(
        session,
        section,
        records.at(-1)?.id ?? null,
      );
    }
    await writeText('\n]');
  }

  const exportedAt = serializeInstant(Date.now());
  await writeText(
    `{"format":"${BACKUP_FORMAT}","schemaVersion":${BACKUP_SCHEMA_VERSION},"exportedAt":"${exportedAt}"`,
  );
  const settings = serializeSettings(await getSettings(session));
  for (const [section, records] of Object.entries(settings)) {
    await writeText(`,\n"${section}":[${formatElements(records)}\n]`);
  }
  for (const section of HISTORY_SECTIONS) {
    await writeHistory(section);
  }
  await writeText('}\n');
}

function formatElements(records: readonly object[]): string {
  return records.map(record => `\n${JSON.stringify(record)}`).join(',');
}
