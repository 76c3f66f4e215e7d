// Resolves the street name of an address, however the mapper spelled it, to a street.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { computeBounds } from '../../cities/bounds.ts';
import { findMinimum, groupBy } from '../../collections.ts';
import {
  computeExtent,
  listSegments,
  projectOntoLines,
  projectOntoSegment,
  type Segment,
} from '../geometry.ts';
import { SpatialIndex } from '../spatialIndex.ts';
import type { Lexicon } from '../text/lexicon.ts';
import type { Street } from './collectStreets.ts';

const MAX_SAME_NAME_DISTANCE_M = 1500;
const NEARBY_RADIUS_M = 200;
const NEARBY_SEGMENT_COUNT = 24;

function isSubset(words: string[], otherWords: string[]): boolean {
  return words.every(word => otherWords.includes(word));
}

export class StreetDirectory {
  /** The mapped streets, then those that only an address names. */
  readonly streets: Street[];

  private readonly lexicon: Lexicon;
  private readonly keysByName = new Map<string, string>();
  private readonly extentsByKey: Map<
    string,
    { street: Street; center: Coordinate; radiusM: number }[]
  >;
  private readonly segments: SpatialIndex<{ street: Street; segment: Segment }>;

  constructor(mappedStreets: Street[], lexicon: Lexicon) {
    this.streets = [...mappedStreets];
    this.lexicon = lexicon;
    this.extentsByKey = groupBy(
      mappedStreets.map(street => ({
        street,
        ...computeExtent(street.lines.flat()),
      })),
      ({ street }) => this.getKey(street.label)
    );
    this.segments = new SpatialIndex(
      mappedStreets.flatMap(street =>
        street.lines.flatMap(listSegments).map(segment => ({ street, segment }))
      ),
      ({ segment }) => computeBounds(segment)
    );
  }

  /** Nearest first. */
  listNearbyStreets(point: Coordinate): Street[] {
    const streets = this.segments
      .findNearby(point, NEARBY_RADIUS_M, NEARBY_SEGMENT_COUNT)
      .map(({ street, segment }) => ({
        street,
        distanceM: computeDistanceM(point, projectOntoSegment(point, segment)),
      }))
      .sort((a, b) => a.distanceM - b.distanceM)
      .map(({ street }) => street);
    return [...new Set(streets)];
  }

  findStreet(name: string, point: Coordinate): Street | undefined {
    const key = this.getKey(name);
    const candidates = (this.extentsByKey.get(key) ?? [])
      .filter(
        ({ center, radiusM }) =>
          computeDistanceM(point, center) < radiusM + MAX_SAME_NAME_DISTANCE_M
      )
      .map(({ street }) => street);
    if (candidates.length > 1) {
      return findMinimum(candidates, ({ lines }) =>
        computeDistanceM(point, projectOntoLines(point, lines) ?? point)
      );
    }
    return candidates[0] ?? this.findSimilarStreet(key.split(' '), point);
  }

  /** Adds a street that has addresses but no way, such as a square or a hamlet. */
  addUnmappedStreet(name: string, point: Coordinate): Street {
    const street = {
      id: this.streets.length,
      label: name,
      alternativeNames: [],
      importance: 0.1,
      lines: [[point]],
      crossings: [],
    };
    const key = this.getKey(name);
    this.streets.push(street);
    this.extentsByKey.set(key, [
      ...(this.extentsByKey.get(key) ?? []),
      { street, center: point, radiusM: 0 },
    ]);
    return street;
  }

  /** Accepts missing, extra or reordered words: "Howe", "Howe St. Vancouver". */
  private findSimilarStreet(
    words: string[],
    point: Coordinate
  ): Street | undefined {
    return this.listNearbyStreets(point).find(street =>
      [street.label, ...street.alternativeNames].some(name => {
        const streetWords = this.getKey(name).split(' ');
        return isSubset(words, streetWords) || isSubset(streetWords, words);
      })
    );
  }

  private getKey(name: string): string {
    const key =
      this.keysByName.get(name) ??
      this.lexicon.listCanonicalWords(name).join(' ');
    this.keysByName.set(name, key);
    return key;
  }
}
