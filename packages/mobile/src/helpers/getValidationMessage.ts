import type { z } from 'zod';

/** The first message of `schema` for `value` as a sentence, or `undefined` if it is valid. */
export function getValidationMessage(
  schema: z.ZodType,
  value: unknown
): string | undefined {
  const message = schema.safeParse(value).error?.issues[0]?.message;
  return message === undefined ? undefined : `${message}.`;
}
