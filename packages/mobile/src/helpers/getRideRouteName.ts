import type { Ride } from '@evenfare/shared/contract/ride';

/** The screen that shows `ride` in its current status. */
export function getRideRouteName(ride: Ride) {
  return ride.status === 'scheduled' ? 'ScheduledConfirmation' : 'LiveTrip';
}
