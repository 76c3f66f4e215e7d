// Reads the phone's position into the query cache.
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { queryOptions } from '@tanstack/react-query';
import type { LocationResult, LocationService } from '../ports/location.ts';
import { queryClient } from './queryClient.ts';

const QUERY_KEY = ['position'];
const LOCATION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 60_000;
const MAX_JITTER_M = 20;

/** Keeps `previous` if `next` is within `MAX_JITTER_M` of it and no more precise. */
function ignoreJitter(
  previous: LocationResult | null | undefined,
  next: LocationResult
): LocationResult {
  const isJitter =
    previous?.status === 'located' &&
    next.status === 'located' &&
    next.accuracyM >= previous.accuracyM &&
    computeDistanceM(previous.coordinate, next.coordinate) <= MAX_JITTER_M;
  return isJitter ? previous : next;
}

async function readPosition(
  location: LocationService
): Promise<LocationResult | null> {
  const previous = queryClient.getQueryState<LocationResult | null>(QUERY_KEY);
  // An old position must not serve as the pickup while the new one loads.
  if (
    previous?.data &&
    Date.now() - previous.dataUpdatedAt > MAX_POSITION_AGE_MS
  ) {
    queryClient.setQueryData(QUERY_KEY, null);
  }
  return ignoreJitter(
    previous?.data,
    await location.getCurrentPosition({ timeoutMs: LOCATION_TIMEOUT_MS })
  );
}

export function buildPositionQuery(location: LocationService) {
  return queryOptions({
    queryKey: QUERY_KEY,
    queryFn: () => readPosition(location),
  });
}

/** Discards the cached position, so that a new one is read. */
export function resetPosition(): void {
  void queryClient.resetQueries({ queryKey: QUERY_KEY });
}
