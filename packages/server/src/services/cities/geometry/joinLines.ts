import {
  getEndpoints,
  isClosedLine,
  isSamePosition,
  type Line,
} from './positions.ts';

/** Joins lines that share an endpoint, in either direction, into maximal lines. */
export function joinLines(lines: Line[]): Line[] {
  const unusedLines = new Set(lines);
  const linesByEndpoint = new Map<string, Line[]>();
  for (const line of lines) {
    for (const key of getEndpoints(line).map(String)) {
      linesByEndpoint.set(key, [...(linesByEndpoint.get(key) ?? []), line]);
    }
  }

  function extendLine(joinedLine: Line): void {
    while (!isClosedLine(joinedLine)) {
      const [, last] = getEndpoints(joinedLine);
      const nextLine = linesByEndpoint
        .get(String(last))
        ?.find(line => unusedLines.has(line));
      if (!nextLine) {
        return;
      }
      unusedLines.delete(nextLine);
      const isForward = isSamePosition(getEndpoints(nextLine)[0], last);
      const positions = isForward ? nextLine : nextLine.toReversed();
      for (const position of positions.slice(1)) {
        joinedLine.push(position);
      }
    }
  }

  const joinedLines: Line[] = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    const joinedLine = [...line];
    extendLine(joinedLine);
    extendLine(joinedLine.reverse());
    joinedLines.push(joinedLine);
  }
  return joinedLines;
}
