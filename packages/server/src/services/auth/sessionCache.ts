// Remembers recent session checks, so that a keystroke in search costs no query.
import { LRUCache } from 'lru-cache';
import type { ServiceContext } from '../context.ts';
import { authenticateRider, type RiderSession } from './sessions.ts';

const MAX_CHECK_COUNT = 50_000;
const MAX_CHECK_AGE_MS = 60_000;

interface SessionCheck {
  /** A promise, so that clearing the cache also discards a check in progress. */
  session: Promise<RiderSession>;
  startedAtMs: number;
}

/**
 * Returns a cached `authenticateRider`. It learns that a session has ended only
 * by notification, so it must not guard a rider's own data.
 */
export function createCachedAuthenticator(
  context: ServiceContext
): (token: string) => Promise<RiderSession> {
  const { changeFeed, clock } = context;
  const checksByToken = new LRUCache<string, SessionCheck>({
    max: MAX_CHECK_COUNT,
  });
  changeFeed.on('resync', () => checksByToken.clear());
  changeFeed.on('change', ({ kind }) => {
    if (kind === 'session_ended') {
      checksByToken.clear();
    }
  });

  return token => {
    const nowMs = clock.now().getTime();
    const check = checksByToken.get(token);
    if (check && nowMs - check.startedAtMs < MAX_CHECK_AGE_MS) {
      return check.session;
    }
    const session = authenticateRider(context, token);
    checksByToken.set(token, { session, startedAtMs: nowMs });
    session.catch(() => checksByToken.delete(token));
    return session;
  };
}
