// Reads the query as two streets that meet.
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { COSTS } from '../matching/costs.ts';
import { matchEntries } from '../matching/matchEntries.ts';
import { computeProminence, selectBest } from '../matching/ranking.ts';
import type { Token } from '../matching/terms.ts';
import {
  matchPhrase,
  RESULT_COUNT,
  type CitySearch,
  type Suggestion,
} from './citySearch.ts';
import { tokenizePhrase } from './parseQuery.ts';

const FIRST_STREET_COUNT = 20;
const MAX_TOKEN_COUNT = 12;

function suggestForStreets(
  search: CitySearch,
  firstTokens: Token[],
  secondTokens: Token[],
  cost: number
): Suggestion[] {
  const { city, origin } = search;
  const firstMatches = selectBest(
    matchEntries(city.names, firstTokens, { origin, isStreetsOnly: true }),
    FIRST_STREET_COUNT
  );
  const entryIds = new Set(
    firstMatches.flatMap(({ entry }) =>
      entry.crossings.map(({ streetId }) => streetId)
    )
  );
  if (entryIds.size === 0) return [];
  const secondMatchesById = new Map(
    matchPhrase(search, secondTokens, { isStreetsOnly: true, entryIds }).map(
      match => [match.entry.id, match]
    )
  );

  return firstMatches.flatMap(first =>
    first.entry.crossings.flatMap(point => {
      const second = secondMatchesById.get(point.streetId);
      if (!second) return [];
      const textScore = first.textScore + second.textScore - cost;
      const importance = (first.entry.importance + second.entry.importance) / 2;
      return {
        score:
          textScore +
          computeProminence(importance, computeDistanceM(origin, point)),
        isGuess: first.isGuess || second.isGuess || cost > 0,
        completionCost: second.completionCost,
        place: {
          city,
          kind: 'intersection',
          label: `${first.entry.label} & ${second.entry.label}`,
          point,
          note: null,
        },
      };
    })
  );
}

/** With `allowsMissingConnector`, "robson burrard" is divided at every word. */
export function suggestIntersections(
  search: CitySearch,
  { allowsMissingConnector }: { allowsMissingConnector: boolean }
): Suggestion[] {
  const { lexicon } = search.city;
  const isConnector = (token: Token) => lexicon.connectors.has(token.text);
  // A leading connector is an introduction: "corner of Oak and Main".
  const tokens = tokenizePhrase(lexicon, search.subject, 'required').filter(
    (token, index) => index > 0 || !isConnector(token)
  );
  if (tokens.length > MAX_TOKEN_COUNT) return [];
  // A trailing stop word may be the start of a connector.
  const shouldTryEveryWord =
    allowsMissingConnector &&
    !tokens.some(isConnector) &&
    !lexicon.stopWords.has(tokens.at(-1)?.text ?? '');

  const suggestions = tokens.flatMap((token, index) => {
    const firstTokens = tokens.slice(0, index);
    if (isConnector(token))
      return suggestForStreets(search, firstTokens, tokens.slice(index + 1), 0);
    return shouldTryEveryWord
      ? suggestForStreets(
          search,
          firstTokens,
          tokens.slice(index),
          COSTS.missingConnector
        )
      : [];
  });
  return selectBest(suggestions, RESULT_COUNT);
}
