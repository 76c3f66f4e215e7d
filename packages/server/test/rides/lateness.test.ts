import { describe, expect, test } from 'vitest';
import { createRideScenarios, OTHER_DRIVER } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const {
  createRiderWithRide,
  advanceRide,
  advanceClockToPickup,
  reportLocation,
  getRide,
  listNoticeKinds,
  sendEvent,
  sendCancellation,
} = createRideScenarios(server);

async function isLate({ rider, ride }) {
  return (await getRide(rider, ride)).lateNoticeAt !== null;
}

describe('lateness', () => {
  async function assignScheduledRide() {
    const booking = await createRiderWithRide('scheduled');
    await advanceClockToPickup(booking.ride, -900);
    await advanceRide(booking.rider, booking.ride, 'driver_assigned');
    return booking;
  }

  test('starts when the estimate is more than five minutes past a scheduled pickup', async () => {
    const booking = await assignScheduledRide();
    await reportLocation(booking.ride, { etaS: 1200 });
    expect(await isLate(booking)).toBe(false);
    server.clock.advance(1);
    await reportLocation(booking.ride, { etaS: 1200 });
    expect(await isLate(booking)).toBe(true);
  });

  test('starts when the clock passes five minutes after a scheduled pickup', async () => {
    const booking = await assignScheduledRide();
    await advanceClockToPickup(booking.ride, 300);
    expect(await isLate(booking)).toBe(false);
    await advanceClockToPickup(booking.ride, 301);
    expect(await isLate(booking)).toBe(true);
  });

  test('also starts while a new driver is being found', async () => {
    const booking = await assignScheduledRide();
    await advanceClockToPickup(booking.ride, 200);
    await sendEvent(booking.ride, 'unassigned');
    await advanceClockToPickup(booking.ride, 301);
    expect(await isLate(booking)).toBe(true);
  });

  test('does not start after the car has arrived', async () => {
    const booking = await assignScheduledRide();
    await sendEvent(booking.ride, 'arrived');
    await advanceClockToPickup(booking.ride, 600);
    await reportLocation(booking.ride, { etaS: 1200 });
    expect(await isLate(booking)).toBe(false);
  });

  test('is notified once, and keeps cancelling free after the estimate recovers', async () => {
    const { rider, ride } = await assignScheduledRide();
    for (const etaS of [1500, 1600, 60]) {
      await server.advanceClock(60);
      await reportLocation(ride, { etaS });
    }
    const { body } = await sendCancellation(rider, ride);

    expect(await listNoticeKinds(rider)).toEqual(['driver_assigned', 'late']);
    expect(body).toMatchObject({ finalFareCents: 0, payment: null });
  });

  test('of a ride-now is judged against the first estimate', async () => {
    const booking = await createRiderWithRide('driver_assigned');
    await reportLocation(booking.ride, { etaS: 240 });
    server.clock.advance(10);
    await reportLocation(booking.ride, { etaS: 530 });
    expect(await isLate(booking)).toBe(false);
    server.clock.advance(1);
    await reportLocation(booking.ride, { etaS: 530 });
    expect(await isLate(booking)).toBe(true);
  });

  test('of a ride-now starts by the clock when positions stop', async () => {
    const booking = await createRiderWithRide('driver_assigned');
    await reportLocation(booking.ride, { etaS: 240 });
    await server.advanceClock(540);
    expect(await isLate(booking)).toBe(false);
    await server.advanceClock(1);
    expect(await isLate(booking)).toBe(true);
  });

  test('of a ride-now is judged anew for a new driver', async () => {
    const booking = await createRiderWithRide('driver_assigned');
    await reportLocation(booking.ride, { etaS: 60 });
    await sendEvent(booking.ride, 'unassigned');
    await sendEvent(booking.ride, 'assigned', { driver: OTHER_DRIVER });
    await reportLocation(booking.ride, {
      driverId: OTHER_DRIVER.id,
      etaS: 900,
    });
    await server.advanceClock(1200);
    expect(await isLate(booking)).toBe(false);
  });
});
