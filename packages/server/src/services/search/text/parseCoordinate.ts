import type { Coordinate } from '@evenfare/shared/contract/places';

const DECIMAL_PAIR = /^\(?(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\)?$/;

/** Parses "latitude, longitude" as map apps copy it. Returns null for any other text. */
export function parseCoordinate(text: string): Coordinate | null {
  const match = DECIMAL_PAIR.exec(text.trim());
  if (!match) return null;
  const lat = Number(match[1]);
  const lon = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
