import { describe, expect, test } from 'vitest';
import { TEST_PLACES } from '../support/testCity.ts';
import {
  DAY_S,
  declineRequest,
  HOUR_S,
  loseRequest,
  loseResponse,
  startPaymentScenarios,
} from './paymentScenarios.ts';

const scenarios = await startPaymentScenarios();
const { server, createRiderWithRide, getRide, listLedger } = scenarios;

describe('endings', () => {
  test('a completed ride has one hold and one capture of its fare', async () => {
    const { ride, fareCents } = await createRiderWithRide('completed');

    expect(ride.payment).toEqual({
      status: 'captured',
      amountCents: fareCents,
    });
    expect(await listLedger(ride)).toEqual([
      ['authorize', fareCents],
      ['capture', fareCents],
    ]);
  });

  test('a lower fare captures less than the hold', async () => {
    const { rider, ride, fareCents } = await createRiderWithRide('in_trip');
    const { quotedFareCents } = await scenarios.changeRoute(rider, ride, {
      destination: TEST_PLACES.otherDestination,
    });

    await scenarios.advanceRide(rider, ride, 'completed');

    expect(quotedFareCents).toBeLessThan(fareCents);
    expect(await listLedger(ride)).toEqual([
      ['authorize', fareCents],
      ['capture', quotedFareCents],
    ]);
  });

  test('a higher fare captures the hold and charges the rest', async () => {
    const { rider, ride, fareCents } = await createRiderWithRide('in_trip');
    const { quotedFareCents } = await scenarios.changeRoute(rider, ride, {
      stops: [TEST_PLACES.firstStop],
    });

    await scenarios.advanceRide(rider, ride, 'completed');

    expect(await listLedger(ride)).toEqual([
      ['authorize', fareCents],
      ['capture', fareCents],
      ['charge', quotedFareCents - fareCents],
    ]);
  });

  test('a cancellation fee comes out of the hold', async () => {
    const { rider, ride, fareCents } = await createRiderWithRide('arrived');
    await server.advanceClock(180);

    const { body } = await scenarios.sendCancellation(rider, ride);

    expect(body.paymentEvents).toMatchObject([
      { kind: 'held', amountCents: fareCents },
      { kind: 'charged', amountCents: 500, isFromHold: true },
      { kind: 'released', amountCents: fareCents - 500 },
    ]);
  });

  test.each(['cancelled', 'no_driver'])(
    'a free %s ride releases its hold',
    async status => {
      const { ride, fareCents } = await createRiderWithRide(status);

      expect(ride).toMatchObject({ payment: null, hasReceipt: false });
      expect(await listLedger(ride)).toEqual([
        ['authorize', fareCents],
        ['release', fareCents],
      ]);
    }
  );

  test('a declined release is tried again an hour later', async () => {
    scenarios.interceptProvider('release', declineRequest);
    const { ride, fareCents } = await createRiderWithRide('cancelled');
    scenarios.restoreProvider();

    await server.advanceClock(HOUR_S);

    expect(await listLedger(ride)).toContainEqual(['release', fareCents]);
  });
});

describe('unknown outcomes', () => {
  test('lost responses and a replayed booking give one ride, hold and capture', async () => {
    const rider = await scenarios.createPayingRider({
      cardToken: 'tok_lost_reply',
    });
    const quote = await scenarios.createQuote(rider);
    const sendBooking = () =>
      scenarios.sendBooking(rider, quote, { idempotencyKey: 'replayed' });
    const { body: ride } = await sendBooking();

    const { body: replay } = await sendBooking();
    await scenarios.advanceRide(rider, ride, 'completed');
    await server.advanceClock(2);

    expect(ride.status).toBe('requested');
    expect(replay).toMatchObject({ id: ride.id, status: 'matching' });
    expect((await rider.api.get('/rides')).body.items).toMatchObject([
      { payment: { status: 'captured' } },
    ]);
    expect(await listLedger(ride)).toEqual([
      ['authorize', ride.quotedFareCents],
      ['capture', ride.quotedFareCents],
    ]);
  });

  test('a stalled provider leaves the booking requested until it responds', async () => {
    let resumeProvider;
    const resumed = new Promise(resolve => (resumeProvider = resolve));
    scenarios.interceptProvider('authorize', forward => resumed.then(forward));
    const rider = await scenarios.createPayingRider();

    const ride = await scenarios.bookRide(rider);
    resumeProvider();

    expect(ride.status).toBe('requested');
    await expect
      .poll(() => getRide(rider, ride))
      .toMatchObject({ status: 'matching' });
  });

  test('a hold confirmed after the ride was cancelled is released', async () => {
    scenarios.interceptProvider('authorize', loseResponse);
    const { ride, fareCents } = await createRiderWithRide('cancelled');
    scenarios.restoreProvider();

    await server.advanceClock(2);

    expect(await listLedger(ride)).toEqual([
      ['authorize', fareCents],
      ['release', fareCents],
    ]);
  });

  test('a provider outage creates no debt', async () => {
    scenarios.interceptProvider('capture', loseRequest);
    const { rider, ride } = await createRiderWithRide('completed');

    await server.advanceClock(DAY_S);

    expect(await getRide(rider, ride)).toMatchObject({
      payment: { status: 'pending' },
      owingCents: 0,
    });
  });

  test('retries back off and reuse the key', async () => {
    const keys = [];
    const { rider, ride } = await createRiderWithRide('in_trip');
    scenarios.interceptProvider('capture', (_forward, request) => {
      if (request.rideId === ride.id) keys.push(request.key);
      return { status: 'unknown' };
    });
    await scenarios.advanceRide(rider, ride, 'completed');

    for (let second = 0; second < 20; second++) {
      await server.advanceClock(1);
    }

    // At 0, 2, 4, 6, 9 and 14 seconds.
    expect(keys).toEqual(Array(6).fill(keys[0]));
  });

  test('a hold that expires during an outage is replaced by a charge', async () => {
    scenarios.interceptProvider('capture', loseRequest);
    const { ride, fareCents } = await createRiderWithRide('completed', {
      cardToken: 'tok_short_hold',
    });
    scenarios.restoreProvider();

    await server.advanceClock(3 * DAY_S);

    expect(await listLedger(ride)).toEqual([
      ['authorize', fareCents],
      ['charge', fareCents],
      ['release', fareCents],
    ]);
  });

  test('two other servers resume an unrecorded capture once', async () => {
    const peers = [await server.startPeer(), await server.startPeer()];
    scenarios.interceptProvider('capture', loseResponse);
    const { rider, ride } = await createRiderWithRide('completed');
    scenarios.restoreProvider();

    await Promise.all(peers.map(peer => peer.advanceClock(2)));

    const { paymentEvents } = await getRide(rider, ride);
    expect(paymentEvents).toMatchObject([
      { kind: 'held' },
      { kind: 'charged' },
    ]);
    expect(await listLedger(ride)).toHaveLength(2);
  });

  test('an operation is committed, and its ride unlocked, before the call', async () => {
    let rowsDuringCall;
    scenarios.interceptProvider('capture', async (forward, { key }) => {
      rowsDuringCall = await server.context.db.selectRows(
        `SELECT operation.status FROM payment_operations operation
         JOIN rides ON rides.id = ride_id WHERE operation.id = $1 FOR UPDATE NOWAIT`,
        [key]
      );
      return forward();
    });

    await createRiderWithRide('completed');

    expect(rowsDuringCall).toEqual([{ status: 'pending' }]);
  });
});
