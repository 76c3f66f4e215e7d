import type { Coordinate } from '@evenfare/shared/contract/places';
import type { NearbyVehicle } from '@evenfare/shared/contract/vehicles';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { listOfferedClasses } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import {
  routeCarsToPickup,
  type CarRoute,
} from '../routing/routeCarsToPickup.ts';
import { getRouter } from '../routing/router.ts';
import { findFreeCars, SEARCH_RADII_M } from './findFreeCars.ts';

// More than one, because the nearest car can be across a river or off the road.
const CANDIDATE_COUNT_PER_CLASS = 6;
// Streets rarely come closer than this to a straight line, so most candidates
// can be ruled out without routing them.
const MIN_DETOUR_FACTOR = 1.2;

/** Within each class, the nearest car comes first. */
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

function canHaveShorterRoute(
  car: NearbyVehicle,
  pickup: Coordinate,
  knownRoutes: CarRoute<NearbyVehicle>[]
): boolean {
  return knownRoutes
    .filter(route => route.car.vehicleClassId === car.vehicleClassId)
    .every(
      route =>
        computeDistanceM(car, pickup) * MIN_DETOUR_FACTOR < route.distanceM
    );
}

/** Maps class id to seconds by road. A class with no free car nearby is absent. */
export async function estimatePickupEtas(
  context: ServiceContext,
  area: Pick<ServiceArea, 'datasetId' | 'currency'>,
  pickup: Coordinate
): Promise<Map<string, number>> {
  const router = await getRouter(context.settings, area.datasetId);
  const vehicleClasses = await listOfferedClasses(context, area);
  const classIds = vehicleClasses.map(({ id }) => id);
  const cars = await findCandidateCars(context, pickup, classIds);

  const nearestCars = classIds.flatMap(
    classId => cars.find(car => car.vehicleClassId === classId) ?? []
  );
  const nearestRoutes = await routeCarsToPickup(router, nearestCars, pickup);
  const otherCars = cars.filter(
    car =>
      !nearestCars.includes(car) &&
      canHaveShorterRoute(car, pickup, nearestRoutes)
  );
  const otherRoutes = await routeCarsToPickup(router, otherCars, pickup);

  const etasByClassId = new Map<string, number>();
  for (const { car, durationS } of [...nearestRoutes, ...otherRoutes]) {
    const bestEtaS = etasByClassId.get(car.vehicleClassId) ?? Infinity;
    etasByClassId.set(car.vehicleClassId, Math.min(bestEtaS, durationS));
  }
  return etasByClassId;
}
