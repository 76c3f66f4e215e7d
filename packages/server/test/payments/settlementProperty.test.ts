// Runs random rides against a provider that declines, stalls and loses messages.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_PLACES } from '../support/testCity.ts';
import { DAY_S, HOUR_S, startPaymentScenarios } from './paymentScenarios.ts';

const scenarios = await startPaymentScenarios();
const { server } = scenarios;
const { db } = server.context;

const MONEY_METHODS = ['authorize', 'capture', 'release', 'charge', 'refund'];
const DRIVER_EVENTS = ['assigned', 'arrived', 'started'];

/** Applies one entry of `faults` to each call, and returns a function that ends the faults. */
function injectFaults(faults) {
  const remainingFaults = [...faults];
  const outcomesByKey = new Map();
  const stalledRequests = [];

  async function interceptRequest(forwardRequest, { key }) {
    const fault = remainingFaults.shift();
    // Like a real provider, this decides each key once.
    function processRequest() {
      if (fault === 'decline' && !outcomesByKey.has(key)) {
        outcomesByKey.set(key, 'declined');
      }
      if (outcomesByKey.get(key) === 'declined') {
        return { status: 'declined' };
      }
      outcomesByKey.set(key, 'forwarded');
      return forwardRequest();
    }

    switch (fault) {
      case 'lose_request':
        throw new Error('Connection refused');
      case 'lose_response':
        await processRequest();
        return { status: 'unknown' };
      case 'stall':
        // The call times out, and the request takes effect after later ones.
        stalledRequests.push(processRequest);
        return { status: 'unknown' };
      default:
        return processRequest();
    }
  }

  for (const methodName of MONEY_METHODS) {
    scenarios.interceptProvider(methodName, interceptRequest);
  }
  return async () => {
    remainingFaults.length = 0;
    for (const processRequest of stalledRequests) {
      await processRequest();
    }
  };
}

async function sendEvents(ride, types) {
  for (const type of types) {
    await scenarios.sendEvent(ride, type);
  }
}

async function sendRouteChange(rider, ride, trip) {
  const quote = await scenarios.sendQuote(rider, { ...trip, rideId: ride.id });
  return quote.ok
    ? scenarios.sendUpdate(rider, ride, { quoteId: quote.body.id })
    : quote;
}

// An action that the ride's state forbids is refused, which is also worth testing.
const ACTIONS = {
  wait: () => server.advanceClock(130),
  addStop: (rider, ride) =>
    sendRouteChange(rider, ride, { stops: [TEST_PLACES.firstStop] }),
  shorten: (rider, ride) =>
    sendRouteChange(rider, ride, { destination: TEST_PLACES.otherDestination }),
  addMethod: rider => scenarios.addMethod(rider),
  deleteMethod: rider =>
    rider.api.delete(`/payment-methods/${rider.paymentMethodId}`),
  pay: ({ api, paymentMethodId }, ride) =>
    api.post(`/rides/${ride.id}/pay`).send({ paymentMethodId }),
  refund: (_rider, ride) => scenarios.sendRefund(ride, 450),
};

const ENDINGS = {
  complete: (_rider, ride) => sendEvents(ride, [...DRIVER_EVENTS, 'completed']),
  riderCancels: (rider, ride) => scenarios.sendCancellation(rider, ride),
  operatorCancels: (_rider, ride) =>
    scenarios.sendEvent(ride, 'cancelled', { reason: 'Road closed' }),
};

const actionsArbitrary = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
  minLength: 1,
  maxLength: 3,
});
const planArbitrary = fc.record({
  cardToken: fc.constantFrom('tok_card', 'tok_short_hold'),
  leadS: fc.constantFrom(undefined, undefined, 5 * DAY_S),
  driverEventCount: fc.integer({ min: 0, max: DRIVER_EVENTS.length }),
  actionsBeforeEnding: actionsArbitrary,
  ending: fc.constantFrom('complete', 'complete', ...Object.keys(ENDINGS)),
  concurrentActionsAfterEnding: actionsArbitrary,
  faults: fc.array(
    fc.oneof(
      fc.constant('none'),
      fc.constantFrom(
        'decline',
        'decline',
        'stall',
        'lose_request',
        'lose_response'
      )
    ),
    { minLength: 12, maxLength: 12 }
  ),
});

async function runAction(name, rider, ride) {
  const response = await ACTIONS[name](rider, ride);
  expect(response?.serverError).toBeFalsy();
}

async function runPlan(plan) {
  const rider = await scenarios.createPayingRider({
    cardToken: plan.cardToken,
  });
  const quote = await scenarios.createQuote(rider, { leadS: plan.leadS });
  const endFaults = injectFaults(plan.faults);
  await scenarios.sendBooking(rider, quote);
  const ride = await db.Ride.findOne({ where: { userId: rider.id } });

  await server.advanceClock(5);
  if (plan.leadS) {
    await server.advanceClock(plan.leadS - 900);
  }
  await sendEvents(ride, DRIVER_EVENTS.slice(0, plan.driverEventCount));
  for (const name of plan.actionsBeforeEnding) {
    await runAction(name, rider, ride);
  }
  await ENDINGS[plan.ending](rider, ride);
  await Promise.all(
    plan.concurrentActionsAfterEnding.map(name => runAction(name, rider, ride))
  );

  await endFaults();
  await server.advanceClock(HOUR_S);
  // Covers the retry of a release whose decline was recorded just now.
  await server.advanceClock(2 * DAY_S);
  return { rider, ride: await ride.reload() };
}

function listAmounts(ledger, ...operations) {
  return ledger
    .filter(([operation]) => operations.includes(operation))
    .map(([, amountCents]) => amountCents);
}

function sumAmounts(amounts) {
  return amounts.reduce((total, amountCents) => total + amountCents, 0);
}

test('every ride ends paid exactly or owing, in agreement with the provider', async () => {
  const observedStates = new Set();
  const property = fc.asyncProperty(planArbitrary, async plan => {
    const { rider, ride } = await runPlan(plan);
    const where = { rideId: ride.id };
    const ledger = await scenarios.listLedger(ride);
    const operations = await db.PaymentOperation.findAll({
      where,
      order: ['sequence'],
    });
    const { owing } = await scenarios.getProfile(rider);

    expect(
      operations
        .filter(({ status }) => status !== 'declined')
        .map(({ kind, amountCents }) => [kind, amountCents])
    ).toEqual(ledger);
    expect(listAmounts(ledger, 'capture', 'release')).toHaveLength(
      listAmounts(ledger, 'authorize').length
    );
    expect(
      sumAmounts(listAmounts(ledger, 'capture', 'charge')) +
        sumAmounts(owing.map(debt => debt.amountCents))
    ).toBe(ride.finalFareCents ?? 0);
    expect((await db.Payment.findOne({ where })).dueAt).toBeNull();

    for (const { kind, status } of operations) {
      observedStates.add(`${kind} ${status}`);
    }
  });

  await fc.assert(property, {
    seed: 20270108,
    numRuns: 60,
    endOnFailure: true,
  });

  const expectedStates = MONEY_METHODS.flatMap(kind => [
    `${kind} succeeded`,
    `${kind} declined`,
  ]);
  expect(observedStates).toEqual(new Set(expectedStates));
}, 240_000);
