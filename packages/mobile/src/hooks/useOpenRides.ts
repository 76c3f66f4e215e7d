import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { openRidesQuery } from '../services/rides.ts';
import { selectOpenRides, useRideStore } from '../stores/rideStore.ts';

/** The open rides, soonest first. `liveRides` omits those still `scheduled`. */
export function useOpenRides() {
  const rides = useRideStore(useShallow(selectOpenRides));
  const { isPending, isFetched, error, refetch } = useQuery(openRidesQuery);
  const liveRides = useMemo(
    () => rides.filter(ride => ride.status !== 'scheduled'),
    [rides]
  );

  return {
    rides,
    liveRides,
    isLoading: isPending && rides.length === 0,
    hasFetched: isFetched,
    error,
    refetch: () => void refetch(),
  };
}
