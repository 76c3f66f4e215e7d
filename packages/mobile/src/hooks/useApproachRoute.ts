import type { Coordinate } from '@evenfare/shared/contract/places';
import type { Ride } from '@evenfare/shared/contract/ride';
import { isOnLine } from '@evenfare/shared/tracking/routeProgress';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchApproachRoute } from '../services/tripTracking.ts';

// A car in a car park, or off our map, is off every route that we can fetch.
const MIN_REFETCH_INTERVAL_MS = 10_000;

/** The car's road to the pickup. It is fetched again when the car leaves it. */
export function useApproachRoute(
  ride: Ride,
  car: Coordinate | null
): Coordinate[] | undefined {
  const isApproaching = ride.status === 'driver_assigned' && car !== null;
  const {
    data: route,
    dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: ['approachRoute', ride.id, ride.driverDropCount],
    queryFn: () => fetchApproachRoute(ride.id),
    enabled: isApproaching,
  });
  const fetchedAtMs = Math.max(dataUpdatedAt, errorUpdatedAt);

  useEffect(() => {
    const canRefetch = Date.now() - fetchedAtMs >= MIN_REFETCH_INTERVAL_MS;
    if (isApproaching && canRefetch && !isOnLine(route ?? [], car)) {
      void refetch({ cancelRefetch: false });
    }
  }, [isApproaching, route, car, fetchedAtMs, refetch]);

  return isApproaching ? route : undefined;
}
