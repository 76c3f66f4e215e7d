// Advances one simulated driver by one tick of their ride.
import { randomUUID } from 'node:crypto';
import {
  opsRideEndpoints,
  type OpsRide,
  type RideEvent,
} from '@evenfare/shared/contract/opsRides';
import type { Coordinate } from '@evenfare/shared/contract/places';
import { trackingEndpoints } from '@evenfare/shared/contract/tracking';
import type { SimulatedCar } from './simulatedCar.ts';
import {
  TICK_INTERVAL_S,
  type SimulationContext,
} from './simulationContext.ts';

// At the demo pace, each phase takes about this long whatever its length.
const DEMO_APPROACH_S = 20;
const DEMO_TRIP_S = 40;
const FAST_PACE_FACTOR = 5;
const WAIT_AT_CURB_S = 6;
const LATE_DELAY_S = 600;

type DriverEventType = 'arrived' | 'started' | 'stop_reached' | 'completed';

async function sendDriverEvent(
  { callOps, controls }: SimulationContext,
  car: SimulatedCar,
  ride: OpsRide,
  type: DriverEventType
): Promise<void> {
  const body = {
    id: randomUUID(),
    type,
    driverId: car.driver.id,
    pin: controls.pin,
  } as RideEvent;
  // Each PIN is tried once, as a ride allows only five tries.
  controls.pin = type === 'started' ? null : controls.pin;
  await callOps(opsRideEndpoints.sendRideEvent, {
    params: { id: ride.id },
    body,
  });
}

function getSecondsUntil(
  { clock }: SimulationContext,
  instant: string | null | undefined
): number {
  return instant
    ? (Date.parse(instant) - clock.now().getTime()) / 1000
    : -Infinity;
}

function hasWaitedAtCurb(
  context: SimulationContext,
  since: string | null | undefined
): boolean {
  const waitS =
    context.controls.pace === 'fast'
      ? WAIT_AT_CURB_S / FAST_PACE_FACTOR
      : WAIT_AT_CURB_S;
  return getSecondsUntil(context, since) <= -waitS;
}

function computeSpeedFactor(
  { controls }: SimulationContext,
  roadTimeS: number,
  demoTimeS: number
): number {
  const demoFactor = Math.max(1, roadTimeS / demoTimeS);
  return {
    stopped: 0,
    real: 1,
    demo: demoFactor,
    fast: demoFactor * FAST_PACE_FACTOR,
  }[controls.pace];
}

async function navigateTo(
  context: SimulationContext,
  car: SimulatedCar,
  { lat, lon }: Coordinate
): Promise<void> {
  if (car.target?.lat !== lat || car.target.lon !== lon) {
    car.startRoute(
      { lat, lon },
      await context.findRoute([car.position, { lat, lon }])
    );
  }
}

// Each of the three phases resolves to the ETA in seconds.

async function driveToPickup(
  context: SimulationContext,
  car: SimulatedCar,
  ride: OpsRide
): Promise<number> {
  await navigateTo(context, car, ride.pickup);
  // The first position is on time, as it is the promise that lateness is judged by.
  if (context.controls.isRunningLate && ride.location) {
    return (
      Math.max(
        car.routeDurationS,
        getSecondsUntil(context, ride.scheduledFor)
      ) + LATE_DELAY_S
    );
  }
  if (car.hasArrived && ride.location) {
    await sendDriverEvent(context, car, ride, 'arrived');
  }
  car.driveFor(
    TICK_INTERVAL_S *
      computeSpeedFactor(context, car.routeDurationS, DEMO_APPROACH_S)
  );
  return car.remainingS;
}

async function waitForRider(
  context: SimulationContext,
  car: SimulatedCar,
  ride: OpsRide
): Promise<number> {
  const { controls } = context;
  const isRiderOnBoard =
    !controls.isWaitingAtPickup &&
    hasWaitedAtCurb(context, ride.arrivedAt) &&
    getSecondsUntil(context, ride.scheduledFor) <= 0;
  if (isRiderOnBoard && (!ride.pinRequired || controls.pin)) {
    await sendDriverEvent(context, car, ride, 'started');
  }
  return 0;
}

async function driveTrip(
  context: SimulationContext,
  car: SimulatedCar,
  ride: OpsRide
): Promise<number> {
  const remainingStops = ride.stops.slice(ride.stopsReachedAt.length);
  const [nextStop] = remainingStops;
  await navigateTo(context, car, nextStop ?? ride.destination);
  if (car.hasArrived) {
    await sendDriverEvent(
      context,
      car,
      ride,
      nextStop ? 'stop_reached' : 'completed'
    );
  } else if (hasWaitedAtCurb(context, ride.stopsReachedAt.at(-1))) {
    car.driveFor(
      TICK_INTERVAL_S * computeSpeedFactor(context, ride.durationS, DEMO_TRIP_S)
    );
  }
  const laterLegs =
    nextStop &&
    (await context.findRoute([...remainingStops, ride.destination]));
  return car.remainingS + (laterLegs?.durationS ?? 0);
}

function runPhase(
  context: SimulationContext,
  car: SimulatedCar,
  ride: OpsRide
): Promise<number> {
  switch (ride.status) {
    case 'driver_assigned':
      return driveToPickup(context, car, ride);
    case 'arrived':
      return waitForRider(context, car, ride);
    default:
      return driveTrip(context, car, ride);
  }
}

export async function driveRide(
  context: SimulationContext,
  car: SimulatedCar,
  ride: OpsRide
): Promise<void> {
  // After a restart, the car continues from its last report.
  if (!car.target && ride.location) {
    car.position = ride.location;
  }
  const etaS = Math.round(await runPhase(context, car, ride));
  if (context.controls.isReportingPositions) {
    const { lat, lon } = car.position;
    const at = context.clock.now().toISOString();
    const report = {
      rideId: ride.id,
      driverId: car.driver.id,
      lat,
      lon,
      heading: car.heading,
      etaS,
      at,
    };
    await context.callOps(trackingEndpoints.reportLocations, {
      body: { items: [report] },
    });
  }
}
