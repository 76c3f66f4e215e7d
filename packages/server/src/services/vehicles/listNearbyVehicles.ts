import type { Coordinate } from '@evenfare/shared/contract/places';
import type { NearbyVehicle } from '@evenfare/shared/contract/vehicles';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import { listAreas, listOfferedClasses } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { findFreeCars, SEARCH_RADII_M } from './findFreeCars.ts';

const MAX_CAR_COUNT = 20;

/** The nearest free cars that a rider at `origin` could book. */
export async function listNearbyVehicles(
  context: ServiceContext,
  origin: Coordinate
): Promise<NearbyVehicle[]> {
  const area = findCoveringArea(await listAreas(context), origin);
  if (!area) {
    return [];
  }
  const vehicleClasses = await listOfferedClasses(context, area);
  let cars: NearbyVehicle[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    cars = await findFreeCars(context, {
      origin,
      radiusM,
      vehicleClassIds: vehicleClasses.map(({ id }) => id),
      maxCountPerClass: MAX_CAR_COUNT,
    });
    if (cars.length >= MAX_CAR_COUNT) {
      break;
    }
  }
  return cars.slice(0, MAX_CAR_COUNT);
}
