// Plays random rider actions, operations events and clock jumps against the
// server and against a reference model, and compares them after every step.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createRideScenarios,
  getErrorCode,
  NEXT_EVENT_BY_STATUS,
  OTHER_DRIVER,
  TEST_DRIVER,
} from '../support/rideScenarios.ts';
import { TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';
import { RideModel } from './rideModel.ts';

const SEED = 20270314;
const RUN_COUNT = 50;
const STEP_COUNT_AFTER_END = 2;

const server = await startTestServer();
const scenarios = createRideScenarios(server);

async function advanceClock({ model }, { seconds }) {
  model.advanceClock(seconds);
  await server.advanceClock(seconds);
}

function advanceClockToPickup(run, { offsetS }) {
  const { pickupS, nowS } = run.model;
  return advanceClock(run, {
    seconds: Math.max(1, (pickupS ?? 0) + offsetS - nowS),
  });
}

async function sendEvent({ ride, model }, { type, driver }) {
  const request = scenarios.sendEvent(ride, type, { driver, reason: 'Snow' });
  expect(await getErrorCode(request)).toBe(model.applyEvent(type, driver.id));
}

// Purely random events rarely get a ride past its first statuses.
function sendNextEvent(run) {
  const { status, driverId } = run.model;
  const driver = driverId === OTHER_DRIVER.id ? OTHER_DRIVER : TEST_DRIVER;
  return sendEvent(run, {
    type: NEXT_EVENT_BY_STATUS[status] ?? 'assigned',
    driver,
  });
}

async function waitAndDeclareNoShow(run, { seconds }) {
  if (run.model.status === 'arrived') {
    await advanceClock(run, { seconds });
  }
  await sendEvent(run, { type: 'no_show', driver: TEST_DRIVER });
}

async function reportLocation(run, { driver, etaS }) {
  await advanceClock(run, { seconds: 1 });
  run.model.reportLocation(driver.id, etaS);
  await scenarios.reportLocation(run.ride, { driverId: driver.id, etaS });
}

async function cancelRide({ rider, ride, model }, { maxFeeCents }) {
  const request = scenarios.sendCancellation(rider, ride, { maxFeeCents });
  expect(await getErrorCode(request)).toBe(model.cancelRide(maxFeeCents));
}

async function changeTime({ rider, ride, model }, { leadS }) {
  const request = scenarios.sendUpdate(rider, ride, {
    scheduledFor: server.clock.getInstantAfter(leadS),
  });
  expect(await getErrorCode(request)).toBe(model.changeTime(leadS));
}

async function changeRoute({ rider, ride, model }, { stops }) {
  const { body: quote, ok } = await scenarios.sendQuote(rider, {
    rideId: ride.id,
    stops,
  });
  expect(quote.code).toBe(model.changeRoute(quote.options?.[0].fareCents));
  if (ok) {
    await scenarios.sendUpdate(rider, ride, { quoteId: quote.id }).expect(200);
  }
}

function defineStep(weight, action, parameters = {}) {
  const arbitrary = fc.record(parameters).map(values => ({
    apply: run => action(run, values),
    toString: () => `${action.name}(${JSON.stringify(values)})`,
  }));
  return { weight, arbitrary };
}

const driver = fc.constantFrom(
  TEST_DRIVER,
  TEST_DRIVER,
  TEST_DRIVER,
  OTHER_DRIVER
);
const stepArbitrary = fc.oneof(
  defineStep(14, advanceClock, {
    seconds: fc.constantFrom(1, 60, 119, 120, 121, 121, 179, 299, 300),
  }),
  defineStep(2, advanceClock, {
    seconds: fc.constantFrom(900, 10_799, 10_800),
  }),
  defineStep(6, advanceClockToPickup, {
    offsetS: fc.constantFrom(
      -3600,
      -3599,
      -1201,
      -1200,
      -600,
      -1,
      0,
      300,
      301,
      900
    ),
  }),
  defineStep(14, sendNextEvent),
  defineStep(6, sendEvent, {
    driver,
    type: fc.constantFrom(
      'assigned',
      'unassigned',
      'arrived',
      'started',
      'completed'
    ),
  }),
  defineStep(2, sendEvent, { driver, type: fc.constant('unassigned') }),
  defineStep(6, waitAndDeclareNoShow, {
    seconds: fc.constantFrom(299, 300, 2100),
  }),
  defineStep(1, sendEvent, {
    driver,
    type: fc.constantFrom('late', 'cancelled'),
  }),
  defineStep(8, reportLocation, {
    driver,
    etaS: fc.constantFrom(0, 60, 299, 300, 899, 1500),
  }),
  defineStep(3, cancelRide, {
    maxFeeCents: fc.constantFrom(null, 0, 499, 500),
  }),
  defineStep(2, changeTime, { leadS: fc.constantFrom(1799, 1800, 3600, 7000) }),
  defineStep(2, changeRoute, {
    stops: fc.subarray([TEST_PLACES.firstStop, TEST_PLACES.secondStop]),
  })
);
const leadArbitrary = fc.constantFrom(undefined, undefined, 1800, 3600, 7200);

async function expectRideToMatchModel({ rider, ride, model }) {
  const current = await scenarios.getRide(rider, ride);
  expect(current).toMatchObject({
    status: model.status,
    driverId: model.driverId,
    quotedFareCents: model.fareCents,
    finalFareCents: model.finalFareCents,
    cancellation: model.feeCents === null ? null : { feeCents: model.feeCents },
  });
  // An ending inside one clock jump supersedes a late notice.
  if (!model.isFinished) {
    expect(current.lateNoticeAt !== null).toBe(model.isLate);
  }
}

async function expectChargesToMatchModel({ ride, model }) {
  const chargedCents = (await scenarios.listLedgerEntries(ride))
    .filter(([op]) => op === 'capture' || op === 'charge')
    .reduce((sum, [, amountCents]) => sum + amountCents, 0);
  expect(chargedCents).toBe(model.finalFareCents ?? 0);
}

/** Returns the ride's final state. */
async function playRide(leadS, steps) {
  const rider = await scenarios.createPayingRider();
  const ride = await scenarios.bookRide(rider, { leadS });
  const model = new RideModel({
    pickupS: leadS ?? null,
    fareCents: ride.quotedFareCents,
  });
  const run = { rider, ride, model };

  let finishedStepCount = 0;
  for (const step of steps) {
    await step.apply(run);
    await expectRideToMatchModel(run);
    finishedStepCount += model.isFinished ? 1 : 0;
    if (finishedStepCount > STEP_COUNT_AFTER_END) break;
  }
  await expectChargesToMatchModel(run);
  return scenarios.getRide(rider, ride);
}

test(
  'random histories have no illegal transition and no wrong fee',
  { timeout: 240_000 },
  async () => {
    const endings = new Set();
    const stepsArbitrary = fc.array(stepArbitrary, {
      maxLength: 80,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(leadArbitrary, stepsArbitrary, async (leadS, steps) => {
        const { status, cancellationCause, finalFareCents } = await playRide(
          leadS,
          steps
        );
        endings.add(
          `${cancellationCause ?? status} ${finalFareCents ? 'charged' : 'free'}`
        );
      }),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true }
    );

    // Guards against a generator that stops reaching some endings.
    expect([...endings]).toEqual(
      expect.arrayContaining([
        'completed charged',
        'no_driver free',
        'rider free',
        'rider charged',
        'no_show charged',
        'operator free',
        'driver_silent free',
      ])
    );
  }
);
