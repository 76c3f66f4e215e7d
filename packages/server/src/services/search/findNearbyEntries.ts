import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { CityIndex } from './cityIndex.ts';
import {
  computeExtent,
  isInsideOutline,
  projectOntoLines,
} from './geometry.ts';
import { decodeLines, type SearchEntry } from './searchEntry.ts';

interface NearbyEntry {
  entry: SearchEntry;
  /** To the line, outline or point of the entry. */
  distanceM: number;
  containsPoint: boolean;
  radiusM: number;
}

function measureEntry(entry: SearchEntry, point: Coordinate): NearbyEntry {
  const lines = decodeLines(entry);
  const { center, radiusM } = computeExtent(lines.flat());
  const containsPoint =
    entry.category !== 'street' && isInsideOutline(point, lines);
  const distanceM = containsPoint
    ? 0
    : computeDistanceM(point, projectOntoLines(point, lines) ?? center);
  return { entry, distanceM, containsPoint, radiusM };
}

/** Nearest first, and the smallest first among those that contain `point`. */
export function findNearbyEntries(
  city: CityIndex,
  point: Coordinate,
  maxDistanceM: number,
  predicate: (entry: SearchEntry) => boolean
): NearbyEntry[] {
  return city.shapes
    .findNearby(point, maxDistanceM)
    .filter(predicate)
    .map(entry => measureEntry(entry, point))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((a, b) => a.distanceM - b.distanceM || a.radiusM - b.radiusM);
}
