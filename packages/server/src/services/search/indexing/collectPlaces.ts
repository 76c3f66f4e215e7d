// Reads the named places of a map and merges those that are mapped more than once.
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { Tags } from '../../cities/mapData.ts';
import { groupBy } from '../../collections.ts';
import { classifyPlace, type Category } from '../categories.ts';
import type { IndexingContext } from './indexingContext.ts';
import { iterateFeatures, type MapFeature } from './mapFeatures.ts';
import { cleanName, readAlternativeNames } from './readNames.ts';

export interface NamedPlace extends MapFeature {
  label: string;
  alternativeNames: string[];
  category: Category;
  importance: number;
}

const AIRPORT_CODE_BONUS = 0.4;
const ENCYCLOPEDIA_BONUS = 0.15;
const MAX_SIZE_BONUS = 0.3;
const FULL_SIZE_BONUS_RADIUS_M = 1200;
const DUPLICATE_DISTANCE_M = 60;
/** The platforms, halls and entrances of a station are mapped separately. */
const DUPLICATE_STATION_DISTANCE_M = 300;

function readLabel(tags: Tags): string | undefined {
  if (tags.aeroway === 'terminal')
    return tags.name ?? `Terminal ${tags.ref ?? ''}`;
  return tags.name ?? tags['addr:housename'] ?? tags.brand;
}

function createPlace(feature: MapFeature): NamedPlace | null {
  const { tags, radiusM } = feature;
  const classification = classifyPlace(tags);
  const label = cleanName(readLabel(tags));
  if (!classification || !label) return null;
  return {
    ...feature,
    label,
    alternativeNames: readAlternativeNames(tags),
    category: classification.category,
    importance:
      classification.importance +
      (tags.iata ? AIRPORT_CODE_BONUS : 0) +
      (tags.wikidata || tags.wikipedia ? ENCYCLOPEDIA_BONUS : 0) +
      MAX_SIZE_BONUS * Math.min(1, radiusM / FULL_SIZE_BONUS_RADIUS_M),
  };
}

function isSameSite(place: NamedPlace, other: NamedPlace): boolean {
  const gapM =
    computeDistanceM(place.center, other.center) -
    place.radiusM -
    other.radiusM;
  return (
    gapM <
    (place.category === 'station'
      ? DUPLICATE_STATION_DISTANCE_M
      : DUPLICATE_DISTANCE_M)
  );
}

function mergeDuplicates(sameNamePlaces: NamedPlace[]): NamedPlace[] {
  const distinctPlaces: NamedPlace[] = [];
  for (const place of sameNamePlaces.toSorted(
    (a, b) => b.importance - a.importance
  )) {
    const original = distinctPlaces.find(other => isSameSite(other, place));
    if (original) {
      original.alternativeNames.push(...place.alternativeNames);
      original.tags = { ...place.tags, ...original.tags };
    } else {
      distinctPlaces.push(place);
    }
  }
  return distinctPlaces;
}

export function collectPlaces({
  mapData,
  lexicon,
}: IndexingContext): NamedPlace[] {
  const features = iterateFeatures(
    mapData,
    tags => !tags.highway && readLabel(tags) !== undefined
  );
  const placesByName = groupBy(
    [...features].flatMap(feature => createPlace(feature) ?? []),
    // A station that is named after its neighborhood is not a duplicate of it.
    ({ category, label }) =>
      [category === 'neighborhood', ...lexicon.tokenize(label)].join(' ')
  );
  return [...placesByName.values()].flatMap(mergeDuplicates);
}
