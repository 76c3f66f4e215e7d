// Moves the booking through its steps: Home, Route entry and Vehicle choice.
import type { Place } from '@evenfare/shared/contract/places';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import {
  buildTrip,
  countStops,
  isSamePlace,
  PICKUP_INDEX,
  replaceWaypoint,
  type Waypoints,
} from '../../helpers/waypoints.ts';
import {
  resetBookingDraft,
  updateBookingDraft,
  useBookingDraftStore,
} from '../../stores/bookingDraftStore.ts';
import { useAreas } from '../useAreas.ts';
import { useCurrentPickup } from './useCurrentPickup.ts';
import { useHardwareBack } from './useHardwareBack.ts';
import { usePickupSchedule } from './usePickupSchedule.ts';
import { useRouteEditor } from './useRouteEditor.ts';

export type BookingFlow = ReturnType<typeof useBookingFlow>;

export function useBookingFlow() {
  const { step: draftStep, waypoints: draftWaypoints } = useBookingDraftStore();
  const { data: areas } = useAreas();
  const isFocused = useIsFocused();
  const currentPickup = useCurrentPickup(isFocused && draftStep === 'home');
  const [isEditingPickupOnly, setIsEditingPickupOnly] = useState(false);

  const manualPickup = draftWaypoints[PICKUP_INDEX] ?? null;
  const pickup = manualPickup ?? currentPickup.place;
  const waypoints = replaceWaypoint(draftWaypoints, PICKUP_INDEX, pickup);
  const trip = buildTrip(waypoints);
  // Vehicle choice needs a pickup, which the phone's position may not give.
  const step = draftStep === 'vehicles' && !trip ? 'route' : draftStep;
  const area = pickup && areas ? findCoveringArea(areas, pickup) : null;
  const schedule = usePickupSchedule(area);
  const editor = useRouteEditor({
    waypoints,
    near: pickup ?? currentPickup.position ?? areas?.[0]?.center ?? null,
    onChange: saveWaypoints,
    onPlaceSelected: advanceAfterSelection,
  });

  function saveWaypoints(nextWaypoints: Waypoints) {
    const followsPosition =
      currentPickup.place !== null &&
      isSamePlace(currentPickup.place, nextWaypoints[PICKUP_INDEX]);
    updateBookingDraft({
      waypoints: followsPosition
        ? replaceWaypoint(nextWaypoints, PICKUP_INDEX, null)
        : nextWaypoints,
    });
  }

  function advanceAfterSelection(nextWaypoints: Waypoints, index: number) {
    // With stops, the rider reviews their order first.
    if (countStops(nextWaypoints) > 0) return;
    if (buildTrip(nextWaypoints)) {
      updateBookingDraft({ step: 'vehicles' });
    } else if (isEditingPickupOnly && index === PICKUP_INDEX) {
      updateBookingDraft({ step: 'home' });
    }
  }

  function openRouteEntry(fieldIndex: number | null) {
    setIsEditingPickupOnly(fieldIndex === PICKUP_INDEX);
    updateBookingDraft({ step: 'route' });
    editor.activateField(fieldIndex);
  }

  function openPickupPin() {
    openRouteEntry(PICKUP_INDEX);
    editor.openPinPicker?.();
  }

  function selectDestination(destination: Place) {
    saveWaypoints([pickup, destination]);
    if (pickup) updateBookingDraft({ step: 'vehicles' });
    else openRouteEntry(PICKUP_INDEX);
  }

  function stepBack() {
    if (step === 'vehicles') {
      openRouteEntry(null);
    } else if (editor.pin.origin) {
      editor.pin.closePicker();
    } else if (trip && editor.activeIndex !== null) {
      editor.cancelSearch();
    } else {
      editor.activateField(null);
      resetBookingDraft();
      saveWaypoints([manualPickup, null]);
    }
  }

  useHardwareBack(step !== 'home', stepBack);

  return {
    step,
    trip,
    pickup,
    currentPickup,
    areas,
    area,
    editor,
    schedule,
    openRouteEntry,
    openPickupPin,
    openVehicleChoice: () => updateBookingDraft({ step: 'vehicles' }),
    selectDestination,
    stepBack,
  };
}
