import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { lockRide } from '../../src/services/rides/lockRide.ts';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

// One test makes a ride fail on purpose.
const server = await startTestServer({ logger: pino({ level: 'silent' }) });
const {
  createRiderWithRide,
  createPayingRider,
  bookRide,
  advanceClockToPickup,
  reportLocation,
  getRide,
  listNoticeKinds,
  listLedgerEntries,
  sendEvent,
  sendUpdate,
} = createRideScenarios(server);

async function getStatus({ rider, ride }) {
  return (await getRide(rider, ride)).status;
}

describe('matching', () => {
  test('times out after five minutes', async () => {
    const booking = await createRiderWithRide('matching');
    await server.advanceClock(299);
    expect(await getStatus(booking)).toBe('matching');
    await server.advanceClock(1);
    expect(await getStatus(booking)).toBe('no_driver');
    expect(await listNoticeKinds(booking.rider)).toEqual(['no_driver']);
  });

  test('refuses a driver one second after the timeout, even before the job runs', async () => {
    const { rider, ride } = await createRiderWithRide('matching');
    server.clock.advance(301);
    expect(await getErrorCode(sendEvent(ride, 'assigned'))).toBe(
      'invalid_state'
    );

    await server.advanceClock(0);
    expect(await getRide(rider, ride)).toMatchObject({
      status: 'no_driver',
      driver: null,
      finalFareCents: 0,
    });
    expect((await listLedgerEntries(ride)).at(-1)).toEqual([
      'release',
      ride.quotedFareCents,
    ]);
  });

  test('runs from 20 minutes before a scheduled pickup until the pickup', async () => {
    const booking = await createRiderWithRide('scheduled');
    const statuses = [];
    for (const offsetS of [-1201, -1200, -1, 0]) {
      await advanceClockToPickup(booking.ride, offsetS);
      statuses.push(await getStatus(booking));
    }
    expect(statuses).toEqual([
      'scheduled',
      'matching',
      'matching',
      'no_driver',
    ]);
  });

  test.each([
    { dropOffsetS: -900, expectedTimeoutS: 900 },
    { dropOffsetS: -60, expectedTimeoutS: 300 },
  ])(
    'lasts $expectedTimeoutS s after a drop at $dropOffsetS s from a scheduled pickup',
    async ({ dropOffsetS, expectedTimeoutS }) => {
      const { ride } = await createRiderWithRide('scheduled');
      await advanceClockToPickup(ride, dropOffsetS);
      await sendEvent(ride, 'assigned');
      const { body } = await sendEvent(ride, 'unassigned');
      expect(body.matchingDeadlineAt).toBe(
        server.clock.getInstantAfter(expectedTimeoutS)
      );
    }
  );
});

describe('the reminder', () => {
  test('is sent once, 75 minutes ahead', async () => {
    const { rider, ride } = await createRiderWithRide('scheduled');
    await advanceClockToPickup(ride, -4501);
    expect(await listNoticeKinds(rider)).toEqual([]);
    await advanceClockToPickup(ride, -4500);
    await server.advanceClock(0);
    expect(await listNoticeKinds(rider)).toEqual(['reminder']);
  });

  test('is not sent for a ride booked less than 75 minutes ahead', async () => {
    const rider = await createPayingRider();
    await bookRide(rider, { leadS: 4400 });
    await server.advanceClock(1);
    expect(await listNoticeKinds(rider)).toEqual([]);
  });

  test('is not sent once cancelling has stopped being free', async () => {
    const { rider, ride } = await createRiderWithRide('scheduled');
    await advanceClockToPickup(ride, -3599);
    expect(await listNoticeKinds(rider)).toEqual([]);
  });

  test('is sent again for a new pickup time', async () => {
    const { rider, ride } = await createRiderWithRide('scheduled');
    await advanceClockToPickup(ride, -4500);
    const { body: movedRide } = await sendUpdate(rider, ride, {
      scheduledFor: server.clock.getInstantAfter(9000),
    });
    await advanceClockToPickup(movedRide, -4500);
    expect(await listNoticeKinds(rider)).toEqual(['reminder', 'reminder']);
  });
});

describe('the no-driver warning', () => {
  test('is sent once, 10 minutes ahead', async () => {
    const { rider, ride } = await createRiderWithRide('scheduled');
    await advanceClockToPickup(ride, -601);
    expect(await listNoticeKinds(rider)).toEqual([]);
    await advanceClockToPickup(ride, -600);
    await server.advanceClock(0);
    expect(await listNoticeKinds(rider)).toEqual(['no_driver_yet']);
  });

  test('is not sent if the ride had a driver at that time', async () => {
    const { rider, ride } = await createRiderWithRide('scheduled');
    await advanceClockToPickup(ride, -900);
    await sendEvent(ride, 'assigned');
    await advanceClockToPickup(ride, -400);
    await sendEvent(ride, 'unassigned');
    await server.advanceClock(1);
    expect(await listNoticeKinds(rider)).toEqual([
      'driver_assigned',
      'driver_dropped',
    ]);
  });
});

