// Searches every active city for addresses, streets, intersections and named places.
import type { Coordinate, PlaceResult } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { ServiceContext } from '../context.ts';
import { loadActiveCityIndexes, type CityIndex } from './cityIndex.ts';
import { deduplicateBy } from './collections.ts';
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
import { suggestIntersections } from './query/suggestIntersections.ts';

const MAX_NEARBY_DISTANCE_M = 100_000;

async function suggestAllKinds(search: CitySearch): Promise<Suggestion[]> {
  const suggestions = [
    ...suggestEntries(search),
    ...(await suggestAddresses(search)),
  ];
  if (search.allowsUnknownWord) return suggestions;
  const allowsMissingConnector = suggestions.every(({ isGuess }) => isGuess);
  return [
    ...suggestions,
    ...suggestIntersections(search, { allowsMissingConnector }),
  ];
}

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
    ...(await suggestAllKinds(search)),
    ...(await suggestFromQualifiers(search)),
  ];
  return suggestions.length > 0
    ? suggestions
    : suggestAllKinds({ ...search, allowsUnknownWord: true });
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

/** A match in a distant city is a guess if a nearby city has one too. */
async function searchCities(searches: CitySearch[]): Promise<Suggestion[]> {
  const nearby: Suggestion[] = [];
  const distant: Suggestion[] = [];
  for (const search of searches) {
    const suggestions = isDistant(search.city, search.origin)
      ? distant
      : nearby;
    suggestions.push(...(await searchCity(search)));
  }
  return nearby.length > 0
    ? [
        ...nearby,
        ...distant.map(suggestion => ({ ...suggestion, isGuess: true })),
      ]
    : distant;
}

export async function searchPlaces(
  context: ServiceContext,
  text: string,
  position: Coordinate | null
): Promise<PlaceResult[]> {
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
