// Geometry of the arrival panel's track. It enters at the top right, bends
// down at the left, and passes one dot for each waypoint. Sizes are in points.
import { locateCarOnRoute } from './routeProgress.ts';
import type { TrackedTrip } from './trackedTrip.ts';

export const TRACK_STROKE_WIDTH = 2;
export const TRACK_DOT_RADIUS = 4;
export const TRACK_CAR_SIZE = 26;
export const TRACK_LABEL_LEFT = TRACK_CAR_SIZE + 2;
export const TRACK_LABEL_TOP = TRACK_CAR_SIZE - 2;

const CORNER_RADIUS = 8;
const CORNER_LENGTH = (Math.PI * CORNER_RADIUS) / 2;
// The line is inset so that the car on it is not clipped.
const LINE_INSET = TRACK_CAR_SIZE / 2;
const CORNER_CENTER = LINE_INSET + CORNER_RADIUS;
// A car that is far from the pickup waits here, clear of the screen's edge.
const START_OFFSET = 32;
const APPROACH_WINDOW_S = 600;

export interface TrackLayout {
  width: number;
  rowHeight: number;
  waypointCount: number;
}

/**
 * The car's position in waypoints: -1 at the start of its approach, 0 at the
 * pickup, 1 at the next waypoint, and so on. `null` without a driver.
 */
export function computeTripProgress(trip: TrackedTrip): number | null {
  const { status, location, legs, reachedStopCount } = trip;
  switch (status) {
    case 'driver_assigned':
      return location ? -Math.min(1, location.etaS / APPROACH_WINDOW_S) : -1;
    case 'arrived':
      return 0;
    case 'in_trip': {
      if (!location) {
        return reachedStopCount;
      }
      const position = locateCarOnRoute(legs, reachedStopCount, location);
      return position.legIndex + position.legFraction;
    }
    default:
      return null;
  }
}

function computeWaypointY(layout: TrackLayout, waypointIndex: number): number {
  return TRACK_LABEL_TOP + (waypointIndex + 0.5) * layout.rowHeight;
}

/** The length of the track from its start to `progress`. */
export function computeTrackDistance(
  layout: TrackLayout,
  progress: number
): number {
  const pickupDistance =
    layout.width -
    CORNER_CENTER +
    CORNER_LENGTH +
    (computeWaypointY(layout, 0) - CORNER_CENTER);
  const unitLength =
    progress < 0 ? pickupDistance - START_OFFSET : layout.rowHeight;
  return pickupDistance + progress * unitLength;
}

export function computeTrackShape(layout: TrackLayout) {
  const lastIndex = layout.waypointCount - 1;
  return {
    height: TRACK_LABEL_TOP + layout.waypointCount * layout.rowHeight,
    length: computeTrackDistance(layout, lastIndex),
    path: [
      `M${layout.width} ${LINE_INSET}`,
      `H${CORNER_CENTER}`,
      `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 0 ${LINE_INSET} ${CORNER_CENTER}`,
      `V${computeWaypointY(layout, lastIndex)}`,
    ].join(''),
    dots: Array.from({ length: layout.waypointCount }, (_, index) => ({
      x: LINE_INSET,
      y: computeWaypointY(layout, index),
    })),
  };
}

/** The car's center, and its heading in degrees clockwise from up. */
export function computeTrackCarPose(layout: TrackLayout, progress: number) {
  const distance = computeTrackDistance(layout, progress);
  const distanceIntoCorner = distance - (layout.width - CORNER_CENTER);
  if (distanceIntoCorner <= 0) {
    return { x: layout.width - distance, y: LINE_INSET, heading: 270 };
  }
  if (distanceIntoCorner >= CORNER_LENGTH) {
    const y = CORNER_CENTER + distanceIntoCorner - CORNER_LENGTH;
    return { x: LINE_INSET, y, heading: 180 };
  }
  const angle = distanceIntoCorner / CORNER_RADIUS;
  return {
    x: CORNER_CENTER - CORNER_RADIUS * Math.sin(angle),
    y: CORNER_CENTER - CORNER_RADIUS * Math.cos(angle),
    heading: 270 - (angle * 180) / Math.PI,
  };
}
