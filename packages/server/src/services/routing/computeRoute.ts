import { ApiError } from '@evenfare/shared/contract/errors';
import type { Coordinate, Route } from '@evenfare/shared/contract/places';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import type { StorageContext } from '../context.ts';
import { findRoute } from './findRoute.ts';
import { getRouter, type Router } from './router.ts';
import { checkSnappable, createCurbLocation } from './snapping.ts';

function describePlace(placeIndex: number, placeCount: number): string {
  if (placeIndex === 0) {
    return 'your pickup';
  }
  return placeIndex === placeCount - 1
    ? 'your destination'
    : `stop ${placeIndex}`;
}

async function createNoRouteError(
  router: Router,
  coordinates: Coordinate[]
): Promise<ApiError> {
  const isSnappable = await checkSnappable(
    router,
    coordinates.map(coordinate =>
      createCurbLocation(coordinate, { allowsBridge: true })
    )
  );
  const placeIndex = isSnappable.indexOf(false);
  if (placeIndex === -1) {
    return new ApiError(
      'no_route',
      'We couldn’t find a way to drive between these places.'
    );
  }
  return new ApiError(
    'no_route',
    `Our cars can’t reach ${describePlace(placeIndex, coordinates.length)}. Please choose another place.`,
    { placeIndex }
  );
}

/** Routes on the area's map with no coverage or spacing check. Throws `no_route`. */
export async function computeRoute(
  { settings }: StorageContext,
  area: Pick<ServiceArea, 'datasetId'>,
  coordinates: Coordinate[]
): Promise<Route> {
  const router = await getRouter(settings, area.datasetId);
  const route = await findRoute(router, coordinates);
  if (!route) {
    throw await createNoRouteError(router, coordinates);
  }
  return route;
}
