import { computeSignedRingArea } from '@evenfare/shared/geo/polygon';
import { isInsidePolygon } from '@evenfare/shared/rules/coverage';
import { computeBounds, containsBounds, type Bounds } from '../bounds.ts';
import { convertToCoordinate, type Line, type Polygon } from './positions.ts';
import { sampleEvenly } from './sampleEvenly.ts';

// More than one, because adjacent rings can share vertices.
const TESTED_VERTEX_COUNT = 3;

interface MeasuredRing {
  ring: Line;
  bounds: Bounds;
  area: number;
}

function measureRing(ring: Line): MeasuredRing {
  return {
    ring,
    bounds: computeBounds(ring.map(convertToCoordinate)),
    area: Math.abs(computeSignedRingArea(ring)),
  };
}

function containsRing(outer: MeasuredRing, inner: MeasuredRing): boolean {
  return (
    outer.area > inner.area &&
    containsBounds(outer.bounds, inner.bounds) &&
    sampleEvenly(inner.ring, TESTED_VERTEX_COUNT).every(position =>
      isInsidePolygon(
        { type: 'Polygon', coordinates: [outer.ring] },
        convertToCoordinate(position)
      )
    )
  );
}

/** Groups closed rings into polygons: a ring directly inside an outer ring is its hole. */
export function nestRings(rings: Line[]): Polygon[] {
  const largestFirst = rings
    .map(measureRing)
    .filter(({ area }) => area > 0)
    .sort((a, b) => b.area - a.area);
  const polygonsByOuterRing = new Map<MeasuredRing, Polygon>();
  for (const inner of largestFirst) {
    const parent = largestFirst.findLast(outer => containsRing(outer, inner));
    const parentPolygon = parent && polygonsByOuterRing.get(parent);
    if (parentPolygon) {
      parentPolygon.push(inner.ring);
    } else {
      polygonsByOuterRing.set(inner, [inner.ring]);
    }
  }
  return [...polygonsByOuterRing.values()];
}
