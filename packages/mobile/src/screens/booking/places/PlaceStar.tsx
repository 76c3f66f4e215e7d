import type { Place } from '@evenfare/shared/contract/places';
import { StarButton } from '../../../components/booking/StarButton.tsx';
import { useSavedPlaces } from '../../../hooks/booking/useSavedPlaces.ts';

export function PlaceStar({ place }: { place: Place }) {
  const { isStarred, toggleStar } = useSavedPlaces();
  return (
    <StarButton
      placeLabel={place.label}
      isStarred={isStarred(place)}
      onPress={() => toggleStar(place)}
    />
  );
}
