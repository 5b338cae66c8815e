/** Removes `value` if `values` contains it, and appends it otherwise. */
export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value)
    ? values.filter(entry => entry !== value)
    : [...values, value];
}
