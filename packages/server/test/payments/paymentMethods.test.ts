import { describe, expect, test } from 'vitest';
import { addPaymentMethod } from '../../src/services/paymentMethods/addPaymentMethod.ts';
import { TEST_PLACES } from '../support/testCity.ts';
import {
  loseRequest,
  loseResponse,
  startPaymentScenarios,
} from './paymentScenarios.ts';

const scenarios = await startPaymentScenarios();
const { server, addMethod, createPayingRider, createRiderWithRide } = scenarios;
const { countSavedMethods } = server.fakes.payments.ledger;

async function listMethods(rider) {
  return (await rider.api.get('/payment-methods').expect(200)).body.items;
}

async function getDefaultMethodId(rider) {
  return (await scenarios.getProfile(rider)).defaultPaymentMethodId;
}

function sendToken(rider, token) {
  return rider.api.post('/payment-methods').send({ token });
}

function sendDeletion(rider, methodId = rider.paymentMethodId) {
  return rider.api.delete(`/payment-methods/${methodId}`);
}

describe('the secure form', () => {
  function requestForm(rider, returnUrl = 'evenfare://payment-form') {
    return rider.api.post('/payment-methods/form').send({ returnUrl });
  }

  test('each form has its own state', async () => {
    const rider = await server.createRider();

    const first = await requestForm(rider).expect(200);
    const second = await requestForm(rider).expect(200);

    expect(first.body.state).toMatch(/^[\w-]{32}$/);
    expect(second.body.state).not.toBe(first.body.state);
  });

  test('a script URL is refused as the return URL', async () => {
    const rider = await server.createRider();

    await requestForm(rider, 'JavaScript:void(0)').expect(400);
  });

  test('a provider failure is unavailable', async () => {
    scenarios.interceptProvider('createForm', loseRequest);

    await requestForm(await server.createRider()).expect(503);
  });
});

describe('adding', () => {
  test('booking requires a method', async () => {
    const rider = await server.createRider();
    const quote = await scenarios.createQuote(rider);

    const { body } = await scenarios.sendBooking(rider, quote).expect(402);

    expect(body.code).toBe('payment_method_required');
  });

  test('methods are listed without their provider references', async () => {
    const rider = await server.createRider();
    const { id } = await addMethod(rider, 'tok_wallet');

    expect(await listMethods(rider)).toEqual([
      {
        id,
        userId: rider.id,
        kind: 'wallet',
        brand: 'Mastercard',
        last4: '4444',
      },
    ]);
  });

  test('the first method is the default', async () => {
    const rider = await createPayingRider();

    await addMethod(rider);

    expect(await getDefaultMethodId(rider)).toBe(rider.paymentMethodId);
  });

  test('an invalid token saves nothing', async () => {
    const rider = await server.createRider();

    await sendToken(rider, 'tok_unknown').expect(402);

    expect(await listMethods(rider)).toEqual([]);
  });

  test('a save whose response was lost is undone at the provider', async () => {
    const rider = await server.createRider();
    scenarios.interceptProvider('saveMethod', loseResponse);
    await sendToken(rider, 'tok_card').expect(503);
    scenarios.restoreProvider();
    expect(await countSavedMethods(rider.id)).toBe(1);

    await server.advanceClock(60);

    expect(await countSavedMethods(rider.id)).toBe(0);
    expect(await listMethods(rider)).toEqual([]);
  });

  test('the 21st method is refused', async () => {
    const rider = await server.createRider();
    await Promise.all(Array.from({ length: 20 }, () => addMethod(rider)));

    await sendToken(rider, 'tok_card').expect(409);
  });
});

