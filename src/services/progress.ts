/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function that adds to the completed count and reports it. */
export function createProgressCounter(
  totalCount: number,
  onProgress?: ProgressListener,
): (count: number) => void {
  let completedCount = 0;
  return count => {
    if (count > 0) {
      completedCount += count;
      onProgress?.(completedCount / totalCount);
    }
  };
}
