import type { Ride } from '@evenfare/shared/contract/ride';
import { splitRouteIntoLegs } from '@evenfare/shared/tracking/routeProgress';
import type { TrackedTrip } from '@evenfare/shared/tracking/trackedTrip';
import { useMemo } from 'react';
import { useCarLocation } from './useCarLocation.ts';

/** `ride` with its live position. The caller re-renders with every position. */
export function useTrackedTrip(ride: Ride): TrackedTrip {
  const location = useCarLocation(ride.id);
  const legs = useMemo(
    () => splitRouteIntoLegs(ride.routePolyline, ride.stops),
    [ride.routePolyline, ride.stops]
  );
  return {
    ...ride,
    location,
    legs,
    reachedStopCount: ride.stopsReachedAt.length,
    driverFirstName: ride.driver?.firstName ?? null,
  };
}
