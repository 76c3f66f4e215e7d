import { ApiError } from '@evenfare/shared/contract/errors';

export function createProviderUnavailableError(): ApiError {
  return new ApiError(
    'unavailable',
    'We couldn’t reach the payment service. Please try again.'
  );
}
