import type {Page} from '@playwright/test';
import {readFile, writeFile} from 'node:fs/promises';

import {
  buildBackupText,
  buildFileTransactions,
} from '../test/backup/fileBuilders';
import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/test';
import {uploadBackup} from './support/uploadBackup';

async function openBackupScreen(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButtons(/^Backup & Restore/);
}

/** Returns the downloaded file's path, and its content without `exportedAt`. */
async function downloadBackup(app: AppDriver) {
  const pendingDownload = app.page.waitForEvent('download');
  await app.pressButtons(/^Save to phone/);
  const path = await (await pendingDownload).path();
  const content = JSON.parse(await readFile(path, 'utf8'));
  delete content.exportedAt;
  return {path, content};
}

test('acceptance 9: a reinstall restores 5 transactions from a downloaded file', async ({
  app,
}) => {
  await app.openApp(5);
  await openBackupScreen(app);
  const original = await downloadBackup(app);

  await app.openApp('empty');
  await app.pressButtons(/^Restore a backup/);
  await uploadBackup(app, original.path);
  await app.pressButtons('Replace all', 'Done');

  const restored = await downloadBackup(app);
  expect(restored.content.transactions).toHaveLength(5);
  expect(restored.content).toEqual(original.content);
});

test('a reload in the middle of a large restore leaves the old ledger', async ({
  app,
  page,
}, testInfo) => {
  test.slow();
  const largeBackupPath = testInfo.outputPath('large-backup.json');
  await writeFile(
    largeBackupPath,
    buildBackupText({transactions: buildFileTransactions(50_000)}),
  );
  await app.openApp(200);
  await openBackupScreen(app);
  const original = await downloadBackup(app);
  await uploadBackup(app, largeBackupPath);
  await app.getText('In this file').waitFor({timeout: 0});
  await suspendStorageAtPercent(page, 80);

  await app.pressButtons('Replace all', 'Replace');
  await app.getText(/^[89]\d%$/).waitFor({timeout: 0});
  await page.reload();

  await openBackupScreen(app);
  expect((await downloadBackup(app)).content).toEqual(original.content);
});

/**
 * Drops the page's messages to the storage worker once the progress bar reaches
 * `percent`, so that the reload precedes COMMIT at any machine speed.
 */
function suspendStorageAtPercent(page: Page, percent: number) {
  return page.evaluate(maxPercent => {
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
      apply(postMessage, worker, args) {
        const progressBar = document.querySelector('[aria-label="Restoring"]');
        if (Number(progressBar?.ariaValueNow ?? 0) < maxPercent) {
          Reflect.apply(postMessage, worker, args);
        }
      },
    });
  }, percent);
}
