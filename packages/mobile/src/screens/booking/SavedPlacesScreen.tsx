// Sets and removes Home, Work and starred places.
import type { Place } from '@evenfare/shared/contract/places';
import type { SavedPlace } from '@evenfare/shared/contract/savedPlaces';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { PlaceRow } from '../../components/booking/PlaceRow.tsx';
import { NAMED_PLACE_KINDS } from '../../components/booking/savedPlaceKinds.ts';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { SectionLabel } from '../../components/ui/SectionLabel.tsx';
import { useSavedPlaces } from '../../hooks/booking/useSavedPlaces.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { resetPosition } from '../../services/position.ts';
import { resetBookingDraft } from '../../stores/bookingDraftStore.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { PendingScreen } from './PendingScreen.tsx';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>) {
  const styles = useStyles();
  const savedPlaces = useSavedPlaces();
  const { starred, isLoaded, error, refetch, removePlace } = savedPlaces;

  if (!isLoaded) {
    return (
      <PendingScreen title="Saved places" error={error} onRetry={refetch} />
    );
  }

  function bookRideTo(destination: Place) {
    resetPosition();
    resetBookingDraft({ step: 'vehicles', waypoints: [null, destination] });
    navigation.popTo('Home');
  }

  function renderRemoveButton({ id }: SavedPlace, name: string) {
    return (
      <IconButton
        icon={Trash}
        label={`Remove ${name}`}
        color="muted"
        onPress={() => removePlace(id)}
      />
    );
  }

  return (
    <Screen
      title="Saved places"
      footer={
        <Button
          label="Add a place"
          icon={Plus}
          onPress={() =>
            navigation.navigate('PlaceSearch', { kind: 'starred' })
          }
        />
      }
    >
      {NAMED_PLACE_KINDS.map(({ kind, title, icon }) => (
        <PlaceRow
          key={kind}
          icon={icon}
          tone={savedPlaces[kind] ? 'accent' : 'neutral'}
          title={title}
          detail={savedPlaces[kind]?.place.label ?? 'Add address'}
          onPress={() => navigation.navigate('PlaceSearch', { kind })}
          trailing={
            savedPlaces[kind] && renderRemoveButton(savedPlaces[kind], title)
          }
        />
      ))}
      <View style={styles.section}>
        <SectionLabel>Starred</SectionLabel>
        {starred.length === 0 && (
          <AppText color="muted">
            Star the places you go to often, and book them in two taps.
          </AppText>
        )}
        {starred.map(star => (
          <PlaceRow
            key={star.id}
            icon={Star}
            title={star.place.label}
            onPress={() => bookRideTo(star.place)}
            trailing={renderRemoveButton(star, star.place.label)}
          />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  section: { marginTop: space.xl },
}));
