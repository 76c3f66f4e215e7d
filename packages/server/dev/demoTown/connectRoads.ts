// Turns overlapping lines into a road network with a shared node at each crossing.
import {
  formatPointKey,
  getVertex,
  measureDistance,
  type Point,
} from './geometry.ts';
import type { Feature } from './osmXml.ts';

const MAX_SEGMENT_LENGTH_M = 80;
const MIN_DEAD_END_LENGTH_M = 70;
const TOLERANCE = 1e-6;

interface Segment {
  road: Feature;
  start: Point;
  end: Point;
  crossings: Point[];
}

function findCrossing(first: Segment, second: Segment): Point | null {
  const subtract = (to: Point, from: Point) => ({
    x: to.x - from.x,
    y: to.y - from.y,
  });
  const cross = (a: Point, b: Point) => a.x * b.y - a.y * b.x;
  const firstVector = subtract(first.end, first.start);
  const secondVector = subtract(second.end, second.start);
  const startOffset = subtract(second.start, first.start);
  const determinant = cross(firstVector, secondVector);
  const firstFraction = cross(startOffset, secondVector) / determinant;
  const secondFraction = cross(startOffset, firstVector) / determinant;
  const isOnBoth = [firstFraction, secondFraction].every(
    fraction => fraction > -TOLERANCE && fraction < 1 + TOLERANCE
  );
  if (!isOnBoth) return null;
  return {
    x: first.start.x + firstVector.x * firstFraction,
    y: first.start.y + firstVector.y * firstFraction,
  };
}

/** Sweeps from west to east and records each crossing on both segments. */
function recordCrossings(segments: Segment[]): void {
  const reachM = 2 * MAX_SEGMENT_LENGTH_M;
  let activeSegments: Segment[] = [];
  for (const segment of segments.toSorted((a, b) => a.start.x - b.start.x)) {
    activeSegments = activeSegments.filter(
      other => segment.start.x - other.start.x < reachM
    );
    for (const other of activeSegments) {
      const isCandidate =
        other.road !== segment.road &&
        Math.abs(segment.start.y - other.start.y) < reachM;
      const crossing = isCandidate && findCrossing(segment, other);
      if (!crossing) continue;
      segment.crossings.push(crossing);
      other.crossings.push(crossing);
    }
    activeSegments.push(segment);
  }
}

/** Inserts the crossings and trims short overshoots. An isolated road gets no points. */
function joinSegments(segments: Segment[]): Point[] {
  const orderedPoints = segments.flatMap(({ start, end, crossings }) =>
    [start, ...crossings, end].sort(
      (a, b) => measureDistance(start, a) - measureDistance(start, b)
    )
  );
  const points = [
    ...new Map(
      orderedPoints.map(point => [formatPointKey(point), point])
    ).values(),
  ];
  const crossingKeys = new Set(
    segments.flatMap(segment => segment.crossings.map(formatPointKey))
  );
  if (crossingKeys.size === 0) return [];

  const isCrossing = (point: Point) => crossingKeys.has(formatPointKey(point));
  const chooseEndIndex = (crossingIndex: number, endIndex: number) =>
    measureDistance(
      getVertex(points, crossingIndex),
      getVertex(points, endIndex)
    ) < MIN_DEAD_END_LENGTH_M
      ? crossingIndex
      : endIndex;
  return points.slice(
    chooseEndIndex(points.findIndex(isCrossing), 0),
    chooseEndIndex(points.findLastIndex(isCrossing), points.length - 1) + 1
  );
}

export function connectRoads(roads: Feature[]): Feature[] {
  const segmentedRoads = roads.map(road => ({
    tags: road.tags,
    segments: road.points.slice(1).map((end, index): Segment => ({
      road,
      start: getVertex(road.points, index),
      end,
      crossings: [],
    })),
  }));
  recordCrossings(segmentedRoads.flatMap(road => road.segments));
  return segmentedRoads
    .map(({ tags, segments }) => ({ tags, points: joinSegments(segments) }))
    .filter(road => road.points.length > 1);
}
