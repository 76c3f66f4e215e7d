import { areaEndpoints } from '@evenfare/shared/contract/areas';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../services/api/callApi.ts';

// An area can close, and its offsets cover only the next few days.
const REFRESH_INTERVAL_MS = 5 * 60_000;

/** The active service areas. */
export function useAreas() {
  return useQuery({
    queryKey: ['areas'],
    queryFn: async () => (await callApi(areaEndpoints.listAreas)).items,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** `undefined` until the areas have loaded, and for an area that has closed. */
export function useArea(areaId: string | undefined) {
  return useAreas().data?.find(({ id }) => id === areaId);
}
