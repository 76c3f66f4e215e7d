// Rides that stay `requested` because the payment provider has not answered.
import { expect, test, vi } from 'vitest';
import { createRideScenarios, getErrorCode } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const authorize = vi.fn();
const server = await startTestServer({
  wrapProviders: providers => ({
    ...providers,
    payments: { ...providers.payments, authorize },
  }),
});
const {
  createPayingRider,
  bookRide,
  getRide,
  listNoticeKinds,
  listLedgerEntries,
  sendEvent,
  sendCancellation,
} = createRideScenarios(server);

async function bookUnansweredRide(cardToken = 'tok_card') {
  authorize.mockResolvedValue({ status: 'unknown' });
  const rider = await createPayingRider({ cardToken });
  return { rider, ride: await bookRide(rider) };
}

function restoreProvider() {
  authorize.mockImplementation(server.fakes.providers.payments.authorize);
}

test('hides a requested ride from operations', async () => {
  const { ride } = await bookUnansweredRide();

  expect(ride.status).toBe('requested');
  expect(
    (await server.ops.get('/ops/rides?status=requested')).body.items
  ).toEqual([]);
  expect(await getErrorCode(server.ops.get(`/ops/rides/${ride.id}`))).toBe(
    'not_found'
  );
  expect(await getErrorCode(sendEvent(ride, 'assigned'))).toBe('not_found');
});

test('gives a full five minutes of matching after a late approval', async () => {
  const { rider, ride } = await bookUnansweredRide();
  restoreProvider();
  await server.advanceClock(299);

  expect(await getRide(rider, ride)).toMatchObject({
    status: 'matching',
    matchingDeadlineAt: server.clock.getInstantAfter(300),
  });
});

test('tells the rider of a decline that follows the booking response', async () => {
  const { rider, ride } = await bookUnansweredRide('tok_declined');
  restoreProvider();
  await server.advanceClock(5);

  expect((await rider.api.get('/rides')).body.items).toMatchObject([
    {
      id: ride.id,
      status: 'cancelled',
      cancellationCause: 'payment_failed',
      finalFareCents: 0,
    },
  ]);
  expect(await listNoticeKinds(rider)).toEqual(['cancelled']);
});

test('cancels for free after five minutes without an answer', async () => {
  const { rider, ride } = await bookUnansweredRide();
  await server.advanceClock(299);
  expect((await getRide(rider, ride)).status).toBe('requested');

  await server.advanceClock(1);
  expect(await getRide(rider, ride)).toMatchObject({
    status: 'cancelled',
    finalFareCents: 0,
  });
  expect(await listNoticeKinds(rider)).toEqual(['cancelled']);
});

test('releases a hold that is approved after the rider cancelled', async () => {
  const { rider, ride } = await bookUnansweredRide();
  await sendCancellation(rider, ride, { maxFeeCents: 0 }).expect(200);
  restoreProvider();
  await server.advanceClock(60);

  expect((await getRide(rider, ride)).status).toBe('cancelled');
  expect(await listLedgerEntries(ride)).toEqual([
    ['authorize', ride.quotedFareCents],
    ['release', ride.quotedFareCents],
  ]);
});

test('places no hold on a second method when the first is then declined', async () => {
  const { rider, ride } = await bookUnansweredRide('tok_declined');
  const { body: card } = await rider.api
    .post('/payment-methods')
    .send({ token: 'tok_card' });
  const request = rider.api
    .post(`/rides/${ride.id}/pay`)
    .send({ paymentMethodId: card.id });
  const errorCode = await getErrorCode(request);

  restoreProvider();
  await server.advanceClock(5);

  expect(await listLedgerEntries(ride)).toEqual([]);
  expect(errorCode).toBe('invalid_state');
});
