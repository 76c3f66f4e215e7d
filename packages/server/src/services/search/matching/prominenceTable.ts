// Picks the most important and nearest of many entries. One typed letter can
// match tens of thousands, so this reads flat arrays instead of entry objects.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  getLongitudeScale,
  METERS_PER_DEGREE,
} from '@evenfare/shared/geo/distance';
import FlatQueue from 'flatqueue';
import type { SearchEntry } from '../searchEntry.ts';
import { computeImportanceFactor, computeWeightedDistance } from './ranking.ts';

const SAMPLE_STEP = 32;

export class ProminenceTable {
  private readonly lats: Float64Array;
  private readonly lons: Float64Array;
  private readonly importanceFactors: Float64Array;

  constructor(entries: SearchEntry[]) {
    this.lats = Float64Array.from(entries, entry => entry.lat);
    this.lons = Float64Array.from(entries, entry => entry.lon);
    this.importanceFactors = Float64Array.from(entries, entry =>
      computeImportanceFactor(entry.importance)
    );
  }

  /**
   * Returns a queue of about `count` of `ids`, most prominent first. The cutoff
   * comes from a sample, which is faster than sorting.
   */
  queueMostProminent(
    ids: number[],
    origin: Coordinate,
    count: number
  ): FlatQueue<number> {
    const longitudeScale = getLongitudeScale(origin.lat);
    const sample = new Float64Array(Math.ceil(ids.length / SAMPLE_STEP)).map(
      (_, index) =>
        this.measureEntry(ids[index * SAMPLE_STEP] ?? 0, origin, longitudeScale)
    );
    const cutoff = sample.sort()[count / SAMPLE_STEP] ?? Infinity;
    const queue = new FlatQueue<number>();
    for (const id of ids) {
      const weightedDistance = this.measureEntry(id, origin, longitudeScale);
      if (weightedDistance <= cutoff) queue.push(id, weightedDistance);
    }
    return queue;
  }

  private measureEntry(
    id: number,
    origin: Coordinate,
    longitudeScale: number
  ): number {
    const north = (this.lats[id] ?? 0) - origin.lat;
    const east = ((this.lons[id] ?? 0) - origin.lon) * longitudeScale;
    return computeWeightedDistance(
      this.importanceFactors[id] ?? 1,
      METERS_PER_DEGREE * Math.sqrt(north * north + east * east)
    );
  }
}
