import { placeEndpoints, type Trip } from '@evenfare/shared/contract/places';
import { skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '../../services/api/callApi.ts';

/** The road route of `trip`, unpriced. The quote explains any routing failure. */
export function useRoutePreview(trip: Trip | null) {
  const { data } = useQuery({
    queryKey: ['routePreview', trip],
    queryFn: trip
      ? () => callApi(placeEndpoints.planRoute, { body: trip })
      : skipToken,
  });
  return data;
}
