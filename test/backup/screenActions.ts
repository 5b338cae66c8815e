import {act} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import type {TestLedger} from '../support/testLedger';
import {openTab, pressButtons} from '../support/userActions';

export async function openBackupScreen(ledger: TestLedger): Promise<void> {
  await renderApp(ledger);
  await openTab('Settings');
  await pressButtons(/^Backup & Restore/);
}

export async function pickBackup(
  ledger: TestLedger,
  content: string,
): Promise<void> {
  ledger.adapters.dialogs.queueFileToPick({content});
  await pressButtons(/^Restore,/);
}

/** Suspends every file write until the returned function is called. */
export function suspendFileWrites({adapters}: TestLedger): () => Promise<void> {
  const {appendChunk} = adapters.fileSystem;
  let resumeWrites: () => void;
  const resumption = new Promise<void>(resolve => {
    resumeWrites = resolve;
  });
  adapters.fileSystem.appendChunk = async (path, base64) => {
    await resumption;
    await appendChunk(path, base64);
  };
  return () => act(async () => resumeWrites());
}
