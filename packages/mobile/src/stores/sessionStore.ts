// The session token and the rider's profile, saved so that the app opens offline.
import type { User } from '@evenfare/shared/contract/account';
import { createPersistedStore } from './createPersistedStore.ts';

interface SessionState {
  token: string | null;
  /** Kept after the token expires, to identify the owner of the stored data. */
  user: User | null;
}

export const useSessionStore = createPersistedStore<SessionState>(
  { token: null, user: null },
  { name: 'session', version: 1 }
);

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

/** Ignores a late response that belongs to a previous rider. */
export function setCurrentUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}

export function markCurrentUserBlocked(): void {
  const { user } = useSessionStore.getState();
  if (user) setCurrentUser({ ...user, status: 'blocked' });
}

/** Returns to Sign-in, and keeps the rider's data for their next session. */
export function expireSession(): void {
  useSessionStore.setState({ token: null });
}
