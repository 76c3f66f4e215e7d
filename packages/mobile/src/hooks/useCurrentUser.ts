import type { User } from '@evenfare/shared/contract/account';
import { useSessionStore } from '../stores/sessionStore.ts';

export function useCurrentUser(): User {
  const user = useSessionStore(state => state.user);
  if (!user) throw new Error('useCurrentUser requires a signed-in rider');
  return user;
}
