// The checks on a trip that need no road map.
import type { Trip } from '../contract/places.ts';
import { findCoveringArea, type CoverageArea } from './coverage.ts';
import { findTooCloseIndex, listTripPlaces } from './stops.ts';

export interface TripViolation {
  code: 'outside_area' | 'stops_too_close';
  /** The place to change, counted from 0 at the pickup. */
  placeIndex: number;
}

/** Returns the pickup's area, or the first rule that `trip` breaks. */
export function checkTrip<Area extends CoverageArea>(
  areas: readonly Area[],
  trip: Trip
):
  | { area: Area; violation?: undefined }
  | { area?: undefined; violation: TripViolation } {
  const places = listTripPlaces(trip);
  const area = findCoveringArea(areas, trip.pickup);
  if (!area) {
    return { violation: { code: 'outside_area', placeIndex: 0 } };
  }
  if (!findCoveringArea(areas, trip.destination)) {
    return {
      violation: { code: 'outside_area', placeIndex: places.length - 1 },
    };
  }
  const placeIndex = findTooCloseIndex(places);
  return placeIndex === null
    ? { area }
    : { violation: { code: 'stops_too_close', placeIndex } };
}
