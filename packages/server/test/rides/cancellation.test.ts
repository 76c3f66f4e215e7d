import { describe, expect, test } from 'vitest';
import {
  createRideScenarios,
  getErrorCode,
  OTHER_DRIVER,
} from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const {
  createPayingRider,
  bookRide,
  createRideInStatus,
  advanceRide,
  advanceClockToPickup,
  getRide,
  listNotices,
  listLedgerEntries,
  sendEvent,
  sendCancellation,
} = createRideScenarios(server);

describe('a rider’s cancellation', () => {
  test('is free while matching, and releases the hold', async () => {
    const rider = await createPayingRider();
    const ride = await bookRide(rider);
    const { body } = await sendCancellation(rider, ride, {
      reason: ' Plans changed ',
    });

    expect(body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Plans changed',
      finalFareCents: 0,
      fareLines: [],
      payment: null,
      cancellation: null,
    });
    expect((await listLedgerEntries(ride)).at(-1)).toEqual([
      'release',
      ride.quotedFareCents,
    ]);
  });

  test.each([
    { status: 'driver_assigned', elapsedS: 120, expectedFeeCents: 0 },
    { status: 'driver_assigned', elapsedS: 121, expectedFeeCents: 500 },
    { status: 'arrived', elapsedS: 120, expectedFeeCents: 0 },
    { status: 'arrived', elapsedS: 121, expectedFeeCents: 500 },
  ])(
    'costs $expectedFeeCents when $status, $elapsedS s after assignment',
    async ({ status, elapsedS, expectedFeeCents }) => {
      const rider = await createPayingRider();
      const ride = await createRideInStatus(rider, status);
      await server.advanceClock(elapsedS);

      expect((await getRide(rider, ride)).cancellation.feeCents).toBe(
        expectedFeeCents
      );
      expect((await sendCancellation(rider, ride)).body.finalFareCents).toBe(
        expectedFeeCents
      );
    }
  );

  test.each([
    { leadS: 3600, expectedFeeCents: 0 },
    { leadS: 3599, expectedFeeCents: 500 },
    { leadS: 1201, expectedFeeCents: 500 },
    { leadS: 1200, expectedFeeCents: 0 },
  ])(
    'costs $expectedFeeCents at $leadS s before a scheduled pickup, before any job runs',
    async ({ leadS, expectedFeeCents }) => {
      const rider = await createPayingRider();
      const ride = await bookRide(rider, { leadS: 7200 });
      server.clock.advance(7200 - leadS);

      expect((await sendCancellation(rider, ride)).body.finalFareCents).toBe(
        expectedFeeCents
      );
    }
  );

  test('is free again for two minutes with a new driver', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    await server.advanceClock(200);
    await sendEvent(ride, 'unassigned');
    await sendEvent(ride, 'assigned', { driver: OTHER_DRIVER });

    expect((await getRide(rider, ride)).cancellation).toEqual({
      feeCents: 0,
      freeUntil: server.clock.getInstantAfter(120),
    });
  });

  test('never costs more than the fee that the rider saw', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    await server.advanceClock(121);
    const { body } = await sendCancellation(rider, ride, { maxFeeCents: 499 });

    expect(body).toMatchObject({
      code: 'fee_changed',
      details: { feeCents: 500 },
    });
    expect((await getRide(rider, ride)).status).toBe('driver_assigned');
  });

  test('sent five times at once gives equal answers and one fee', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    await server.advanceClock(180);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        sendCancellation(rider, ride, { maxFeeCents: 500 }).expect(200)
      )
    );

    expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
    expect(responses[0].body.fareLines).toEqual([
      { kind: 'cancellation_fee', amountCents: 500 },
    ]);
    const entries = await listLedgerEntries(ride);
    expect(
      entries.filter(([op]) => ['capture', 'charge'].includes(op))
    ).toEqual([['capture', 500]]);
  });

  test.each(['in_trip', 'completed', 'no_driver'])(
    'is refused when %s',
    async status => {
      const rider = await createPayingRider();
      const ride = await createRideInStatus(rider, status);
      expect(await getErrorCode(sendCancellation(rider, ride))).toBe(
        'invalid_state'
      );
    }
  );

  test('and the trip’s start cannot both succeed', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'arrived');
    const responses = await Promise.all([
      sendCancellation(rider, ride),
      sendEvent(ride, 'started'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('a no-show', () => {
  test('is accepted after five minutes’ wait, for the cancellation fee', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'arrived');
    expect(ride.freeWaitUntil).toBe(server.clock.getInstantAfter(300));
    await server.advanceClock(299);
    expect(await getErrorCode(sendEvent(ride, 'no_show'))).toBe(
      'invalid_state'
    );

    await server.advanceClock(1);
    const { body } = await sendEvent(ride, 'no_show');
    expect(body).toMatchObject({
      cancellationCause: 'no_show',
      finalFareCents: 500,
    });
    expect((await listNotices(rider)).at(-1).message).toContain(
      'A $5.00 fee applies.'
    );
  });

  test('is accepted 15 minutes after a scheduled pickup, however early the car came', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'scheduled');
    await advanceClockToPickup(ride, -1100);
    await advanceRide(rider, ride, 'arrived');
    await advanceClockToPickup(ride, 899);
    expect(await getErrorCode(sendEvent(ride, 'no_show'))).toBe(
      'invalid_state'
    );

    await advanceClockToPickup(ride, 900);
    expect((await sendEvent(ride, 'no_show')).body.finalFareCents).toBe(500);
  });

  test('is free after a late notice', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    await sendEvent(ride, 'late');
    await sendEvent(ride, 'arrived');
    await server.advanceClock(300);
    expect((await sendEvent(ride, 'no_show')).body.finalFareCents).toBe(0);
  });
});

test.each(['scheduled', 'matching', 'driver_assigned', 'arrived', 'in_trip'])(
  'an operator’s cancellation is free when %s, and the rider learns why',
  async status => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, status);
    await server.advanceClock(200);
    const { body } = await sendEvent(ride, 'cancelled', {
      reason: 'Roads closed by snow',
    });

    expect(body).toMatchObject({
      cancellationCause: 'operator',
      finalFareCents: 0,
      payment: null,
    });
    expect((await listNotices(rider)).at(-1).message).toContain(
      'Roads closed by snow'
    );
  }
);
