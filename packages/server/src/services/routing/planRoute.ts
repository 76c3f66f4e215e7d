import { ApiError } from '@evenfare/shared/contract/errors';
import type { Route, Trip } from '@evenfare/shared/contract/places';
import { OUTSIDE_AREA_MESSAGE } from '@evenfare/shared/rules/coverage';
import {
  listTripPlaces,
  STOPS_TOO_CLOSE_MESSAGE,
} from '@evenfare/shared/rules/stops';
import { checkTrip, type TripViolation } from '@evenfare/shared/rules/trip';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { listAreas } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { computeRoute } from './computeRoute.ts';

function describeViolation({ code, placeIndex }: TripViolation): string {
  if (code === 'stops_too_close') {
    return STOPS_TOO_CLOSE_MESSAGE;
  }
  return placeIndex === 0
    ? OUTSIDE_AREA_MESSAGE
    : 'That destination is outside the area we serve.';
}

/**
 * Validates a trip and routes it on the map of its pickup's area. An error's
 * `details.placeIndex` counts the trip's places from 0 at the pickup.
 */
export async function planRoute(
  context: ServiceContext,
  trip: Trip
): Promise<{ area: ServiceArea; route: Route }> {
  const { area, violation } = checkTrip(await listAreas(context), trip);
  if (violation) {
    const { code, placeIndex } = violation;
    throw new ApiError(code, describeViolation(violation), { placeIndex });
  }
  const route = await computeRoute(context, area, listTripPlaces(trip));
  // Places that are far enough apart can still snap to the same point.
  if (route.distanceM === 0) {
    throw new ApiError(
      'no_route',
      'These places share the same spot on the road. Please choose another destination.'
    );
  }
  return { area, route };
}
