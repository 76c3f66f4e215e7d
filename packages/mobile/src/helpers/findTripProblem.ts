// Explains why a trip cannot be quoted, before the server is asked.
import type { Area } from '@evenfare/shared/contract/areas';
import type { Trip } from '@evenfare/shared/contract/places';
import {
  findCoveringArea,
  OUTSIDE_AREA_MESSAGE,
} from '@evenfare/shared/rules/coverage';
import {
  findTooCloseIndex,
  listTripPlaces,
  STOPS_TOO_CLOSE_MESSAGE,
} from '@evenfare/shared/rules/stops';
import { PICKUP_INDEX } from './waypoints.ts';

export interface TripProblem {
  title: string;
  detail: string;
  /** The waypoint that the rider should change. */
  waypointIndex: number;
}

export function findTripProblem(trip: Trip, areas: Area[]): TripProblem | null {
  const places = listTripPlaces(trip);
  if (!findCoveringArea(areas, trip.pickup)) {
    return {
      title: OUTSIDE_AREA_MESSAGE,
      detail: 'Your pickup is outside the areas we serve.',
      waypointIndex: PICKUP_INDEX,
    };
  }
  if (!findCoveringArea(areas, trip.destination)) {
    return {
      title: OUTSIDE_AREA_MESSAGE,
      detail: 'Your destination is outside the areas we serve.',
      waypointIndex: places.length - 1,
    };
  }
  const tooCloseIndex = findTooCloseIndex(places);
  if (tooCloseIndex === null) return null;
  return {
    title: 'Two places are too close',
    detail: STOPS_TOO_CLOSE_MESSAGE,
    waypointIndex: tooCloseIndex,
  };
}
