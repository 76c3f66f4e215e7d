import type { z } from 'zod';

/** The first message of `schema` for `value`, or `undefined` if it is valid. */
export function getValidationMessage(
  schema: z.ZodType,
  value: unknown
): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}
