// Classifies errors and gives each a message for the rider.
import {
  ApiError,
  errorBodySchema,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from '@evenfare/shared/contract/errors';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

export function createConnectionError(): ApiError {
  return new ApiError(
    'unavailable',
    'We can’t reach Evenfare. Check your connection and try again.'
  );
}

/** Not a definite refusal, because the request may have taken effect. */
export function createSessionEndedError(): ApiError {
  return new ApiError('unavailable', 'You were signed out. Sign in again.');
}

/** A body that is not in our format, such as a proxy's page, is `internal`. */
export function parseErrorBody(body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  return data
    ? new ApiError(data.code, data.message, data.details)
    : new ApiError('internal', FALLBACK_MESSAGE);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : FALLBACK_MESSAGE;
}

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  code: Code
): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}

/** `false` means that the request may have taken effect. */
export function isDefiniteRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError && HTTP_STATUS_BY_ERROR_CODE[error.code] < 500
  );
}

/**
 * Whether to resend an idempotent write. A 401 or 429 precedes the lookup of its
 * key, so it says nothing about an earlier attempt.
 */
export function isRetryableWriteError(error: unknown): boolean {
  return (
    !isDefiniteRefusal(error) ||
    hasErrorCode(error, 'unauthenticated') ||
    hasErrorCode(error, 'rate_limited')
  );
}

/** The server's message for one field of a rejected request. */
export function getFieldError(
  error: unknown,
  fieldName: string
): string | undefined {
  const message =
    hasErrorCode(error, 'invalid_request') && error.details?.[fieldName];
  return typeof message === 'string' ? message : undefined;
}
