import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createManualClock } from '../support/manualClock.ts';
import { startTestServer } from '../support/testServer.ts';
import { CONFORMANCE_CHECKS } from './conformance/conformanceChecks.ts';
import { createProviderSession } from './conformance/providerSession.ts';

// The conformance checks compare a hold's expiry with real time.
const server = await startTestServer({
  clock: createManualClock(new Date().toISOString()),
});
const { provider } = server.fakes.payments;

function createSession({ payments = provider, token = 'tok_card' } = {}) {
  return createProviderSession({
    payments,
    currency: 'USD',
    createTestToken: ({ behavior }) =>
      behavior === 'succeeds' ? token : 'tok_declined',
  });
}

describe.each(['tok_card', 'tok_wallet', 'tok_lost_reply', 'tok_short_hold'])(
  'conformance with %s',
  token => {
    test.each(Object.entries(CONFORMANCE_CHECKS))('%s', (_name, runCheck) =>
      runCheck(createSession({ token }))
    );
  }
);

test.each([
  'saveMethod',
  'authorize',
  'capture',
  'release',
  'charge',
  'refund',
])(
  'the conformance suite rejects a provider whose %s ignores the key',
  async methodName => {
    const payments = {
      ...provider,
      [methodName]: request =>
        provider[methodName]({ ...request, key: randomUUID() }),
    };
    const runCheck = CONFORMANCE_CHECKS[`${methodName} is idempotent`];

    await expect(runCheck(createSession({ payments }))).rejects.toMatchObject({
      code: 'ERR_ASSERTION',
    });
  }
);

test('tok_short_hold declines a capture from 48 hours on', async () => {
  const session = createSession({ token: 'tok_short_hold' });
  const first = { holdRef: await session.createHoldRef(900), amountCents: 900 };
  const second = { ...first, holdRef: await session.createHoldRef(900) };

  server.clock.advance(48 * 3600 - 1);
  await session.expectSuccess('capture', first);
  server.clock.advance(1);
  await session.expectDecline('capture', second);
});

test('the form links every token to the return URL with the state', async () => {
  const rider = await server.createRider();
  const { body: form } = await rider.api
    .post('/payment-methods/form')
    .send({ returnUrl: 'evenfare://payment-form' });
  const { pathname, search } = new URL(form.url);

  const page = await server.anonymous.get(pathname + search).expect(200);

  const tokenLinkPrefix = `evenfare://payment-form?state=${form.state}&amp;token=`;
  const tokens = page.text
    .split(tokenLinkPrefix)
    .slice(1)
    .map(rest => rest.split('"')[0]);
  expect(tokens).toEqual([
    'tok_card',
    'tok_wallet',
    'tok_declined',
    'tok_capture_refused',
    'tok_lost_reply',
    'tok_short_hold',
  ]);
});
