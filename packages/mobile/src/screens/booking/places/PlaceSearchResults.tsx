// The autocomplete results for the text in a search field.
import type {
  Coordinate,
  Place,
  PlaceResult,
} from '@evenfare/shared/contract/places';
import { formatCount } from '@evenfare/shared/format/measures';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import MapIcon from 'lucide-react-native/icons/map';
import Plane from 'lucide-react-native/icons/plane';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { PlaceRow } from '../../../components/booking/PlaceRow.tsx';
import { MapCredit } from '../../../components/map/MapCredit.tsx';
import { Banner } from '../../../components/ui/Banner.tsx';
import { LoadingState } from '../../../components/ui/LoadingState.tsx';
import { useAnnouncement } from '../../../components/ui/useAnnouncement.ts';
import { usePlaceSearch } from '../../../hooks/booking/usePlaceSearch.ts';
import { getErrorMessage } from '../../../services/api/apiErrors.ts';
import { PlaceStar } from './PlaceStar.tsx';

const ICONS_BY_KIND: Record<PlaceResult['kind'], LucideIcon> = {
  address: MapPin,
  street: Signpost,
  intersection: Signpost,
  neighborhood: MapIcon,
  airport: Plane,
  station: TrainFront,
  hotel: BedDouble,
  poi: MapPin,
};

interface PlaceSearchResultsProps {
  searchText: string;
  near: Coordinate | null;
  hasStarButtons?: boolean;
  onSelect: (place: Place) => void;
}

export function PlaceSearchResults({
  searchText,
  near,
  hasStarButtons = true,
  onSelect,
}: PlaceSearchResultsProps) {
  const { results, error, refetch } = usePlaceSearch(searchText, near);
  useAnnouncement(results && formatCount(results.length, 'result'));

  if (error) {
    return (
      <Banner
        tone="caution"
        title="We couldn’t search"
        detail={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!results) return <LoadingState label="Searching" />;
  if (results.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon={SearchX}
        title="No places found"
        detail="Check the spelling, or try a nearby street."
      />
    );
  }

  return (
    <View role="group" aria-label="Search results">
      {results.map(({ kind, detail, ...place }) => (
        <PlaceRow
          key={`${place.label} ${place.lat} ${place.lon}`}
          icon={ICONS_BY_KIND[kind]}
          title={place.label}
          detail={detail}
          onPress={() => onSelect(place)}
          trailing={hasStarButtons && <PlaceStar place={place} />}
        />
      ))}
      <MapCredit />
    </View>
  );
}
