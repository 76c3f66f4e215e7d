// Reads the whole query as a postcode.
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { addCrossStreet } from '../describePlace.ts';
import { computeExtent, findNearest } from '../geometry.ts';
import { computeProminence } from '../matching/ranking.ts';
import type { CitySearch, Suggestion } from './citySearch.ts';

const POSTCODE_IMPORTANCE = 0.3;

export function suggestPostcode({
  city,
  origin,
  subject,
}: CitySearch): Suggestion[] {
  if (!/\d/.test(subject)) return [];
  const cityWords = city.lexicon.tokenize(city.area.name);
  const words = city.lexicon
    .tokenize(subject)
    .filter(word => !cityWords.includes(word));
  const positions = city.regions.get(words.join(''));
  const point =
    positions && findNearest(computeExtent(positions).center, positions);
  if (!point) return [];
  return [
    {
      score: computeProminence(
        POSTCODE_IMPORTANCE,
        computeDistanceM(origin, point)
      ),
      textScore: 0,
      completionCost: 0,
      isGuess: false,
      place: addCrossStreet({
        city,
        kind: 'neighborhood',
        label: point.label,
        point,
        note: null,
      }),
    },
  ];
}
