import type { Ride } from '../contract/ride.ts';
import { getTripInstant } from './rideCharges.ts';
import { listTripPins } from './waypointRoles.ts';

/** A past trip's places with their times. `at` is null for one never reached. */
export function listTripVisits(ride: Ride) {
  return listTripPins(ride).map((pin, index) => {
    const instantsByKind = {
      pickup: getTripInstant(ride),
      stop: ride.stopsReachedAt[index - 1] ?? null,
      destination: ride.status === 'completed' ? ride.endedAt : null,
    };
    return { pin, at: instantsByKind[pin.kind] };
  });
}
