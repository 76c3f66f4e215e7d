// Validates request input and reports each invalid field by its path.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const messagesByField = Object.fromEntries(
    result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(issue => [issue.path.join('.') || 'body', issue.message])
  );
  throw new ApiError(
    'invalid_request',
    'Some details are missing or not valid. Please check them.',
    messagesByField
  );
}
