import { expect, test } from 'vitest';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const {
  createPayingRider,
  createRideInStatus,
  getRide,
  sendEvent,
  sendUpdate,
} = createRideScenarios(server);

async function createWaitingRide() {
  const rider = await createPayingRider({ pickupPin: true });
  return { rider, ride: await createRideInStatus(rider, 'arrived') };
}

async function sendWrongPins(ride, count) {
  const pin = ride.pin === '0000' ? '0001' : '0000';
  const requests = Array.from({ length: count }, () =>
    sendEvent(ride, 'started', { pin })
  );
  return Promise.all(requests.map(getErrorCode));
}

async function startTrip(ride, pin) {
  return (await sendEvent(ride, 'started', { pin })).body;
}

test('a ride has no PIN unless the rider turned it on', async () => {
  const ride = await createRideInStatus(await createPayingRider(), 'matching');
  expect(ride.pin).toBeNull();
});

test('turning the setting on adds a PIN to a ride already booked', async () => {
  const rider = await createPayingRider();
  const ride = await createRideInStatus(rider, 'scheduled');
  await rider.api.patch('/me').send({ pickupPin: true }).expect(200);
  expect((await getRide(rider, ride)).pin).toMatch(/^\d{4}$/);
});

test('turning the setting off removes the PIN of a waiting ride', async () => {
  const { rider, ride } = await createWaitingRide();
  await rider.api.patch('/me').send({ pickupPin: false }).expect(200);
  expect((await getRide(rider, ride)).pin).toBeNull();
});

test('the PIN has four digits and starts the trip', async () => {
  const { ride } = await createWaitingRide();
  expect(ride.pin).toMatch(/^\d{4}$/);
  expect((await startTrip(ride, ride.pin)).status).toBe('in_trip');
});

test('the PIN may be typed with spaces', async () => {
  const { ride } = await createWaitingRide();
  expect((await startTrip(ride, [...ride.pin].join(' '))).status).toBe(
    'in_trip'
  );
});

test('a missing PIN is wrong', async () => {
  const { ride } = await createWaitingRide();
  expect((await startTrip(ride, undefined)).code).toBe('wrong_pin');
});

test('the fifth try can still succeed', async () => {
  const { ride } = await createWaitingRide();
  await sendWrongPins(ride, 4);
  expect((await startTrip(ride, ride.pin)).status).toBe('in_trip');
});

test('only five of many concurrent tries are checked', async () => {
  const { ride } = await createWaitingRide();
  const errorCodes = await sendWrongPins(ride, 12);
  expect(errorCodes.filter(code => code === 'wrong_pin')).toHaveLength(5);
});

test('five wrong tries lock even the right PIN out for 15 minutes', async () => {
  const { ride } = await createWaitingRide();
  await sendWrongPins(ride, 5);
  await server.advanceClock(899);
  expect(await startTrip(ride, ride.pin)).toMatchObject({
    code: 'rate_limited',
    details: { retryAfterS: 1 },
  });

  await server.advanceClock(1);
  expect((await startTrip(ride, ride.pin)).status).toBe('in_trip');
});

test('the rider can turn the PIN off during a lockout', async () => {
  const { rider, ride } = await createWaitingRide();
  await sendWrongPins(ride, 5);
  const { body } = await sendUpdate(rider, ride, { pickupPin: false });

  expect(body.pin).toBeNull();
  expect((await startTrip(ride, undefined)).status).toBe('in_trip');
});
