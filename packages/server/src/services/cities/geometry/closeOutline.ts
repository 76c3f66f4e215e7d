// Builds polygons from an outline that the edge of the extract cuts open: a
// coastline, or part of a lake or park.
import { computePolygonArea } from '@evenfare/shared/geo/polygon';
import { isInsidePolygon } from '@evenfare/shared/rules/coverage';
import { computeBounds, padBounds, type Bounds } from '../bounds.ts';
import type { RoadExtent } from '../roads.ts';
import {
  closeAlongFrame,
  findNearestSide,
  listCorners,
} from './closeAlongFrame.ts';
import { joinLines } from './joinLines.ts';
import { nestRings } from './nestRings.ts';
import {
  convertToCoordinate,
  getEndpoints,
  isClosedLine,
  type Line,
  type Polygon,
} from './positions.ts';

// Keeps the frame from touching the outline.
const MIN_PADDING_DEGREES = 0.00001;

/** Connects endpoints that are nearer to each other than to the edge of the map. */
function listGapSegments(lines: Line[], coreBounds: Bounds): Line[] {
  const endpoints = lines
    .filter(line => !isClosedLine(line))
    .flatMap(getEndpoints)
    .map(position => ({ position, ...findNearestSide(position, coreBounds) }))
    .filter(({ inset }) => inset > 0);
  const gaps = endpoints
    .flatMap((from, index) =>
      endpoints.slice(index + 1).map(to => ({
        from,
        to,
        length: Math.hypot(
          to.position[0] - from.position[0],
          to.position[1] - from.position[1]
        ),
      }))
    )
    .filter(({ from, to, length }) => length < from.inset + to.inset)
    .sort((a, b) => a.length - b.length);

  const unconnectedEndpoints = new Set(endpoints);
  const segments: Line[] = [];
  for (const { from, to } of gaps) {
    if (unconnectedEndpoints.has(from) && unconnectedEndpoints.has(to)) {
      unconnectedEndpoints.delete(from);
      unconnectedEndpoints.delete(to);
      segments.push([from.position, to.position]);
    }
  }
  return segments;
}

/**
 * Returns the side of `outline` that has fewer streets, extended by
 * `paddingDegrees` past the map. The direction of the ways is not used: only
 * coastlines define one, and a single reversed way would invert the result.
 */
export function closeOutline(
  outline: Line[],
  { coreBounds, landSamples }: RoadExtent,
  paddingDegrees = MIN_PADDING_DEGREES
): Polygon[] {
  const joinedLines = joinLines(outline);
  const lines = joinLines([
    ...joinedLines,
    ...listGapSegments(joinedLines, coreBounds),
  ]);
  const closedLines = lines.filter(isClosedLine);
  const openLines = lines.filter(line => !isClosedLine(line));
  const frame = padBounds(
    computeBounds(
      [...listCorners(coreBounds), ...lines.flat()].map(convertToCoordinate)
    ),
    paddingDegrees
  );

  const [bestCandidate] = closeAlongFrame(openLines, coreBounds, frame)
    .map(rings => {
      const polygons = nestRings([...rings, ...closedLines]);
      const geometry = { type: 'MultiPolygon' as const, coordinates: polygons };
      return {
        polygons,
        area: computePolygonArea(geometry),
        landSampleCount: landSamples.filter(sample =>
          isInsidePolygon(geometry, sample)
        ).length,
      };
    })
    .sort((a, b) => a.landSampleCount - b.landSampleCount || a.area - b.area);
  return bestCandidate?.polygons ?? [];
}
