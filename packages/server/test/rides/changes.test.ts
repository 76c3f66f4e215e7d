import { computeFare } from '@evenfare/shared/rules/fare';
import { describe, expect, test } from 'vitest';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { TEST_CLASSES, TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const { firstStop, secondStop, otherDestination } = TEST_PLACES;

const server = await startTestServer();
const {
  createPayingRider,
  createQuote,
  createRideInStatus,
  advanceRide,
  advanceClockToPickup,
  getRide,
  sendQuote,
  sendBooking,
  sendEvent,
  sendUpdate,
} = createRideScenarios(server);

function quoteAddedStop(rider, ride, fields) {
  return createQuote(rider, { rideId: ride.id, stops: [firstStop], ...fields });
}

function sendNewTime(rider, ride, leadS, fields) {
  return sendUpdate(rider, ride, {
    scheduledFor: server.clock.getInstantAfter(leadS),
    ...fields,
  });
}

describe('editing a scheduled ride', () => {
  test('keeps the fare for a new time, and moves its deadlines', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'scheduled');
    const scheduledFor = server.clock.getInstantAfter(24 * 3600);
    await sendUpdate(rider, ride, { scheduledFor }).expect(200);
    await advanceClockToPickup(ride);

    expect(await getRide(rider, ride)).toMatchObject({
      status: 'scheduled',
      scheduledFor,
      quotedFareCents: ride.quotedFareCents,
    });
  });

  test.each([
    { offsetS: -3600, expectedCode: undefined },
    { offsetS: -3599, expectedCode: 'edit_closed' },
    { offsetS: -900, expectedCode: 'edit_closed' },
  ])(
    'at $offsetS s from the pickup gives error $expectedCode',
    async ({ offsetS, expectedCode }) => {
      const rider = await createPayingRider();
      const ride = await createRideInStatus(rider, 'scheduled');
      await advanceClockToPickup(ride, offsetS);

      expect(await getErrorCode(sendQuote(rider, { rideId: ride.id }))).toBe(
        expectedCode
      );
      expect(await getErrorCode(sendNewTime(rider, ride, 9000))).toBe(
        expectedCode
      );
    }
  );

  test.each([
    { leadS: 1799, expectedCode: 'schedule_window' },
    { leadS: 1800, expectedCode: undefined },
    { leadS: 168 * 3600, expectedCode: undefined },
    { leadS: 168 * 3600 + 1, expectedCode: 'schedule_window' },
  ])(
    'to $leadS s from now gives error $expectedCode',
    async ({ leadS, expectedCode }) => {
      const rider = await createPayingRider();
      const ride = await createRideInStatus(rider, 'scheduled');
      expect(await getErrorCode(sendNewTime(rider, ride, leadS))).toBe(
        expectedCode
      );
    }
  );

  test('applies a quote’s stops and time while the quote is valid', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'scheduled');
    const quote = await quoteAddedStop(rider, ride, { leadS: 1800 });
    await server.advanceClock(300);
    const { body } = await sendUpdate(rider, ride, { quoteId: quote.id });

    expect(body).toMatchObject({
      stops: [firstStop],
      scheduledFor: quote.scheduledFor,
      quotedFareCents: quote.options[0].fareCents,
    });
  });

  test('refuses a valid quote once editing has closed', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'scheduled');
    await advanceClockToPickup(ride, -3600);
    const quote = await quoteAddedStop(rider, ride);
    await server.advanceClock(1);
    expect(
      await getErrorCode(sendUpdate(rider, ride, { quoteId: quote.id }))
    ).toBe('edit_closed');
  });

  test('changes nothing when one part of the edit fails', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'scheduled');
    const quote = await quoteAddedStop(rider, ride);
    await sendNewTime(rider, ride, 60, {
      quoteId: quote.id,
      memo: 'Client visit',
    }).expect(422);
    expect(await getRide(rider, ride)).toEqual(ride);
  });
});

test('a ride-now cannot be given a pickup time', async () => {
  const rider = await createPayingRider();
  const ride = await createRideInStatus(rider, 'matching');
  expect(await getErrorCode(sendNewTime(rider, ride, 7200))).toBe(
    'invalid_state'
  );
});

