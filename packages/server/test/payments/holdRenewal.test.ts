import { describe, expect, test } from 'vitest';
import { settleDueRides } from '../../src/services/payments/settleDueRides.ts';
import {
  DAY_S,
  declineRequest,
  startPaymentScenarios,
} from './paymentScenarios.ts';

const scenarios = await startPaymentScenarios();
const { server, advanceClockToPickup, getRide } = scenarios;

function scheduleRide(cardToken, leadS) {
  return scenarios.createRiderWithRide('scheduled', { cardToken }, { leadS });
}

async function listOperations(ride) {
  return (await scenarios.listLedger(ride)).map(([operation]) => operation);
}

async function completeScheduledRide(rider, ride) {
  await advanceClockToPickup(ride, -600);
  return scenarios.advanceRide(rider, ride, 'completed');
}

test('a hold that would expire is renewed exactly 24 hours ahead', async () => {
  const { ride } = await scheduleRide('tok_short_hold', 5 * DAY_S);

  await advanceClockToPickup(ride, -DAY_S - 1);
  expect(await listOperations(ride)).toEqual(['authorize']);

  await server.advanceClock(1);
  expect(await listOperations(ride)).toEqual([
    'authorize',
    'authorize',
    'release',
  ]);
});

test('a ride seven days ahead is captured from its renewed hold', async () => {
  const { rider, ride } = await scheduleRide('tok_card', 7 * DAY_S);

  await completeScheduledRide(rider, ride);

  expect(await listOperations(ride)).toEqual([
    'authorize',
    'authorize',
    'release',
    'capture',
  ]);
});

test('a hold that outlasts the trip is not renewed', async () => {
  const { rider, ride } = await scheduleRide('tok_card', 5 * DAY_S);

  await completeScheduledRide(rider, ride);

  expect(await listOperations(ride)).toEqual(['authorize', 'capture']);
});

test('moving the pickup past the expiry schedules a renewal', async () => {
  const { rider, ride } = await scheduleRide('tok_short_hold', DAY_S / 2);
  const scheduledFor = server.clock.getInstantAfter(4 * DAY_S);
  await scenarios.sendUpdate(rider, ride, { scheduledFor }).expect(200);

  await server.advanceClock(3 * DAY_S);

  expect(await listOperations(ride)).toEqual([
    'authorize',
    'authorize',
    'release',
  ]);
});

test('a hold is not renewed for a ride that timed out during downtime', async () => {
  const { ride } = await scheduleRide('tok_short_hold', 5 * DAY_S);
  server.clock.advance(6 * DAY_S);

  await settleDueRides(server.context);

  expect(await listOperations(ride)).toEqual(['authorize', 'release']);
});

describe('a declined renewal', () => {
  async function declineRenewal() {
    const { rider, ride } = await scheduleRide('tok_short_hold', 5 * DAY_S);
    scenarios.interceptProvider('authorize', declineRequest);
    await advanceClockToPickup(ride, -DAY_S);
    scenarios.restoreProvider();
    return { rider, ride };
  }

  test('asks for another method and keeps the booking', async () => {
    const { rider, ride } = await declineRenewal();

    expect(await scenarios.listNoticeKinds(rider)).toEqual(['hold_failed']);
    expect(await getRide(rider, ride)).toMatchObject({
      status: 'scheduled',
      isHoldFailed: true,
      owingCents: 0,
    });
  });

  test('is placed on the next method that the rider adds', async () => {
    const { rider, ride } = await declineRenewal();

    const wallet = await scenarios.addMethod(rider, 'tok_wallet');

    expect(await getRide(rider, ride)).toMatchObject({
      isHoldFailed: false,
      paymentMethodId: wallet.id,
      paymentEvents: [
        { kind: 'held', paymentMethod: { kind: 'card' } },
        { kind: 'held', paymentMethod: { kind: 'wallet' } },
        { kind: 'released', paymentMethod: { kind: 'card' } },
      ],
    });
  });

  test('leaves the fare to be charged directly', async () => {
    const { rider, ride } = await declineRenewal();

    const { payment } = await completeScheduledRide(rider, ride);

    expect(payment.status).toBe('captured');
    expect(await listOperations(ride)).toEqual([
      'authorize',
      'charge',
      'release',
    ]);
  });
});
