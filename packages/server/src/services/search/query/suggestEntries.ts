// Reads the query as the name of a street or a place.
import { convertEntryToPlace } from '../describePlace.ts';
import {
  matchPhrase,
  RESULT_COUNT,
  type CitySearch,
  type Suggestion,
} from './citySearch.ts';
import { tokenizePhrase } from './parseQuery.ts';

export function suggestEntries(search: CitySearch): Suggestion[] {
  const { city, subject } = search;
  const tokens = tokenizePhrase(city.lexicon, subject, 'required');
  const matches = matchPhrase(search, tokens, { matchCount: RESULT_COUNT });
  return matches.map(({ entry, ...relevance }) => ({
    ...relevance,
    place: convertEntryToPlace(city, entry),
  }));
}
