import { expect, test } from 'vitest';
import { WordTrie } from '../wordTrie.ts';

const EDIT_COUNTS_BY_WORD = {
  maritime: 0,
  maritmie: 1,
  aritime: 1,
  marritime: 1,
  meritima: 2,
  xxmaritime: 2,
  mariti: 2,
};
const DISTANT_WORDS = ['marit', 'meretima', 'maritimexyz', 'x'];
const words = [...Object.keys(EDIT_COUNTS_BY_WORD), ...DISTANT_WORDS].sort();

function findWholeWordMatch(word) {
  return new WordTrie(words)
    .findSimilarPrefixes('maritime', 2)
    .find(
      ({ start, prefixLength }) =>
        words[start] === word && prefixLength === word.length
    );
}

test.each(Object.entries(EDIT_COUNTS_BY_WORD))(
  '%j is found with %i edits',
  (word, expectedCount) => {
    expect(findWholeWordMatch(word).editCount).toBe(expectedCount);
  }
);

test.each(DISTANT_WORDS)('%j exceeds maxEdits', word => {
  expect(findWholeWordMatch(word)).toBeUndefined();
});

test('a prefix spans the words that begin with it, repeated ones too', () => {
  const trie = new WordTrie(['dock', 'park', 'parker', 'parker', 'pier']);
  expect(trie.findSimilarPrefixes('pakr', 1)).toContainEqual({
    start: 1,
    end: 4,
    prefixLength: 4,
    editCount: 1,
  });
});
