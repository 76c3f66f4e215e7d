import type { Coordinate } from '@evenfare/shared/contract/places';
import { vehicleEndpoints } from '@evenfare/shared/contract/vehicles';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '../../services/api/callApi.ts';

export const NEARBY_POLL_INTERVAL_MS = 10_000;

/** The free cars around `center`, polled while the screen is in front. */
export function useNearbyCars(center: Coordinate | null) {
  const isFocused = useIsFocused();
  const query = center && { lat: center.lat, lon: center.lon };
  const { data } = useQuery({
    queryKey: ['nearbyCars', query],
    queryFn: query
      ? () => callApi(vehicleEndpoints.listNearbyVehicles, { query })
      : skipToken,
    enabled: isFocused,
    refetchInterval: NEARBY_POLL_INTERVAL_MS,
    // Markers stay mounted while the cars around a new center load.
    placeholderData: keepPreviousData,
  });
  return data?.items;
}
