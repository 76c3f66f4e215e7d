// Locates a car and its waypoints along a route.
import type { Coordinate } from '../contract/places.ts';
import {
  computeDistanceM,
  getLongitudeScale,
  interpolateCoordinate,
} from '../geo/distance.ts';
import { parseRoutePolyline } from '../geo/routePolyline.ts';

/** Covers GPS error and the width of a road. */
const ON_ROUTE_TOLERANCE_M = 50;

// Where a route passes one point twice, rounding must not select the later pass.
const EQUAL_OFFSET_TOLERANCE_M = 0.5;

interface LineProjection {
  point: Coordinate;
  /** Index of the first vertex after `point`. */
  nextIndex: number;
  /** Distance from the projected coordinate to `point`. */
  offsetM: number;
}

interface RoutePosition {
  legIndex: number;
  /** The part of the leg that is behind the car, from 0 to 1. */
  legFraction: number;
  remainingRoute: Coordinate[];
}

function projectOntoSegment(
  start: Coordinate,
  end: Coordinate,
  coordinate: Coordinate
): Coordinate {
  const lonScale = getLongitudeScale(start.lat);
  const segmentX = (end.lon - start.lon) * lonScale;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  if (squaredLength === 0) {
    return start;
  }
  const dotProduct =
    (coordinate.lon - start.lon) * lonScale * segmentX +
    (coordinate.lat - start.lat) * segmentY;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return interpolateCoordinate(start, end, fraction);
}

function projectOntoLine(
  line: readonly Coordinate[],
  coordinate: Coordinate
): LineProjection {
  let nearest = { point: coordinate, nextIndex: 0, offsetM: Infinity };
  for (const [index, end] of line.entries()) {
    const point = projectOntoSegment(line[index - 1] ?? end, end, coordinate);
    const offsetM = computeDistanceM(point, coordinate);
    if (offsetM < nearest.offsetM - EQUAL_OFFSET_TOLERANCE_M) {
      nearest = { point, nextIndex: index, offsetM };
    }
  }
  return nearest;
}

export function isOnLine(
  line: readonly Coordinate[],
  coordinate: Coordinate
): boolean {
  return projectOntoLine(line, coordinate).offsetM <= ON_ROUTE_TOLERANCE_M;
}

function computeLineLengthM(line: readonly Coordinate[]): number {
  return line.reduce(
    (lengthM, end, index) =>
      lengthM + computeDistanceM(line[index - 1] ?? end, end),
    0
  );
}

function splitLine(line: readonly Coordinate[], coordinate: Coordinate) {
  const { point, nextIndex } = projectOntoLine(line, coordinate);
  return {
    before: [...line.slice(0, nextIndex), point],
    after: [point, ...line.slice(nextIndex)],
  };
}

/** Splits a route at its stops, into `stops.length + 1` lines. */
export function splitRouteIntoLegs(
  routePolyline: string,
  stops: readonly Coordinate[]
): Coordinate[][] {
  const legs: Coordinate[][] = [];
  let remainder = parseRoutePolyline(routePolyline);
  for (const stop of stops) {
    const { before, after } = splitLine(remainder, stop);
    legs.push(before);
    remainder = after;
  }
  return [...legs, remainder];
}

/**
 * Finds the car on the earliest unfinished leg that it is on, because the legs
 * of a round trip overlap. A car on a detour counts on its current leg.
 */
export function locateCarOnRoute(
  legs: readonly Coordinate[][],
  reachedStopCount: number,
  car: Coordinate
): RoutePosition {
  const matchingLegIndex = legs.findIndex(
    (leg, index) => index >= reachedStopCount && isOnLine(leg, car)
  );
  const legIndex =
    matchingLegIndex === -1 ? reachedStopCount : matchingLegIndex;
  const { before, after } = splitLine(legs[legIndex] ?? [], car);
  const traveledM = computeLineLengthM(before);
  const legLengthM = traveledM + computeLineLengthM(after);
  return {
    legIndex,
    legFraction: legLengthM === 0 ? 0 : traveledM / legLengthM,
    remainingRoute: [...after, ...legs.slice(legIndex + 1).flat()],
  };
}

/** Whether the car is still at the stop that it reached last. */
export function isCarAtStop(
  legs: readonly Coordinate[][],
  reachedStopCount: number,
  car: Coordinate
): boolean {
  const stop = legs[reachedStopCount - 1]?.at(-1);
  return (
    stop !== undefined && computeDistanceM(stop, car) <= ON_ROUTE_TOLERANCE_M
  );
}
