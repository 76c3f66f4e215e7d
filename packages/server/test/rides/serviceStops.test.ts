// What closing an area or blocking an account does to open rides.
import { describe, expect, onTestFinished, test } from 'vitest';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const {
  createPayingRider,
  createQuote,
  bookRide,
  createRideInStatus,
  advanceRide,
  getRide,
  listNotices,
  sendBooking,
  sendEvent,
} = createRideScenarios(server);

describe.each([
  {
    cause: 'area_closed',
    bookingErrorCode: 'outside_area',
    async stopService({ areaId }) {
      const path = `/ops/areas/${areaId}`;
      onTestFinished(() =>
        server.ops.patch(path).send({ active: true }).expect(200)
      );
      await server.ops.patch(path).send({ active: false }).expect(200);
    },
  },
  {
    cause: 'account_blocked',
    bookingErrorCode: 'blocked',
    async stopService({ userId }) {
      await server.ops
        .patch(`/ops/users/${userId}`)
        .send({ status: 'blocked' })
        .expect(200);
    },
  },
])('with $cause', ({ cause, bookingErrorCode, stopService }) => {
  const cancelledForFree = {
    status: 'cancelled',
    cancellationCause: cause,
    finalFareCents: 0,
  };

  test('rides without a driver are cancelled for free, with a notice', async () => {
    const rider = await createPayingRider();
    const matchingRide = await bookRide(rider);
    const scheduledRide = await bookRide(rider, { leadS: 2700 });
    await stopService(matchingRide);

    expect(await getRide(rider, matchingRide)).toMatchObject(cancelledForFree);
    expect(await getRide(rider, scheduledRide)).toMatchObject(cancelledForFree);
    expect(await listNotices(rider)).toMatchObject([
      { kind: 'cancelled' },
      { kind: 'cancelled' },
    ]);
  });

  test('a ride with a driver finishes', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    await stopService(ride);
    await server.advanceClock(1);

    expect((await advanceRide(rider, ride, 'completed')).finalFareCents).toBe(
      ride.quotedFareCents
    );
  });

  test('a ride that loses its driver later is cancelled by the job', async () => {
    const rider = await createPayingRider();
    const ride = await createRideInStatus(rider, 'driver_assigned');
    await stopService(ride);
    await sendEvent(ride, 'unassigned').expect(200);
    await server.advanceClock(0);

    expect(await getRide(rider, ride)).toMatchObject(cancelledForFree);
  });

  test('an earlier quote cannot be booked', async () => {
    const rider = await createPayingRider();
    const quote = await createQuote(rider);
    await stopService({ areaId: quote.areaId, userId: rider.id });

    expect(await getErrorCode(sendBooking(rider, quote))).toBe(
      bookingErrorCode
    );
  });

  test('concurrent bookings leave no open ride', async () => {
    const rider = await createPayingRider();
    const quotes = await Promise.all(
      Array.from({ length: 5 }, () => createQuote(rider, { leadS: 7200 }))
    );
    await Promise.all([
      ...quotes.map(quote => sendBooking(rider, quote)),
      stopService({ areaId: quotes[0].areaId, userId: rider.id }),
    ]);
    await server.advanceClock(0);

    expect((await rider.api.get('/rides?scope=open')).body.items).toEqual([]);
  });
});
