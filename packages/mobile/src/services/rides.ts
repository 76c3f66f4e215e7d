// Reads and changes rides. Every ride in a response goes into the ride store.
import type { Ride } from '@evenfare/shared/contract/ride';
import {
  rideEndpoints,
  type RideUpdate,
} from '@evenfare/shared/contract/rideRequests';
import { queryOptions } from '@tanstack/react-query';
import {
  cacheRide,
  evictRide,
  selectOpenRides,
  useRideStore,
} from '../stores/rideStore.ts';
import { hasErrorCode } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';

export async function refreshRide(id: string): Promise<Ride> {
  try {
    const ride = await callApi(rideEndpoints.getRide, { params: { id } });
    cacheRide(ride);
    return ride;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) evictRide(id);
    throw error;
  }
}

/** Returns the ids of the open rides. */
async function refreshOpenRides(): Promise<string[]> {
  const { items } = await callApi(rideEndpoints.listRides, {
    query: { scope: 'open' },
  });
  items.forEach(cacheRide);

  // A cached open ride that the server no longer lists has ended.
  const openRideIds = items.map(ride => ride.id);
  await Promise.allSettled(
    selectOpenRides(useRideStore.getState())
      .filter(ride => !openRideIds.includes(ride.id))
      .map(ride => refreshRide(ride.id))
  );
  return openRideIds;
}

export const openRidesQuery = queryOptions({
  queryKey: ['openRides'],
  queryFn: refreshOpenRides,
});

/** Rejects with `fee_changed` if the fee is now above `maxFeeCents`. */
export async function cancelRide(
  id: string,
  maxFeeCents: number
): Promise<void> {
  cacheRide(
    await callApi(rideEndpoints.cancelRide, {
      params: { id },
      body: { maxFeeCents },
    })
  );
}

export async function disablePickupPin(id: string): Promise<void> {
  cacheRide(
    await callApi(rideEndpoints.updateRide, {
      params: { id },
      body: { pickupPin: false },
    })
  );
}

/** Applies a new pickup time, a quoted route, or both. */
export async function changeTrip(
  id: string,
  body: Pick<RideUpdate, 'scheduledFor' | 'quoteId'>
): Promise<Ride> {
  const ride = await callApi(rideEndpoints.updateRide, {
    params: { id },
    body,
  });
  cacheRide(ride);
  return ride;
}
