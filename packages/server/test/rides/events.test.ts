import { opsRideSchema } from '@evenfare/shared/contract/opsRides';
import { describe, expect, test } from 'vitest';
import {
  createRideScenarios,
  getErrorCode,
  OTHER_DRIVER,
  TEST_DRIVER,
} from '../support/rideScenarios.ts';
import { TEST_CLASSES, TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const TWO_STOPS = { stops: [TEST_PLACES.firstStop, TEST_PLACES.secondStop] };

const server = await startTestServer();
const {
  createPayingRider,
  createQuote,
  createRideInStatus,
  reportLocation,
  getRide,
  listNoticeKinds,
  listLedgerEntries,
  sendEvent,
} = createRideScenarios(server);

test('a whole ride is charged its quoted fare once', async () => {
  const rider = await createPayingRider();
  const ride = await createRideInStatus(rider, 'completed');

  expect(ride).toMatchObject({
    driver: TEST_DRIVER,
    finalFareCents: ride.quotedFareCents,
    payment: { status: 'captured', amountCents: ride.quotedFareCents },
  });
  expect(await listLedgerEntries(ride)).toEqual([
    ['authorize', ride.quotedFareCents],
    ['capture', ride.quotedFareCents],
  ]);
});

test('operations see the rider’s contact, and no PIN, memo or share token', async () => {
  const rider = await createPayingRider({ pickupPin: true });
  const ride = await createRideInStatus(rider, 'matching');
  const { body } = await server.ops.get('/ops/rides?status=matching');
  const opsRide = body.items.find(({ id }) => id === ride.id);

  expect(opsRide).toMatchObject({
    rider: { id: rider.id, name: 'Ada Rider', phone: '+12025550143' },
    pinRequired: true,
  });
  // Parsing drops any field that the schema omits.
  expect(opsRideSchema.parse(opsRide)).toEqual(opsRide);
});

describe('an event', () => {
  test('with a repeated id succeeds and changes nothing', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'matching');
    await sendEvent(ride, 'assigned', { id: 'event-1' });
    const { body: droppedRide } = await sendEvent(ride, 'unassigned');

    const { body } = await sendEvent(ride, 'assigned', {
      id: 'event-1',
    }).expect(200);
    expect(body).toEqual(droppedRide);
  });

  test('that came too early can be sent again with its id', async () => {
    const ride = await createRideInStatus(
      await createPayingRider(),
      'driver_assigned'
    );
    await sendEvent(ride, 'started', { id: 'event-1' }).expect(409);
    await sendEvent(ride, 'arrived');
    expect(
      (await sendEvent(ride, 'started', { id: 'event-1' })).body.status
    ).toBe('in_trip');
  });

  test.each([
    [
      'scheduled',
      'assigned unassigned arrived started stop_reached completed no_show',
    ],
    ['matching', 'unassigned arrived started stop_reached completed no_show'],
    ['driver_assigned', 'assigned started stop_reached completed no_show'],
    ['arrived', 'assigned arrived stop_reached completed'],
    ['in_trip', 'assigned unassigned arrived started no_show late'],
    [
      'completed',
      'assigned unassigned arrived started stop_reached completed no_show late cancelled',
    ],
    ['cancelled', 'assigned late cancelled'],
    ['no_driver', 'assigned late cancelled'],
  ])('that is illegal when %s changes nothing', async (status, eventTypes) => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, status, TWO_STOPS);
    for (const type of eventTypes.split(' ')) {
      expect(
        await getErrorCode(sendEvent(ride, type, { reason: 'Snow' })),
        type
      ).toBe('invalid_state');
    }
    expect(await getRide(rider, ride)).toEqual(ride);
  });

  test('from another driver is refused', async () => {
    const ride = await createRideInStatus(
      await createPayingRider(),
      'driver_assigned'
    );
    expect(
      await getErrorCode(sendEvent(ride, 'arrived', { driver: OTHER_DRIVER }))
    ).toBe('invalid_state');
  });

  test('assigns only one of two concurrent drivers', async () => {
    const ride = await createRideInStatus(
      await createPayingRider(),
      'matching'
    );
    const responses = await Promise.all(
      [TEST_DRIVER, OTHER_DRIVER].map(driver =>
        sendEvent(ride, 'assigned', { driver })
      )
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('whose driver and driverId differ is invalid', async () => {
    const ride = await createRideInStatus(
      await createPayingRider(),
      'matching'
    );
    expect(
      await getErrorCode(
        sendEvent(ride, 'assigned', { driverId: OTHER_DRIVER.id })
      )
    ).toBe('invalid_request');
  });
});

describe('a dropped ride', () => {
  test.each(['driver_assigned', 'arrived'])(
    'returns from %s to matching with its fare, hold and link',
    async status => {
      const rider = await createPayingRider();
      const ride = await createRideInStatus(rider, status);
      const { body: link } = await rider.api.post(`/rides/${ride.id}/share`);
      await server.advanceClock(200);
      await sendEvent(ride, 'unassigned');
      const droppedRide = await getRide(rider, ride);

      expect(droppedRide).toMatchObject({
        status: 'matching',
        driver: null,
        arrivedAt: null,
        driverDropCount: 1,
        quotedFareCents: ride.quotedFareCents,
        matchingDeadlineAt: server.clock.getInstantAfter(300),
      });
      expect(link.url).toContain(droppedRide.shareToken);
      expect(await listLedgerEntries(ride)).toEqual([
        ['authorize', ride.quotedFareCents],
      ]);
      expect((await listNoticeKinds(rider)).at(-1)).toBe('driver_dropped');
    }
  );

  test('shows no position of the old driver', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    await reportLocation(ride);
    expect((await getRide(rider, ride)).location).toMatchObject({ etaS: 240 });

    await sendEvent(ride, 'unassigned');
    server.clock.advance(1);
    expect(await reportLocation(ride)).toEqual({ acceptedCount: 0 });
    await sendEvent(ride, 'assigned', { driver: OTHER_DRIVER });
    expect((await getRide(rider, ride)).location).toBeNull();
  });
});

