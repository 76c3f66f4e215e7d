// Narrows a city's entries to a bounded number that are worth scoring.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { deduplicateBy } from '../../collections.ts';
import type { IndexedEntry, NameIndex } from './nameIndex.ts';
import type { Term } from './terms.ts';
import type { Word } from './vocabulary.ts';

export interface SearchScope {
  origin: Coordinate;
  isStreetsOnly: boolean;
  /** Restricts the search to these entries. */
  entryIds?: Set<number>;
}

const MAX_CANDIDATE_COUNT = 256;
/** Scoring this few entries is cheaper than reading another word's entry list. */
const MIN_FILTERED_COUNT = 32;

/** The ids below `idLimit` of the entries that may have a word from each of `wordSets`. */
function intersectEntryIds(wordSets: Word[][], idLimit: number): number[] {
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
    if (matchingIds.length <= MIN_FILTERED_COUNT) break;
  }
  return matchingIds;
}

export function findCandidates(
  index: NameIndex,
  terms: Term[],
  { origin, isStreetsOnly, entryIds }: SearchScope
): IndexedEntry[] {
  const rarestFirst = deduplicateBy(terms, term => term.text).sort(
    (a, b) => a.entryCount - b.entryCount
  );
  const nameTerms = rarestFirst.filter(
    ({ role }) => role === 'required' || role === 'continuation'
  );
  const mandatoryTerms = rarestFirst.filter(term => term.skipCost === Infinity);
  const broadTerms =
    mandatoryTerms.length > 0
      ? mandatoryTerms
      : nameTerms
          .toSorted((a, b) => Number(a.isStopWord) - Number(b.isStopWord))
          .slice(0, 1);
  // When a filter leaves too many entries to score, the next, stricter one
  // recovers the close matches that lack prominence.
  const filters = [
    broadTerms.map(term => [...term.matches.keys()]),
    nameTerms.map(term => term.prefixedWords),
    nameTerms.map(term => term.wholeWords),
  ];

  const idLimit = isStreetsOnly ? index.streetCount : index.entries.length;
  const candidateIds: number[] = [];
  // Each filter is a restriction of the previous one, so equal sizes mean equal filters.
  for (const wordSets of deduplicateBy(filters, sets =>
    sets.map(words => words.length).join()
  )) {
    const matchingIds = intersectEntryIds(wordSets, idLimit);
    const ids = entryIds
      ? matchingIds.filter(id => entryIds.has(id))
      : matchingIds;
    if (ids.length <= MAX_CANDIDATE_COUNT) {
      candidateIds.push(...ids);
      break;
    }
    candidateIds.push(
      ...index.prominence.selectMostProminent(ids, origin, MAX_CANDIDATE_COUNT)
    );
  }
  return [...new Set(candidateIds)].map(
    id => index.entries[id] as IndexedEntry
  );
}