describe('changing the route of a live ride', () => {
  test('is quoted at the booking’s rates', async () => {
    const saveClass = fields =>
      server.ops
        .put('/ops/vehicle-classes/limo')
        .send({ ...TEST_CLASSES.sedan, ...fields })
        .expect(200);
    await saveClass({});
    const rider = await createPayingRider();
    const ride = await createRideInStatus(
      rider,
      'in_trip',
      {},
      { vehicleClassId: 'limo' }
    );
    await saveClass({ perKm: 9000, active: false });
    const quote = await quoteAddedStop(rider, ride);

    expect(quote.options).toMatchObject([
      {
        vehicleClassId: 'limo',
        ...computeFare(TEST_CLASSES.sedan, { ...quote, stopCount: 1 }),
      },
    ]);
  });

  test('has no effect until the rider accepts', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'in_trip');
    await quoteAddedStop(rider, ride);
    expect(await getRide(rider, ride)).toEqual(ride);
  });

  test.each(['matching', 'driver_assigned', 'arrived', 'in_trip'])(
    'charges the fare accepted when %s',
    async status => {
      const rider = await createPayingRider();
      const ride = await createRideInStatus(rider, status);
      const quote = await quoteAddedStop(rider, ride, {
        destination: otherDestination,
      });
      await sendUpdate(rider, ride, { quoteId: quote.id }).expect(200);

      expect(await advanceRide(rider, ride, 'completed')).toMatchObject({
        destination: otherDestination,
        routePolyline: quote.routePolyline,
        payment: {
          status: 'captured',
          amountCents: quote.options[0].fareCents,
        },
      });
    }
  );

  test('works for a scheduled ride once it has a driver', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'scheduled');
    await advanceClockToPickup(ride, -900);
    await sendEvent(ride, 'assigned');
    const quote = await quoteAddedStop(rider, ride, {
      scheduledFor: ride.scheduledFor,
    });
    const { body } = await sendUpdate(rider, ride, { quoteId: quote.id });

    expect(body).toMatchObject({
      stops: [firstStop],
      scheduledFor: ride.scheduledFor,
    });
  });

  test('cannot move the pickup', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    expect(
      await getErrorCode(
        sendQuote(rider, { rideId: ride.id, pickup: firstStop })
      )
    ).toBe('invalid_state');
  });

  test.each([
    { action: 'removing', stops: [], expectedStatus: 409 },
    {
      action: 'adding a stop before',
      stops: [secondStop, firstStop],
      expectedStatus: 409,
    },
    {
      action: 'adding a stop after',
      stops: [firstStop, secondStop],
      expectedStatus: 201,
    },
  ])(
    'answers $expectedStatus to $action a reached stop',
    async ({ stops, expectedStatus }) => {
      const rider = await createPayingRider();
      const ride = await createRideInStatus(rider, 'in_trip', {
        stops: [firstStop],
      });
      await sendEvent(ride, 'stop_reached');
      expect((await sendQuote(rider, { rideId: ride.id, stops })).status).toBe(
        expectedStatus
      );
    }
  );
});

describe('a quote for a change', () => {
  test('cannot book a new ride', async () => {
    const rider = await createPayingRider();
    const quote = await quoteAddedStop(
      rider,
      await createRideInStatus(rider, 'scheduled')
    );
    expect(await getErrorCode(sendBooking(rider, quote))).toBe('invalid_state');
  });

  test('cannot change another ride', async () => {
    const rider = await createPayingRider();
    const quote = await quoteAddedStop(
      rider,
      await createRideInStatus(rider, 'scheduled')
    );
    const otherRide = await createRideInStatus(rider, 'scheduled');
    expect(
      await getErrorCode(sendUpdate(rider, otherRide, { quoteId: quote.id }))
    ).toBe('invalid_state');
  });

  test.each([
    {
      situation: 'another change',
      expectedCode: 'quote_expired',
      async arrange(rider, ride) {
        const otherQuote = await createQuote(rider, { rideId: ride.id });
        await sendUpdate(rider, ride, { quoteId: otherQuote.id });
      },
    },
    {
      situation: 'a stop is reached',
      expectedCode: 'quote_expired',
      arrange: (_rider, ride) => sendEvent(ride, 'stop_reached'),
    },
    {
      situation: '10 minutes',
      expectedCode: 'quote_expired',
      arrange: () => server.advanceClock(601),
    },
    {
      situation: 'the trip ends',
      expectedCode: 'invalid_state',
      arrange: (_rider, ride) => sendEvent(ride, 'completed'),
    },
  ])('is refused after $situation', async ({ arrange, expectedCode }) => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'in_trip', {
      stops: [secondStop],
    });
    const quote = await quoteAddedStop(rider, ride);
    await arrange(rider, ride);
    expect(
      await getErrorCode(sendUpdate(rider, ride, { quoteId: quote.id }))
    ).toBe(expectedCode);
  });
});
