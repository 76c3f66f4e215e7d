// Which roads a location may snap to.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { CAR_COSTING, type Router } from './router.ts';
import { WIDEST_SNAP } from './valhallaConfig.ts';

export interface RouterLocation extends Coordinate {
  search_filter?: Record<string, string | boolean>;
  /** How many junctions a road must connect to before Valhalla looks no further. */
  minimum_reachability?: number;
}

/** A place where a rider gets in or out: never a motorway, its ramp or a tunnel. */
export function createCurbLocation(
  { lat, lon }: Coordinate,
  { allowsBridge = false } = {}
): RouterLocation {
  return {
    lat,
    lon,
    search_filter: {
      max_road_class: 'trunk',
      exclude_tunnel: true,
      // A pin at a viaduct means the street below it.
      exclude_bridge: !allowsBridge,
    },
  };
}

/** Returns, for each location, whether it has a road within the snap distance. */
export async function checkSnappable(
  router: Router,
  locations: RouterLocation[]
): Promise<boolean[]> {
  const results = (await router.locate({ ...CAR_COSTING, locations })) as {
    edges: unknown[] | null;
  }[];
  return results.map(({ edges }) => Boolean(edges?.length));
}

/** Allows a bridge for the coordinates that have no other road nearby. */
export async function resolveCurbLocations(
  router: Router,
  coordinates: Coordinate[]
): Promise<RouterLocation[]> {
  const isSnappable = await checkSnappable(
    router,
    coordinates.map(coordinate => createCurbLocation(coordinate))
  );
  return coordinates.map((coordinate, index) =>
    createCurbLocation(coordinate, { allowsBridge: !isSnappable[index] })
  );
}

/**
 * Yields ways to snap a trip, cheapest and closest first: to the nearest roads,
 * to the nearest connected ones, then to any in walking distance.
 */
export async function* generateSnapAttempts(
  router: Router,
  coordinates: Coordinate[]
): AsyncGenerator<RouterLocation[]> {
  yield coordinates.map(coordinate => ({
    ...createCurbLocation(coordinate),
    minimum_reachability: 0,
  }));
  const curbs = await resolveCurbLocations(router, coordinates);
  yield curbs;
  // One at a time, because a wide snap can move a place that is on a good road.
  for (const [index, curb] of curbs.entries()) {
    yield curbs.with(index, { ...curb, ...WIDEST_SNAP });
  }
}
