// Reads and changes the rider's saved places and booking suggestions.
import {
  savedPlaceEndpoints,
  type SavedPlace,
} from '@evenfare/shared/contract/savedPlaces';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from './api/callApi.ts';
import { queryClient } from './queryClient.ts';

const STALE_TIME_MS = 60_000;

export const savedPlacesQuery = queryOptions({
  queryKey: ['savedPlaces'],
  queryFn: async () =>
    (await callApi(savedPlaceEndpoints.listSavedPlaces)).items,
  staleTime: STALE_TIME_MS,
});

export const bookingSuggestionsQuery = queryOptions({
  queryKey: ['bookingSuggestions'],
  queryFn: () => callApi(savedPlaceEndpoints.getBookingSuggestions),
  staleTime: STALE_TIME_MS,
});

export async function savePlace(body: Omit<SavedPlace, 'id'>): Promise<void> {
  await callApi(savedPlaceEndpoints.savePlace, { body });
  await queryClient.invalidateQueries(savedPlacesQuery);
}

export async function deleteSavedPlace(id: string): Promise<void> {
  await callApi(savedPlaceEndpoints.deleteSavedPlace, { params: { id } });
  await queryClient.invalidateQueries(savedPlacesQuery);
}
