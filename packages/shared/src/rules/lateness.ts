// When a car counts as late for its pickup.
import type { RideStatus } from '../contract/ride.ts';
import { addSeconds, isAfter, type Instant } from './instant.ts';

const LATENESS_TOLERANCE_S = 300;

export interface LatenessState {
  status: RideStatus;
  scheduledFor: Instant | null;
  /** For a ride-now, the arrival estimated by its driver's first position. */
  promisedArrivalAt: Instant | null;
  lateNoticeAt: Instant | null;
}

export interface ArrivalEstimate {
  at: Instant;
  etaS: number;
}

/** The last arrival that is on time; null while no time has been promised. */
export function getOnTimeLimit(ride: LatenessState): Date | null {
  const pickupTime = ride.scheduledFor ?? ride.promisedArrivalAt;
  return pickupTime === null
    ? null
    : addSeconds(pickupTime, LATENESS_TOLERANCE_S);
}

/** Returns what a position changes about its ride, or null if nothing. */
export function classifyArrivalEstimate(
  ride: LatenessState,
  { at, etaS }: ArrivalEstimate
): 'first_promise' | 'late' | null {
  if (ride.status !== 'driver_assigned' || ride.lateNoticeAt !== null) {
    return null;
  }
  const onTimeLimit = getOnTimeLimit(ride);
  if (onTimeLimit === null) {
    return 'first_promise';
  }
  return isAfter(addSeconds(at, etaS), onTimeLimit) ? 'late' : null;
}
