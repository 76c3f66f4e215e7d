import { rideEndpoints } from '@evenfare/shared/contract/rideRequests';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callApi } from '../services/api/callApi.ts';

/** Open and past rides, newest first, for linking to a support ticket. */
export function useLinkableRides() {
  return useInfiniteQuery({
    queryKey: ['linkableRides'],
    queryFn: ({ pageParam }) =>
      callApi(rideEndpoints.listRides, { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}
