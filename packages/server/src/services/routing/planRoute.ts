import { ApiError } from '@evenfare/shared/contract/errors';
import type { Route, Trip } from '@evenfare/shared/contract/places';
import {
  findCoveringArea,
  OUTSIDE_AREA_MESSAGE,
} from '@evenfare/shared/rules/coverage';
import {
  findTooCloseIndex,
  listTripPlaces,
  STOPS_TOO_CLOSE_MESSAGE,
} from '@evenfare/shared/rules/stops';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { listAreas } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { computeRoute } from './computeRoute.ts';

/**
 * Validates a trip and routes it on the map of its pickup's area. An error's
 * `details.placeIndex` counts the trip's places from 0 at the pickup.
 */
export async function planRoute(
  context: ServiceContext,
  trip: Trip
): Promise<{ area: ServiceArea; route: Route }> {
  const places = listTripPlaces(trip);
  const areas = await listAreas(context);
  const area = findCoveringArea(areas, trip.pickup);
  if (!area) {
    throw new ApiError('outside_area', OUTSIDE_AREA_MESSAGE, { placeIndex: 0 });
  }
  if (!findCoveringArea(areas, trip.destination)) {
    throw new ApiError(
      'outside_area',
      'That destination is outside the area we serve.',
      {
        placeIndex: places.length - 1,
      }
    );
  }
  const tooCloseIndex = findTooCloseIndex(places);
  if (tooCloseIndex !== null) {
    throw new ApiError('stops_too_close', STOPS_TOO_CLOSE_MESSAGE, {
      placeIndex: tooCloseIndex,
    });
  }
  const route = await computeRoute(context, area, places);
  // Places that are far enough apart can still snap to the same point.
  if (route.distanceM === 0) {
    throw new ApiError(
      'no_route',
      'These places share the same spot on the road. Please choose another destination.'
    );
  }
  return { area, route };
}
