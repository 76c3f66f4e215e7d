import type { Place } from '@evenfare/shared/contract/places';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { PlaceRow } from '../../../components/booking/PlaceRow.tsx';
import { SectionLabel } from '../../../components/ui/SectionLabel.tsx';
import { useRecentPlaces } from '../../../hooks/booking/useRecentPlaces.ts';
import { useSavedPlaces } from '../../../hooks/booking/useSavedPlaces.ts';
import { PlaceStar } from './PlaceStar.tsx';

export function StarredAndRecentPlaces({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}) {
  const { starred } = useSavedPlaces();
  const recentPlaces = useRecentPlaces();
  const sections = [
    { title: 'Starred', icon: MapPin, places: starred.map(star => star.place) },
    { title: 'Recent', icon: Clock, places: recentPlaces },
  ];

  return sections
    .filter(({ places }) => places.length > 0)
    .map(({ title, icon, places }) => (
      <View key={title}>
        <SectionLabel>{title}</SectionLabel>
        {places.map(place => (
          <PlaceRow
            key={`${place.label} ${place.lat} ${place.lon}`}
            icon={icon}
            title={place.label}
            onPress={() => onSelect(place)}
            trailing={<PlaceStar place={place} />}
          />
        ))}
      </View>
    ));
}
