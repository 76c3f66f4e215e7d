// Equivalent ways for a client to write an optional or abbreviated value.
import { expect, test } from 'vitest';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { createRiderWithRide, createQuote, sendUpdate } =
  createRideScenarios(server);
const { rider, ride } = await createRiderWithRide('scheduled');

test.each([
  ['/rides', 'scope=&cursor'],
  ['/rides/export.csv', 'from=&to='],
  ['/tickets', 'cursor='],
  ['/places/autocomplete?q=hotel', 'lat=&lon='],
  ['/ops/rides', 'status=&cursor='],
  ['/ops/tickets', 'status='],
])('%s ignores the empty parameters %s', async (path, query) => {
  const client = path.startsWith('/ops') ? server.ops : rider.api;
  const { text: expectedText } = await client.get(path).expect(200);

  await client.get(path).query(query).expect(200, expectedText);
});

test('an empty maxFeeCents is refused instead of accepting any fee', async () => {
  const { api } = await server.createRider();
  await api.delete('/me?maxFeeCents=').expect(400);
});

test('null stops are no stops', async () => {
  const { options: expectedOptions } = await createQuote(rider);
  expect((await createQuote(rider, { stops: null })).options).toEqual(
    expectedOptions
  );
});

test('null fields leave a profile unchanged', async () => {
  const { body: expectedProfile } = await rider.api.get('/me');
  await rider.api
    .patch('/me')
    .send({
      name: null,
      phone: null,
      notifications: null,
      defaultPaymentMethodId: null,
      pickupPin: null,
    })
    .expect(200, expectedProfile);
});

test('null fields leave a ride’s time unchanged', async () => {
  const { body } = await sendUpdate(rider, ride, {
    scheduledFor: null,
    quoteId: null,
  }).expect(200);
  expect(body.scheduledFor).toBe(ride.scheduledFor);
});

test.each([
  '2027-03-14T09:00Z',
  '2027-03-14T05:00-04:00',
  '2027-03-14T18:00+09:00',
])('the instant %s needs no seconds', async scheduledFor => {
  const quote = await createQuote(rider, { scheduledFor });
  expect(quote.scheduledFor).toBe('2027-03-14T09:00:00.000Z');
});

test('a safety report needs no description', async () => {
  await rider.api.post('/tickets').send({ kind: 'safety' }).expect(201);
});
