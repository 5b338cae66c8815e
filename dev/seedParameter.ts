/** `empty` is a fresh install. A number is a transaction row count. */
export type Seed = 'empty' | 'sample' | number;

export function buildSeedUrl(seed: Seed): string {
  return `${location.pathname}?seed=${seed}`;
}

/** Returns `null` if the page URL has no `seed` parameter. */
export function readSeedParameter(): Seed | null {
  const value = new URLSearchParams(location.search).get('seed');
  if (value === null || value === 'empty' || value === 'sample') {
    return value;
  }
  if (!/^\d+$/.test(value)) {
    throw new Error(
      `seed is "${value}", expected "empty", "sample" or a row count`,
    );
  }
  return Number(value);
}

/** Prevents a reload from replacing the data again. */
export function removeSeedParameter(): void {
  const url = new URL(location.href);
  url.searchParams.delete('seed');
  history.replaceState(null, '', url);
}
