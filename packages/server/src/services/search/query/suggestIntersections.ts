// Reads the query as two streets that meet.
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { TypedFastBitSet } from 'typedfastbitset';
import { COSTS } from '../matching/costs.ts';
import { matchEntries } from '../matching/matchEntries.ts';
import { computeProminence, selectBest } from '../matching/ranking.ts';
import type { Token } from '../matching/terms.ts';
import type { Lexicon } from '../text/lexicon.ts';
import {
  matchPhrase,
  RESULT_COUNT,
  type CitySearch,
  type Suggestion,
} from './citySearch.ts';
import { tokenizePhrase } from './parseQuery.ts';

const FIRST_STREET_COUNT = 20;
const MAX_TOKEN_COUNT = 12;

interface StreetPair {
  firstTokens: Token[];
  secondTokens: Token[];
  cost: number;
}

function suggestForStreets(
  search: CitySearch,
  { firstTokens, secondTokens, cost }: StreetPair
): Suggestion[] {
  const { city, origin } = search;
  const firstMatches = matchEntries(city.names, firstTokens, {
    origin,
    entryIds: city.names.streetIds,
    matchCount: FIRST_STREET_COUNT,
  });
  const entryIds = new TypedFastBitSet(
    firstMatches.flatMap(({ entry }) =>
      entry.crossings.map(({ streetId }) => streetId)
    )
  );
  if (entryIds.isEmpty()) return [];
  const secondMatchesById = new Map(
    matchPhrase(search, secondTokens, { entryIds, matchCount: Infinity }).map(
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
        textScore,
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

/** False for "n", which is also a direction. */
function isOnlyConnector(lexicon: Lexicon, { text }: Token): boolean {
  return lexicon.connectors.has(text) && !lexicon.genericWords.has(text);
}

/** Removes the first two words of "the corner of Oak and Main". */
function removeIntroduction(lexicon: Lexicon, tokens: Token[]): Token[] {
  const isConnector = (token: Token) => isOnlyConnector(lexicon, token);
  const nameIndex = tokens.findIndex(
    token => !isConnector(token) && !lexicon.stopWords.has(token.text)
  );
  return tokens.slice(
    tokens.slice(0, nameIndex).findLastIndex(isConnector) + 1
  );
}

function splitAtConnectors(lexicon: Lexicon, tokens: Token[]): StreetPair[] {
  return tokens.flatMap(({ text }, index) =>
    lexicon.connectors.has(text)
      ? {
          firstTokens: tokens.slice(0, index),
          secondTokens: tokens.slice(index + 1),
          cost: 0,
        }
      : []
  );
}

function splitAtEveryWord(lexicon: Lexicon, tokens: Token[]): StreetPair[] {
  // A trailing stop word may be the start of a connector.
  if (lexicon.stopWords.has(tokens.at(-1)?.text ?? '')) return [];
  // "12 oak" is more likely an address than 12th Avenue at Oak Street.
  const cost = tokens.some(({ text }) => /^\d+$/.test(text))
    ? COSTS.unusualReading
    : COSTS.missingConnector;
  const hasName = (streetTokens: Token[]) =>
    streetTokens.some(({ text }) => lexicon.isDistinctive(text));
  return tokens
    .map((_token, index) => ({
      firstTokens: tokens.slice(0, index),
      secondTokens: tokens.slice(index),
      cost,
    }))
    .filter(pair => hasName(pair.firstTokens) && hasName(pair.secondTokens));
}

export function suggestIntersections(
  search: CitySearch,
  { allowsMissingConnector }: { allowsMissingConnector: boolean }
): Suggestion[] {
  const { lexicon } = search.city;
  const tokens = removeIntroduction(
    lexicon,
    tokenizePhrase(lexicon, search.subject, 'required')
  );
  if (tokens.length > MAX_TOKEN_COUNT) return [];
  const pairs = splitAtConnectors(lexicon, tokens);
  if (
    allowsMissingConnector &&
    !tokens.some(token => isOnlyConnector(lexicon, token))
  ) {
    pairs.push(...splitAtEveryWord(lexicon, tokens));
  }
  return selectBest(
    pairs.flatMap(pair => suggestForStreets(search, pair)),
    RESULT_COUNT
  );
}

/** Reads the first qualifier as a cross street: "Oak St, Main St". */
export function suggestCommaIntersections(search: CitySearch): Suggestion[] {
  const { lexicon } = search.city;
  const [crossStreet, ...qualifiers] = search.qualifiers;
  if (!crossStreet) return [];
  return suggestForStreets(
    { ...search, qualifiers },
    {
      firstTokens: tokenizePhrase(lexicon, search.subject, 'required'),
      secondTokens: tokenizePhrase(lexicon, crossStreet, 'required'),
      cost: COSTS.missingConnector,
    }
  );
}
