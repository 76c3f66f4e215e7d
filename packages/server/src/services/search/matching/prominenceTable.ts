// Picks the most important and nearest of many entries. One typed letter can
// match tens of thousands, so this reads flat arrays instead of entry objects.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { getLongitudeScale, METERS_PER_DEGREE } from '../geometry.ts';
import type { SearchEntry } from '../searchEntry.ts';
import { computeProminence } from './ranking.ts';

const SAMPLE_STEP = 16;

export class ProminenceTable {
  private readonly lats: Float64Array;
  private readonly lons: Float64Array;
  private readonly importances: Float64Array;

  constructor(entries: SearchEntry[]) {
    this.lats = Float64Array.from(entries, entry => entry.lat);
    this.lons = Float64Array.from(entries, entry => entry.lon);
    this.importances = Float64Array.from(entries, entry => entry.importance);
  }

  /** Returns about `count` ids: the cutoff comes from a sample, which is faster than sorting. */
  selectMostProminent(
    ids: number[],
    origin: Coordinate,
    count: number
  ): number[] {
    const longitudeScale = getLongitudeScale(origin.lat);
    const scores = new Float64Array(ids.length);
    const sample = new Float64Array(Math.ceil(ids.length / SAMPLE_STEP));
    for (let index = 0; index < ids.length; index++) {
      const id = ids[index] ?? 0;
      const north = (this.lats[id] ?? 0) - origin.lat;
      const east = ((this.lons[id] ?? 0) - origin.lon) * longitudeScale;
      const distanceM =
        METERS_PER_DEGREE * Math.sqrt(north * north + east * east);
      const score = computeProminence(this.importances[id] ?? 0, distanceM);
      scores[index] = score;
      if (index % SAMPLE_STEP === 0) sample[index / SAMPLE_STEP] = score;
    }
    const minScore = sample.sort().at(-count / SAMPLE_STEP) ?? -Infinity;
    return ids.filter((_, index) => (scores[index] ?? 0) >= minScore);
  }
}
