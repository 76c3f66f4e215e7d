// The phone's position, and the default pickup that follows from it.
import type { Coordinate, Place } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePorts } from '../../context/PortsContext.ts';
import type { LocationResult } from '../../ports/location.ts';
import { buildReverseGeocodeQuery } from '../../services/places.ts';
import { useAreas } from '../useAreas.ts';

const LOCATION_TIMEOUT_MS = 8000;
const LOCATION_REFRESH_MS = 30_000;
/** A less accurate position could put the car on the wrong block. */
const MAX_PICKUP_ACCURACY_M = 100;
const MAX_JITTER_M = 20;

interface CurrentPickup {
  status: 'locating' | 'located' | 'coarse' | 'denied' | 'unavailable';
  position: Coordinate | null;
  /** Set only when `status` is `located`. */
  place: Place | null;
}

/** Keeps `previous` if `next` is the same spot and no more precise. */
function ignoreJitter(
  previous: LocationResult | undefined,
  next: LocationResult
): LocationResult {
  const isJitter =
    previous?.status === 'located' &&
    next.status === 'located' &&
    next.accuracyM >= previous.accuracyM &&
    computeDistanceM(previous.coordinate, next.coordinate) <= MAX_JITTER_M;
  return isJitter ? previous : next;
}

/** The position is frozen while `isTracking` is false, so a quoted pickup stays put. */
export function useCurrentPickup(isTracking: boolean): CurrentPickup {
  const { location } = usePorts();
  const { data: areas } = useAreas();
  const { data: result } = useQuery({
    queryKey: ['position'],
    queryFn: async ({ client, queryKey }) =>
      ignoreJitter(
        client.getQueryData<LocationResult>(queryKey),
        await location.getCurrentPosition({ timeoutMs: LOCATION_TIMEOUT_MS })
      ),
    enabled: isTracking,
    refetchInterval: ({ state }) =>
      state.data?.status !== 'denied' && LOCATION_REFRESH_MS,
  });

  const fix = result?.status === 'located' ? result : null;
  const position = fix?.coordinate ?? null;
  const isPrecise = fix !== null && fix.accuracyM <= MAX_PICKUP_ACCURACY_M;
  const isOutside = fix && areas && !findCoveringArea(areas, fix.coordinate);
  const address = useQuery({
    ...buildReverseGeocodeQuery(isPrecise && !isOutside ? position : null),
    placeholderData: isPrecise ? keepPreviousData : undefined,
  });

  if (isOutside) {
    const place = { label: 'Current location', ...fix.coordinate };
    return { status: 'located', position, place };
  }
  if (address.data) return { status: 'located', position, place: address.data };
  if (!result || address.isLoading) {
    return { status: 'locating', position, place: null };
  }
  if (fix && !isPrecise) return { status: 'coarse', position, place: null };
  const status = result.status === 'denied' ? 'denied' : 'unavailable';
  return { status, position, place: null };
}
