// Reads past trips, and stores the rating and memo that a rider adds to one.
import { rideEndpoints } from '@evenfare/shared/contract/rideRequests';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { cacheRide } from '../stores/rideStore.ts';
import { hasErrorCode } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';
import { queryClient } from './queryClient.ts';
import { refreshRide } from './rides.ts';

// A refetch requests every loaded page in turn, so a long list refreshes on demand only.
const MAX_AUTO_REFETCH_PAGE_COUNT = 3;

export const tripHistoryQuery = infiniteQueryOptions({
  queryKey: ['tripHistory'],
  queryFn: ({ pageParam, signal }) =>
    callApi(rideEndpoints.listRides, {
      query: { scope: 'past', order: 'trip', cursor: pageParam },
      signal,
    }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: page => page.nextCursor,
  staleTime: ({ state }) =>
    (state.data?.pages.length ?? 0) > MAX_AUTO_REFETCH_PAGE_COUNT
      ? Infinity
      : 0,
});

export const emissionsQuery = queryOptions({
  queryKey: ['emissions'],
  queryFn: () => callApi(rideEndpoints.getEmissionsSummary),
});

/** Keeps only the first page in the cache. */
export function truncateTripHistory(): void {
  queryClient.setQueryData(
    tripHistoryQuery.queryKey,
    data =>
      data && {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      }
  );
}

export async function rateRide(
  id: string,
  body: { stars: number; comment: string }
): Promise<void> {
  try {
    await callApi(rideEndpoints.rateRide, { params: { id }, body });
  } catch (error) {
    // An earlier attempt, whose response was lost, has already rated the ride.
    if (!hasErrorCode(error, 'invalid_state')) throw error;
  }
  await refreshRide(id);
}

export async function saveMemo(id: string, memo: string): Promise<void> {
  cacheRide(
    await callApi(rideEndpoints.updateRide, { params: { id }, body: { memo } })
  );
}
