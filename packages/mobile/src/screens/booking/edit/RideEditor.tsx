// The map, route box and review sheet for changing one ride.
import type { Ride } from '@evenfare/shared/contract/ride';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  RIDE_EDIT_DETENTS,
  SEARCH_RESULTS_DETENTS,
} from '../../../components/map/sheetDetents.ts';
import { useHardwareBack } from '../../../hooks/booking/useHardwareBack.ts';
import { useRideEdit } from '../../../hooks/booking/useRideEdit.ts';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation.ts';
import { showBanner } from '../../../stores/bannerStore.ts';
import { RouteEditorBox } from '../route/RouteEditorBox.tsx';
import { RouteMapLayout } from '../route/RouteMapLayout.tsx';
import { WaypointSuggestions } from '../route/WaypointSuggestions.tsx';
import { RideEditFooter } from './RideEditFooter.tsx';
import { RideEditReview } from './RideEditReview.tsx';

export function RideEditor({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const edit = useRideEdit(ride);
  const { editor, isSaved } = edit;
  const isSearching = editor.activeIndex !== null;

  function stepBack() {
    if (editor.pin.origin) editor.pin.closePicker();
    else if (isSearching) editor.cancelSearch();
    else navigation.goBack();
  }

  useHardwareBack(isSearching, stepBack);
  useDiscardConfirmation(
    edit.hasChanges && !isSaved,
    'Your ride will stay as it was booked.'
  );
  useEffect(() => {
    if (!isSaved) return;
    showBanner({ tone: 'positive', title: 'Your ride is updated' });
    navigation.goBack();
  }, [navigation, isSaved]);

  return (
    <RouteMapLayout
      editor={editor}
      routePolyline={
        edit.hasRouteChanged
          ? edit.quoteState.result?.quote.routePolyline
          : ride.routePolyline
      }
      overlay={{
        contentKey: String(editor.activeIndex),
        detents: isSearching ? SEARCH_RESULTS_DETENTS : RIDE_EDIT_DETENTS,
        topControls: <RouteEditorBox editor={editor} onBack={stepBack} />,
        children: isSearching ? (
          <WaypointSuggestions editor={editor} />
        ) : (
          <RideEditReview ride={ride} edit={edit} />
        ),
        footer: !isSearching && (
          <RideEditFooter currency={ride.currency} edit={edit} />
        ),
      }}
    />
  );
}
