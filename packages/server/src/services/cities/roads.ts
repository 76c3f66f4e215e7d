// Classifies OpenStreetMap roads and measures where an extract has them.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { Bounds } from './bounds.ts';
import { sampleEvenly } from './geometry/sampleEvenly.ts';
import type { MapWay, Tags } from './mapData.ts';

const STREET_HIGHWAY_PATTERN =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street)$/;
const PERCENTILE_SAMPLE_COUNT = 10_000;
const LAND_SAMPLE_COUNT = 200;
// Long ways can run far past the edge of an extract.
const OUTLIER_FRACTION = 0.01;

export interface RoadExtent {
  /** The bounds of the street network without its outliers. */
  coreBounds: Bounds;
  landSamples: Coordinate[];
}

export function hasFlag(tags: Tags, key: string): boolean {
  return tags[key] !== undefined && tags[key] !== 'no';
}

/** Roads at ground level, other than motorways and service roads. */
export function listStreets(ways: MapWay[]): MapWay[] {
  return ways.filter(
    ({ tags }) =>
      STREET_HIGHWAY_PATTERN.test(tags.highway ?? '') &&
      !hasFlag(tags, 'bridge') &&
      !hasFlag(tags, 'tunnel')
  );
}

function computeCoreRange(values: number[]): [min: number, max: number] {
  const sorted = values.toSorted((a, b) => a - b);
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  return [sorted[outlierCount] ?? 0, sorted.at(-1 - outlierCount) ?? 0];
}

export function measureRoadExtent(ways: MapWay[]): RoadExtent {
  const samples = sampleEvenly(
    listStreets(ways).flatMap(way => way.coordinates),
    PERCENTILE_SAMPLE_COUNT
  );
  const [south, north] = computeCoreRange(samples.map(({ lat }) => lat));
  const [west, east] = computeCoreRange(samples.map(({ lon }) => lon));
  return {
    coreBounds: { south, west, north, east },
    landSamples: sampleEvenly(samples, LAND_SAMPLE_COUNT),
  };
}
