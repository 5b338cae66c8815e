/** The outcome of parsing user input. `message` is user-facing text. */
export type ParseResult<T> =
  {isValid: true; value: T} | {isValid: false; message: string};

export function acceptValue<T>(value: T): ParseResult<T> {
  return {isValid: true, value};
}

export function rejectValue(message: string): ParseResult<never> {
  return {isValid: false, message};
}
