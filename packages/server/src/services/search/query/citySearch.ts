// One query against one city, and the kind of result that each way of reading it yields.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { deduplicateBy } from '../../collections.ts';
import type { CityIndex } from '../cityIndex.ts';
import type { FoundPlace } from '../describePlace.ts';
import { matchEntries } from '../matching/matchEntries.ts';
import type { Relevance } from '../matching/ranking.ts';
import type { EntryMatch, SearchScope } from '../matching/scoreCandidates.ts';
import type { Token } from '../matching/terms.ts';
import { tokenizePhrase, type ParsedQuery } from './parseQuery.ts';

export const RESULT_COUNT = 7;

export interface CitySearch extends ParsedQuery {
  city: CityIndex;
  /** Nearness is measured from here. */
  origin: Coordinate;
  /** Whether one word of the subject, or a remark after it, may match nothing. */
  allowsUnknownWord: boolean;
}

export interface Suggestion extends Relevance {
  place: FoundPlace;
  /** `score` without importance, nearness and the cost of a house number. */
  textScore: number;
}

const MAX_LENIENT_VARIANT_COUNT = 4;
const MIN_REMARK_WORD_COUNT = 2;

/** The rarest words are the likeliest mistakes. */
function ignoreOneWord({ names }: CityIndex, tokens: Token[]): Token[][] {
  if (tokens.length < 2) return [];
  const countEntries = ({ text }: Token) =>
    names.vocabulary.lookUpWord(text).entryCount;
  return deduplicateBy(tokens, token => token.text)
    .sort((a, b) => countEntries(a) - countEntries(b))
    .slice(0, MAX_LENIENT_VARIANT_COUNT)
    .map(token =>
      tokens.with(tokens.indexOf(token), { ...token, role: 'ignored' })
    );
}

/** Requires only the start of a name, which a remark may follow: "w oak st back door". */
function ignoreRemark({ lexicon }: CityIndex, tokens: Token[]): Token[][] {
  const nameIndex = tokens.findIndex(({ text }) => lexicon.isDistinctive(text));
  if (nameIndex === -1 || tokens.length - nameIndex <= MIN_REMARK_WORD_COUNT) {
    return [];
  }
  return [
    tokens.map((token, index) =>
      index > nameIndex ? { ...token, role: 'ignored' } : token
    ),
  ];
}

/** Returns the best matches of `tokens`, followed by the qualifiers of the query. */
export function matchPhrase(
  search: CitySearch,
  tokens: Token[],
  scope: Omit<SearchScope, 'origin'>
): EntryMatch[] {
  const { city, origin, qualifiers, allowsUnknownWord } = search;
  const qualifierTokens = tokenizePhrase(
    city.lexicon,
    qualifiers.join(' '),
    'optional'
  );
  const variants = allowsUnknownWord
    ? [...ignoreOneWord(city, tokens), ...ignoreRemark(city, tokens)]
    : [tokens];
  return variants.flatMap(variant =>
    matchEntries(city.names, [...variant, ...qualifierTokens], {
      ...scope,
      origin,
    })
  );
}
