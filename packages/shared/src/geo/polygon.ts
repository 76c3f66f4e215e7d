// Planar measurements of GeoJSON polygons, whose positions are [lon, lat].
import type { AreaPolygon } from '../contract/areas.ts';

type Ring = number[][];

/** Each part is an outer ring followed by its holes. */
export function listPolygonParts(polygon: AreaPolygon): Ring[][] {
  return polygon.type === 'Polygon'
    ? [polygon.coordinates]
    : polygon.coordinates;
}

/** In square degrees; positive for a counterclockwise ring (shoelace formula). */
export function computeSignedRingArea(ring: Ring): number {
  return ring.reduce((sum, [x = 0, y = 0], index) => {
    const [nextX = 0, nextY = 0] = ring[(index + 1) % ring.length] ?? [];
    return sum + ((x - nextX) * (y + nextY)) / 2;
  }, 0);
}

/** In square degrees, which is enough to compare polygons that overlap. */
export function computePolygonArea(polygon: AreaPolygon): number {
  return listPolygonParts(polygon)
    .flatMap(rings =>
      rings.map(
        (ring, index) =>
          Math.abs(computeSignedRingArea(ring)) * (index === 0 ? 1 : -1)
      )
    )
    .reduce((sum, ringArea) => sum + ringArea, 0);
}
