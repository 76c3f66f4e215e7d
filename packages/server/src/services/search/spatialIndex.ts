// An immutable R-tree of items with bounding boxes, queried in meters.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  getLongitudeScale,
  METERS_PER_DEGREE,
} from '@evenfare/shared/geo/distance';
import Flatbush from 'flatbush';
import type { Bounds } from '../cities/bounds.ts';

export class SpatialIndex<Item> {
  private readonly items: Item[];
  /** Null for no items, which Flatbush does not accept. */
  private readonly tree: Flatbush | null;
  /** One scale for the whole index is accurate enough for a city. */
  private longitudeScale = 0;

  constructor(items: Item[], getBounds: (item: Item) => Bounds) {
    this.items = items;
    this.tree = items.length > 0 ? new Flatbush(items.length) : null;
    for (const item of items) {
      const { west, south, east, north } = getBounds(item);
      this.longitudeScale ||= getLongitudeScale(south);
      this.tree?.add(
        west * this.longitudeScale,
        south,
        east * this.longitudeScale,
        north
      );
    }
    this.tree?.finish();
  }

  /** The items whose bounding box is within `radiusM`, nearest box first. */
  findNearby(
    { lat, lon }: Coordinate,
    radiusM: number,
    maxCount = Infinity
  ): Item[] {
    const indexes =
      this.tree?.neighbors(
        lon * this.longitudeScale,
        lat,
        maxCount,
        radiusM / METERS_PER_DEGREE
      ) ?? [];
    return indexes.map(index => this.items[index] as Item);
  }
}
