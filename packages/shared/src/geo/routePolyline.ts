// Converts between coordinates and `routePolyline` (precision 5).
import polyline from '@mapbox/polyline';
import type { Coordinate } from '../contract/places.ts';

export function parseRoutePolyline(
  encoded: string,
  precision = 5
): Coordinate[] {
  return polyline
    .decode(encoded, precision)
    .map(([lat, lon]) => ({ lat, lon }));
}

export function encodeRoutePolyline(coordinates: Coordinate[]): string {
  return polyline.encode(coordinates.map(({ lat, lon }) => [lat, lon]));
}
