import pRetry from 'p-retry';
import { isConnectivityError } from '../db/isConnectivityError.ts';

/** Retries a read for a few seconds, so that one broken pool connection closes no socket. */
export function retryWhileUnavailable<Result>(
  read: () => Promise<Result>
): Promise<Result> {
  return pRetry(read, {
    retries: 5,
    minTimeout: 100,
    maxRetryTime: 8000,
    shouldRetry: ({ error }) => isConnectivityError(error),
  });
}
