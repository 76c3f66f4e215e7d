// The minimum spacing between consecutive places of a trip.
import type { Coordinate } from '../contract/places.ts';
import { computeDistanceM } from '../geo/distance.ts';

const MIN_STOP_SPACING_M = 50;

export const STOPS_TOO_CLOSE_MESSAGE = `Each place on your route must be at least ${MIN_STOP_SPACING_M} m from the one before it.`;

/** The pickup, the stops and the destination, in driving order. */
export function listTripPlaces<Place>(trip: {
  pickup: Place;
  stops: readonly Place[];
  destination: Place;
}): Place[] {
  return [trip.pickup, ...trip.stops, trip.destination];
}

/** Returns the index of the first place that is too close to its predecessor. */
export function findTooCloseIndex(
  places: readonly Coordinate[]
): number | null {
  const tooCloseIndex = places.findIndex((place, index) => {
    const previousPlace = places[index - 1];
    return (
      previousPlace !== undefined &&
      computeDistanceM(previousPlace, place) < MIN_STOP_SPACING_M
    );
  });
  return tooCloseIndex === -1 ? null : tooCloseIndex;
}
