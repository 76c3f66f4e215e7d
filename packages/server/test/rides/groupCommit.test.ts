// Calls the services directly: calls made in the same tick always form one group.
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { lockUser } from '../../src/services/accounts/lockUser.ts';
import { groupTransactions } from '../../src/services/groupTransactions.ts';
import { loadRidePaymentStates } from '../../src/services/payments/loadRidePaymentStates.ts';
import { recordOutcome } from '../../src/services/payments/recordOutcome.ts';
import { bookRide } from '../../src/services/rides/bookRide.ts';
import { findOrCreateRide } from '../../src/services/rides/findOrCreateRide.ts';
import {
  loseRequest,
  startPaymentScenarios,
} from '../payments/paymentScenarios.ts';
import { TEST_PLACES } from '../support/testCity.ts';

const scenarios = await startPaymentScenarios();
const { context } = scenarios.server;
const { db } = context;

afterEach(() => vi.restoreAllMocks());

async function prepareBooking(rider, quoteFields?) {
  const quote = await scenarios.createQuote(rider, quoteFields);
  return {
    userId: rider.id,
    quoteId: quote.id,
    vehicleClassId: 'sedan',
    idempotencyKey: randomUUID(),
  };
}

function prepareBookings(riderCount) {
  return Promise.all(
    Array.from({ length: riderCount }, async () =>
      prepareBooking(await scenarios.createPayingRider())
    )
  );
}

/** Resolves to the ride's status, or to the error's code or name. */
function getBookingResult(booking) {
  return bookRide(context, booking).then(
    ride => ride.status,
    error => error.code ?? error.name
  );
}

/** Returns a function that releases the lock. */
async function lockUserForUpdate(userId) {
  const transaction = await db.sequelize.transaction();
  await db.User.findByPk(userId, { transaction, lock: true });
  return () => transaction.rollback();
}

describe('concurrent bookings', () => {
  async function countStatements(bookings) {
    const query = vi.spyOn(db.sequelize, 'query').mockClear();
    await Promise.all(
      bookings.map(booking => findOrCreateRide(context, booking))
    );
    return query.mock.calls.length;
  }

  test('take no more statements than one booking', async () => {
    const [firstBooking, ...otherBookings] = await prepareBookings(6);
    const expectedCount = await countStatements([firstBooking]);
    expect(await countStatements(otherBookings)).toBe(expectedCount);
  });

  test('share one reload of an invalidated catalog', async () => {
    const invalidateCatalog = () =>
      context.changeFeed.emit('change', { kind: 'catalog' });
    const [firstBooking, ...otherBookings] = await prepareBookings(6);
    invalidateCatalog();
    const expectedCount = await countStatements([firstBooking]);
    invalidateCatalog();
    expect(await countStatements(otherBookings)).toBe(expectedCount);
  });

  test('each get their own trip, method and hold', async () => {
    const destinations = [
      TEST_PLACES.destination,
      TEST_PLACES.otherDestination,
    ];
    const riders = await Promise.all(
      destinations.map(() => scenarios.createPayingRider())
    );
    const bookings = await Promise.all(
      riders.map((rider, index) =>
        prepareBooking(rider, { destination: destinations[index] })
      )
    );

    const rides = await Promise.all(
      bookings.map(booking => bookRide(context, booking))
    );

    for (const [index, rider] of riders.entries()) {
      const ride = await scenarios.getRide(rider, rides[index]);
      expect(ride).toMatchObject({
        destination: destinations[index],
        paymentMethodId: rider.paymentMethodId,
      });
      expect(await scenarios.listLedger(ride)).toEqual([
        ['authorize', ride.quotedFareCents],
      ]);
    }
  });

  test('of one rider obey the ride limit', async () => {
    const rider = await scenarios.createPayingRider();
    const bookings = [await prepareBooking(rider), await prepareBooking(rider)];
    expect(await Promise.all(bookings.map(getBookingResult))).toEqual([
      'matching',
      'ride_limit',
    ]);
  });

  test('cannot use each other’s quote', async () => {
    const [ownerBooking, otherBooking] = await prepareBookings(2);
    const bookings = [
      { ...otherBooking, quoteId: ownerBooking.quoteId },
      ownerBooking,
    ];
    expect(await Promise.all(bookings.map(getBookingResult))).toEqual([
      'not_found',
      'matching',
    ]);
  });

  test('succeed beside one whose insert fails', async () => {
    const bookings = await prepareBookings(3);
    await db.sequelize.query(
      'ALTER TABLE rides ADD CONSTRAINT fault CHECK (user_id <> ?)',
      { replacements: [bookings[1].userId] }
    );
    onTestFinished(() =>
      db.sequelize.query('ALTER TABLE rides DROP CONSTRAINT fault')
    );

    expect(await Promise.all(bookings.map(getBookingResult))).toEqual([
      'matching',
      'SequelizeDatabaseError',
      'matching',
    ]);
  });

  test('do not wait for another rider’s lock', async () => {
    const bookings = await prepareBookings(2);
    const releaseLock = await lockUserForUpdate(bookings[0].userId);

    const [blockedResult, otherResult] = bookings.map(getBookingResult);

    expect(await otherResult).toBe('matching');
    await releaseLock();
    expect(await blockedResult).toBe('matching');
  });
});

