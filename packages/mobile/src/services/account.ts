// Reads and changes the rider's profile, and keeps the session store current.
import {
  accountEndpoints,
  type ChallengeResponse,
  type ProfileUpdate,
  type User,
} from '@evenfare/shared/contract/account';
import { combineCleanups } from '../helpers/combineCleanups.ts';
import { setCurrentUser } from '../stores/sessionStore.ts';
import { callApi } from './api/callApi.ts';
import { queryClient } from './queryClient.ts';
import { addFrameListener, addResyncListener } from './riderSocket.ts';

const PROFILE_QUERY_KEY = ['profile'];

/** Cancels any read in progress, whose older result would overwrite `user`. */
function applyProfile(user: User): User {
  void queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  setCurrentUser(user);
  return user;
}

/** Never rejects: after a failure the stored profile stays in use. */
export async function refreshCurrentUser(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  await queryClient.prefetchQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const user = await callApi(accountEndpoints.getProfile, { signal });
      setCurrentUser(user);
      return user;
    },
  });
}

export async function updateProfile(body: ProfileUpdate): Promise<User> {
  return applyProfile(await callApi(accountEndpoints.updateProfile, { body }));
}

export async function changeContact(body: ChallengeResponse): Promise<void> {
  applyProfile(await callApi(accountEndpoints.changeContact, { body }));
}

export function startProfileSync(): () => void {
  void refreshCurrentUser();
  return combineCleanups(
    addResyncListener(() => void refreshCurrentUser()),
    addFrameListener('account', ({ user }) => applyProfile(user))
  );
}
