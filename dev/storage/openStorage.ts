import {wrap, type Remote} from 'comlink';
import type {StorageWorkerApi} from './storageWorker';

export type PreviewStorage = Remote<StorageWorkerApi>;

const LOCK_NAME = 'talakita-storage';

// After a reload, the previous page can hold the lock for a short time.
const BLOCKED_TIMEOUT_MS = 1500;

/**
 * Starts the storage worker. Only one tab can open the files, so while another
 * tab has them this calls `onBlocked` and waits for that tab to close.
 */
export async function openStorage({
  onBlocked,
}: {
  onBlocked: () => void;
}): Promise<PreviewStorage> {
  try {
    await acquirePageLock({signal: AbortSignal.timeout(BLOCKED_TIMEOUT_MS)});
  } catch {
    onBlocked();
    await acquirePageLock({});
  }
  const storage = wrap<StorageWorkerApi>(
    new Worker(new URL('./storageWorker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  await storage.initializeStorage();
  return storage;
}

/** The lock is held until the page unloads. */
function acquirePageLock(options: LockOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}
