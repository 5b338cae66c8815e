import type {FileChooser} from '@playwright/test';

import type {AppDriver} from './appDriver';

/** Presses "Restore" in Backup & Restore, and picks `file`. */
export async function uploadBackup(
  app: AppDriver,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.pressButtons(/^Restore,/);
  await (await pendingChooser).setFiles(file);
}
