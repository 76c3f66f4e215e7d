// Takes a rider to any ride state through the public API.
import { randomUUID } from 'node:crypto';
import { TEST_PLACES } from './testCity.ts';

export const TEST_TRIP = {
  pickup: TEST_PLACES.pickup,
  destination: TEST_PLACES.destination,
};

export const TEST_DRIVER = {
  id: '5d1c7a52-3f0e-4b7a-9c41-0a6d2e8f1b01',
  firstName: 'Mara',
  rating: 4.9,
  vehicleModel: 'Aria Sedan',
  plate: 'EVN 204',
  photoUrl: null,
};

export const OTHER_DRIVER = {
  ...TEST_DRIVER,
  id: '5d1c7a52-3f0e-4b7a-9c41-0a6d2e8f1b02',
  firstName: 'Tomas',
  plate: 'EVN 731',
};

export const NEXT_EVENT_BY_STATUS = {
  matching: 'assigned',
  driver_assigned: 'arrived',
  arrived: 'started',
  in_trip: 'completed',
};

async function getBody(request, expectedStatus) {
  const { status, body } = await request;
  if (status !== expectedStatus) {
    throw new Error(
      `Expected status ${expectedStatus}, got ${status}: ${JSON.stringify(body)}`
    );
  }
  return body;
}

/** Resolves to the error code of a refusal, and to undefined on success. */
export async function getErrorCode(request) {
  return (await request).body.code;
}

/**
 * The `send…` helpers return the Supertest request, for testing refusals. The
 * others require success and return the response body.
 */
export function createRideScenarios(server) {
  async function createPayingRider({
    cardToken = 'tok_card',
    ...attributes
  } = {}) {
    const rider = await server.createRider(attributes);
    const paymentMethod = await getBody(
      rider.api.post('/payment-methods').send({ token: cardToken }),
      201
    );
    return { ...rider, paymentMethodId: paymentMethod.id };
  }

  /** `leadS` schedules the pickup that many seconds from now. */
  function sendQuote(rider, { leadS, ...fields } = {}) {
    const scheduledFor =
      leadS === undefined ? undefined : server.clock.getInstantAfter(leadS);
    return rider.api
      .post('/quotes')
      .send({ ...TEST_TRIP, scheduledFor, ...fields });
  }

  function createQuote(rider, quoteFields) {
    return getBody(sendQuote(rider, quoteFields), 201);
  }

  function sendBooking(
    rider,
    quote,
    { idempotencyKey = randomUUID(), ...fields } = {}
  ) {
    return rider.api
      .post('/rides')
      .set('Idempotency-Key', idempotencyKey)
      .send({ quoteId: quote.id, vehicleClassId: 'sedan', ...fields });
  }

  async function bookRide(rider, quoteFields, bookingFields) {
    const quote = await createQuote(rider, quoteFields);
    return getBody(sendBooking(rider, quote, bookingFields), 201);
  }

  function sendEvent(ride, type, { driver = TEST_DRIVER, ...fields } = {}) {
    return server.ops
      .post(`/ops/rides/${ride.id}/events`)
      .send({ id: randomUUID(), type, driverId: driver.id, driver, ...fields });
  }

  function sendCancellation(rider, ride, fields = {}) {
    return rider.api.post(`/rides/${ride.id}/cancel`).send(fields);
  }

  function sendUpdate(rider, ride, fields) {
    return rider.api.patch(`/rides/${ride.id}`).send(fields);
  }

  function reportLocation(ride, fields = {}) {
    const location = {
      rideId: ride.id,
      driverId: TEST_DRIVER.id,
      lat: TEST_PLACES.firstStop.lat,
      lon: TEST_PLACES.firstStop.lon,
      heading: 90,
      etaS: 240,
      at: server.clock.now().toISOString(),
      ...fields,
    };
    return getBody(
      server.ops.post('/ops/locations').send({ items: [location] }),
      200
    );
  }

  function getRide(rider, ride) {
    return getBody(rider.api.get(`/rides/${ride.id}`), 200);
  }

  /** Sends the driver's events from `matching` or later, up to `targetStatus`. */
  async function advanceRide(rider, ride, targetStatus) {
    let { status } = await getRide(rider, ride);
    while (status !== targetStatus) {
      const request = sendEvent(ride, NEXT_EVENT_BY_STATUS[status], {
        pin: ride.pin,
      });
      ({ status } = await getBody(request, 200));
    }
    return getRide(rider, ride);
  }

  /** Any status but `requested`. Only `no_driver` moves the clock. */
  async function createRideInStatus(rider, status, quoteFields, bookingFields) {
    const leadS = status === 'scheduled' ? 3 * 3600 : undefined;
    const ride = await bookRide(
      rider,
      { leadS, ...quoteFields },
      bookingFields
    );
    if (status === 'cancelled') {
      return getBody(sendCancellation(rider, ride), 200);
    }
    if (status === 'no_driver') {
      await server.advanceClock(300);
    }
    return advanceRide(rider, ride, status);
  }

  async function createRiderWithRide(status) {
    const rider = await createPayingRider();
    return { rider, ride: await createRideInStatus(rider, status) };
  }

  /** Moves the clock to `offsetS` after a scheduled pickup, and runs the jobs. */
  function advanceClockToPickup(ride, offsetS = 0) {
    const leadMs = Date.parse(ride.scheduledFor) - server.clock.now().getTime();
    return server.advanceClock(leadMs / 1000 + offsetS);
  }

  /** Oldest first. */
  async function listNotices(rider) {
    const { items } = await getBody(rider.api.get('/notices'), 200);
    return items.toReversed();
  }

  async function listNoticeKinds(rider) {
    return (await listNotices(rider)).map(notice => notice.kind);
  }

  /** The provider's books for a ride, as `[op, amountCents]` pairs. */
  async function listLedgerEntries(ride) {
    const entries = await server.fakes.payments.ledger.listEntries(ride.id);
    return entries.map(({ op, amountCents }) => [op, amountCents]);
  }

  return {
    createPayingRider,
    createQuote,
    bookRide,
    createRideInStatus,
    createRiderWithRide,
    advanceRide,
    advanceClockToPickup,
    reportLocation,
    getRide,
    listNotices,
    listNoticeKinds,
    listLedgerEntries,
    sendQuote,
    sendBooking,
    sendEvent,
    sendCancellation,
    sendUpdate,
  };
}
