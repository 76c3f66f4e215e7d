// The newest known version of each ride, whether it came by HTTP or socket.
// Open rides are saved on the device, so the live trip opens with no network.
import type { Ride } from '@evenfare/shared/contract/ride';
import {
  isAssignedStatus,
  isFinishedStatus,
  isOpenStatus,
} from '@evenfare/shared/rules/rideTransitions';
import { replaceEqualDeep } from '@tanstack/react-query';
import { clearCarLocation, recordCarLocation } from './carLocationStore.ts';
import { createRiderStore } from './createRiderStore.ts';

interface RideState {
  ridesById: Record<string, Ride>;
  /** Rides whose ending the rider has not seen yet. */
  pendingEndingIds: string[];
}

export const useRideStore = createRiderStore<RideState>(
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
export function selectOpenRides({ ridesById }: RideState): Ride[] {
  return Object.values(ridesById)
    .filter(ride => isOpenStatus(ride.status))
    .sort((first, second) => getPickupTimeMs(first) - getPickupTimeMs(second));
}

function updateCarLocation(cachedRide: Ride | undefined, ride: Ride): void {
  const hasDriverDropped =
    cachedRide !== undefined &&
    cachedRide.driverDropCount !== ride.driverDropCount;
  if (hasDriverDropped || isFinishedStatus(ride.status)) {
    clearCarLocation(ride.id);
  }
  if (ride.location && isAssignedStatus(ride.status)) {
    recordCarLocation(ride.location);
  }
}

/** Ignores `ride` if a higher version of it is already cached. */
export function cacheRide(ride: Ride): void {
  const { ridesById, pendingEndingIds } = useRideStore.getState();
  const cachedRide = ridesById[ride.id];
  if (cachedRide && cachedRide.version > ride.version) return;

  const hasNewEnding =
    cachedRide !== undefined &&
    isOpenStatus(cachedRide.status) &&
    isFinishedStatus(ride.status) &&
    ride.cancellationCause !== 'rider';

  updateCarLocation(cachedRide, ride);
  useRideStore.setState({
    // Unchanged parts keep their identity, so memoized values stay valid.
    ridesById: { ...ridesById, [ride.id]: replaceEqualDeep(cachedRide, ride) },
    pendingEndingIds: hasNewEnding
      ? [...pendingEndingIds, ride.id]
      : pendingEndingIds,
  });
}

export function acknowledgeRideEnding(rideId: string): void {
  useRideStore.setState(({ pendingEndingIds }) => ({
    pendingEndingIds: pendingEndingIds.filter(id => id !== rideId),
  }));
}

export function evictRide(rideId: string): void {
  const { [rideId]: _ride, ...ridesById } = useRideStore.getState().ridesById;
  acknowledgeRideEnding(rideId);
  clearCarLocation(rideId);
  useRideStore.setState({ ridesById });
}
