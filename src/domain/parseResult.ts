/** The outcome of parsing user input. `message` is user-facing text. */
export type ParseResult<T> =
  {isValid: true; value: T} | {isValid: false; message: string};

export function acceptValue<T>(value: T): ParseResult<T> {
  return {isValid: true, value};
}

export function rejectValue(message: string): ParseResult<never> {
  return {isValid: false, message};
}

export function getParsedValue<T>(result: ParseResult<T>): T | null {
  return result.isValid ? result.value : null;
}

/** User-facing messages by input name, in the order of the form. */
export type FormErrors<Name extends string = string> = Partial<
  Record<Name, string>
>;

/** `value` is null exactly when `errors` is not empty. */
export interface FormResult<T, Name extends string = string> {
  value: T | null;
  errors: FormErrors<Name>;
}

/** Returns the parsed value, or adds the message to `errors` and returns null. */
export function collectValue<T, Name extends string>(
  errors: FormErrors<Name>,
  name: NoInfer<Name>,
  result: ParseResult<T>,
): T | null {
  if (!result.isValid) {
    errors[name] = result.message;
  }
  return getParsedValue(result);
}

export function getFirstErrorName(errors: FormErrors): string | undefined {
  return Object.keys(errors)[0];
}

export function hasErrors(errors: FormErrors): boolean {
  return getFirstErrorName(errors) !== undefined;
}
