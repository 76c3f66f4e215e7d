// Finds the entries whose names match a list of tokens.
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { SearchEntry } from '../searchEntry.ts';
import { compareName } from './compareName.ts';
import { COSTS } from './costs.ts';
import { findCandidates, type SearchScope } from './findCandidates.ts';
import type { NameIndex } from './nameIndex.ts';
import { computeProminence, type Relevance } from './ranking.ts';
import { createTerm, listRespacings, type Token } from './terms.ts';

export interface EntryMatch extends Relevance {
  entry: SearchEntry;
  /** `score` without the prominence of the entry. */
  textScore: number;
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
        const { completionCost, isGuess } = relevance;
        const textScore = relevance.score - spacingCost;
        const score =
          textScore +
          computeProminence(
            entry.importance,
            computeDistanceM(scope.origin, entry)
          );
        if (score > (matchesByEntry.get(entry)?.score ?? -Infinity)) {
          matchesByEntry.set(entry, {
            entry,
            score,
            textScore,
            completionCost,
            isGuess,
          });
        }
      }
    }
  }
  return [...matchesByEntry.values()];
}
