import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@evenfare/shared/contract/errors';
import type { ServiceContext } from '../context.ts';

export function authenticateOps(
  { settings }: ServiceContext,
  key: string
): void {
  // timingSafeEqual requires inputs of equal length, hence the digests.
  if (
    !timingSafeEqual(
      hash('sha256', key, 'buffer'),
      hash('sha256', settings.opsApiKey, 'buffer')
    )
  ) {
    throw new ApiError(
      'unauthenticated',
      'The operations key is missing or wrong.'
    );
  }
}
