// Bounding boxes in degrees.
import type { Coordinate } from '@evenfare/shared/contract/places';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function computeBounds(coordinates: Iterable<Coordinate>): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.south <= inner.south &&
    outer.west <= inner.west &&
    outer.north >= inner.north &&
    outer.east >= inner.east
  );
}

export function intersectsBounds(a: Bounds, b: Bounds): boolean {
  return (
    a.south <= b.north &&
    a.west <= b.east &&
    a.north >= b.south &&
    a.east >= b.west
  );
}

export function padBounds(bounds: Bounds, paddingDegrees: number): Bounds {
  return {
    south: bounds.south - paddingDegrees,
    west: bounds.west - paddingDegrees,
    north: bounds.north + paddingDegrees,
    east: bounds.east + paddingDegrees,
  };
}
