import type { Coordinate, Route } from '@evenfare/shared/contract/places';
import {
  encodeRoutePolyline,
  parseRoutePolyline,
} from '@evenfare/shared/geo/routePolyline';
import { CAR_COSTING, catchNoPath, type Router } from './router.ts';
import { generateSnapAttempts, type RouterLocation } from './snapping.ts';

const VALHALLA_SHAPE_PRECISION = 6;

interface ValhallaRouteResult {
  trip: {
    /** `length` is in kilometers and `time` in seconds. */
    summary: { length: number; time: number };
    legs: { shape: string }[];
  };
}

function requestRoute(router: Router, locations: RouterLocation[]) {
  return catchNoPath<ValhallaRouteResult>(
    router.route({ ...CAR_COSTING, locations, directions_type: 'none' })
  );
}

async function requestRouteWithRetries(
  router: Router,
  coordinates: Coordinate[]
) {
  for await (const locations of generateSnapAttempts(router, coordinates)) {
    const response = await requestRoute(router, locations);
    if (response) {
      return response;
    }
  }
  return null;
}

/** Returns the route through `coordinates` in order, or null if there is none. */
export async function findRoute(
  router: Router,
  coordinates: Coordinate[]
): Promise<Route | null> {
  const response = await requestRouteWithRetries(router, coordinates);
  if (!response) {
    return null;
  }
  const { summary, legs } = response.trip;
  // Each later leg repeats the last point of the leg before it.
  const shape = legs.flatMap((leg, index) =>
    parseRoutePolyline(leg.shape, VALHALLA_SHAPE_PRECISION).slice(
      index === 0 ? 0 : 1
    )
  );
  return {
    distanceM: Math.round(summary.length * 1000),
    durationS: Math.round(summary.time),
    routePolyline: encodeRoutePolyline(shape),
  };
}
