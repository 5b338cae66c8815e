import {isDomException} from './opfsHandles';

const RETRY_INTERVAL_MS = 50;
const TIMEOUT_MS = 30_000;

/** Resolves when no other worker has a file under `directory` open. */
export async function waitForFileRelease(
  directory: FileSystemDirectoryHandle,
): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await probeFiles(directory);
    } catch (error) {
      const isLocked = isDomException(error, 'NoModificationAllowedError');
      if (!isLocked || performance.now() > deadlineMs) {
        throw error;
      }
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
  }
}

async function probeFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle instanceof FileSystemDirectoryHandle) {
      await probeFiles(handle);
    } else if (handle instanceof FileSystemFileHandle) {
      const accessHandle = await handle.createSyncAccessHandle();
      accessHandle.close();
    }
  }
}
