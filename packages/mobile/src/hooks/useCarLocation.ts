import type { DriverLocation } from '@evenfare/shared/contract/tracking';
import { isAssignedStatus } from '@evenfare/shared/rules/rideTransitions';
import { useCarLocationStore } from '../stores/carLocationStore.ts';
import { useRideStore } from '../stores/rideStore.ts';

/**
 * The last position of the ride's car, or `null` while it has no driver. The
 * caller re-renders with every position, so call it in a leaf component.
 */
export function useCarLocation(rideId: string): DriverLocation | null {
  const hasDriver = useRideStore(state => {
    const ride = state.ridesById[rideId];
    return ride !== undefined && isAssignedStatus(ride.status);
  });
  const location = useCarLocationStore(
    state => state.locationsByRideId[rideId] ?? null
  );
  return hasDriver ? location : null;
}
