import type { Coordinate } from '@evenfare/shared/contract/places';
import { CAR_COSTING, catchNoPath, type Router } from './router.ts';
import { checkSnappable, resolveCurbLocations } from './snapping.ts';

interface MatrixResponse {
  sources_to_targets: { durations: (number | null)[][] };
}

/** Returns the seconds from each car to `pickup`, omitting cars with no route. */
export async function computeDriveTimes<Car extends Coordinate>(
  router: Router,
  cars: Car[],
  pickup: Coordinate
): Promise<{ car: Car; durationS: number }[]> {
  const convertToLocation = ({ lat, lon }: Car) => ({ lat, lon });
  const [isSnappable, targets] = await Promise.all([
    checkSnappable(router, cars.map(convertToLocation)),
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
      sources: snappableCars.map(convertToLocation),
      targets,
      verbose: false,
    })
  );
  return snappableCars.flatMap((car, index) => {
    const durationS = response?.sources_to_targets.durations[index]?.[0];
    return typeof durationS === 'number'
      ? { car, durationS: Math.round(durationS) }
      : [];
  });
}
