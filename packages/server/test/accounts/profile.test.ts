import { describe, expect, test } from 'vitest';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const scenarios = createRideScenarios(server);

describe('profile', () => {
  test('the phone number is stored in E.164 form', async () => {
    const rider = await server.createRider();
    const { body } = await rider.api
      .patch('/me')
      .send({ phone: '(401) 555-0199' });
    expect(body.phone).toBe('+14015550199');
  });

  test.each([
    ['+442079460123', '+44 20 7946 0123'],
    ['ada+12025550188@example.com', 'ada+12025550188@example.com'],
  ])('the contact %s is displayed as %s', async (authSubject, expected) => {
    const rider = await server.createRider({ authSubject });
    const { body } = await rider.api.get('/me');
    expect(body.displayContact).toBe(expected);
  });

  test('the phone number is displayed in groups of digits', async () => {
    const rider = await server.createRider({ phone: '+14015550199' });
    const { body } = await rider.api.get('/me');
    expect(body.displayPhone).toBe('+1 401 555 0199');
  });

  test('an invalid phone number leaves the name unchanged', async () => {
    const rider = await server.createRider({ name: 'Before' });
    await rider.api
      .patch('/me')
      .send({ name: 'After', phone: '12' })
      .expect(400);
    expect((await rider.api.get('/me')).body.name).toBe('Before');
  });

  test('one toggle changes without the others', async () => {
    const rider = await server.createRider();
    const { body } = await rider.api
      .patch('/me')
      .send({ notifications: { rideUpdates: false } });
    expect(body.notifications).toEqual({
      rideUpdates: false,
      supportReplies: true,
      scheduledRideAlerts: true,
    });
  });

  test('operations find a rider by any spelling of the contact', async () => {
    const rider = await server.createRider();
    const { body } = await server.ops
      .get('/ops/users')
      .query({ contact: rider.contact.toUpperCase() });
    expect(body.items).toMatchObject([{ id: rider.id }]);
  });
});

describe('blocking', () => {
  function blockRider(rider) {
    return server.ops
      .patch(`/ops/users/${rider.id}`)
      .send({ status: 'blocked' })
      .expect(200);
  }

  test.each([
    ['scheduled', 'cancelled'],
    ['driver_assigned', 'driver_assigned'],
  ])('a %s ride is %s afterwards', async (status, expectedStatus) => {
    const rider = await scenarios.createPayingRider();
    const ride = await scenarios.createRideInStatus(rider, status);
    await blockRider(rider);
    expect((await scenarios.getRide(rider, ride)).status).toBe(expectedStatus);
  });

  test('support stays available', async () => {
    const rider = await server.createRider();
    await blockRider(rider);
    await rider.api.post('/tickets').send({ kind: 'chat' }).expect(201);
  });
});

describe('saved places', () => {
  async function savePlaces(kind, places) {
    const rider = await server.createRider();
    for (const place of places) {
      await rider.api.post('/saved-places').send({ kind, place });
    }
    return (await rider.api.get('/saved-places')).body.items;
  }

  test('a new Home replaces the old one', async () => {
    expect(
      await savePlaces('home', [TEST_PLACES.pickup, TEST_PLACES.destination])
    ).toMatchObject([{ place: TEST_PLACES.destination }]);
  });

  test('starring a place twice stores it once', async () => {
    expect(
      await savePlaces('starred', [TEST_PLACES.pickup, TEST_PLACES.pickup])
    ).toHaveLength(1);
  });

  test('at most 50 places can be starred', async () => {
    const places = Array.from({ length: 51 }, (_, index) => ({
      ...TEST_PLACES.pickup,
      label: `Place ${index}`,
    }));
    expect(await savePlaces('starred', places)).toHaveLength(50);
  });

  test('suggestions list distinct destinations, newest first, and the last class', async () => {
    const rider = await scenarios.createPayingRider();
    await scenarios.createRideInStatus(rider, 'completed');
    await scenarios.createRideInStatus(rider, 'completed');
    await scenarios.createRideInStatus(
      rider,
      'completed',
      { destination: TEST_PLACES.otherDestination },
      { vehicleClassId: 'suv' }
    );
    const { body } = await rider.api.get('/me/booking-suggestions');
    expect(body).toEqual({
      recentPlaces: [TEST_PLACES.otherDestination, TEST_PLACES.destination],
      lastVehicleClassId: 'suv',
    });
  });
});