describe('deleting', () => {
  test('deleting the default promotes the newest method', async () => {
    const rider = await createPayingRider();
    await addMethod(rider);
    const newestMethod = await addMethod(rider);

    await sendDeletion(rider).expect(204);

    expect(await getDefaultMethodId(rider)).toBe(newestMethod.id);
  });

  test.each([
    ['matching', 'tok_card'],
    ['scheduled', 'tok_card'],
    ['completed', 'tok_capture_refused'],
  ])('the only method stays for a %s ride on %s', async (status, cardToken) => {
    const { rider } = await createRiderWithRide(status, { cardToken });

    const { body } = await sendDeletion(rider).expect(409);

    expect(body.code).toBe('last_payment_method');
    expect(await listMethods(rider)).toHaveLength(1);
  });

  test('the only method can be deleted once its rides are paid', async () => {
    const { rider } = await createRiderWithRide('completed');

    await sendDeletion(rider).expect(204);

    expect(await getDefaultMethodId(rider)).toBeNull();
  });

  test('concurrent deletions leave one method for an open ride', async () => {
    const { rider } = await createRiderWithRide('scheduled');
    const { id } = await addMethod(rider);

    await Promise.all([sendDeletion(rider), sendDeletion(rider, id)]);

    expect(await listMethods(rider)).toHaveLength(1);
  });

  test('another rider’s method is not found', async () => {
    const { paymentMethodId } = await createPayingRider();

    await sendDeletion(await createPayingRider(), paymentMethodId).expect(404);
  });

  test('a deleted method’s hold is captured, and the rest goes to the default', async () => {
    const { rider, ride } = await createRiderWithRide('in_trip');
    await addMethod(rider, 'tok_wallet');
    await sendDeletion(rider).expect(204);
    await scenarios.changeRoute(rider, ride, {
      stops: [TEST_PLACES.firstStop],
    });

    const completedRide = await scenarios.advanceRide(rider, ride, 'completed');

    expect(completedRide.paymentEvents).toMatchObject([
      { kind: 'held', paymentMethod: { kind: 'card' } },
      { kind: 'charged', paymentMethod: { kind: 'card' } },
      { kind: 'charged', paymentMethod: { kind: 'wallet' } },
    ]);
  });

  test('the provider keeps a deleted method until its ride is settled', async () => {
    const { rider, ride } = await createRiderWithRide('in_trip');
    await addMethod(rider);
    await sendDeletion(rider);

    await server.advanceClock(60);
    expect(await countSavedMethods(rider.id)).toBe(2);

    await scenarios.advanceRide(rider, ride, 'completed');
    await server.advanceClock(60);
    expect(await countSavedMethods(rider.id)).toBe(1);
  });
});

describe('account deletion', () => {
  function countMethodRows(rider) {
    return server.context.db.PaymentMethod.count({
      where: { userId: rider.id },
    });
  }

  test('erases a method whose save is still unconfirmed', async () => {
    const rider = await server.createRider();
    scenarios.interceptProvider('saveMethod', loseResponse);
    await sendToken(rider, 'tok_card').expect(503);
    await rider.api.delete('/me').expect(202);
    await server.advanceClock(1);

    scenarios.restoreProvider();
    await server.advanceClock(60);

    expect(await countMethodRows(rider)).toBe(0);
    expect(await countSavedMethods(rider.id)).toBe(0);
  });

  test('stores no method for a save that raced the erasure', async () => {
    const rider = await server.createRider();
    await rider.api.delete('/me').expect(202);
    await server.advanceClock(1);

    await expect(
      addPaymentMethod(server.context, rider.id, 'tok_card')
    ).rejects.toMatchObject({ code: 'not_found' });
    await server.advanceClock(60);

    expect(await countMethodRows(rider)).toBe(0);
  });

  test('outlasts a provider outage', async () => {
    const { rider } = await createRiderWithRide('completed');
    scenarios.interceptProvider('removeMethod', loseRequest);
    await rider.api.delete('/me').expect(202);
    await server.advanceClock(60);
    expect(await countMethodRows(rider)).toBe(1);

    scenarios.restoreProvider();
    await server.advanceClock(3600);

    expect(await countMethodRows(rider)).toBe(0);
    expect(await countSavedMethods(rider.id)).toBe(0);
  });
});
