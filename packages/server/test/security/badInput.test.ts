// Seeded property tests with malformed and extreme values.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPopulatedAccount } from '../support/populatedAccount.ts';
import { createRideScenarios, TEST_TRIP } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';
import { openRiderSocket, openSocket } from '../support/testSocket.ts';
import { buildSampleRequests, sendRequest } from './sampleRequests.ts';

const PROPERTY_OPTIONS = { seed: 20270108, endOnFailure: true };

const server = await startTestServer();
const scenarios = createRideScenarios(server);
const account = await createPopulatedAccount(server, 'fuzz');
const sampleRequests = buildSampleRequests(account);

const RUNS_PER_FIELD = 12;
const SESSION_ENDING_ENDPOINTS = ['signOut', 'deleteAccount'];
const SPECIAL_TEXTS = [
  '$1',
  '$$',
  '$name',
  "'; --",
  '"',
  '\\',
  '%_',
  ':id',
  '?',
  '<b>',
  '=1+1',
  '🚗',
  'e\u0301',
  'ليلى',
  '__proto__',
  'constructor',
  'a\r\nb',
];

const extremeValue = fc.constantFrom(
  ...[null, true, [], {}, { toString: 1 }],
  ...[0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324, 100_000_000],
  ...[
    '',
    ' ',
    '\0',
    '\uD800',
    '9'.repeat(30),
    'x'.repeat(5000),
    ...SPECIAL_TEXTS,
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '2027-02-30T00:00:00Z',
    '2027-03-10T15:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '2999-12-31T23:59:59Z',
  ]
);
const hostileValue = fc.oneof(
  { arbitrary: extremeValue, weight: 6 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' })
);

function listFieldPaths(value, path = []) {
  const entries =
    typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    [...path, key],
    ...listFieldPaths(child, [...path, key]),
  ]);
}

function replaceField(request, path, value) {
  const copy = structuredClone(request);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  const text = (
    typeof value === 'string' ? value : JSON.stringify(value)
  ).toWellFormed();
  const valueByPart = {
    body: value,
    query: text,
    params: text,
    headers: encodeURI(text),
  };
  parent[path.at(-1)] = valueByPart[path[0]];
  return copy;
}

const fuzzCases = Object.entries(sampleRequests)
  .map(([name, request]) => ({
    name,
    request,
    paths: listFieldPaths(request).filter(path => path.length > 1),
  }))
  .filter(({ paths }) => paths.length > 0);

test.each(fuzzCases)(
  '$name never returns a server error',
  async ({ name, request, paths }) => {
    const endpoint = endpoints[name];
    const rider = SESSION_ENDING_ENDPOINTS.includes(name)
      ? await server.createRider()
      : account.rider;
    const client = endpoint.access === 'ops' ? server.ops : rider.api;

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        hostileValue,
        async (path, value) => {
          const response = await sendRequest(
            client,
            endpoint,
            replaceField(request, path, value)
          );
          expect(response.status).toBeLessThan(500);
        }
      ),
      {
        ...PROPERTY_OPTIONS,
        numRuns: RUNS_PER_FIELD * paths.length,
        unbiased: true,
      }
    );
  }
);

test.each([
  ['an anonymous', () => openSocket(server)],
  ['a rider’s', () => openRiderSocket(server, account.rider)],
])('%s socket survives malformed frames', async (_name, openClient) => {
  const shortValue = hostileValue.filter(
    value => JSON.stringify(value).length < 500
  );
  const frameType = fc.constantFrom(
    'auth',
    'follow',
    'ops',
    'subscribe',
    'unsubscribe',
    'unknown'
  );
  const frame = fc.oneof(
    fc
      .record({
        type: frameType,
        token: shortValue,
        key: shortValue,
        rideId: shortValue,
      })
      .map(JSON.stringify),
    shortValue.map(JSON.stringify),
    fc.uint8Array()
  );

  const client = await openClient();
  fc.sample(frame, 250).forEach(data => client.socket.send(data));
  await client.flushFrames();
  expect(client.listFrames('error').map(({ code }) => code)).not.toContain(
    'internal'
  );
});

describe('stored text is returned unaltered', () => {
  const text = fc
    .array(
      fc.oneof(
        fc.constantFrom(...SPECIAL_TEXTS),
        fc.string({ unit: 'grapheme', maxLength: 3 })
      ),
      { maxLength: 5 }
    )
    .map(parts => `start ${parts.join(' ')} end.`);

  const roundTrips = {
    async 'place label'(rider, label) {
      const ride = await scenarios.bookRide(rider, {
        pickup: { ...TEST_TRIP.pickup, label },
      });
      return (await scenarios.getRide(rider, ride)).pickup.label;
    },
    async 'pickup note'(rider, pickupNote) {
      const ride = await scenarios.bookRide(rider, {}, { pickupNote });
      return (await scenarios.getRide(rider, ride)).pickupNote;
    },
    async memo(_rider, memo) {
      await scenarios.sendUpdate(account.rider, account.completedRide, {
        memo,
      });
      return (await scenarios.getRide(account.rider, account.completedRide))
        .memo;
    },
    async 'saved place'(rider, label) {
      await rider.api
        .post('/saved-places')
        .send({ kind: 'home', place: { ...TEST_TRIP.pickup, label } });
      return (await rider.api.get('/saved-places')).body.items[0].place.label;
    },
    async 'ticket description'(rider, description) {
      await rider.api
        .post('/tickets')
        .send({ kind: 'issue', description, idempotencyKey: description });
      return (await rider.api.get('/tickets')).body.items[0].description;
    },
    async 'chat message'(rider, body) {
      const ticket = (await rider.api.post('/tickets').send({ kind: 'chat' }))
        .body;
      await rider.api
        .post(`/tickets/${ticket.id}/messages`)
        .send({ id: body, body });
      return (await rider.api.get(`/tickets/${ticket.id}/messages`)).body
        .items[0].body;
    },
  };

  test.each(Object.entries(roundTrips))('%s', async (_name, storeAndRead) => {
    await fc.assert(
      fc.asyncProperty(text, async expectedText => {
        expect(
          await storeAndRead(await scenarios.createPayingRider(), expectedText)
        ).toBe(expectedText);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 15 }
    );
  });
});
