import { ApiError } from '@evenfare/shared/contract/errors';
import type { Route } from '@evenfare/shared/contract/places';
import { getArea } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { getOwnRide, type OwnRideKey } from '../rides/findRides.ts';
import { loadCurrentLocations } from '../rides/loadCurrentLocations.ts';
import { computeRoute } from '../routing/computeRoute.ts';

/** The road from the car, which may be outside the area, to the pickup. */
export async function computeApproachRoute(
  context: ServiceContext,
  key: OwnRideKey
): Promise<Route> {
  const ride = await getOwnRide(context, key);
  const location = (await loadCurrentLocations(context, [ride])).get(ride.id);
  if (ride.status !== 'driver_assigned' || !location) {
    throw new ApiError(
      'invalid_state',
      'No car has reported that it is on the way to this pickup.'
    );
  }
  const area = await getArea(context, ride.areaId);
  return computeRoute(context, area, [location, ride.pickup]);
}
