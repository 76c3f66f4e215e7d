// What it costs a rider to cancel a ride at a given instant.
import type { RideStatus } from '../contract/ride.ts';
import { addSeconds, isAfter, type Instant } from './instant.ts';
import { isAssignedStatus, isBeforeTrip } from './rideTransitions.ts';

export const CANCELLATION_FEE_CENTS = 500;

const FREE_AFTER_ASSIGNMENT_S = 120;
const FREE_BEFORE_PICKUP_S = 3600;

interface CancellableRide {
  status: RideStatus;
  scheduledFor: Instant | null;
  assignedAt: Instant | null;
  lateNoticeAt: Instant | null;
}

export interface CancellationTerms {
  feeCents: number;
  /** The last free instant; null if a fee is due or no time limit applies. */
  freeUntil: string | null;
}

/** Returns null when cancelling is free with no time limit. */
function getFreeUntil(ride: CancellableRide): Date | null {
  if (ride.lateNoticeAt !== null) {
    return null;
  }
  if (ride.status === 'scheduled' && ride.scheduledFor !== null) {
    return addSeconds(ride.scheduledFor, -FREE_BEFORE_PICKUP_S);
  }
  if (isAssignedStatus(ride.status) && ride.assignedAt !== null) {
    return addSeconds(ride.assignedAt, FREE_AFTER_ASSIGNMENT_S);
  }
  return null;
}

/** Returns null when the rider can no longer cancel. */
export function getCancellationTerms(
  ride: CancellableRide,
  now: Instant
): CancellationTerms | null {
  if (!isBeforeTrip(ride.status)) {
    return null;
  }
  const freeUntil = getFreeUntil(ride);
  if (freeUntil && isAfter(now, freeUntil)) {
    return { feeCents: CANCELLATION_FEE_CENTS, freeUntil: null };
  }
  return { feeCents: 0, freeUntil: freeUntil?.toISOString() ?? null };
}
