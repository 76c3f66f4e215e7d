// Searches every active city for addresses, streets, intersections and named places.
import type { Coordinate, PlaceResult } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { ServiceContext } from '../context.ts';
import { loadActiveCityIndexes, type CityIndex } from './cityIndex.ts';
import { deduplicateBy } from '../collections.ts';
import { describeDistinctPlaces } from './describePlace.ts';
import { COSTS } from './matching/costs.ts';
import { removeWeakGuesses, selectBest } from './matching/ranking.ts';
import {
  RESULT_COUNT,
  type CitySearch,
  type Suggestion,
} from './query/citySearch.ts';
import { parseQuery } from './query/parseQuery.ts';
import { suggestAddresses } from './query/suggestAddresses.ts';
import { suggestEntries } from './query/suggestEntries.ts';
import {
  suggestCommaIntersections,
  suggestIntersections,
} from './query/suggestIntersections.ts';
import { reverseGeocode } from './reverseGeocode.ts';
import { parseCoordinate } from './text/parseCoordinate.ts';

const MAX_NEARBY_DISTANCE_M = 100_000;

/** Finds the address in "Unmapped Business, 855 Davie St". */
async function suggestFromQualifiers(
  search: CitySearch
): Promise<Suggestion[]> {
  const query = parseQuery(search.qualifiers.join(), search.city.lexicon);
  const suggestions = await suggestAddresses({ ...search, ...query });
  return suggestions.map(suggestion => ({
    ...suggestion,
    score: suggestion.score - COSTS.unusualReading,
    isGuess: true,
  }));
}

async function searchCity(search: CitySearch): Promise<Suggestion[]> {
  const suggestions = [
    ...suggestEntries(search),
    ...(await suggestAddresses(search)),
  ];
  if (search.allowsUnknownWord) return suggestions;
  // "oak main" is an intersection rather than Oak Pharmacy on Main Street.
  const allowsMissingConnector = suggestions.every(
    ({ isGuess, textScore }) => isGuess || textScore <= -COSTS.locationWord
  );
  return [
    ...suggestions,
    ...suggestIntersections(search, { allowsMissingConnector }),
    ...suggestCommaIntersections(search),
    ...(await suggestFromQualifiers(search)),
  ];
}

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

async function searchEachCity(searches: CitySearch[]): Promise<Suggestion[]> {
  return (await Promise.all(searches.map(searchCity))).flat();
}

/** Ignores words only if no city matches all of them. */
async function searchLeniently(searches: CitySearch[]): Promise<Suggestion[]> {
  const suggestions = await searchEachCity(searches);
  return suggestions.length > 0
    ? suggestions
    : searchEachCity(
        searches.map(search => ({ ...search, allowsUnknownWord: true }))
      );
}

/** A match in a distant city is a guess if a nearby city has one too. */
async function searchCities(searches: CitySearch[]): Promise<Suggestion[]> {
  const distantSearches = searches.filter(({ city, origin }) =>
    isDistant(city, origin)
  );
  const nearbySearches = searches.filter(
    search => !distantSearches.includes(search)
  );
  if (nearbySearches.length === 0) return searchLeniently(distantSearches);
  const nearby = await searchLeniently(nearbySearches);
  const distant = await searchEachCity(distantSearches);
  if (nearby.length === 0) return distant;
  return [
    ...nearby,
    ...distant.map(suggestion => ({ ...suggestion, isGuess: true })),
  ];
}

export async function searchPlaces(
  context: ServiceContext,
  text: string,
  position: Coordinate | null
): Promise<PlaceResult[]> {
  const coordinate = parseCoordinate(text);
  if (coordinate) return [await reverseGeocode(context, coordinate)];

  const cities = await loadActiveCityIndexes(context);
  const suggestions = await searchCities(
    cities.map(city => ({
      ...parseQuery(text, city.lexicon),
      db: context.db,
      city,
      origin: chooseOrigin(city, text, position),
      allowsUnknownWord: false,
    }))
  );
  const distinctSuggestions = deduplicateBy(
    suggestions.sort((a, b) => b.score - a.score),
    formatPlaceKey
  );
  const bestSuggestions = removeWeakGuesses(
    selectBest(distinctSuggestions, RESULT_COUNT)
  );
  return describeDistinctPlaces(bestSuggestions.map(({ place }) => place));
}
