/**
 * Awaits the deletion of temporary data. Its failure must not replace the
 * outcome of the operation before it, and the next launch deletes the data.
 */
export function ignoreCleanupFailure(cleanup: Promise<void>): Promise<void> {
  return cleanup.catch(() => undefined);
}
