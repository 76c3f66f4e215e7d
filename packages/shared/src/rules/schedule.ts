// The limits on when a ride can be scheduled and edited, and how long a car waits.
import type { RideStatus } from '../contract/ride.ts';
import {
  addSeconds,
  getLaterInstant,
  isAfter,
  type Instant,
} from './instant.ts';

const MIN_SCHEDULE_LEAD_S = 30 * 60;
const MAX_SCHEDULE_LEAD_S = 168 * 3600;
const EDIT_LEAD_S = 60 * 60;
const FREE_WAIT_S = 5 * 60;
const SCHEDULED_FREE_WAIT_S = 15 * 60;

/** Matching starts this long before a scheduled pickup. */
export const MATCHING_LEAD_S = 20 * 60;
export const MATCHING_TIMEOUT_S = 5 * 60;
/** A rider with no driver is warned this long before a scheduled pickup. */
export const NO_DRIVER_WARNING_LEAD_S = 10 * 60;

/** Both ends are inclusive. */
export function getScheduleWindow(now: Instant) {
  return {
    earliest: addSeconds(now, MIN_SCHEDULE_LEAD_S),
    latest: addSeconds(now, MAX_SCHEDULE_LEAD_S),
  };
}

/** Returns the message for a pickup time outside the window, otherwise null. */
export function getScheduleWindowError(
  scheduledFor: Instant,
  now: Instant
): string | null {
  const { earliest, latest } = getScheduleWindow(now);
  if (isAfter(earliest, scheduledFor)) {
    return 'Choose a time at least 30 minutes from now.';
  }
  if (isAfter(scheduledFor, latest)) {
    return 'Choose a time within the next 7 days.';
  }
  return null;
}

/** The last instant at which a scheduled ride can be edited. */
export function getEditableUntil(scheduledFor: Instant): Date {
  return addSeconds(scheduledFor, -EDIT_LEAD_S);
}

export function canEditScheduledRide(
  ride: { status: RideStatus; scheduledFor: Instant | null },
  now: Instant
): boolean {
  return (
    ride.status === 'scheduled' &&
    ride.scheduledFor !== null &&
    !isAfter(now, getEditableUntil(ride.scheduledFor))
  );
}

/** The first instant at which operations may declare a no-show. */
export function getFreeWaitUntil(
  arrivedAt: Instant,
  scheduledFor: Instant | null
): Date {
  return scheduledFor === null
    ? addSeconds(arrivedAt, FREE_WAIT_S)
    : addSeconds(
        getLaterInstant(arrivedAt, scheduledFor),
        SCHEDULED_FREE_WAIT_S
      );
}
