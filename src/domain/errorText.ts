// The native libraries report these conditions by message, without a code.
const STORAGE_FULL =
  /disk is full|ENOSPC|no space left|out of space|enough space/i;

/** Returns a user-facing sentence that names the cause of `error`. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return STORAGE_FULL.test(message)
    ? 'Your phone’s storage is full. Free some space, then try again.'
    : `Your phone reported: ${message}`;
}
