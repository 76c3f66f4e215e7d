// Ends signed-out sessions on the server, later if the phone is offline.
import { accountEndpoints } from '@evenfare/shared/contract/account';
import { addReconnectListener } from '../stores/connectivityStore.ts';
import { createPersistedStore } from '../stores/createPersistedStore.ts';
import { hasErrorCode } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';

const revocationStore = createPersistedStore<{ tokens: string[] }>(
  { tokens: [] },
  { name: 'pending-revocations', version: 1 }
);

async function sendRevocation(sessionToken: string): Promise<void> {
  try {
    await callApi(accountEndpoints.signOut, { sessionToken });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) return;
  }
  revocationStore.setState(({ tokens }) => ({
    tokens: tokens.filter(token => token !== sessionToken),
  }));
}

function sendPendingRevocations() {
  revocationStore
    .getState()
    .tokens.forEach(token => void sendRevocation(token));
}

export function revokeSession(token: string): void {
  revocationStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  sendPendingRevocations();
}

export function startSessionRevocation(): () => void {
  sendPendingRevocations();
  return addReconnectListener(sendPendingRevocations);
}
