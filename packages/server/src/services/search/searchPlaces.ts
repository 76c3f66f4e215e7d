// Searches every active city for addresses, streets, intersections and named places.
import type { Coordinate, PlaceResult } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { ServiceContext } from '../context.ts';
import { loadCityIndexes } from './cityIndex.ts';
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

/** A place in another city is a guess if something nearby matches too. */
function demoteDistantPlaces(
  suggestions: Suggestion[],
  position: Coordinate | null
): Suggestion[] {
  const isNearby = ({ place }: Suggestion) =>
    !position ||
    computeDistanceM(position, place.point) <= MAX_NEARBY_DISTANCE_M;
  if (!suggestions.some(isNearby)) return suggestions;
  return suggestions.map(suggestion =>
    isNearby(suggestion) ? suggestion : { ...suggestion, isGuess: true }
  );
}

/** Without `position`, nearness is measured from the center of each city. */
export async function searchPlaces(
  context: ServiceContext,
  text: string,
  position: Coordinate | null
): Promise<PlaceResult[]> {
  const cities = await loadCityIndexes(context, area => area.active);
  const suggestionsByCity = await Promise.all(
    cities.map(city =>
      searchCity({
        ...parseQuery(text, city.lexicon),
        db: context.db,
        city,
        origin: position ?? city.area.center,
        allowsUnknownWord: false,
      })
    )
  );
  const suggestions = deduplicateBy(
    demoteDistantPlaces(suggestionsByCity.flat(), position).sort(
      (a, b) => b.score - a.score
    ),
    formatPlaceKey
  );
  const bestSuggestions = removeWeakGuesses(
    selectBest(suggestions, RESULT_COUNT)
  );
  return describeDistinctPlaces(bestSuggestions.map(({ place }) => place));
}
