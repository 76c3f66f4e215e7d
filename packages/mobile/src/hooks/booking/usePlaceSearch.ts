import type { Coordinate } from '@evenfare/shared/contract/places';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { buildPlaceSearchQuery } from '../../services/places.ts';

/** The previous results stay on screen until those for `text` arrive. */
export function usePlaceSearch(text: string, near: Coordinate | null) {
  const { data, error, refetch } = useQuery({
    ...buildPlaceSearchQuery(text.trim(), near),
    placeholderData: keepPreviousData,
  });
  return { results: data, error, refetch: () => void refetch() };
}
