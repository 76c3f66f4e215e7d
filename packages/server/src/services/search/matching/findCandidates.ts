// Narrows a city's entries to a bounded number that are worth scoring.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { deduplicateBy } from '../collections.ts';
import type { IndexedEntry, NameIndex } from './nameIndex.ts';
import { computePriorScore } from './ranking.ts';
import type { Term } from './terms.ts';
import type { Word } from './vocabulary.ts';

export interface SearchScope {
  origin: Coordinate;
  isStreetsOnly: boolean;
}

const MAX_CANDIDATE_COUNT = 400;
const THRESHOLD_SAMPLE_STEP = 10;

/** The ids below `idLimit` of the entries that have a word from each of `wordSets`. */
function intersectEntryIds(
  wordSets: Iterable<Word>[],
  idLimit: number
): number[] {
  const matchCounts = new Uint8Array(idLimit);
  let matchingIds: number[] = [];

  function countMatches(entryIds: number[], setIndex: number): void {
    for (const id of entryIds) {
      if (id >= idLimit) return;
      if (matchCounts[id] !== setIndex) continue;
      matchCounts[id] = setIndex + 1;
      matchingIds.push(id);
    }
  }

  for (const [setIndex, words] of wordSets.entries()) {
    matchingIds = [];
    for (const word of words) {
      countMatches(word.namedEntryIds, setIndex);
      // A location alone identifies nothing.
      if (wordSets.length > 1) countMatches(word.locatedEntryIds, setIndex);
    }
    if (matchingIds.length === 0) break;
  }
  return matchingIds;
}

/** Estimates the cutoff from a sample, which is much faster than sorting. */
function keepMostProminent(
  candidates: IndexedEntry[],
  origin: Coordinate
): IndexedEntry[] {
  const scores = candidates.map(({ entry }) =>
    computePriorScore(entry, origin)
  );
  const sample = Float64Array.from(
    scores.filter((_, index) => index % THRESHOLD_SAMPLE_STEP === 0)
  ).sort();
  const minScore =
    sample.at(-MAX_CANDIDATE_COUNT / THRESHOLD_SAMPLE_STEP) ?? -Infinity;
  return candidates.filter((_, index) => (scores[index] ?? 0) >= minScore);
}

export function findCandidates(
  index: NameIndex,
  terms: Term[],
  { origin, isStreetsOnly }: SearchScope
): Set<IndexedEntry> {
  const distinctTerms = deduplicateBy(terms, term => term.text);
  const nameTerms = distinctTerms.filter(
    ({ role }) => role === 'required' || role === 'continuation'
  );
  const mandatoryTerms = distinctTerms.filter(
    term => term.skipCost === Infinity
  );
  const broadTerms =
    mandatoryTerms.length > 0 ? mandatoryTerms : nameTerms.slice(0, 1);
  // When a filter leaves too many entries to score, the next, stricter one
  // recovers the close matches that lack prominence.
  const filters = [
    broadTerms.map(term => term.matches.keys()),
    nameTerms.map(term => term.prefixedWords),
    nameTerms.map(term => term.wholeWords),
  ];

  const candidates: IndexedEntry[] = [];
  for (const wordSets of filters) {
    const entries = intersectEntryIds(
      wordSets,
      isStreetsOnly ? index.streetCount : index.entries.length
    ).map(id => index.entries[id] as IndexedEntry);
    if (entries.length <= MAX_CANDIDATE_COUNT)
      return new Set([...candidates, ...entries]);
    candidates.push(...keepMostProminent(entries, origin));
  }
  return new Set(candidates);
}
