// GeoJSON geometry types, and conversions to and from coordinates.
import type { Coordinate } from '@evenfare/shared/contract/places';

export type Position = [lon: number, lat: number];
export type Line = Position[];
/** A closed outer ring followed by its holes. */
export type Polygon = Line[];

export function convertToPosition({ lat, lon }: Coordinate): Position {
  return [lon, lat];
}

export function convertToCoordinate([lon, lat]: Position): Coordinate {
  return { lat, lon };
}

export function getEndpoints(line: Line): [first: Position, last: Position] {
  const [first] = line;
  const last = line.at(-1);
  if (!first || !last) {
    throw new Error('line must have at least one position');
  }
  return [first, last];
}

export function isSamePosition(a: Position, b: Position): boolean {
  return a[0] === b[0] && a[1] === b[1];
}

export function isClosedLine(line: Line): boolean {
  return isSamePosition(...getEndpoints(line));
}