test('stops are reached in order, once each', async () => {
  const ride = await createRideInStatus(
    await createPayingRider(),
    'in_trip',
    TWO_STOPS
  );
  const statusCodes = [];
  for (const index of [1, 0, 0, undefined, undefined]) {
    statusCodes.push((await sendEvent(ride, 'stop_reached', { index })).status);
  }
  expect(statusCodes).toEqual([409, 200, 409, 200, 409]);
});

describe('a trip that ends elsewhere', () => {
  test('is priced through the stops reached to where it ended', async () => {
    const rider = await createPayingRider();
    const drivenTrip = {
      stops: [TEST_PLACES.firstStop],
      destination: TEST_PLACES.secondStop,
    };
    const drivenQuote = await createQuote(rider, drivenTrip);
    const { fareCents, fareLines } = drivenQuote.options.find(
      option => option.vehicleClassId === 'sedan'
    );
    const ride = await createRideInStatus(rider, 'in_trip', TWO_STOPS);
    await sendEvent(ride, 'stop_reached');
    const { body } = await sendEvent(ride, 'completed', {
      endPlace: TEST_PLACES.secondStop,
    });

    expect(body).toMatchObject({
      ...drivenTrip,
      distanceM: drivenQuote.distanceM,
      quotedFareCents: ride.quotedFareCents,
      finalFareCents: fareCents,
      fareLines,
      payment: { status: 'captured', amountCents: fareCents },
    });
    expect((await listNoticeKinds(rider)).at(-1)).toBe('ended_early');
  });

  test.each([
    ['costs more', TEST_PLACES.destination],
    ['has no route', TEST_PLACES.offRoad],
    ['is outside the city', TEST_PLACES.outside],
  ])('keeps the agreed fare when the end place %s', async (_case, endPlace) => {
    const ride = await createRideInStatus(
      await createPayingRider(),
      'in_trip',
      { destination: TEST_PLACES.firstStop }
    );
    const { body } = await sendEvent(ride, 'completed', { endPlace });
    expect(body).toMatchObject({
      status: 'completed',
      finalFareCents: ride.quotedFareCents,
      fareLines: ride.fareLines,
    });
  });

  test('costs the minimum fare if it ends at the pickup', async () => {
    const ride = await createRideInStatus(await createPayingRider(), 'in_trip');
    const { body } = await sendEvent(ride, 'completed', {
      endPlace: ride.pickup,
    });
    expect(body.finalFareCents).toBe(TEST_CLASSES.sedan.minFare);
  });

  test('does not include a drop-off 20 m from the destination', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'in_trip');
    const endPlace = {
      ...ride.destination,
      label: 'Side door',
      lat: ride.destination.lat + 0.00018,
    };
    const { body } = await sendEvent(ride, 'completed', { endPlace });

    expect(body.destination).toEqual(ride.destination);
    expect(await listNoticeKinds(rider)).not.toContain('ended_early');
  });
});
