// Names the places of a trip by their index: pickup, stops, destination.
import type { Coordinate } from '../contract/places.ts';

export type WaypointRole =
  { kind: 'pickup' | 'destination' } | { kind: 'stop'; stopNumber: number };

export function getWaypointRole(
  waypoints: readonly unknown[],
  index: number
): WaypointRole {
  if (index === 0) return { kind: 'pickup' };
  if (index === waypoints.length - 1) return { kind: 'destination' };
  return { kind: 'stop', stopNumber: index };
}

/** "Pickup", "Stop 1" or "Destination". */
export function formatWaypointRole(role: WaypointRole): string {
  if (role.kind === 'stop') return `Stop ${role.stopNumber}`;
  return role.kind === 'pickup' ? 'Pickup' : 'Destination';
}

/** Each place of `trip` with its role, in driving order. */
export function listTripPins<Point extends Coordinate>(trip: {
  pickup: Point;
  stops: readonly Point[];
  destination: Point;
}): (Point & WaypointRole)[] {
  const points = [trip.pickup, ...trip.stops, trip.destination];
  return points.map((point, index) => ({
    ...point,
    ...getWaypointRole(points, index),
  }));
}
