// The last position and street of each ride's car. They are stored apart from
// the rides, so a position re-renders only the components that show it.
import type { DriverLocation } from '@evenfare/shared/contract/tracking';
import { selectLatestLocation } from '@evenfare/shared/tracking/selectLatestLocation';
import { createRiderStore } from './createRiderStore.ts';

export interface KnownStreet {
  label: string;
  /** When the car was there. */
  at: string;
}

interface CarLocationState {
  locationsByRideId: Record<string, DriverLocation>;
  streetsByRideId: Record<string, KnownStreet>;
}

export const useCarLocationStore = createRiderStore<CarLocationState>(
  { locationsByRideId: {}, streetsByRideId: {} },
  { name: 'carLocations', version: 1 }
);

export function getCarLocation(rideId: string): DriverLocation | null {
  return useCarLocationStore.getState().locationsByRideId[rideId] ?? null;
}

export function recordCarLocation(location: DriverLocation): void {
  const { rideId } = location;
  if (selectLatestLocation(getCarLocation(rideId), location) === location) {
    useCarLocationStore.setState(state => ({
      locationsByRideId: { ...state.locationsByRideId, [rideId]: location },
    }));
  }
}

export function recordCarStreet(rideId: string, street: KnownStreet): void {
  // The ride may have ended while the street was being looked up.
  if (getCarLocation(rideId)) {
    useCarLocationStore.setState(state => ({
      streetsByRideId: { ...state.streetsByRideId, [rideId]: street },
    }));
  }
}

export function clearCarLocation(rideId: string): void {
  if (!getCarLocation(rideId)) return;
  const state = useCarLocationStore.getState();
  const { [rideId]: _location, ...locationsByRideId } = state.locationsByRideId;
  const { [rideId]: _street, ...streetsByRideId } = state.streetsByRideId;
  useCarLocationStore.setState({ locationsByRideId, streetsByRideId });
}
