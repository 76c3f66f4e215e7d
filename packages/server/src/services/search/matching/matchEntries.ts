// Finds the entries whose names match a list of tokens.
import type { SearchEntry } from '../searchEntry.ts';
import { compareName } from './compareName.ts';
import { COSTS } from './costs.ts';
import { findCandidates, type SearchScope } from './findCandidates.ts';
import type { NameIndex } from './nameIndex.ts';
import { computePriorScore, type Relevance } from './ranking.ts';
import { createTerm, listRespacings, type Token } from './terms.ts';

export interface EntryMatch extends Relevance {
  entry: SearchEntry;
}

/** Returns the best match of each entry, in no particular order. */
export function matchEntries(
  index: NameIndex,
  tokens: Token[],
  scope: SearchScope
): EntryMatch[] {
  const matchesByEntry = new Map<SearchEntry, EntryMatch>();
  for (const spacing of [tokens, ...listRespacings(index.vocabulary, tokens)]) {
    const spacingCost = spacing === tokens ? 0 : COSTS.respacing;
    const terms = spacing.map(token => createTerm(index.vocabulary, token));
    for (const candidate of findCandidates(index, terms, scope)) {
      const { entry, names } = candidate;
      for (const name of names) {
        const relevance = compareName(terms, name, candidate);
        if (!relevance) continue;
        const score =
          relevance.score +
          computePriorScore(entry, scope.origin) -
          spacingCost;
        if (score > (matchesByEntry.get(entry)?.score ?? -Infinity)) {
          matchesByEntry.set(entry, { ...relevance, entry, score });
        }
      }
    }
  }
  return [...matchesByEntry.values()];
}
