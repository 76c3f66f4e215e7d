// Calls a running development server's /dev routes, and signs riders up on it.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { createApiClient } from './apiClient.ts';
import type { OutboxEntry } from './fakes/fakeOutbox.ts';

export async function callDevRoute<Result>(
  baseUrl: string,
  method: 'GET' | 'POST' | 'PATCH',
  path: string,
  body?: object
): Promise<Result> {
  const response = await fetch(new URL(path, baseUrl), {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned ${response.status}: ${await response.text()}`
    );
  }
  return (response.status === 204 ? null : await response.json()) as Result;
}

export function extractSignInCode(text: string): string | undefined {
  return /\b\d{6}\b/.exec(text)?.[0];
}

export async function readLatestCode(
  baseUrl: string,
  contact: string
): Promise<string> {
  const { items } = await callDevRoute<{ items: OutboxEntry[] }>(
    baseUrl,
    'GET',
    `/dev/outbox?to=${encodeURIComponent(contact)}`
  );
  const latestEntry = items.find(({ channel }) => channel !== 'push');
  const code = extractSignInCode(latestEntry?.text ?? '');
  if (!code) {
    throw new Error(`The latest outbox entry for ${contact} holds no code`);
  }
  return code;
}

interface SignUpOptions {
  contact?: string;
  name?: string;
  /** null leaves the rider without a payment method. */
  cardToken?: string | null;
}

export async function signUpRider(
  baseUrl: string,
  {
    contact = `${crypto.randomUUID().slice(0, 8)}@example.com`,
    name = 'Ada Rivera',
    cardToken = 'tok_card',
  }: SignUpOptions = {}
) {
  const callPublic = createApiClient(baseUrl);
  const { challengeId } = await callPublic(endpoints.requestSignInCode, {
    body: { contact },
  });
  const code = await readLatestCode(baseUrl, contact);
  const { token } = await callPublic(endpoints.signIn, {
    body: { challengeId, code },
  });

  const callApi = createApiClient(baseUrl, token);
  if (cardToken) {
    await callApi(endpoints.addPaymentMethod, { body: { token: cardToken } });
  }
  const user = await callApi(endpoints.updateProfile, {
    body: { name, phone: '+14015550188' },
  });
  return { token, user, callApi };
}