describe('a driver’s silence', () => {
  test.each(['driver_assigned', 'arrived', 'in_trip'])(
    'cancels a ride that is %s for free after three hours',
    async status => {
      const booking = await createRiderWithRide(status);
      await server.advanceClock(3 * 3600 - 1);
      expect(await getStatus(booking)).toBe(status);
      await server.advanceClock(1);
      expect(await getRide(booking.rider, booking.ride)).toMatchObject({
        cancellationCause: 'driver_silent',
        finalFareCents: 0,
        payment: null,
      });
    }
  );

  test('counts from the latest position', async () => {
    const booking = await createRiderWithRide('in_trip');
    await server.advanceClock(3600);
    await reportLocation(booking.ride);
    await server.advanceClock(3 * 3600 - 1);
    expect(await getStatus(booking)).toBe('in_trip');
    await server.advanceClock(1);
    expect(await getStatus(booking)).toBe('cancelled');
  });
});

describe('the deadline job', () => {
  test('catches up after downtime without obsolete notices', async () => {
    const booking = await createRiderWithRide('scheduled');
    await advanceClockToPickup(booking.ride, 3600);
    expect(await getStatus(booking)).toBe('no_driver');
    expect(await listNoticeKinds(booking.rider)).toEqual(['no_driver']);
  });

  test('fires each deadline once with two servers', async () => {
    const peer = await server.startPeer();
    const bookings = await Promise.all(
      Array.from({ length: 12 }, () => createRiderWithRide('matching'))
    );
    server.clock.advance(300);
    await Promise.all([server.advanceClock(0), peer.advanceClock(0)]);

    for (const { rider } of bookings) {
      expect(await listNoticeKinds(rider)).toEqual(['no_driver']);
    }
  });

  test('continues past a ride that fails, and retries it', async () => {
    const { sequelize } = server.context.db;
    const earlierBooking = await createRiderWithRide('matching');
    server.clock.advance(1);
    const failingBooking = await createRiderWithRide('matching');
    server.clock.advance(1);
    const laterBooking = await createRiderWithRide('matching');
    await sequelize.query(
      'ALTER TABLE notices ADD CONSTRAINT fault CHECK (ride_id <> ?)',
      {
        replacements: [failingBooking.ride.id],
      }
    );
    await server.advanceClock(300);
    expect(await listNoticeKinds(earlierBooking.rider)).toEqual(['no_driver']);
    expect(await getStatus(failingBooking)).toBe('matching');
    expect(await getStatus(laterBooking)).toBe('no_driver');

    await sequelize.query('ALTER TABLE notices DROP CONSTRAINT fault');
    await server.advanceClock(0);
    expect(await getStatus(failingBooking)).toBe('no_driver');
  });

  test('ends no ride whose stored deadline is too early', async () => {
    const booking = await createRiderWithRide('matching');
    await server.context.db.Ride.update(
      { nextDeadlineAt: server.clock.now() },
      { where: { id: booking.ride.id } }
    );
    await server.advanceClock(1);
    expect(await getStatus(booking)).toBe('matching');
  });

  test('continues past a ride that stays locked', async () => {
    const lockedBooking = await createRiderWithRide('matching');
    server.clock.advance(1);
    const laterBooking = await createRiderWithRide('matching');
    const transaction = await server.context.db.sequelize.transaction();
    onTestFinished(() => transaction.rollback());
    await lockRide(server.context, { id: lockedBooking.ride.id }, transaction);

    await server.advanceClock(300);
    expect(await getStatus(laterBooking)).toBe('no_driver');
  });

  test('gives up on a rider’s lock before the query timeout', async () => {
    const { db, logger } = server.context;
    const { rider, ride } = await createRiderWithRide('matching');
    const otherBooking = await createRiderWithRide('matching');
    const transaction = await db.sequelize.transaction();
    onTestFinished(() => transaction.rollback());
    await db.User.findByPk(rider.id, { transaction, lock: true });
    const logError = vi.spyOn(logger, 'error');

    await server.advanceClock(300);

    const lockTimeoutError = { parent: { code: '55P03' } };
    expect(logError.mock.lastCall[0]).toMatchObject({
      rideId: ride.id,
      err: lockTimeoutError,
    });
    expect(await getStatus(otherBooking)).toBe('no_driver');
  });
});
