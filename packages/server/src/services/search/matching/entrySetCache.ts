// The entries that have any word of a list, as a bit set. One typed letter stands
// for thousands of words, so each set is kept for the next query.
import { LRUCache } from 'lru-cache';
import { TypedFastBitSet } from 'typedfastbitset';
import type { Word } from './vocabulary.ts';

/** Keyed by the identity of a list, which a cached `WordLookup` preserves. */
export type EntrySetCache = LRUCache<Word[], TypedFastBitSet>;

const CACHED_SET_COUNT = 1000;

export function createEntrySetCache(
  entryCount: number,
  idLists: ('namedEntryIds' | 'locatedEntryIds')[]
): EntrySetCache {
  return new LRUCache({
    max: CACHED_SET_COUNT,
    memoMethod: (words: Word[]) => {
      const entrySet = TypedFastBitSet.fromWords(
        new Uint32Array(Math.ceil(entryCount / 32))
      );
      for (const idList of idLists) {
        for (const word of words) {
          for (const id of word[idList]) entrySet.add(id);
        }
      }
      return entrySet;
    },
  });
}
