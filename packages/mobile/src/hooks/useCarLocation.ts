import type { DriverLocation } from '@evenfare/shared/contract/tracking';
import { useCarLocationStore } from '../stores/carLocationStore.ts';
import { useRideStore } from '../stores/rideStore.ts';

/**
 * The last position of the ride's car, or `null` while it has no driver. The
 * caller re-renders with every position, so call it in a leaf component.
 */
export function useCarLocation(rideId: string): DriverLocation | null {
  const hasDriver = useRideStore(state =>
    Boolean(state.ridesById[rideId]?.driver)
  );
  const location = useCarLocationStore(
    state => state.locationsByRideId[rideId] ?? null
  );
  return hasDriver ? location : null;
}
