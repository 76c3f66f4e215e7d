import type { Place } from '@evenfare/shared/contract/places';
import { useQuery } from '@tanstack/react-query';
import { isSamePlace } from '../../helpers/waypoints.ts';
import { bookingSuggestionsQuery } from '../../services/savedPlaces.ts';
import { useSavedPlaces } from './useSavedPlaces.ts';

/** Recent destinations that are not already saved. */
export function useRecentPlaces(): Place[] {
  const { savedPlaces } = useSavedPlaces();
  const { data } = useQuery(bookingSuggestionsQuery);
  return (data?.recentPlaces ?? []).filter(
    recent => !savedPlaces.some(({ place }) => isSamePlace(place, recent))
  );
}
