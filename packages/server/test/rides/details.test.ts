// What a rider adds to a ride or takes from it: notes, ratings, calendar files.
import { opsRideSchema } from '@evenfare/shared/contract/opsRides';
import { describe, expect, test } from 'vitest';
import { anonymizeRides } from '../../src/services/rides/anonymizeRides.ts';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({
  environment: { VEHICLE_KWH_PER_KM: '0.25', GRID_CO2_G_PER_KWH: '196' },
});
const {
  createPayingRider,
  bookRide,
  createRideInStatus,
  getRide,
  sendEvent,
  sendCancellation,
  sendUpdate,
} = createRideScenarios(server);

function sendRating(rider, ride, rating) {
  return rider.api.post(`/rides/${ride.id}/rating`).send(rating);
}

test('operations receive the pickup note and the normalized flight number', async () => {
  const ride = await bookRide(
    await createPayingRider(),
    {},
    { pickupNote: ' Door 3, $1 carts ', flightNumber: 'ba 117' }
  );
  const { body } = await server.ops.get(`/ops/rides/${ride.id}`);
  expect(body).toMatchObject({
    pickupNote: 'Door 3, $1 carts',
    flightNumber: 'BA117',
  });
});

test('the rider sees the range of the current driver’s car only', async () => {
  const rider = await createPayingRider();
  const ride = await bookRide(rider);
  await sendEvent(ride, 'assigned', { rangeKm: 212 });
  expect((await getRide(rider, ride)).rangeKm).toBe(212);
  await sendEvent(ride, 'unassigned');
  expect((await getRide(rider, ride)).rangeKm).toBeNull();
});

test('a memo can be set on a finished trip, and cleared', async () => {
  const rider = await createPayingRider();
  const ride = await createRideInStatus(rider, 'completed');
  const memo = "Café $1 $$ O’Neil's 🚗";
  await sendUpdate(rider, ride, { memo });
  expect((await getRide(rider, ride)).memo).toBe(memo);
  await sendUpdate(rider, ride, { memo: ' ' });
  expect((await getRide(rider, ride)).memo).toBeNull();
});

describe('a rating', () => {
  test('shows on the ride', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'completed');
    const rating = { stars: 4, comment: '🚗'.repeat(500) };
    await sendRating(rider, ride, rating).expect(201);
    expect((await getRide(rider, ride)).rating).toEqual({
      rideId: ride.id,
      ...rating,
    });
  });

  test('is given once', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'completed');
    await sendRating(rider, ride, { stars: 4 }).expect(201);
    expect(await getErrorCode(sendRating(rider, ride, { stars: 1 }))).toBe(
      'invalid_state'
    );
  });

  test.each(['in_trip', 'cancelled'])('is refused when %s', async status => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, status);
    expect(await getErrorCode(sendRating(rider, ride, { stars: 5 }))).toBe(
      'invalid_state'
    );
  });

  test.each([
    ['no star', { stars: 0 }],
    ['six stars', { stars: 6 }],
    ['501 characters', { stars: 5, comment: 'a'.repeat(501) }],
  ])('is invalid with %s', async (_case, rating) => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'completed');
    expect(await getErrorCode(sendRating(rider, ride, rating))).toBe(
      'invalid_request'
    );
  });
});

describe('avoided CO₂', () => {
  test('is zero before the first trip', async () => {
    const rider = await server.createRider();
    expect((await rider.api.get('/me/emissions')).body).toMatchObject({
      co2AvoidedG: 0,
      tripCount: 0,
      distanceM: 0,
    });
  });

  test('counts completed trips at the configured factors', async () => {
    const rider = await createPayingRider();
    const cancelledRide = await createRideInStatus(rider, 'cancelled');
    await createRideInStatus(rider, 'completed');
    const { distanceM, co2AvoidedG } = await createRideInStatus(
      rider,
      'completed'
    );

    // 249 − 0.25 × 196 = 200 g/km.
    expect(co2AvoidedG).toBe(Math.round(distanceM * 0.2));
    expect(cancelledRide.co2AvoidedG).toBeNull();
    expect((await rider.api.get('/me/emissions')).body).toEqual({
      co2AvoidedG: Math.round(2 * distanceM * 0.2),
      tripCount: 2,
      distanceM: 2 * distanceM,
      petrolGPerKm: 249,
      vehicleKwhPerKm: 0.25,
      gridGPerKwh: 196,
    });
  });
});

