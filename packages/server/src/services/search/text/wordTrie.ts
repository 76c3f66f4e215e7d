// Finds the words within a few typos of a text. Words that share a prefix share
// its comparison, and a prefix that is too different rules them all out.
import { EditDistanceTable } from './editDistanceTable.ts';

/** The words from index `start` up to `end` begin with one prefix. */
export interface PrefixMatch {
  start: number;
  end: number;
  prefixLength: number;
  /** The edits between the typed text and the prefix. */
  editCount: number;
}

function countSharedCharacters(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count++;
  return count;
}

export class WordTrie {
  // Parallel arrays with one item for each node, in depth-first order.
  private readonly characterCodes: number[] = [];
  private readonly depths: number[] = [];
  private readonly firstWordIndexes: number[] = [];
  /** The node that follows the node's last descendant. */
  private readonly subtreeEnds: number[] = [];

  constructor(sortedWords: string[]) {
    const path: number[] = [];
    // The final empty word closes the nodes that are still open.
    for (const [wordIndex, word] of [...sortedWords, ''].entries()) {
      const sharedCount = countSharedCharacters(
        word,
        sortedWords[wordIndex - 1] ?? ''
      );
      for (const node of path.splice(sharedCount)) {
        this.subtreeEnds[node] = this.depths.length;
      }
      while (path.length < word.length) {
        path.push(this.depths.length);
        this.characterCodes.push(word.charCodeAt(path.length - 1));
        this.depths.push(path.length);
        this.firstWordIndexes.push(wordIndex);
        this.subtreeEnds.push(0);
      }
    }
    this.firstWordIndexes.push(sortedWords.length);
  }

  /** Returns every prefix that is within `maxEdits` of `typed`. */
  findSimilarPrefixes(typed: string, maxEdits: number): PrefixMatch[] {
    const { characterCodes, depths, firstWordIndexes, subtreeEnds } = this;
    const table = new EditDistanceTable(typed, maxEdits);
    const matches: PrefixMatch[] = [];
    let node = 0;
    while (node < depths.length) {
      const prefixLength = depths[node] as number;
      const subtreeEnd = subtreeEnds[node] as number;
      if (
        !table.setLastCharacter(prefixLength, characterCodes[node] as number)
      ) {
        node = subtreeEnd;
        continue;
      }
      const editCount = table.getEditCount(prefixLength);
      if (editCount <= maxEdits) {
        matches.push({
          start: firstWordIndexes[node] as number,
          end: firstWordIndexes[subtreeEnd] as number,
          prefixLength,
          editCount,
        });
      }
      node++;
    }
    return matches;
  }
}
