// The phone's position, and the default pickup that follows from it.
import type { Coordinate, Place } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import { useQuery } from '@tanstack/react-query';
import { usePorts } from '../../context/PortsContext.ts';
import type { LocationResult } from '../../ports/location.ts';
import { buildReverseGeocodeQuery } from '../../services/places.ts';
import { buildPositionQuery } from '../../services/position.ts';
import { useAreas } from '../useAreas.ts';

const COARSE_LOCATION_REFRESH_MS = 5000;
const LOCATION_REFRESH_MS = 30_000;
/** A less accurate position could put the car on the wrong block. */
const MAX_PICKUP_ACCURACY_M = 100;

interface CurrentPickup {
  status: 'locating' | 'located' | 'coarse' | 'denied' | 'unavailable';
  position: Coordinate | null;
  /** Set only when `status` is `located`. */
  place: Place | null;
}

function getRefreshIntervalMs(result: LocationResult | null | undefined) {
  if (result?.status === 'denied') return false;
  // A phone's first position is often coarse, and improves within seconds.
  const isCoarse =
    result?.status === 'located' && result.accuracyM > MAX_PICKUP_ACCURACY_M;
  return isCoarse ? COARSE_LOCATION_REFRESH_MS : LOCATION_REFRESH_MS;
}

/** A known position is frozen while `isTracking` is false, so a quoted pickup does not change. */
export function useCurrentPickup(isTracking: boolean): CurrentPickup {
  const { location } = usePorts();
  const { data: areas } = useAreas();
  const { data: result } = useQuery({
    ...buildPositionQuery(location),
    enabled: ({ state }) => isTracking || !state.data,
    refetchInterval: ({ state }) => getRefreshIntervalMs(state.data),
  });

  const fix = result?.status === 'located' ? result : null;
  const position = fix?.coordinate ?? null;
  const isPrecise = fix !== null && fix.accuracyM <= MAX_PICKUP_ACCURACY_M;
  const isOutside = fix && areas && !findCoveringArea(areas, fix.coordinate);
  const address = useQuery({
    ...buildReverseGeocodeQuery(isPrecise && !isOutside ? position : null),
    placeholderData: previousPlace =>
      isPrecise &&
      previousPlace &&
      computeDistanceM(previousPlace, fix.coordinate) <= MAX_PICKUP_ACCURACY_M
        ? previousPlace
        : undefined,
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
