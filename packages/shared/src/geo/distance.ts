// Great-circle measurements between coordinates.
import type { Coordinate } from '../contract/places.ts';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The length of a degree of latitude. */
export const METERS_PER_DEGREE = 111_195;

/** The length of a degree of longitude at `lat`, relative to one of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north, in [0, 360). Accurate at city scale. */
export function computeHeading(from: Coordinate, to: Coordinate): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
