// When a booked ride's time and route may change.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { Coordinate, Trip } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import {
  isAssignedStatus,
  isFinishedStatus,
} from '@evenfare/shared/rules/rideTransitions';
import {
  canEditScheduledRide,
  getScheduleWindowError,
} from '@evenfare/shared/rules/schedule';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { createRideStateError } from './rideErrors.ts';

// Allows for a client that rounds coordinates to five decimals.
const SAME_POINT_TOLERANCE_M = 2;

function isSamePoint(point: Coordinate, other: Coordinate | undefined) {
  return (
    other !== undefined &&
    computeDistanceM(point, other) <= SAME_POINT_TOLERANCE_M
  );
}

function assertEditable(ride: RideAttributes, now: Date): void {
  if (ride.status === 'requested' || isFinishedStatus(ride.status)) {
    throw createRideStateError(ride);
  }
  if (ride.scheduledFor && !canEditScheduledRide(ride, now)) {
    throw new ApiError(
      'edit_closed',
      'A scheduled ride can be changed until 60 minutes before its pickup.'
    );
  }
}

export function assertInScheduleWindow(scheduledFor: Date, now: Date): void {
  const message = getScheduleWindowError(scheduledFor, now);
  if (message) {
    throw new ApiError('schedule_window', message);
  }
}

export function assertCanChangeTime(ride: RideAttributes, now: Date): void {
  assertEditable(ride, now);
  if (!ride.scheduledFor) {
    throw createRideStateError(
      ride,
      'Only a scheduled ride can be moved to another time.'
    );
  }
}

export function assertCanChangeRoute(
  ride: RideAttributes,
  trip: Trip,
  now: Date
): void {
  if (!isAssignedStatus(ride.status)) {
    assertEditable(ride, now);
  }
  if (ride.status !== 'scheduled' && !isSamePoint(ride.pickup, trip.pickup)) {
    throw createRideStateError(ride, 'The pickup can no longer be changed.');
  }
  const keepsReachedStops = ride.stops
    .slice(0, ride.stopsReachedAt.length)
    .every((stop, index) => isSamePoint(stop, trip.stops[index]));
  if (!keepsReachedStops) {
    throw createRideStateError(
      ride,
      'A stop you’ve already reached can’t be changed.'
    );
  }
}
