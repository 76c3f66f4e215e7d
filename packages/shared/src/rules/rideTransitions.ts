// The table of legal status changes, and the groups of statuses that rules use.
import type { RideStatus } from '../contract/ride.ts';

const NEXT_STATUSES: Record<RideStatus, RideStatus[]> = {
  requested: ['scheduled', 'matching', 'cancelled'],
  scheduled: ['matching', 'cancelled'],
  matching: ['driver_assigned', 'no_driver', 'cancelled'],
  driver_assigned: ['arrived', 'matching', 'cancelled'],
  arrived: ['in_trip', 'matching', 'cancelled'],
  in_trip: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
  no_driver: [],
};

/** Open, and without a driver. */
export const UNASSIGNED_STATUSES: RideStatus[] = [
  'requested',
  'scheduled',
  'matching',
];

/** Open, and with a driver. */
export const ASSIGNED_STATUSES: RideStatus[] = [
  'driver_assigned',
  'arrived',
  'in_trip',
];

const OPEN_STATUSES = [...UNASSIGNED_STATUSES, ...ASSIGNED_STATUSES];

export function canTransition(from: RideStatus, to: RideStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isOpenStatus(status: RideStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isFinishedStatus(status: RideStatus): boolean {
  return !isOpenStatus(status);
}

export function isAssignedStatus(status: RideStatus): boolean {
  return ASSIGNED_STATUSES.includes(status);
}

/** The ride is open and its trip has not started. */
export function isBeforeTrip(status: RideStatus): boolean {
  return isOpenStatus(status) && status !== 'in_trip';
}
