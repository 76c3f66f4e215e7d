import { rideSchema } from '@evenfare/shared/contract/ride';
import pMap from 'p-map';
import { describe, expect, test } from 'vitest';
import {
  createRideScenarios,
  getErrorCode,
  TEST_TRIP,
} from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const CONCURRENT_REQUEST_COUNT = 200;

const server = await startTestServer();
const {
  createPayingRider,
  createQuote,
  bookRide,
  createRideInStatus,
  advanceClockToPickup,
  listNotices,
  listLedgerEntries,
  sendBooking,
  sendCancellation,
} = createRideScenarios(server);

async function listRideIds(rider, query = {}) {
  const { body } = await rider.api.get('/rides').query(query).expect(200);
  return body.items.map(ride => ride.id);
}

function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, action));
}

describe('a booking', () => {
  test('holds the quoted fare and starts matching', async () => {
    const rider = await createPayingRider();
    const quote = await createQuote(rider);
    const { fareCents } = quote.options.find(
      option => option.vehicleClassId === 'sedan'
    );
    const { body: ride } = await sendBooking(rider, quote).expect(201);

    expect(rideSchema.parse(ride)).toEqual(ride);
    expect(ride).toMatchObject({
      ...TEST_TRIP,
      status: 'matching',
      quotedFareCents: fareCents,
      paymentMethodId: rider.paymentMethodId,
      matchingDeadlineAt: server.clock.getInstantAfter(300),
    });
    expect(await listLedgerEntries(ride)).toEqual([['authorize', fareCents]]);
  });

  test('stores a pickup sent in Tokyo time as an instant, with the pickup’s offset on that day', async () => {
    const ride = await bookRide(await createPayingRider(), {
      scheduledFor: '2027-03-14T18:00:00+09:00',
    });
    expect(ride).toMatchObject({
      status: 'scheduled',
      scheduledFor: '2027-03-14T09:00:00.000Z',
      utcOffsetMin: -240,
    });
  });

  test('requires a payment method', async () => {
    const rider = await server.createRider();
    expect(
      await getErrorCode(sendBooking(rider, await createQuote(rider)))
    ).toBe('payment_method_required');
  });

  test('requires a class that the quote offers', async () => {
    const rider = await createPayingRider();
    const request = sendBooking(rider, await createQuote(rider), {
      vehicleClassId: 'bus',
    });
    expect(await getErrorCode(request)).toBe('invalid_request');
  });

  test.each([
    ['blocked', { status: 'blocked' }],
    ['being deleted', { deletionRequestedAt: new Date('2027-03-10') }],
  ])('is refused for an account that is %s', async (_state, attributes) => {
    const rider = await server.createRider(attributes);
    expect(
      await getErrorCode(sendBooking(rider, await createQuote(rider)))
    ).toBe('blocked');
  });

  test('spends its quote', async () => {
    const rider = await createPayingRider();
    const quote = await createQuote(rider, { leadS: 7200 });
    await sendBooking(rider, quote).expect(201);
    expect(await getErrorCode(sendBooking(rider, quote))).toBe('quote_expired');
  });
});

describe('a card declined at once', () => {
  async function bookWithDeclinedCard() {
    const rider = await createPayingRider({ cardToken: 'tok_declined' });
    const quote = await createQuote(rider);
    await sendBooking(rider, quote, { idempotencyKey: 'key' }).expect(402);
    return { rider, quote };
  }

  test('is declined again on a replay', async () => {
    const { rider, quote } = await bookWithDeclinedCard();
    expect(
      await getErrorCode(sendBooking(rider, quote, { idempotencyKey: 'key' }))
    ).toBe('payment_declined');
  });

  test('leaves no ride, notice or debt', async () => {
    const { rider } = await bookWithDeclinedCard();
    const { body: opsRides } = await server.ops.get('/ops/rides');

    expect(await listRideIds(rider)).toEqual([]);
    expect(await listNotices(rider)).toEqual([]);
    expect((await rider.api.get('/me')).body.owing).toEqual([]);
    expect(opsRides.items.map(ride => ride.userId)).not.toContain(rider.id);
  });

  test('leaves the quote bookable with another card', async () => {
    const { rider, quote } = await bookWithDeclinedCard();
    const { body: card } = await rider.api
      .post('/payment-methods')
      .send({ token: 'tok_card' });
    const { body: ride } = await sendBooking(rider, quote, {
      paymentMethodId: card.id,
    });
    expect(ride).toMatchObject({
      status: 'matching',
      paymentMethodId: card.id,
    });
  });
});

