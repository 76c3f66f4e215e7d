import type { Coordinate } from '@evenfare/shared/contract/places';
import type { NearbyVehicle } from '@evenfare/shared/contract/vehicles';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { listOfferedClasses } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { computeDriveTimes } from '../routing/computeDriveTimes.ts';
import { getRouter } from '../routing/router.ts';
import { findFreeCars, SEARCH_RADII_M } from './findFreeCars.ts';

// More than one, because the nearest car can be across a river or off the road.
const CANDIDATE_COUNT_PER_CLASS = 4;

async function findCandidateCars(
  context: ServiceContext,
  pickup: Coordinate,
  vehicleClassIds: string[]
): Promise<NearbyVehicle[]> {
  const carsById = new Map<string, NearbyVehicle>();
  let pendingClassIds = vehicleClassIds;
  for (const radiusM of SEARCH_RADII_M) {
    const cars = await findFreeCars(context, {
      origin: pickup,
      radiusM,
      vehicleClassIds: pendingClassIds,
      maxCountPerClass: CANDIDATE_COUNT_PER_CLASS,
    });
    cars.forEach(car => carsById.set(car.id, car));
    pendingClassIds = pendingClassIds.filter(
      classId =>
        cars.filter(car => car.vehicleClassId === classId).length <
        CANDIDATE_COUNT_PER_CLASS
    );
    if (pendingClassIds.length === 0) {
      break;
    }
  }
  return [...carsById.values()];
}

/** Maps class id to seconds by road. A class with no free car nearby is absent. */
export async function estimatePickupEtas(
  context: ServiceContext,
  area: Pick<ServiceArea, 'datasetId' | 'currency'>,
  pickup: Coordinate
): Promise<Map<string, number>> {
  const etasByClassId = new Map<string, number>();
  const vehicleClasses = await listOfferedClasses(context, area);
  const cars = await findCandidateCars(
    context,
    pickup,
    vehicleClasses.map(({ id }) => id)
  );
  if (cars.length === 0) {
    return etasByClassId;
  }
  const router = await getRouter(context.settings, area.datasetId);
  const driveTimes = await computeDriveTimes(router, cars, pickup);
  for (const { car, durationS } of driveTimes) {
    const bestEtaS = etasByClassId.get(car.vehicleClassId) ?? Infinity;
    etasByClassId.set(car.vehicleClassId, Math.min(bestEtaS, durationS));
  }
  return etasByClassId;
}
