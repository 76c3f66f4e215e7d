// The effect of each driver's event, up to the trip's end, on a locked ride.
import type { RideEvent } from '@evenfare/shared/contract/opsRides';
import { addSeconds, getLaterInstant } from '@evenfare/shared/rules/instant';
import {
  getFreeWaitUntil,
  MATCHING_TIMEOUT_S,
} from '@evenfare/shared/rules/schedule';
import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { createInvalidFieldError } from '../errors.ts';
import { applyCancellation } from './applyCancellation.ts';
import { getCancellationFeeCents } from './cancellationFee.ts';
import { notifyRider } from './notifyRider.ts';
import { createRideStateError } from './rideErrors.ts';
import { saveRideChange } from './saveRideChange.ts';
import { transitionRide } from './transitionRide.ts';

export async function assignDriver(
  context: ServiceContext,
  ride: RideRow,
  { driverId, driver, rangeKm }: Extract<RideEvent, { type: 'assigned' }>,
  transaction: Transaction
): Promise<void> {
  if (driver.id !== driverId) {
    throw createInvalidFieldError(
      'driver.id',
      'driver.id must equal driverId.'
    );
  }
  const now = context.clock.now();
  await transitionRide(
    context,
    ride,
    {
      status: 'driver_assigned',
      driverId,
      driver,
      rangeKm: rangeKm ?? null,
      assignedAt: now,
      driverSeenAt: now,
    },
    transaction
  );
  await notifyRider(context, ride, 'driver_assigned', transaction);
}

export async function unassignDriver(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  const now = context.clock.now();
  const { scheduledFor, warningDueAt } = ride;
  await transitionRide(
    context,
    ride,
    {
      status: 'matching',
      matchingDeadlineAt: getLaterInstant(
        addSeconds(now, MATCHING_TIMEOUT_S),
        scheduledFor ?? now
      ),
      // An overdue warning would only repeat the notice sent below.
      warningDueAt: warningDueAt && warningDueAt > now ? warningDueAt : null,
      driverDropCount: ride.driverDropCount + 1,
      driverId: null,
      driver: null,
      driverSeenAt: null,
      rangeKm: null,
      assignedAt: null,
      promisedArrivalAt: null,
      arrivedAt: null,
      pinFailureCount: 0,
      pinLockedUntil: null,
    },
    transaction
  );
  await notifyRider(context, ride, 'driver_dropped', transaction);
}

export async function recordArrival(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  const now = context.clock.now();
  await transitionRide(
    context,
    ride,
    { status: 'arrived', arrivedAt: now, driverSeenAt: now },
    transaction
  );
  await notifyRider(context, ride, 'driver_arrived', transaction);
}

export async function startTrip(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  const now = context.clock.now();
  await transitionRide(
    context,
    ride,
    { status: 'in_trip', startedAt: now, driverSeenAt: now },
    transaction
  );
}

/** Stops are reached in order. Without `stopIndex`, the next one is meant. */
export async function recordStopReached(
  context: ServiceContext,
  ride: RideRow,
  stopIndex: number | null | undefined,
  transaction: Transaction
): Promise<void> {
  if (ride.status !== 'in_trip') {
    throw createRideStateError(ride);
  }
  const nextIndex = ride.stopsReachedAt.length;
  if (nextIndex === ride.stops.length) {
    throw createRideStateError(ride, 'This trip has no stop left to reach.');
  }
  if ((stopIndex ?? nextIndex) !== nextIndex) {
    throw createRideStateError(ride, `The next stop has index ${nextIndex}.`);
  }
  const now = context.clock.now();
  await saveRideChange(
    context,
    ride,
    {
      stopsReachedAt: [...ride.stopsReachedAt, now.toISOString()],
      tripRevision: ride.tripRevision + 1,
      driverSeenAt: now,
    },
    transaction
  );
}

export async function declareNoShow(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  if (ride.status !== 'arrived' || !ride.arrivedAt) {
    throw createRideStateError(ride);
  }
  const now = context.clock.now();
  if (now < getFreeWaitUntil(ride.arrivedAt, ride.scheduledFor)) {
    throw createRideStateError(ride, 'The free waiting time isn’t over yet.');
  }
  await applyCancellation(
    context,
    ride,
    { cause: 'no_show', feeCents: getCancellationFeeCents(ride, now) },
    transaction
  );
}
