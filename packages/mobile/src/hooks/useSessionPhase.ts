import { useSessionStore } from '../stores/sessionStore.ts';

export type SessionPhase =
  'signedOut' | 'expired' | 'needsProfile' | 'signedIn';

export function useSessionPhase(): SessionPhase {
  return useSessionStore(({ token, user }) => {
    if (!user) return 'signedOut';
    if (!token) return 'expired';
    return user.name && user.phone ? 'signedIn' : 'needsProfile';
  });
}
