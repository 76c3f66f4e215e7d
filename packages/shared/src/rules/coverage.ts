// Which service area covers a coordinate.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { AreaPolygon } from '../contract/areas.ts';
import type { Coordinate } from '../contract/places.ts';
import { computePolygonArea } from '../geo/polygon.ts';

export const OUTSIDE_AREA_MESSAGE = 'Not available here yet';

export interface CoverageArea {
  polygon: AreaPolygon;
  active: boolean;
}

/** A border counts as inside; a hole does not. */
export function isInsidePolygon(
  polygon: AreaPolygon,
  { lat, lon }: Coordinate
): boolean {
  return booleanPointInPolygon([lon, lat], polygon);
}

/** Returns the smallest active area that contains `coordinate`. */
export function findCoveringArea<Area extends CoverageArea>(
  areas: readonly Area[],
  coordinate: Coordinate
): Area | null {
  const [smallestArea] = areas
    .filter(area => area.active && isInsidePolygon(area.polygon, coordinate))
    .sort(
      (a, b) => computePolygonArea(a.polygon) - computePolygonArea(b.polygon)
    );
  return smallestArea ?? null;
}
