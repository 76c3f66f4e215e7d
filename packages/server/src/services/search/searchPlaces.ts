// Searches every active city for addresses, streets, intersections and named places.
import type { Coordinate, PlaceResult } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { ServiceContext } from '../context.ts';
import type { CityIndex } from './cityIndex.ts';
import { listActiveCityIndexes } from './cityIndexCache.ts';
import { describeDistinctPlaces } from './describePlace.ts';
import {
  keepBestOfEachKey,
  removeWeakGuesses,
  selectBest,
} from './matching/ranking.ts';
import {
  RESULT_COUNT,
  type CitySearch,
  type Suggestion,
} from './query/citySearch.ts';
import { parseQuery } from './query/parseQuery.ts';
import { searchCity } from './query/searchCity.ts';
import { reverseGeocode } from './reverseGeocode.ts';
import { parseCoordinate } from './text/parseCoordinate.ts';

const MAX_NEARBY_DISTANCE_M = 100_000;

/** Several readings can find one place, and an intersection in either order. */
function formatPlaceKey({ place: { kind, label, point } }: Suggestion): string {
  return [kind === 'intersection' ? kind : label, point.lat, point.lon].join();
}

function isDistant({ area }: CityIndex, position: Coordinate): boolean {
  return computeDistanceM(position, area.center) > MAX_NEARBY_DISTANCE_M;
}

/** The center of a city stands in for a rider who has no position, or names it from afar. */
function chooseOrigin(
  city: CityIndex,
  text: string,
  position: Coordinate | null
): Coordinate {
  if (!position) return city.area.center;
  const words = city.lexicon.tokenize(text);
  const isNamed = city.lexicon
    .tokenize(city.area.name)
    .every(word => words.includes(word));
  return isNamed && isDistant(city, position) ? city.area.center : position;
}

/** Ignores words only if no city matches all of them. */
function searchLeniently(searches: CitySearch[]): Suggestion[] {
  const suggestions = searches.flatMap(searchCity);
  return suggestions.length > 0
    ? suggestions
    : searches.flatMap(search =>
        searchCity({ ...search, allowsUnknownWord: true })
      );
}

/** A match in a distant city is a guess if a nearby city has one too. */
function searchCities(searches: CitySearch[]): Suggestion[] {
  const distantSearches = searches.filter(({ city, origin }) =>
    isDistant(city, origin)
  );
  const nearbySearches = searches.filter(
    search => !distantSearches.includes(search)
  );
  if (nearbySearches.length === 0) return searchLeniently(distantSearches);
  const nearby = searchLeniently(nearbySearches);
  const distant = distantSearches.flatMap(searchCity);
  if (nearby.length === 0) return distant;
  return [
    ...nearby,
    ...distant.map(suggestion => ({ ...suggestion, isGuess: true })),
  ];
}

export function searchIndexes(
  cities: CityIndex[],
  text: string,
  position: Coordinate | null
): PlaceResult[] {
  const suggestions = searchCities(
    cities.map(city => ({
      ...parseQuery(text, city.lexicon),
      city,
      origin: chooseOrigin(city, text, position),
      allowsUnknownWord: false,
    }))
  );
  const distinctSuggestions = keepBestOfEachKey(suggestions, formatPlaceKey);
  const bestSuggestions = removeWeakGuesses(
    selectBest(distinctSuggestions, RESULT_COUNT)
  );
  return describeDistinctPlaces(bestSuggestions.map(({ place }) => place));
}

export async function searchPlaces(
  context: ServiceContext,
  text: string,
  position: Coordinate | null
): Promise<PlaceResult[]> {
  const coordinate = parseCoordinate(text);
  if (coordinate) return [await reverseGeocode(context, coordinate)];
  return searchIndexes(await listActiveCityIndexes(context), text, position);
}
