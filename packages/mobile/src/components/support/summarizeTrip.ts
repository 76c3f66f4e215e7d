import type { Ride } from '@evenfare/shared/contract/ride';
import { formatDayAndTime } from '@evenfare/shared/format/dates';
import { getTripInstant } from '@evenfare/shared/rules/rideCharges';

/** The two lines that identify a ride in support screens. */
export function summarizeTrip(ride: Ride, nowMs: number) {
  return {
    title: ride.destination.label,
    subtitle: formatDayAndTime(getTripInstant(ride), ride.utcOffsetMin, nowMs),
  };
}
