import { describe, expect, test } from 'vitest';
import { TEST_PLACES } from '../support/testCity.ts';
import {
  DAY_S,
  declineRequest,
  loseResponse,
  startPaymentScenarios,
} from './paymentScenarios.ts';

const scenarios = await startPaymentScenarios();
const { server, addMethod, createRiderWithRide, getProfile } = scenarios;
const { getRide, listLedger, sendRefund } = scenarios;

function createDebt() {
  return createRiderWithRide('completed', { cardToken: 'tok_capture_refused' });
}

async function completeRideAboveHold() {
  const { rider, ride, fareCents } = await createRiderWithRide('in_trip');
  await scenarios.changeRoute(rider, ride, { stops: [TEST_PLACES.firstStop] });
  const completedRide = await scenarios.advanceRide(rider, ride, 'completed');
  const excessCents = completedRide.finalFareCents - fareCents;
  return { ride: completedRide, holdCents: fareCents, excessCents };
}

function sendPayment(rider, ride, paymentMethodId = rider.paymentMethodId) {
  return rider.api.post(`/rides/${ride.id}/pay`).send({ paymentMethodId });
}

async function sendNewBooking(rider) {
  return scenarios.sendBooking(rider, await scenarios.createQuote(rider));
}

async function listAmounts(ride, operation) {
  const ledger = await listLedger(ride);
  return ledger.filter(([op]) => op === operation).map(([, cents]) => cents);
}

describe('debts', () => {
  test('a declined capture is reported on the ride, the profile and a notice', async () => {
    const { rider, ride, fareCents } = await createDebt();

    expect(ride.payment).toEqual({ status: 'failed', amountCents: fareCents });
    expect((await getProfile(rider)).owing).toEqual([
      { rideId: ride.id, amountCents: fareCents, currency: 'USD' },
    ]);
    expect(await scenarios.listNoticeKinds(rider)).toContain('payment_failed');
  });

  test('a declined capture releases the hold', async () => {
    const { ride, fareCents } = await createDebt();

    expect(await listAmounts(ride, 'release')).toEqual([fareCents]);
  });

  test('a debt blocks booking until an added method pays it', async () => {
    const { rider, ride, fareCents } = await createDebt();
    expect((await sendNewBooking(rider)).body.code).toBe('payment_owing');

    await addMethod(rider, 'tok_declined');
    expect((await sendNewBooking(rider)).body.code).toBe('payment_owing');

    await addMethod(rider, 'tok_card');
    expect((await sendNewBooking(rider)).status).toBe(201);
    expect(await listAmounts(ride, 'charge')).toEqual([fareCents]);
  });

  test('another saved method is charged only once it is made the default', async () => {
    const rider = await scenarios.createPayingRider({
      cardToken: 'tok_capture_refused',
    });
    const { id } = await addMethod(rider);
    await scenarios.createRideInStatus(rider, 'completed');
    await server.advanceClock(DAY_S);
    expect((await getProfile(rider)).owing).toHaveLength(1);

    const { body } = await rider.api
      .patch('/me')
      .send({ defaultPaymentMethodId: id });

    expect(body.owing).toEqual([]);
  });

  test('the same method can be tried again', async () => {
    scenarios.interceptProvider('capture', declineRequest);
    const { rider, ride } = await createRiderWithRide('completed');

    const { body } = await sendPayment(rider, ride).expect(200);

    expect(body.payment.status).toBe('captured');
  });

  test('a declined retry is payment_declined', async () => {
    const { rider, ride } = await createDebt();

    const { body } = await sendPayment(rider, ride).expect(402);

    expect(body.code).toBe('payment_declined');
  });

  test('another rider’s method cannot pay a debt', async () => {
    const { rider, ride } = await createDebt();
    const otherRider = await scenarios.createPayingRider();

    await sendPayment(rider, ride, otherRider.paymentMethodId).expect(404);
  });

  test('concurrent attempts charge a debt once', async () => {
    scenarios.interceptProvider('capture', declineRequest);
    const { rider, ride, fareCents } = await createRiderWithRide('completed');

    await Promise.all([
      ...Array.from({ length: 4 }, () => sendPayment(rider, ride).expect(200)),
      ...Array.from({ length: 4 }, () => addMethod(rider)),
    ]);

    expect(await listAmounts(ride, 'charge')).toEqual([fareCents]);
  });

  test('a charge with an unknown outcome keeps the block', async () => {
    const { rider } = await createDebt();

    await addMethod(rider, 'tok_lost_reply');

    expect((await sendNewBooking(rider)).body.code).toBe('payment_owing');
  });

  test.each(['tok_card', 'tok_declined'])(
    'a method added during an unknown charge to %s gives one charge',
    async token => {
      const { rider, ride, fareCents } = await createDebt();
      scenarios.interceptProvider('charge', loseResponse);
      await addMethod(rider, token);
      await addMethod(rider, 'tok_wallet');
      scenarios.restoreProvider();

      await server.advanceClock(2);

      expect(await listAmounts(ride, 'charge')).toEqual([fareCents]);
      expect((await getProfile(rider)).owing).toEqual([]);
    }
  );

  test('only the declined part of a fare is owed', async () => {
    scenarios.interceptProvider('charge', declineRequest);

    const { ride, excessCents } = await completeRideAboveHold();

    expect(ride).toMatchObject({ owingCents: excessCents, hasReceipt: true });
  });

  test('a write-off lifts the block without a charge', async () => {
    const { rider, ride } = await createDebt();

    await server.ops.post(`/ops/rides/${ride.id}/write-off`).expect(200);
    await addMethod(rider);

    expect((await getRide(rider, ride)).payment).toBeNull();
    expect((await sendNewBooking(rider)).status).toBe(201);
    expect(await listAmounts(ride, 'charge')).toEqual([]);
  });

  test('a paid ride cannot be written off', async () => {
    const { ride } = await createRiderWithRide('completed');

    await server.ops.post(`/ops/rides/${ride.id}/write-off`).expect(409);
  });
});