describe('an idempotency key', () => {
  test('gives one ride and one hold for 200 concurrent requests', async () => {
    const rider = await createPayingRider();
    const quote = await createQuote(rider);
    const responses = await runConcurrently(CONCURRENT_REQUEST_COUNT, () =>
      sendBooking(rider, quote, { idempotencyKey: 'key' }).expect(201)
    );

    const rideIds = [...new Set(responses.map(({ body }) => body.id))];
    expect(rideIds).toHaveLength(1);
    expect(await listRideIds(rider)).toEqual(rideIds);
    expect(await listLedgerEntries(responses[0].body)).toHaveLength(1);
  });

  test('returns its ride after the ride ended and the quote was deleted', async () => {
    const rider = await createPayingRider();
    const quote = await createQuote(rider);
    const { body: ride } = await sendBooking(rider, quote, {
      idempotencyKey: 'key',
    });
    await server.advanceClock(25 * 3600);

    const { body: replay } = await sendBooking(rider, quote, {
      idempotencyKey: 'key',
    });
    expect(replay).toMatchObject({ id: ride.id, status: 'no_driver' });
  });

  test('conflicts with a different request', async () => {
    const rider = await createPayingRider();
    const quote = await createQuote(rider);
    await sendBooking(rider, quote, { idempotencyKey: 'key' }).expect(201);
    const request = sendBooking(rider, quote, {
      idempotencyKey: 'key',
      vehicleClassId: 'suv',
    });
    expect(await getErrorCode(request)).toBe('idempotency_conflict');
  });

  test('is scoped to its rider', async () => {
    const rides = await runConcurrently(2, async () =>
      bookRide(await createPayingRider(), {}, { idempotencyKey: 'key' })
    );
    expect(rides[0].id).not.toBe(rides[1].id);
  });
});

describe('the ride limits', () => {
  test.each([
    { leadS: undefined, expectedCount: 1 },
    { leadS: 7200, expectedCount: 5 },
  ])(
    'admit $expectedCount of 200 concurrent bookings with different keys',
    async ({ leadS, expectedCount }) => {
      const rider = await createPayingRider();
      const quotes = await pMap(
        Array.from({ length: CONCURRENT_REQUEST_COUNT }),
        () => createQuote(rider, { leadS }),
        { concurrency: 4 }
      );
      const errorCodes = await Promise.all(
        quotes.map(quote => getErrorCode(sendBooking(rider, quote)))
      );

      expect(errorCodes.filter(code => code === 'ride_limit')).toHaveLength(
        CONCURRENT_REQUEST_COUNT - expectedCount
      );
      expect(await listRideIds(rider)).toHaveLength(expectedCount);
    }
  );

  test('count a live scheduled ride as scheduled', async () => {
    const rider = await createPayingRider();
    const [scheduledRide] = await runConcurrently(5, () =>
      bookRide(rider, { leadS: 7200 })
    );
    await advanceClockToPickup(scheduledRide, -1200);

    const sixthQuote = await createQuote(rider, { leadS: 7200 });
    expect(await getErrorCode(sendBooking(rider, sixthQuote))).toBe(
      'ride_limit'
    );
    expect((await bookRide(rider)).status).toBe('matching');
  });

  test('stop counting a ride once it finishes', async () => {
    const rider = await createPayingRider();
    await sendCancellation(rider, await bookRide(rider)).expect(200);
    expect((await bookRide(rider)).status).toBe('matching');
  });
});

describe('the list of rides', () => {
  test('separates open and past rides, newest first', async () => {
    const rider = await createPayingRider();
    const pastRide = await createRideInStatus(rider, 'completed');
    const scheduledRide = await createRideInStatus(rider, 'scheduled');
    const liveRide = await bookRide(rider);

    expect(await listRideIds(rider, { scope: 'open' })).toEqual([
      liveRide.id,
      scheduledRide.id,
    ]);
    expect(await listRideIds(rider, { scope: 'past' })).toEqual([pastRide.id]);
    expect(await listRideIds(rider)).toEqual([
      liveRide.id,
      scheduledRide.id,
      pastRide.id,
    ]);
  });

  test('pages without a gap or a repeat while rides are added', async () => {
    const rider = await createPayingRider();
    const expectedIds = [];
    while (expectedIds.length < 21) {
      expectedIds.unshift((await createRideInStatus(rider, 'cancelled')).id);
    }
    const { body: firstPage } = await rider.api.get('/rides');
    await bookRide(rider);
    const { body: lastPage } = await rider.api
      .get('/rides')
      .query({ cursor: firstPage.nextCursor });

    expect(
      [...firstPage.items, ...lastPage.items].map(ride => ride.id)
    ).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('in trip order starts with a later trip that was booked earlier', async () => {
    const rider = await createPayingRider();
    const laterTrip = await createRideInStatus(rider, 'scheduled');
    const earlierTrip = await createRideInStatus(rider, 'completed');
    await advanceClockToPickup(laterTrip);
    const query = { scope: 'past', order: 'trip' };

    expect(await listRideIds(rider, query)).toEqual([
      laterTrip.id,
      earlierTrip.id,
    ]);
    expect(
      await listRideIds(rider, { ...query, cursor: laterTrip.id })
    ).toEqual([earlierTrip.id]);
  });

  test('refuses an unknown cursor', async () => {
    const rider = await server.createRider();
    expect(await getErrorCode(rider.api.get('/rides?cursor=page-2'))).toBe(
      'invalid_request'
    );
  });
});
