// Nearest-point and containment tests on the lines and outlines of a city map.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  computeDistanceM,
  getLongitudeScale,
  interpolateCoordinate,
} from '@evenfare/shared/geo/distance';
import { isInsidePolygon } from '@evenfare/shared/rules/coverage';
import { computeBounds } from '../cities/bounds.ts';
import { findMinimum } from '../collections.ts';

export type Segment = [start: Coordinate, end: Coordinate];

export function listSegments(line: Coordinate[]): Segment[] {
  return line.slice(1).map((end, index) => [line[index] ?? end, end]);
}

export function projectOntoSegment(
  point: Coordinate,
  [start, end]: Segment
): Coordinate {
  const scale = getLongitudeScale(point.lat);
  const east = (end.lon - start.lon) * scale;
  const north = end.lat - start.lat;
  const dotProduct =
    (point.lon - start.lon) * scale * east + (point.lat - start.lat) * north;
  if (dotProduct <= 0) return start;
  const fraction = Math.min(1, dotProduct / (east ** 2 + north ** 2));
  return interpolateCoordinate(start, end, fraction);
}

export function findNearest<Item extends Coordinate>(
  point: Coordinate,
  candidates: Item[]
): Item | undefined {
  return findMinimum(candidates, candidate =>
    computeDistanceM(point, candidate)
  );
}

export function projectOntoLines(
  point: Coordinate,
  lines: Coordinate[][]
): Coordinate | undefined {
  return findNearest(
    point,
    lines
      .flatMap(listSegments)
      .map(segment => projectOntoSegment(point, segment))
  );
}

/** The circle around the bounding box of `coordinates`. */
export function computeExtent(coordinates: Coordinate[]) {
  const { south, west, north, east } = computeBounds(coordinates);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return {
    center,
    radiusM: computeDistanceM(center, { lat: north, lon: east }),
  };
}

export function isInsideOutline(
  point: Coordinate,
  rings: Coordinate[][]
): boolean {
  const coordinates = rings
    .filter(ring => ring.length >= 4)
    .map(ring => [ring.map(({ lat, lon }) => [lon, lat])]);
  return isInsidePolygon({ type: 'MultiPolygon', coordinates }, point);
}
