// Field schemas common to all resources. They reject every value that
// PostgreSQL would reject or alter, so bad input never becomes a 500.
import { z } from 'zod';
import { countCodePoints } from '../rules/textLength.ts';

const MAX_CENTS = 100_000_000;

// With the `u` flag a valid surrogate pair is one code point and does not match.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Trimmed text whose length is counted in Unicode code points. */
export function createTextSchema(minLength: number, maxLength: number) {
  const tooShortMessage =
    minLength === 1
      ? 'This can’t be empty'
      : `Use at least ${minLength} characters`;
  return z
    .string()
    .trim()
    .refine(
      text => !text.includes('\0') && !LONE_SURROGATE.test(text),
      'This contains a character that can’t be saved'
    )
    .refine(text => countCodePoints(text) >= minLength, tooShortMessage)
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Use at most ${maxLength} characters`
    )
    .meta({ minLength, maxLength });
}

/** A numeric query parameter. Unlike `z.coerce`, it rejects an empty string. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber) {
  return z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(numberSchema);
}

/** An optional query parameter. An empty value, as in `?cursor=`, counts as omitted. */
export function createOptionalQuerySchema<Schema extends z.ZodType>(
  schema: Schema
) {
  return z
    .preprocess(
      (value: z.input<Schema> | '') => (value === '' ? undefined : value),
      schema.optional()
    )
    .optional();
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullish(),
  });
}

// Lowercased because PostgreSQL returns UUIDs in lowercase.
export const uuidSchema = z.guid().toLowerCase();

/** An identifier that the client chooses, such as an idempotency key. */
export const clientIdSchema = createTextSchema(1, 128);

export const instantSchema = z
  .string()
  // ISO 8601 lets zero seconds be omitted, which Java's date classes do.
  .overwrite(text => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true }))
  .refine(
    instant => /^(19[7-9]\d|2\d{3})/.test(instant),
    'The year must be from 1970 to 2999'
  )
  .meta({ format: 'date-time' });

export const centsSchema = z.number().int().min(0).max(MAX_CENTS);
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter ISO 4217 code');
export const cursorSchema = createOptionalQuerySchema(createTextSchema(1, 200));
export const idParamsSchema = z.object({ id: uuidSchema });
