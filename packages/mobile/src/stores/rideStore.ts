// The newest known version of each ride, whether it came by HTTP or socket.
// Open rides are saved on the device, so the live trip opens with no network.
import type { Ride } from '@evenfare/shared/contract/ride';
import {
  isFinishedStatus,
  isOpenStatus,
} from '@evenfare/shared/rules/rideTransitions';
import { replaceEqualDeep } from '@tanstack/react-query';
import { clearCarLocation, recordCarLocation } from './carLocationStore.ts';
import { createRiderStore } from './createRiderStore.ts';

interface RideCache {
  ridesById: Record<string, Ride>;
  /** Rides whose ending the rider has not seen yet. */
  pendingEndingIds: string[];
}

export const useRideStore = createRiderStore<RideCache>(
  { ridesById: {}, pendingEndingIds: [] },
  {
    name: 'rides',
    version: 1,
    partialize: ({ ridesById, pendingEndingIds }) => ({
      pendingEndingIds,
      ridesById: Object.fromEntries(
        Object.entries(ridesById).filter(
          ([rideId, ride]) =>
            isOpenStatus(ride.status) || pendingEndingIds.includes(rideId)
        )
      ),
    }),
  }
);

function getPickupTimeMs(ride: Ride): number {
  return Date.parse(ride.scheduledFor ?? ride.createdAt);
}

/** Soonest pickup first. */
export function selectOpenRides({ ridesById }: RideCache): Ride[] {
  return Object.values(ridesById)
    .filter(ride => isOpenStatus(ride.status))
    .sort((first, second) => getPickupTimeMs(first) - getPickupTimeMs(second));
}

/** Whether `ride` has just ended other than at the rider's request. */
function hasNewEnding(cachedRide: Ride, ride: Ride): boolean {
  return (
    isOpenStatus(cachedRide.status) &&
    isFinishedStatus(ride.status) &&
    ride.cancellationCause !== 'rider'
  );
}

/** Ignores `ride` if a higher version of it is already cached. */
export function cacheRide(ride: Ride): void {
  const state = useRideStore.getState();
  const cachedRide = state.ridesById[ride.id] ?? ride;
  if (cachedRide.version > ride.version) return;

  // After any other ending, the Safety sheet keeps the position until the
  // ending is acknowledged.
  if (
    cachedRide.driverDropCount !== ride.driverDropCount ||
    ride.cancellationCause === 'rider'
  ) {
    clearCarLocation(ride.id);
  }
  if (ride.location) recordCarLocation(ride.location);

  useRideStore.setState({
    // Unchanged parts keep their identity, so memoized values stay valid.
    ridesById: {
      ...state.ridesById,
      [ride.id]: replaceEqualDeep(cachedRide, ride),
    },
    pendingEndingIds: hasNewEnding(cachedRide, ride)
      ? [...state.pendingEndingIds, ride.id]
      : state.pendingEndingIds,
  });
}

/** Does nothing unless the ride has a pending ending. */
export function acknowledgeRideEnding(rideId: string): void {
  const { pendingEndingIds } = useRideStore.getState();
  if (!pendingEndingIds.includes(rideId)) return;
  clearCarLocation(rideId);
  useRideStore.setState({
    pendingEndingIds: pendingEndingIds.filter(id => id !== rideId),
  });
}

export function evictRide(rideId: string): void {
  const { [rideId]: _ride, ...ridesById } = useRideStore.getState().ridesById;
  acknowledgeRideEnding(rideId);
  clearCarLocation(rideId);
  useRideStore.setState({ ridesById });
}
