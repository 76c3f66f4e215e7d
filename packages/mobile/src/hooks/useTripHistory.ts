import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { showErrorBanner } from '../services/errorBanner.ts';
import {
  tripHistoryQuery,
  truncateTripHistory,
} from '../services/tripHistory.ts';
import { useRideStore } from '../stores/rideStore.ts';

/** Past trips, newest first. `rides` is undefined until the first page has loaded. */
export function useTripHistory() {
  const query = useInfiniteQuery(tripHistoryQuery);
  const ridesById = useRideStore(state => state.ridesById);
  useEffect(() => {
    // On leaving, so that the next visit refetches one page.
    return () => truncateTripHistory();
  }, []);

  // A trip that was rated or paid since its page loaded is newer in the ride store.
  const rides = useMemo(
    () =>
      query.data?.pages
        .flatMap(page => page.items)
        .map(ride => {
          const storedRide = ridesById[ride.id];
          return storedRide && storedRide.version > ride.version
            ? storedRide
            : ride;
        }),
    [query.data, ridesById]
  );

  const refresh = useMutation({
    mutationFn: () => {
      truncateTripHistory();
      return query.refetch({ throwOnError: true });
    },
    onError: error => showErrorBanner('We couldn’t refresh your trips', error),
  });

  return {
    rides,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetching: query.isFetching,
    hasNextPageFailed: query.isFetchNextPageError,
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    isRefreshing: refresh.isPending,
    refreshHistory: () => refresh.mutate(),
  };
}