describe('concurrent payment outcomes', () => {
  async function prepareResponse(status) {
    scenarios.interceptProvider('authorize', loseRequest);
    const rider = await scenarios.createPayingRider();
    const { id: rideId } = await scenarios.bookRide(rider);
    const operation = await db.PaymentOperation.findOne({ where: { rideId } });
    return { rider, rideId, operationId: operation.id, outcome: { status } };
  }

  async function getRideStatus({ rider, rideId }) {
    return (await scenarios.getRide(rider, { id: rideId })).status;
  }

  test('confirm one ride and cancel another', async () => {
    const responses = [
      await prepareResponse('succeeded'),
      await prepareResponse('declined'),
    ];

    await Promise.all(
      responses.map(response => recordOutcome(context, response))
    );

    expect(await Promise.all(responses.map(getRideStatus))).toEqual([
      'matching',
      'cancelled',
    ]);
  });

  test('of one operation are recorded once', async () => {
    const decline = await prepareResponse('declined');

    await Promise.all([
      recordOutcome(context, decline),
      recordOutcome(context, { ...decline }),
    ]);

    expect(await scenarios.listNoticeKinds(decline.rider)).toEqual([
      'cancelled',
    ]);
  });

  test('commit while another’s notice waits for a lock', async () => {
    const decline = await prepareResponse('declined');
    const approval = await prepareResponse('succeeded');
    const releaseLock = await lockUserForUpdate(decline.rider.id);

    const blockedResult = recordOutcome(context, decline);
    await recordOutcome(context, approval);

    expect(await getRideStatus(approval)).toBe('matching');
    await releaseLock();
    await blockedResult;
    expect(await scenarios.listNoticeKinds(decline.rider)).toEqual([
      'cancelled',
    ]);
  });
});

test('a stalled group does not block the next one', async () => {
  const runAction = groupTransactions({
    getModel: () => db.User,
    getRowId: ({ rider }) => rider.id,
    lockRow: lockUser,
    applyInput: (_context, _user, { action }) => action(),
  });
  let resumeAction;
  const stalledResult = runAction(context, {
    rider: await scenarios.server.createRider(),
    action: () => new Promise(resolve => (resumeAction = resolve)),
  });
  await vi.waitUntil(() => resumeAction, { timeout: 10_000 });

  const nextResult = await runAction(context, {
    rider: await scenarios.server.createRider(),
    action: async () => ({ group: 2 }),
  });
  resumeAction({ group: 1 });

  expect([await stalledResult, nextResult]).toEqual([
    { group: 1 },
    { group: 2 },
  ]);
});

test('a stalled read of one ride’s payment does not block another’s', async () => {
  const { ride } = await scenarios.createRiderWithRide('matching');
  const loadStates = id =>
    loadRidePaymentStates(context, [{ id, timeZone: 'UTC' }]);
  let resumeQuery;
  vi.spyOn(db, 'selectRows').mockImplementationOnce(
    () => new Promise(resolve => (resumeQuery = resolve))
  );
  const stalledStates = loadStates(randomUUID());
  await vi.waitUntil(() => resumeQuery, { timeout: 10_000 });

  const states = await loadStates(ride.id);
  resumeQuery([]);
  await stalledStates;

  expect(states.get(ride.id).payment).toEqual(ride.payment);
});
