// Narrows a city's entries to those that may match a query.
import type { TypedFastBitSet } from 'typedfastbitset';
import { deduplicateBy } from '../../collections.ts';
import type { NameIndex } from './nameIndex.ts';
import type { Term } from './terms.ts';
import type { Word } from './vocabulary.ts';

/** So few entries are cheaper to score than to filter further. */
export const MAX_UNFILTERED_COUNT = 32;

/** The ids of the entries among `entryIds` that have a word from each of `wordLists`. */
function intersectEntryIds(
  index: NameIndex,
  wordLists: Word[][],
  entryIds?: TypedFastBitSet
): number[] {
  if (wordLists.length === 0) return [];
  // A location alone identifies nothing.
  const cache =
    wordLists.length > 1 ? index.namedOrLocatedEntrySets : index.namedEntrySets;
  return wordLists
    .map(words => cache.memo(words))
    .concat(entryIds ?? [])
    .reduce((first, second) => first.new_intersection(second))
    .array();
}

function isFinishedStopWord({ isStopWord, mayBeUnfinished }: Term): boolean {
  return isStopWord && !mayBeUnfinished;
}

/** Returns lists of entry ids, from the closest matches to the loosest. */
export function findCandidates(
  index: NameIndex,
  terms: Term[],
  entryIds?: TypedFastBitSet
): number[][] {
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
          .toSorted(
            (a, b) =>
              Number(isFinishedStopWord(a)) - Number(isFinishedStopWord(b))
          )
          .slice(0, 1);
  const filters = [
    broadTerms.map(term => term.matchingWords),
    nameTerms.map(term => term.prefixedWords),
    nameTerms.map(term => term.likelyWords),
    nameTerms.map(term => term.wholeWords),
  ];

  const idLists: number[][] = [];
  // Each filter is a restriction of the previous one, so equal sizes mean equal filters.
  for (const wordLists of deduplicateBy(filters, lists =>
    lists.map(words => words.length).join()
  )) {
    const ids = intersectEntryIds(index, wordLists, entryIds);
    idLists.unshift(ids);
    if (ids.length <= MAX_UNFILTERED_COUNT) break;
  }
  return idLists;
}
