const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** A Lehmer generator. The same `seed` produces the same sequence. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;

  /** From 0 inclusive to 1 exclusive. */
  function generateFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function generateInteger(min: number, max: number): number {
    return min + Math.floor(generateFraction() * (max - min + 1));
  }

  function generateBoolean(probability: number): boolean {
    return generateFraction() < probability;
  }

  function pickValue<T>(values: ArrayLike<T>): T {
    return values[generateInteger(0, values.length - 1)]!;
  }

  function generateString(alphabet: string, length: number): string {
    return Array.from({length}, () => pickValue(alphabet)).join('');
  }

  return {
    generateFraction,
    generateInteger,
    generateBoolean,
    pickValue,
    generateString,
  };
}
