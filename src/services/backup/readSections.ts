import {BATCH_ROW_COUNT} from '../../database/backup/historyTables';
import {
  appendStagedRows,
  type StagedRow,
} from '../../database/backup/stagingRepository';
import type {SqlSession} from '../../database/connection';
import {buildTransactionRow} from '../../database/transactionRepository';
import {
  type BackupSection,
  type BackupSettings,
  type HistorySection,
} from '../../domain/backup';
import {
  InvalidBackupError,
  type RecordLocation,
} from '../../domain/backupErrors';
import {verifyFormat, verifySchemaVersion} from './backupHeader';
import {instantSchema} from './fieldSchemas';
import type {JsonObjectReader} from './jsonObjectReader';
import {
  feeRuleSchema,
  fieldSettingSchema,
  parseRecord,
  type RecordSchema,
  snapshotSchema,
  transactionSchema,
  transferSchema,
  walletSchema,
} from './recordSchemas';

const REQUIRED_SECTIONS: readonly BackupSection[] = [
  'wallets',
  'feeRules',
  'transactions',
  'fieldSettings',
];

const ROW_PARSERS: Record<
  HistorySection,
  (element: unknown, location: RecordLocation) => StagedRow
> = {
  transactions: (element, location) =>
    buildTransactionRow(parseRecord(transactionSchema, element, location)),
  transfers: (element, location) => ({
    ...parseRecord(transferSchema, element, location),
  }),
  balanceSnapshots: (element, location) => ({
    ...parseRecord(snapshotSchema, element, location),
  }),
};

/** The part of a backup that is not in the staging tables. */
export interface BackupContent {
  /** Null if the file has no valid `exportedAt`. */
  exportedAt: number | null;
  settings: BackupSettings;
}

/** Validates each record, and appends the history to the staging tables. */
export async function readSections(
  reader: JsonObjectReader,
  session: SqlSession,
): Promise<BackupContent> {
  const startedSections = new Set<BackupSection>();

  async function startSection(section: BackupSection) {
    if (startedSections.has(section)) {
      // JSON.parse would silently drop the records of the first one.
      throw new InvalidBackupError({kind: 'repeatedSection', section});
    }
    startedSections.add(section);
    if (!(await reader.isArrayNext())) {
      // A truncated file is reported as truncated.
      await reader.skipValue();
      throw new InvalidBackupError({kind: 'invalidSection', section});
    }
  }

  async function listRecords<T>(
    section: BackupSection,
    schema: RecordSchema<T>,
  ) {
    await startSection(section);
    const records: T[] = [];
    await reader.readElements((element, index) => {
      records.push(parseRecord(schema, element, {section, index}));
    });
    return records;
  }

  let exportedAt: number | null = null;
  const settings: BackupSettings = {
    wallets: [],
    feeRules: [],
    fieldSettings: [],
  };
  let key: string | null;
  while ((key = await reader.readKey()) !== null) {
    switch (key) {
      // A repeated header key must not contradict the first one.
      case 'format':
        verifyFormat(await reader.readValue());
        break;
      case 'schemaVersion':
        verifySchemaVersion(await reader.readValue());
        break;
      case 'exportedAt':
        exportedAt =
          instantSchema.safeParse(await reader.readValue()).data ?? null;
        break;
      case 'wallets':
        settings.wallets = await listRecords(key, walletSchema);
        break;
      case 'feeRules':
        settings.feeRules = await listRecords(key, feeRuleSchema);
        break;
      case 'fieldSettings':
        settings.fieldSettings = await listRecords(key, fieldSettingSchema);
        break;
      case 'transactions':
      case 'transfers':
      case 'balanceSnapshots':
        await startSection(key);
        await stageSection(reader, session, key);
        break;
      default:
        await reader.skipValue();
    }
  }

  const section = REQUIRED_SECTIONS.find(name => !startedSections.has(name));
  if (section) {
    throw new InvalidBackupError({kind: 'missingSection', section});
  }
  return {exportedAt, settings};
}

async function stageSection(
  reader: JsonObjectReader,
  session: SqlSession,
  section: HistorySection,
): Promise<void> {
  let batch: StagedRow[] = [];
  let stagedRowCount = 0;

  async function flushBatch() {
    const repeatedId = await appendStagedRows(
      session,
      section,
      batch,
      stagedRowCount,
    );
    if (repeatedId) {
      throw new InvalidBackupError({
        kind: 'repeatedValue',
        section,
        ...repeatedId,
      });
    }
    stagedRowCount += batch.length;
    batch = [];
  }

  await reader.readElements(async (element, index) => {
    batch.push(ROW_PARSERS[section](element, {section, index}));
    if (batch.length === BATCH_ROW_COUNT) {
      await flushBatch();
    }
  });
  await flushBatch();
}
