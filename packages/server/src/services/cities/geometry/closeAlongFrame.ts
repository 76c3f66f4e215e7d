// Closes open lines into rings by following the perimeter of a rectangular frame.
import { getLongitudeScale } from '@evenfare/shared/geo/distance';
import type { Bounds } from '../bounds.ts';
import { joinLines } from './joinLines.ts';
import { getEndpoints, type Line, type Position } from './positions.ts';

const SIDE_COUNT = 4;

interface FrameCrossing {
  endpoint: Position;
  framePosition: Position;
  /** Clockwise from the northwest corner; each side has length 1. */
  perimeterOffset: number;
}

/** Clockwise from the northwest. */
export function listCorners({ south, west, north, east }: Bounds): Line {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

/** `inset` is in degrees of latitude, and negative outside `bounds`. */
export function findNearestSide([lon, lat]: Position, bounds: Bounds) {
  const lonScale = getLongitudeScale(lat);
  const sides = [
    { side: 'north', inset: bounds.north - lat },
    { side: 'east', inset: (bounds.east - lon) * lonScale },
    { side: 'south', inset: lat - bounds.south },
    { side: 'west', inset: (lon - bounds.west) * lonScale },
  ] as const;
  return sides.reduce((nearest, candidate) =>
    candidate.inset < nearest.inset ? candidate : nearest
  );
}

/** Projects `endpoint` onto `frame` by the shortest way out of `coreBounds`. */
function projectOntoFrame(
  endpoint: Position,
  coreBounds: Bounds,
  { south, west, north, east }: Bounds
): FrameCrossing {
  const [lon, lat] = endpoint;
  const xFraction = (lon - west) / (east - west);
  const yFraction = (lat - south) / (north - south);
  const crossingsBySide: Record<
    keyof Bounds,
    Omit<FrameCrossing, 'endpoint'>
  > = {
    north: { framePosition: [lon, north], perimeterOffset: xFraction },
    east: { framePosition: [east, lat], perimeterOffset: 2 - yFraction },
    south: { framePosition: [lon, south], perimeterOffset: 3 - xFraction },
    west: { framePosition: [west, lat], perimeterOffset: 3 + yFraction },
  };
  const { side } = findNearestSide(endpoint, coreBounds);
  return { endpoint, ...crossingsBySide[side] };
}

function connectClockwise(
  from: FrameCrossing,
  to: FrameCrossing,
  frame: Bounds
): Line {
  const endOffset =
    to.perimeterOffset +
    (to.perimeterOffset < from.perimeterOffset ? SIDE_COUNT : 0);
  const passedCorners = [...listCorners(frame), ...listCorners(frame)].slice(
    Math.floor(from.perimeterOffset) + 1,
    Math.floor(endOffset) + 1
  );
  return [
    from.endpoint,
    from.framePosition,
    ...passedCorners,
    to.framePosition,
    to.endpoint,
  ];
}

/**
 * The perimeter alternates between inside and outside at each line's end, so
 * there are two complementary ways to close `openLines`. Returns the rings of both.
 */
export function closeAlongFrame(
  openLines: Line[],
  coreBounds: Bounds,
  frame: Bounds
): Line[][] {
  if (openLines.length === 0) {
    const corners = listCorners(frame);
    return [[], [[...corners, ...corners.slice(0, 1)]]];
  }
  const crossings = openLines
    .flatMap(getEndpoints)
    .map(endpoint => projectOntoFrame(endpoint, coreBounds, frame))
    .sort((a, b) => a.perimeterOffset - b.perimeterOffset);
  const connectors = crossings.map((crossing, index) =>
    connectClockwise(crossings.at(index - 1) ?? crossing, crossing, frame)
  );
  return [0, 1].map(parity =>
    joinLines([
      ...openLines,
      ...connectors.filter((_connector, index) => index % 2 === parity),
    ])
  );
}
