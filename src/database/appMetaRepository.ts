import type {AppMeta} from '../domain/settings';
import type {SqlSession} from './connection';

export function getAppMeta(session: SqlSession): Promise<AppMeta> {
  return session.getRow(
    `SELECT appearance, lastBackupAt, backupReminderDismissedAt,
       feePromptDismissedAt
     FROM app_meta`,
  );
}

export async function updateAppMeta(
  session: SqlSession,
  changes: Partial<AppMeta>,
): Promise<void> {
  const appMeta = {...(await getAppMeta(session)), ...changes};
  await session.executeStatement(
    `UPDATE app_meta SET appearance = ?, lastBackupAt = ?,
       backupReminderDismissedAt = ?, feePromptDismissedAt = ?`,
    [
      appMeta.appearance,
      appMeta.lastBackupAt,
      appMeta.backupReminderDismissedAt,
      appMeta.feePromptDismissedAt,
    ],
  );
}
