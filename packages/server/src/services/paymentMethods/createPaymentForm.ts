import { randomBytes } from 'node:crypto';
import type { ServiceContext } from '../context.ts';
import {
  callProvider,
  REQUEST_PAYMENT_TIMEOUT_MS,
} from '../payments/callProvider.ts';
import { createProviderUnavailableError } from './createProviderUnavailableError.ts';

const STATE_BYTE_COUNT = 24;

export async function createPaymentForm(
  context: ServiceContext,
  userId: string,
  returnUrl: string
): Promise<{ url: string; state: string }> {
  const state = randomBytes(STATE_BYTE_COUNT).toString('base64url');
  const outcome = await callProvider<{ url: string }>(
    context,
    REQUEST_PAYMENT_TIMEOUT_MS,
    async provider => ({
      status: 'succeeded',
      ...(await provider.createForm({ customerId: userId, returnUrl, state })),
    })
  );
  if (outcome.status !== 'succeeded') {
    throw createProviderUnavailableError();
  }
  return { url: outcome.url, state };
}
