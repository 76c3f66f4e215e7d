// The records that an import stores for search.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import type { Category } from './categories.ts';
import type { HouseNumber } from './text/houseNumber.ts';

export interface Crossing extends Coordinate {
  /** The id of the other street. */
  streetId: number;
}

/** A street or a named place. Its coordinate is one that a car can reach. */
export interface SearchEntry extends Coordinate {
  /** Consecutive from 0 within a dataset, streets first. */
  id: number;
  category: Category;
  label: string;
  alternativeNames: string[];
  /** The street address of a place, or the airport of a terminal. */
  address: string | null;
  /** The neighborhoods that it touches, starting with that of its coordinate. */
  localities: string[];
  /** About 0 for a parking lot and 1 for an airport. */
  importance: number;
  /** Encoded: the ways of a street, or the outline or point of a place. */
  polylines: string[];
  crossings: Crossing[];
}

export interface SearchAddress extends Coordinate, HouseNumber {
  streetId: number;
}

/** A point within a town, a district or a postcode. */
export interface RegionPosition extends Coordinate {
  label: string;
}

export function decodeLines({ polylines }: SearchEntry): Coordinate[][] {
  return polylines.map(polyline => parseRoutePolyline(polyline));
}
