import * as z from 'zod/mini';

import {parseHundredths} from '../../domain/money';
import type {ParseResult} from '../../domain/parseResult';
import {SEEDED_UPDATED_AT} from '../../domain/recordMetadata';

/** Older than any edit, and newer than a seeded row that was never changed. */
const MISSING_UPDATED_AT = SEEDED_UPDATED_AT + 1;

// Outside these years, toISOString returns a form that a restore rejects.
const MIN_INSTANT_MS = Date.parse('0000-01-01T00:00:00.000Z');
const MAX_INSTANT_MS = Date.parse('9999-12-31T23:59:59.999Z');

// Excludes NUL and surrogates, which the SQLite driver may not return intact.
const RECORD_ID = /^[ -\ud7ff]{1,128}$/;

export function createIntegerSchema(minimum: number, maximum: number) {
  return z.int().check(z.gte(minimum), z.lte(maximum));
}

/** Converts pesos to centavos, or a percent to basis points. */
export function createHundredthsSchema(maxHundredths: number) {
  return z.pipe(
    z.pipe(
      z.number(),
      z.transform(value => parseHundredths(String(value)) ?? NaN),
    ),
    createIntegerSchema(0, maxHundredths),
  );
}

/** Applies the parser that the field's form uses. */
export function createTextSchema(
  parseValue: (text: string) => ParseResult<string>,
) {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      const result = parseValue(text);
      if (result.isValid) {
        return result.value;
      }
      context.issues.push({code: 'custom', input: text});
      return z.NEVER;
    }),
  );
}

/** Like `createTextSchema`, with null for a missing or blank value. */
export function createOptionalTextSchema(
  parseValue: (text: string) => ParseResult<string>,
) {
  return z.pipe(
    z.transform((value: unknown) =>
      typeof value === 'string' && value.trim() === '' ? null : value,
    ),
    createNullDefaultSchema(createTextSchema(parseValue)),
  );
}

export function createNullDefaultSchema<Schema extends z.ZodMiniType>(
  schema: Schema,
) {
  return z.prefault(z.nullable(schema), null);
}

export const idSchema = z.string().check(z.regex(RECORD_ID));

/** zod rejects 31 February, which `Date.parse` would move into March. */
export const instantSchema = z.pipe(
  z.pipe(
    z.iso.datetime({offset: true}),
    z.transform(text => Date.parse(text)),
  ),
  createIntegerSchema(MIN_INSTANT_MS, MAX_INSTANT_MS),
);

export const updatedAtSchema = z.pipe(
  z.nullish(instantSchema),
  z.transform(instantMs => instantMs ?? MISSING_UPDATED_AT),
);
