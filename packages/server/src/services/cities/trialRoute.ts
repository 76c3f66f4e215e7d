// Checks that a city's polygon lies on its map and that its streets can be routed.
import type { AreaPolygon } from '@evenfare/shared/contract/areas';
import type {
  Coordinate,
  Place,
  Route,
} from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { isInsidePolygon } from '@evenfare/shared/rules/coverage';
import { findRoute } from '../routing/findRoute.ts';
import type { Router } from '../routing/router.ts';
import { SWAPPED_AXES_MESSAGE } from './cityPolygon.ts';
import { sampleEvenly } from './geometry/sampleEvenly.ts';
import { CityImportError } from './importError.ts';
import type { MapData } from './mapData.ts';
import { listStreets } from './roads.ts';

const MAX_STREET_SAMPLE_COUNT = 20_000;
const ENDPOINT_CANDIDATE_COUNT = 6;

interface TrialTrip {
  origin: Place;
  destination: Place;
}

export type TrialRoute = TrialTrip & Route;

function createOffMapError(
  polygon: AreaPolygon,
  { bounds }: MapData,
  streetPlaces: Place[]
): CityImportError {
  const fitsWhenSwapped = streetPlaces.some(({ lat, lon }) =>
    isInsidePolygon(polygon, { lat: lon, lon: lat })
  );
  const hint = fitsWhenSwapped
    ? SWAPPED_AXES_MESSAGE
    : `The map spans longitude ${bounds.west.toFixed(3)} to ${bounds.east.toFixed(3)} and latitude ${bounds.south.toFixed(3)} to ${bounds.north.toFixed(3)}`;
  return new CityImportError(
    `The polygon is outside the map: it covers none of its roads. ${hint}.`
  );
}

function sortByCentrality(places: Place[]): Place[] {
  const centroid: Coordinate = {
    lat: places.reduce((sum, { lat }) => sum + lat, 0) / places.length,
    lon: places.reduce((sum, { lon }) => sum + lon, 0) / places.length,
  };
  return places
    .map(place => ({ place, distanceM: computeDistanceM(centroid, place) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ place }) => place);
}

/**
 * Returns trips between streets inside `polygon`, most central origin first.
 * There are several because any one street can be private or disconnected.
 */
export function listTrialTrips(
  polygon: AreaPolygon,
  mapData: MapData
): TrialTrip[] {
  const streetPlaces = sampleEvenly(
    listStreets(mapData.ways),
    MAX_STREET_SAMPLE_COUNT
  ).flatMap(({ tags, coordinates }) =>
    coordinates.map(coordinate => ({
      label: tags.name ?? 'an unnamed street',
      ...coordinate,
    }))
  );
  const coveredPlaces = streetPlaces.filter(place =>
    isInsidePolygon(polygon, place)
  );
  if (coveredPlaces.length === 0) {
    throw createOffMapError(polygon, mapData, streetPlaces);
  }
  const places = sortByCentrality(coveredPlaces);
  const origins = sampleEvenly(places, ENDPOINT_CANDIDATE_COUNT);
  const destinations = sampleEvenly(
    places.toReversed(),
    ENDPOINT_CANDIDATE_COUNT
  );
  return origins.flatMap(origin =>
    destinations.map(destination => ({ origin, destination }))
  );
}

export async function findTrialRoute(
  router: Router,
  trips: TrialTrip[]
): Promise<TrialRoute> {
  for (const trip of trips) {
    const route = await findRoute(router, [trip.origin, trip.destination]);
    if (route && route.distanceM > 0) {
      return { ...trip, ...route };
    }
  }
  throw new CityImportError(
    'No trial route was found: the roads inside the polygon are not connected, or are closed to cars.'
  );
}
