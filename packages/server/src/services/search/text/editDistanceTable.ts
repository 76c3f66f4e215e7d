/**
 * Counts the insertions, deletions, substitutions and transpositions between
 * `typed` and another word, which is given one character at a time. Counts above
 * `maxEdits` are not exact.
 */
export class EditDistanceTable {
  private readonly typedCodes: number[];
  private readonly maxEdits: number;
  /** A row for each prefix of the other word, and a column for each prefix of `typed`. */
  private readonly cells: number[];
  private readonly otherCodes: number[] = [];

  constructor(typed: string, maxEdits: number) {
    this.typedCodes = typed.split('').map(unit => unit.charCodeAt(0));
    this.maxEdits = maxEdits;
    const width = typed.length + 1;
    // Cells more than `maxEdits` from the diagonal keep this value.
    this.cells = new Array<number>((width + maxEdits) * width).fill(
      maxEdits + 1
    );
    for (let index = 0; index <= maxEdits; index++) {
      this.cells[index] = index;
      this.cells[index * width] = index;
    }
  }

  /**
   * Cuts the other word to `length` characters, the last of which becomes `code`.
   * Returns whether a word that starts so can be within `maxEdits`.
   */
  setLastCharacter(length: number, code: number): boolean {
    const { typedCodes, otherCodes, maxEdits, cells } = this;
    otherCodes[length - 1] = code;
    const width = typedCodes.length + 1;
    const firstColumn = Math.max(1, length - maxEdits);
    const lastColumn = Math.min(typedCodes.length, length + maxEdits);
    let minCount = maxEdits + 1;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cell = length * width + column;
      const isEqual = code === typedCodes[column - 1];
      const isTransposed =
        length > 1 &&
        column > 1 &&
        code === typedCodes[column - 2] &&
        otherCodes[length - 2] === typedCodes[column - 1];
      const count = Math.min(
        (cells[cell - width] ?? 0) + 1,
        (cells[cell - 1] ?? 0) + 1,
        (cells[cell - width - 1] ?? 0) + (isEqual ? 0 : 1),
        (isTransposed ? (cells[cell - 2 * width - 2] ?? 0) : maxEdits) + 1
      );
      cells[cell] = count;
      minCount = Math.min(minCount, count);
    }
    return minCount <= maxEdits;
  }

  /** The edits between `typed` and the first `length` characters of the other word. */
  getEditCount(length: number): number {
    const width = this.typedCodes.length + 1;
    return this.cells[length * width + width - 1] ?? Infinity;
  }
}
