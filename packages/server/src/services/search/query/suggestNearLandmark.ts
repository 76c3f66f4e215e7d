// Reads the query as one place near another: "coffee near central station".
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { COSTS } from '../matching/costs.ts';
import type { CitySearch, Suggestion } from './citySearch.ts';
import { suggestEntries } from './suggestEntries.ts';

export function suggestNearLandmark(search: CitySearch): Suggestion[] {
  const { lexicon } = search.city;
  const words = lexicon.tokenize(search.subject);
  const splitIndex = words.findIndex(
    (word, index) => index > 0 && lexicon.proximityWords.has(word)
  );
  if (splitIndex === -1) return [];
  const [landmark] = suggestEntries({
    ...search,
    subject: words.slice(splitIndex + 1).join(' '),
  });
  if (!landmark) return [];
  const origin = landmark.place.point;
  const subject = words.slice(0, splitIndex).join(' ');
  return suggestEntries({ ...search, subject, origin }).map(suggestion => {
    const distanceKm = computeDistanceM(origin, suggestion.place.point) / 1000;
    return {
      ...suggestion,
      score: suggestion.score - COSTS.perKmFromLandmark * distanceKm,
      isGuess: suggestion.isGuess || landmark.isGuess,
    };
  });
}
