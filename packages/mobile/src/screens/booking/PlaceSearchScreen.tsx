// Searches for the address to save as Home, Work or a starred place.
import {
  MAX_SEARCH_TEXT_LENGTH,
  type Place,
} from '@evenfare/shared/contract/places';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { View } from 'react-native';
import { PlaceRow } from '../../components/booking/PlaceRow.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { SearchField } from '../../components/ui/SearchField.tsx';
import { useCurrentPickup } from '../../hooks/booking/useCurrentPickup.ts';
import { useRecentPlaces } from '../../hooks/booking/useRecentPlaces.ts';
import { useSavedPlaces } from '../../hooks/booking/useSavedPlaces.ts';
import { useAreas } from '../../hooks/useAreas.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { PlaceSearchResults } from './places/PlaceSearchResults.tsx';

const TITLES = {
  home: 'Home address',
  work: 'Work address',
  starred: 'Add a place',
};

export function PlaceSearchScreen({
  navigation,
  route,
}: ScreenProps<'PlaceSearch'>) {
  const styles = useStyles();
  const { kind } = route.params;
  const [searchText, setSearchText] = useState('');
  const { position, place: currentPlace } = useCurrentPickup(false);
  const { data: areas = [] } = useAreas();
  const recentPlaces = useRecentPlaces();
  const { addPlace, isAdding } = useSavedPlaces();

  function handleSelect(place: Place) {
    if (isAdding) return;
    addPlace({ kind, place }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen title={TITLES[kind]}>
      <SearchField
        autoFocus
        label="Search for a place"
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.list}>
        {searchText.trim() ? (
          <PlaceSearchResults
            searchText={searchText}
            near={position}
            hasStarButtons={false}
            onSelect={handleSelect}
          />
        ) : (
          <>
            {currentPlace && findCoveringArea(areas, currentPlace) && (
              <PlaceRow
                icon={LocateFixed}
                tone="accent"
                title="Use current location"
                detail={currentPlace.label}
                onPress={() => handleSelect(currentPlace)}
              />
            )}
            {recentPlaces.map((place, index) => (
              <PlaceRow
                key={index}
                icon={Clock}
                title={place.label}
                onPress={() => handleSelect(place)}
              />
            ))}
          </>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  list: { marginTop: space.md },
}));
