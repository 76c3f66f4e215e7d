import type { Coordinate } from '@evenfare/shared/contract/places';
import { CAR_COSTING, catchNoPath, type Router } from './router.ts';
import {
  checkSnappable,
  resolveCurbLocations,
  type RouterLocation,
} from './snapping.ts';

interface MatrixResponse {
  /** A row for each source, in seconds and kilometers. null means no route. */
  sources_to_targets: Record<'durations' | 'distances', (number | null)[][]>;
}

export interface CarRoute<Car> {
  car: Car;
  distanceM: number;
  durationS: number;
}

/** Unlike a rider, a car can be on a motorway or in a tunnel. */
function createCarLocation({ lat, lon }: Coordinate): RouterLocation {
  return { lat, lon };
}

/** Omits the cars that have no route to `pickup`. */
export async function routeCarsToPickup<Car extends Coordinate>(
  router: Router,
  cars: Car[],
  pickup: Coordinate
): Promise<CarRoute<Car>[]> {
  if (cars.length === 0) {
    return [];
  }
  const [isSnappable, targets] = await Promise.all([
    checkSnappable(router, cars.map(createCarLocation)),
    resolveCurbLocations(router, [pickup]),
  ]);
  // One source with no road nearby would fail the whole matrix.
  const snappableCars = cars.filter((_car, index) => isSnappable[index]);
  if (snappableCars.length === 0) {
    return [];
  }
  const response = await catchNoPath<MatrixResponse>(
    router.matrix({
      ...CAR_COSTING,
      sources: snappableCars.map(createCarLocation),
      targets,
      verbose: false,
    })
  );
  return snappableCars.flatMap((car, index) => {
    const durationS = response?.sources_to_targets.durations[index]?.[0];
    const distanceKm = response?.sources_to_targets.distances[index]?.[0];
    return typeof durationS === 'number' && typeof distanceKm === 'number'
      ? { car, distanceM: distanceKm * 1000, durationS: Math.round(durationS) }
      : [];
  });
}
