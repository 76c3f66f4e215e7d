/**
 * Counts the insertions, deletions, substitutions and transpositions that turn
 * `typed` into `word`, and into the closest prefix of `word`. Counts above
 * `maxEdits` are not exact.
 */
export function computeEditDistances(
  typed: string,
  word: string,
  maxEdits: number
) {
  let rowBeforePrevious: number[] = [];
  let previousRow: number[] = [];
  for (let column = 0; column <= word.length; column++)
    previousRow.push(column);

  for (let row = 1; row <= typed.length; row++) {
    const currentRow = [row];
    for (let column = 1; column <= word.length; column++) {
      const isEqual = typed[row - 1] === word[column - 1];
      const isTransposed =
        row > 1 &&
        column > 1 &&
        typed[row - 1] === word[column - 2] &&
        typed[row - 2] === word[column - 1];
      currentRow.push(
        Math.min(
          (previousRow[column] ?? 0) + 1,
          (currentRow[column - 1] ?? 0) + 1,
          (previousRow[column - 1] ?? 0) + (isEqual ? 0 : 1),
          isTransposed ? (rowBeforePrevious[column - 2] ?? 0) + 1 : row + column
        )
      );
    }
    if (currentRow.every(editCount => editCount > maxEdits)) {
      return { toWord: Infinity, toPrefix: Infinity };
    }
    rowBeforePrevious = previousRow;
    previousRow = currentRow;
  }
  return {
    toWord: previousRow[word.length] ?? 0,
    toPrefix: Math.min(...previousRow),
  };
}
