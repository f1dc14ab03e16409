import * as z from 'zod';
import { MAX_RATING, MIN_RATING, RATING_STEP } from './limits';

// Each message is a key under `common:validation`, followed by its colon-separated arguments.

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
/** The largest time value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

/** Excludes `/`, `.`, quotes and Firestore's reserved `__name__` form, so an id is safe in a path and in JSON. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/, 'required');

export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const calendarDateSchema = z.iso.date('invalidDate').regex(/^(19|20)/, 'invalidDate');

export const ratingSchema = z
  .number('ratingStep')
  .min(MIN_RATING, 'ratingStep')
  .max(MAX_RATING, 'ratingStep')
  .multipleOf(RATING_STEP, 'ratingStep');

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const message = `integerRange:${min}:${max}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string('required')
      .trim()
      .max(maxLength, `tooLong:${maxLength}`)
      // Firestore stores UTF-8, which cannot encode half of a surrogate pair.
      .overwrite((text) => text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'))
  );
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required');
}

/** Blank text parses to null. */
export function createOptionalTextSchema(maxLength: number): z.ZodNullable<z.ZodString> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}
