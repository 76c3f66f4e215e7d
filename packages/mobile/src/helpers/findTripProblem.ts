// Explains why a trip cannot be quoted, before the server is asked.
import type { Area } from '@evenfare/shared/contract/areas';
import type { Trip } from '@evenfare/shared/contract/places';
import { OUTSIDE_AREA_MESSAGE } from '@evenfare/shared/rules/coverage';
import { STOPS_TOO_CLOSE_MESSAGE } from '@evenfare/shared/rules/stops';
import { checkTrip } from '@evenfare/shared/rules/trip';
import { PICKUP_INDEX } from './waypoints.ts';

interface TripProblem {
  title: string;
  detail: string;
  /** The waypoint that the rider should change. */
  waypointIndex: number;
}

export function findTripProblem(trip: Trip, areas: Area[]): TripProblem | null {
  const { violation } = checkTrip(areas, trip);
  if (!violation) return null;

  const { code, placeIndex: waypointIndex } = violation;
  if (code === 'stops_too_close') {
    return {
      title: 'Two places are too close',
      detail: STOPS_TOO_CLOSE_MESSAGE,
      waypointIndex,
    };
  }
  const placeName = waypointIndex === PICKUP_INDEX ? 'pickup' : 'destination';
  return {
    title: OUTSIDE_AREA_MESSAGE,
    detail: `Your ${placeName} is outside the areas we serve.`,
    waypointIndex,
  };
}
