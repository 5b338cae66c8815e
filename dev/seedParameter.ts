const SEED_NAMES = ['empty', 'sample', 'longest', 'newer'] as const;

/**
 * `empty` is a fresh install, and `newer` a database of a later app version.
 * A number is a transaction row count.
 */
export type Seed = (typeof SEED_NAMES)[number] | number;

export function buildSeedUrl(seed: Seed): string {
  return `${location.pathname}?seed=${seed}`;
}

/** Returns `null` if the page URL has no `seed` parameter. */
export function readSeedParameter(): Seed | null {
  const value = new URLSearchParams(location.search).get('seed');
  if (value === null) {
    return null;
  }
  const seedName = SEED_NAMES.find(name => name === value);
  if (seedName) {
    return seedName;
  }
  if (!/^\d+$/.test(value)) {
    throw new Error(
      `seed is "${value}", expected ${SEED_NAMES.join(', ')} or a row count`,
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
