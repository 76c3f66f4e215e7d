import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToRide } from '../services/riderSocket.ts';
import { refreshRide } from '../services/rides.ts';
import { useRideStore } from '../stores/rideStore.ts';

/** One ride, kept current over the socket. A position does not change it. */
export function useRide(rideId: string) {
  const ride = useRideStore(state => state.ridesById[rideId]);
  const { error, refetch } = useQuery({
    queryKey: ['ride', rideId],
    queryFn: () => refreshRide(rideId),
  });
  useEffect(() => subscribeToRide(rideId), [rideId]);

  return { ride, error, refetch: () => void refetch() };
}
