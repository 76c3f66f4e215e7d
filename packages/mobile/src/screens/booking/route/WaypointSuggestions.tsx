// What the active field can be filled with: search results once the rider
// types, and until then their own places.
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlaceRow } from '../../../components/booking/PlaceRow.tsx';
import type { RouteEditor } from '../../../hooks/booking/useRouteEditor.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { HomeAndWorkCells } from '../places/HomeAndWorkCells.tsx';
import { PlaceSearchResults } from '../places/PlaceSearchResults.tsx';
import { StarredAndRecentPlaces } from '../places/StarredAndRecentPlaces.tsx';

interface WaypointSuggestionsProps {
  editor: RouteEditor;
  /** Extra rows, shown before any text is typed. */
  children?: ReactNode;
}

export function WaypointSuggestions({
  editor,
  children,
}: WaypointSuggestionsProps) {
  const styles = useStyles();
  const { searchText, near, selectPlace, openPinPicker } = editor;
  const pinRow = openPinPicker && (
    <PlaceRow icon={MapPinned} title="Choose on map" onPress={openPinPicker} />
  );

  if (searchText.trim()) {
    return (
      <View style={styles.suggestions}>
        <PlaceSearchResults
          searchText={searchText}
          near={near}
          onSelect={selectPlace}
        />
        {pinRow}
      </View>
    );
  }
  return (
    <View style={styles.suggestions}>
      <View>
        <HomeAndWorkCells onSelect={selectPlace} />
        {children}
        {pinRow}
      </View>
      <StarredAndRecentPlaces onSelect={selectPlace} />
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  suggestions: { gap: space.md },
}));
