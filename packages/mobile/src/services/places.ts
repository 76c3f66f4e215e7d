// Queries for place search and reverse geocoding.
import {
  placeEndpoints,
  type Coordinate,
  type Place,
} from '@evenfare/shared/contract/places';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { callApi } from './api/callApi.ts';

const SEARCH_STALE_TIME_MS = 60_000;

/** Each text has its own cache entry, so a slow response cannot replace a newer one. */
export function buildPlaceSearchQuery(text: string, near: Coordinate | null) {
  const query = { q: text, lat: near?.lat, lon: near?.lon };
  return queryOptions({
    queryKey: ['placeSearch', query],
    queryFn: async ({ signal }) =>
      (await callApi(placeEndpoints.searchPlaces, { query, signal })).items,
    staleTime: SEARCH_STALE_TIME_MS,
  });
}

async function labelCoordinate({ lat, lon }: Coordinate): Promise<Place> {
  const { label } = await callApi(placeEndpoints.reverseGeocode, {
    query: { lat, lon },
  });
  return { label, lat, lon };
}

/** The resulting place keeps `coordinate` and takes the nearest address as its label. */
export function buildReverseGeocodeQuery(coordinate: Coordinate | null) {
  return queryOptions({
    queryKey: ['reverseGeocode', coordinate?.lat, coordinate?.lon],
    queryFn: coordinate ? () => labelCoordinate(coordinate) : skipToken,
    staleTime: Infinity,
  });
}
