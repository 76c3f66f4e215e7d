// Constructors for the API errors that many services throw.
import { ApiError } from '@evenfare/shared/contract/errors';

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError('not_found', `We couldn’t find that ${resourceName}.`);
}

export function createInvalidFieldError(
  fieldName: string,
  message: string
): ApiError {
  return new ApiError('invalid_request', message, { [fieldName]: message });
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterS = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const minuteCount = Math.ceil(retryAfterS / 60);
  const delayText = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return new ApiError(
    'rate_limited',
    `Too many tries. Please try again in ${delayText}.`,
    { retryAfterS }
  );
}

export function createUnavailableError(): ApiError {
  return new ApiError(
    'unavailable',
    'Evenfare is briefly unavailable. Please try again.'
  );
}

export function createSessionEndedError(): ApiError {
  return new ApiError('unauthenticated', 'Please sign in again.');
}