describe('the calendar file', () => {
  async function getCalendarLines(rider, ride) {
    const { text } = await rider.api
      .get(`/rides/${ride.id}/calendar.ics`)
      .expect('Content-Type', /text\/calendar/);
    return text.replaceAll('\r\n ', '').split(/[\r\n]+/);
  }

  test('has the pickup instant and an alarm', async () => {
    const rider = await createPayingRider();
    const ride = await bookRide(rider, {
      scheduledFor: '2027-03-14T05:00:00-04:00',
    });
    expect(await getCalendarLines(rider, ride)).toEqual(
      expect.arrayContaining([
        `UID:${ride.id}`,
        'DTSTART:20270314T090000Z',
        'BEGIN:VALARM',
        'TRIGGER:-PT30M',
      ])
    );
  });

  test.each(['\r\n', '\n', '\r'])(
    'keeps a label that contains %j as text',
    async lineBreak => {
      const rider = await createPayingRider();
      const label = `Pier 4${lineBreak}END:VEVENT`;
      const ride = await createRideInStatus(rider, 'scheduled', {
        pickup: { ...TEST_PLACES.pickup, label },
        destination: { ...TEST_PLACES.destination, label },
      });
      const lines = await getCalendarLines(rider, ride);
      expect(lines.filter(line => line.startsWith('END:VEVENT'))).toHaveLength(
        1
      );
    }
  );

  test('has no alarm for a cancelled ride', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'cancelled', { leadS: 7200 });
    const lines = await getCalendarLines(rider, ride);
    expect(lines).toContain('STATUS:CANCELLED');
    expect(lines).not.toContain('BEGIN:VALARM');
  });

  test('does not exist for a ride-now', async () => {
    const rider = await createPayingRider();
    const ride = await bookRide(rider);
    expect(
      await getErrorCode(rider.api.get(`/rides/${ride.id}/calendar.ics`))
    ).toBe('invalid_state');
  });
});

describe('an anonymized ride', () => {
  const { db } = server.context;

  async function createAnonymizedRide() {
    const rider = await createPayingRider({ pickupPin: true });
    const ride = await createRideInStatus(
      rider,
      'completed',
      { stops: [TEST_PLACES.firstStop] },
      {
        idempotencyKey: 'private key',
        pickupNote: 'private note',
        flightNumber: 'BA117',
      }
    );
    await sendRating(rider, ride, { stars: 5, comment: 'private comment' });
    await sendUpdate(rider, ride, { memo: 'private memo' });
    await sendCancellation(rider, await bookRide(rider), {
      reason: 'private reason',
    });
    await db.sequelize.transaction(transaction =>
      anonymizeRides(server.context, rider.id, transaction)
    );
    return ride;
  }

  test('leaves none of the rider’s places or words', async () => {
    const ride = await createAnonymizedRide();
    const models = [db.Ride, db.Quote, db.Notice, db.OutboxMessage];
    const rows = await Promise.all(
      models.map(model => model.findAll({ where: { userId: ride.userId } }))
    );
    const storedText = JSON.stringify(rows);
    const placeValues = [ride.pickup, ...ride.stops, ride.destination].flatMap(
      Object.values
    );

    expect(storedText).not.toContain('private');
    for (const value of [...placeValues, ride.routePolyline, 'BA117']) {
      expect(storedText).not.toContain(JSON.stringify(value));
    }
  });

  test('still shows its amounts and dates to operations', async () => {
    const { id, finalFareCents, endedAt } = await createAnonymizedRide();
    const { body } = await server.ops.get(`/ops/rides/${id}`);
    expect(opsRideSchema.parse(body)).toMatchObject({
      finalFareCents,
      endedAt,
    });
  });
});
