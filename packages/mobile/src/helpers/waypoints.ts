// A route that is being edited: the pickup, the stops and the destination as
// one ordered list in which any place may still be missing.
import {
  MAX_STOP_COUNT,
  type Place,
  type Trip,
} from '@evenfare/shared/contract/places';
import { getWaypointRole } from '@evenfare/shared/rules/waypointRoles';

export type Waypoints = readonly (Place | null)[];

export const PICKUP_INDEX = 0;
export const EMPTY_WAYPOINTS: Waypoints = [null, null];

export function countStops(waypoints: Waypoints): number {
  return waypoints.length - EMPTY_WAYPOINTS.length;
}

export function canAddStop(waypoints: Waypoints): boolean {
  return countStops(waypoints) < MAX_STOP_COUNT;
}

/** Inserts an empty stop before the destination. */
export function addStop(waypoints: Waypoints): Waypoints {
  return canAddStop(waypoints)
    ? [...waypoints.slice(0, -1), null, ...waypoints.slice(-1)]
    : waypoints;
}

export function removeStop(waypoints: Waypoints, stopIndex: number): Waypoints {
  return waypoints.filter((_place, index) => index !== stopIndex);
}

export function removeEmptyStops(waypoints: Waypoints): Waypoints {
  return waypoints.filter(
    (place, index) => place || getWaypointRole(waypoints, index).kind !== 'stop'
  );
}

/** Swaps a stop with the next stop, or with the destination. */
export function moveStopLater(
  waypoints: Waypoints,
  stopIndex: number
): Waypoints {
  return [
    ...waypoints.slice(0, stopIndex),
    ...waypoints.slice(stopIndex, stopIndex + 2).reverse(),
    ...waypoints.slice(stopIndex + 2),
  ];
}

export function replaceWaypoint(
  waypoints: Waypoints,
  targetIndex: number,
  place: Place | null
): Waypoints {
  return waypoints.map((current, index) =>
    index === targetIndex ? place : current
  );
}

/** Returns null without a pickup or a destination. Empty stops are omitted. */
export function buildTrip(waypoints: Waypoints): Trip | null {
  const pickup = waypoints[PICKUP_INDEX];
  const destination = waypoints.at(-1);
  if (!pickup || !destination) return null;
  const stops = waypoints.slice(1, -1).filter(place => place !== null);
  return { pickup, stops, destination };
}

export function isSamePlace(place: Place, other: Place | null | undefined) {
  return (
    place.label === other?.label &&
    place.lat === other.lat &&
    place.lon === other.lon
  );
}
