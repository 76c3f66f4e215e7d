// Starts and ends the rider's session.
import {
  accountEndpoints,
  type ChallengeResponse,
} from '@evenfare/shared/contract/account';
import { clearRiderStores } from '../stores/createRiderStore.ts';
import { useSessionStore } from '../stores/sessionStore.ts';
import { callApi } from './api/callApi.ts';
import { queryClient } from './queryClient.ts';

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
