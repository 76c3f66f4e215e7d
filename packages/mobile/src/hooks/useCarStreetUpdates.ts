import { useQuery } from '@tanstack/react-query';
import { refreshCarStreet } from '../services/tripTracking.ts';
import { useCarLocationStore } from '../stores/carLocationStore.ts';

const BACKGROUND_INTERVAL_MS = 30_000;
const VISIBLE_INTERVAL_MS = 5000;

/** Keeps the car's street stored, so the Safety sheet has it with no network. */
export function useCarStreetUpdates(rideId: string, isVisible: boolean): void {
  const hasLocation = useCarLocationStore(
    state => rideId in state.locationsByRideId
  );
  useQuery({
    // `isVisible` is in the key so that opening the sheet fetches at once.
    queryKey: ['carStreet', rideId, isVisible],
    queryFn: () => refreshCarStreet(rideId),
    enabled: hasLocation,
    refetchInterval: isVisible ? VISIBLE_INTERVAL_MS : BACKGROUND_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
