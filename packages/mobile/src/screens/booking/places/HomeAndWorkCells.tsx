// Home and Work as two equal cells. One that is not set yet asks for its address.
import type { Place } from '@evenfare/shared/contract/places';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PlaceRow } from '../../../components/booking/PlaceRow.tsx';
import { NAMED_PLACE_KINDS } from '../../../components/booking/savedPlaceKinds.ts';
import { useSavedPlaces } from '../../../hooks/booking/useSavedPlaces.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { useTextColumnStyle } from '../../../theme/useTextColumnStyle.ts';

export function HomeAndWorkCells({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}) {
  const styles = useStyles();
  const cellStyle = useTextColumnStyle(120);
  const navigation = useNavigation();
  const savedPlaces = useSavedPlaces();

  function handlePress(kind: 'home' | 'work') {
    const savedPlace = savedPlaces[kind];
    if (savedPlace) onSelect(savedPlace.place);
    else if (savedPlaces.isLoaded) navigation.navigate('PlaceSearch', { kind });
    else navigation.navigate('SavedPlaces');
  }

  const emptyDetail = savedPlaces.isLoaded ? 'Add address' : undefined;
  return (
    <View style={styles.cells}>
      {NAMED_PLACE_KINDS.map(({ kind, title, icon }) => (
        <View key={kind} style={cellStyle}>
          <PlaceRow
            icon={icon}
            tone={savedPlaces[kind] ? 'accent' : 'neutral'}
            title={title}
            detail={savedPlaces[kind]?.place.label ?? emptyDetail}
            onPress={() => handlePress(kind)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
}));
