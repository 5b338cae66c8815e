const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** A Lehmer generator. The same `seed` produces the same sequence. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;

  /** From 0 inclusive to 1 exclusive. */
  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  function nextBoolean(probability: number): boolean {
    return nextFraction() < probability;
  }

  function pickValue<T>(values: ArrayLike<T>): T {
    return values[nextInteger(0, values.length - 1)]!;
  }

  function nextString(alphabet: string, length: number): string {
    return Array.from({length}, () => pickValue(alphabet)).join('');
  }

  return {nextFraction, nextInteger, nextBoolean, pickValue, nextString};
}
