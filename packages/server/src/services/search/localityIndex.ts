// Names the neighborhood of a coordinate. Most are mapped as points, so the nearest one counts.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeBounds } from '../cities/bounds.ts';
import type { SearchEntry } from './searchEntry.ts';
import { SpatialIndex } from './spatialIndex.ts';

const MAX_LOCALITY_DISTANCE_M = 2500;

type LabeledPoint = Pick<SearchEntry, 'category' | 'label' | 'lat' | 'lon'>;

export class LocalityIndex {
  private readonly neighborhoods: SpatialIndex<LabeledPoint>;

  constructor(places: LabeledPoint[], cityName: string) {
    this.neighborhoods = new SpatialIndex(
      places.filter(
        ({ category, label }) =>
          category === 'neighborhood' && label !== cityName
      ),
      place => computeBounds([place])
    );
  }

  findLocality(point: Coordinate): string | undefined {
    return this.neighborhoods.findNearby(point, MAX_LOCALITY_DISTANCE_M, 1)[0]
      ?.label;
  }
}
