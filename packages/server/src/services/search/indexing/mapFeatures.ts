// Presents nodes, ways and multipolygons in one shape.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { isClosedWay, type MapData, type Tags } from '../../cities/mapData.ts';
import { computeExtent } from '../geometry.ts';

export interface MapFeature {
  tags: Tags;
  center: Coordinate;
  radiusM: number;
  /** Outer rings; empty for a node or an open way. */
  outline: Coordinate[][];
}

export function* iterateFeatures(
  mapData: MapData,
  predicate: (tags: Tags) => boolean
): Generator<MapFeature> {
  for (const { tags, lat, lon } of mapData.nodes) {
    if (predicate(tags))
      yield { tags, center: { lat, lon }, radiusM: 0, outline: [] };
  }
  for (const way of mapData.ways) {
    if (!predicate(way.tags)) continue;
    const outline = isClosedWay(way) ? [way.coordinates] : [];
    yield { tags: way.tags, ...computeExtent(way.coordinates), outline };
  }
  for (const { tags, polygons } of mapData.multipolygons) {
    if (!predicate(tags) || polygons.length === 0) continue;
    const outline = polygons.flatMap(rings => rings.slice(0, 1));
    yield { tags, ...computeExtent(outline.flat()), outline };
  }
}
