import type { Ride } from '@evenfare/shared/contract/ride';
import { isBeforeTrip } from '@evenfare/shared/rules/rideTransitions';

/** True from the late notice until the car arrives. */
export function isRunningLate({ status, lateNoticeAt }: Ride): boolean {
  return lateNoticeAt !== null && isBeforeTrip(status) && status !== 'arrived';
}
