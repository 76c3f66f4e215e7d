// Starts and ends the rider's session.
import {
  accountEndpoints,
  type ChallengeResponse,
} from '@evenfare/shared/contract/account';
import { clearRiderStores } from '../stores/createRiderStore.ts';
import { getSessionToken, useSessionStore } from '../stores/sessionStore.ts';
import { callApi } from './api/callApi.ts';
import { queryClient } from './queryClient.ts';
import { revokeSession } from './sessionRevocation.ts';

function clearRiderData(): Promise<void> {
  queryClient.clear();
  return clearRiderStores();
}

export async function signIn(response: ChallengeResponse): Promise<void> {
  const { token, user } = await callApi(accountEndpoints.signIn, {
    body: response,
  });
  if (user.id !== useSessionStore.getState().user?.id) await clearRiderData();
  await useSessionStore.setState({ token, user });
}

/** Works offline, and removes all of the rider's data from the phone. */
export async function signOut(): Promise<void> {
  const token = getSessionToken();
  if (token) revokeSession(token);
  useSessionStore.setState({ token: null, user: null });
  await clearRiderData();
}

export async function deleteAccount(maxFeeCents: number): Promise<void> {
  // An explicit token, because erasure can end the session before the response.
  await callApi(accountEndpoints.deleteAccount, {
    query: { maxFeeCents },
    sessionToken: getSessionToken() ?? undefined,
  });
  await signOut();
}
