// Scores the candidates for one spacing of a query, most prominent first, until
// the rest cannot be among the best.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import FlatQueue from 'flatqueue';
import type { TypedFastBitSet } from 'typedfastbitset';
import type { SearchEntry } from '../searchEntry.ts';
import { compareNames } from './compareNames.ts';
import { COSTS } from './costs.ts';
import { findCandidates, MAX_UNFILTERED_COUNT } from './findCandidates.ts';
import type { IndexedEntry, NameIndex } from './nameIndex.ts';
import { computeProminence, type Relevance } from './ranking.ts';
import type { Term } from './terms.ts';

export interface SearchScope {
  origin: Coordinate;
  /** How many of the best matches the caller needs. */
  matchCount: number;
  /** Restricts the search to these entries. */
  entryIds?: TypedFastBitSet;
}

export interface EntryMatch extends Relevance {
  entry: SearchEntry;
  /** `score` without the prominence of the entry. */
  textScore: number;
}

// These bound the work for each list of candidates.
const MAX_CANDIDATE_COUNT = 1024;
const MAX_SURPLUS_MATCH_COUNT = 128;

function matchCandidate(
  terms: Term[],
  candidate: IndexedEntry,
  origin: Coordinate
): EntryMatch | null {
  const relevance = compareNames(terms, candidate);
  if (!relevance) return null;
  const { entry } = candidate;
  const { score: textScore, completionCost, isGuess } = relevance;
  const score =
    textScore +
    computeProminence(entry.importance, computeDistanceM(origin, entry));
  return { entry, score, textScore, completionCost, isGuess };
}

export function scoreCandidates(
  index: NameIndex,
  terms: Term[],
  { origin, matchCount, entryIds }: SearchScope
): EntryMatch[] {
  const matches: EntryMatch[] = [];
  const scoredIds = new Set<number>();
  // The best matches that are not guesses, with the lowest score first.
  const bestIds = new FlatQueue<number>();

  const idLists = findCandidates(index, terms, entryIds);
  for (const ids of idLists) {
    // Among the closest matches, a fully typed name is shown above its score.
    const displayBonus = ids === idLists[0] ? COSTS.unfinishedName : 0;
    const queue = index.prominence.queueMostProminent(
      ids,
      origin,
      MAX_CANDIDATE_COUNT
    );
    const matchLimit = matches.length + matchCount + MAX_SURPLUS_MATCH_COUNT;
    while (queue.length > 0 && matches.length < matchLimit) {
      const id = queue.pop() as number;
      if (scoredIds.has(id)) continue;
      scoredIds.add(id);
      const match = matchCandidate(
        terms,
        index.entries[id] as IndexedEntry,
        origin
      );
      if (!match) continue;
      matches.push(match);
      if (!match.isGuess) bestIds.push(id, match.score);
      if (bestIds.length > matchCount) bestIds.pop();

      // No later candidate can score above this one's prominence.
      const isRestOutranked =
        bestIds.length === matchCount &&
        match.score - match.textScore + displayBonus <
          (bestIds.peekValue() as number);
      if (isRestOutranked && ids.length > MAX_UNFILTERED_COUNT) break;
    }
  }
  return matches;
}
