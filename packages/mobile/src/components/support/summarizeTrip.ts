import type { Ride } from '@evenfare/shared/contract/ride';
import { formatDayAndTime } from '@evenfare/shared/format/dates';

/** The two lines that identify a ride in support screens. */
export function summarizeTrip(ride: Ride, nowMs: number) {
  return {
    title: ride.destination.label,
    subtitle: formatDayAndTime(
      ride.startedAt ?? ride.scheduledFor ?? ride.createdAt,
      ride.utcOffsetMin,
      nowMs
    ),
  };
}
