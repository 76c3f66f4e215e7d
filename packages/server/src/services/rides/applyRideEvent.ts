// Applies an event from operations to a ride, once for each event id.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { RideEvent } from '@evenfare/shared/contract/opsRides';
import { isBeforeTrip } from '@evenfare/shared/rules/rideTransitions';
import type { Transaction } from 'sequelize';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';
import { applyCancellation } from './applyCancellation.ts';
import { applyDueDeadlines } from './applyDueDeadlines.ts';
import { completeTrip } from './completeTrip.ts';
import {
  assignDriver,
  declareNoShow,
  recordArrival,
  recordStopReached,
  startTrip,
  unassignDriver,
} from './driverEvents.ts';
import { lockRide } from './lockRide.ts';
import { markRideLate } from './markRideLate.ts';
import { verifyPin } from './pickupPin.ts';
import { createRideStateError } from './rideErrors.ts';
import { settleAndReloadRide } from './settleAndReloadRide.ts';

function assertFromCurrentDriver(ride: RideRow, event: RideEvent): void {
  if (
    event.type !== 'assigned' &&
    'driverId' in event &&
    event.driverId !== ride.driverId
  ) {
    throw createRideStateError(
      ride,
      'That driver isn’t assigned to this ride.'
    );
  }
}

function dispatchEvent(
  context: ServiceContext,
  ride: RideRow,
  event: RideEvent,
  transaction: Transaction
): Promise<void> {
  switch (event.type) {
    case 'assigned':
      return assignDriver(context, ride, event, transaction);
    case 'unassigned':
      return unassignDriver(context, ride, transaction);
    case 'arrived':
      return recordArrival(context, ride, transaction);
    case 'started':
      return startTrip(context, ride, transaction);
    case 'stop_reached':
      return recordStopReached(context, ride, event.index, transaction);
    case 'completed':
      return completeTrip(context, ride, event.endPlace, transaction);
    case 'no_show':
      return declareNoShow(context, ride, transaction);
    case 'late':
      if (!isBeforeTrip(ride.status)) {
        throw createRideStateError(ride);
      }
      return markRideLate(context, ride, transaction);
    case 'cancelled':
      return applyCancellation(
        context,
        ride,
        { cause: 'operator', reason: event.reason },
        transaction
      );
  }
}

/** Returns `wrong_pin` instead of throwing, so that the failure count commits. */
async function recordEvent(
  context: ServiceContext,
  rideId: string,
  event: RideEvent,
  transaction: Transaction
): Promise<RideRow | 'wrong_pin'> {
  const { db, clock } = context;
  const ride = await lockRide(context, { id: rideId }, transaction);
  if (!ride.confirmedAt) {
    throw createNotFoundError('ride');
  }
  const eventKey = { rideId, id: event.id };
  if (await db.RideEvent.findOne({ where: eventKey, raw: true, transaction })) {
    return ride;
  }

  await applyDueDeadlines(context, ride, transaction);
  assertFromCurrentDriver(ride, event);
  if (
    event.type === 'started' &&
    ride.status === 'arrived' &&
    !(await verifyPin(context, ride, event.pin, transaction))
  ) {
    return 'wrong_pin';
  }
  await dispatchEvent(context, ride, event, transaction);
  await db.RideEvent.create(
    { ...eventKey, type: event.type, at: clock.now() },
    { transaction }
  );
  return ride;
}

export async function applyRideEvent(
  context: ServiceContext,
  rideId: string,
  event: RideEvent
): Promise<RideAttributes> {
  const result = await context.db.sequelize.transaction(transaction =>
    recordEvent(context, rideId, event, transaction)
  );
  if (result === 'wrong_pin') {
    throw new ApiError('wrong_pin', 'Ask the rider for their four-digit PIN.');
  }
  return result.endedAt ? settleAndReloadRide(context, result) : result;
}
