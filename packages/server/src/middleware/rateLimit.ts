// Per-process request limits. They protect this process, so they need no
// shared store; the sign-in limits, which do, are kept in PostgreSQL.
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from '../services/errors.ts';

export type RequestLimiter = (key: string) => Promise<unknown>;

export function createRequestLimiter(
  requestsPerMinute: number
): RequestLimiter {
  const limiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: 60,
  });
  return key =>
    limiter.consume(key).catch((rejection: RateLimiterRes) => {
      throw createRateLimitError(rejection.msBeforeNext);
    });
}