describe('refunds', () => {
  test('a partial refund lowers the captured amount and notifies the rider', async () => {
    const { rider, ride, fareCents } = await createRiderWithRide('completed');

    const { body } = await sendRefund(ride, 300).expect(200);

    const amountCents = fareCents - 300;
    expect(body.payment).toEqual({ status: 'captured', amountCents });
    expect(await scenarios.listNoticeKinds(rider)).toContain('refunded');
  });

  test('a full refund spans the charge and the capture', async () => {
    const { ride, holdCents, excessCents } = await completeRideAboveHold();

    const { body } = await sendRefund(ride, ride.finalFareCents);

    expect(body.payment.status).toBe('refunded');
    expect(await listAmounts(ride, 'refund')).toEqual([excessCents, holdCents]);
  });

  test('a repeated id refunds once', async () => {
    const { ride } = await createRiderWithRide('completed');

    await Promise.all(
      Array.from({ length: 4 }, () => sendRefund(ride, 300, 'r1').expect(200))
    );

    expect(await listAmounts(ride, 'refund')).toEqual([300]);
  });

  test('an id cannot be reused with another amount', async () => {
    const { ride } = await createRiderWithRide('completed');
    await sendRefund(ride, 300, 'r1');

    const { body } = await sendRefund(ride, 400, 'r1');

    expect(body.code).toBe('idempotency_conflict');
  });

  test('more than what remains is refused, counting an unconfirmed refund', async () => {
    const { ride, fareCents } = await createRiderWithRide('completed');
    scenarios.interceptProvider('refund', loseResponse);
    await sendRefund(ride, 300);

    const { body } = await sendRefund(ride, fareCents - 299).expect(409);

    expect(body.code).toBe('invalid_state');
    expect(await listAmounts(ride, 'refund')).toEqual([300]);
  });

  test('a declined refund leaves the amount refundable', async () => {
    const { ride, fareCents } = await createRiderWithRide('completed');
    scenarios.interceptProvider('refund', declineRequest);
    await sendRefund(ride, fareCents).expect(402);
    scenarios.restoreProvider();

    await sendRefund(ride, fareCents).expect(200);
  });
});
