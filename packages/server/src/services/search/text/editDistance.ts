/** Counts insertions, deletions, substitutions and transpositions from one typed word to many others. */
export class EditDistanceCalculator {
  private readonly typed: string;
  private readonly maxEdits: number;
  /** A row for each prefix of the other word, and a column for each prefix of `typed`. */
  private readonly table: Uint16Array;
  /** The last prefix that was too far from `typed`. Sorted words often repeat it. */
  private rejectedPrefix: string | null = null;

  constructor(typed: string, maxEdits: number) {
    this.typed = typed;
    this.maxEdits = maxEdits;
    const width = typed.length + 1;
    // Cells more than `maxEdits` from the diagonal keep this value.
    this.table = new Uint16Array((width + maxEdits) * width).fill(maxEdits + 1);
    for (let index = 0; index <= maxEdits; index++) {
      this.table[index] = index;
      this.table[index * width] = index;
    }
  }

  /** The edits to `word` and to its closest prefix. Counts above `maxEdits` are not exact. */
  computeDistances(word: string): { toWord: number; toPrefix: number } {
    const { typed, maxEdits, table } = this;
    if (this.rejectedPrefix && word.startsWith(this.rejectedPrefix)) {
      return { toWord: Infinity, toPrefix: Infinity };
    }
    const width = typed.length + 1;
    let toWord = Infinity;
    let toPrefix = Infinity;
    for (let row = 1; row <= word.length; row++) {
      if (this.fillRow(word, row) > maxEdits) {
        if (toPrefix > maxEdits) this.rejectedPrefix = word.slice(0, row);
        return { toWord: Infinity, toPrefix };
      }
      toWord = table[row * width + typed.length] ?? Infinity;
      toPrefix = Math.min(toPrefix, toWord);
    }
    return { toWord, toPrefix };
  }

  /** Returns the smallest count in the row. */
  private fillRow(word: string, row: number): number {
    const { typed, maxEdits, table } = this;
    const width = typed.length + 1;
    const lastColumn = Math.min(typed.length, row + maxEdits);
    let minCount = maxEdits + 1;
    for (
      let column = Math.max(1, row - maxEdits);
      column <= lastColumn;
      column++
    ) {
      const cell = row * width + column;
      const isEqual = word.charCodeAt(row - 1) === typed.charCodeAt(column - 1);
      const isTransposed =
        row > 1 &&
        column > 1 &&
        word.charCodeAt(row - 1) === typed.charCodeAt(column - 2) &&
        word.charCodeAt(row - 2) === typed.charCodeAt(column - 1);
      const count = Math.min(
        (table[cell - width] ?? 0) + 1,
        (table[cell - 1] ?? 0) + 1,
        (table[cell - width - 1] ?? 0) + (isEqual ? 0 : 1),
        (isTransposed ? (table[cell - 2 * width - 2] ?? 0) : maxEdits) + 1
      );
      table[cell] = count;
      minCount = Math.min(minCount, count);
    }
    return minCount;
  }
}
