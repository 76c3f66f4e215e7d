// Chooses what a map that follows a ride keeps in view.
import type { Coordinate } from '../contract/places.ts';
import { locateCarOnRoute } from './routeProgress.ts';
import type { TrackedTrip } from './trackedTrip.ts';

// About 200 m. The bounds snap outward to this grid, so the camera moves every
// few blocks instead of with every position.
const GRID_STEP_DEGREES = 0.002;

function listVisibleCoordinates(
  trip: TrackedTrip,
  approachRoute: Coordinate[]
): Coordinate[] {
  const { status, location, legs, pickup, destination } = trip;
  if (!location) {
    return [pickup, ...legs.flat(), destination];
  }
  if (status === 'in_trip') {
    const position = locateCarOnRoute(legs, trip.reachedStopCount, location);
    return [location, ...position.remainingRoute, destination];
  }
  const position = locateCarOnRoute([approachRoute], 0, location);
  return [location, ...position.remainingRoute, pickup];
}

/** The southwest and northeast corners around the car and the road ahead. */
export function computeFollowBounds(
  trip: TrackedTrip,
  approachRoute: Coordinate[] = []
): [Coordinate, Coordinate] {
  const coordinates = listVisibleCoordinates(trip, approachRoute);
  const latSteps = coordinates.map(({ lat }) => lat / GRID_STEP_DEGREES);
  const lonSteps = coordinates.map(({ lon }) => lon / GRID_STEP_DEGREES);
  return [
    {
      lat: Math.floor(Math.min(...latSteps)) * GRID_STEP_DEGREES,
      lon: Math.floor(Math.min(...lonSteps)) * GRID_STEP_DEGREES,
    },
    {
      lat: Math.ceil(Math.max(...latSteps)) * GRID_STEP_DEGREES,
      lon: Math.ceil(Math.max(...lonSteps)) * GRID_STEP_DEGREES,
    },
  ];
}
