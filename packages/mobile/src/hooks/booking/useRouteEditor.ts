// The state of the editable route box: the active field, its search text and
// the pin picker. The caller owns the waypoints.
import type { Coordinate, Place } from '@evenfare/shared/contract/places';
import { useState } from 'react';
import {
  addStop,
  moveStopLater,
  removeEmptyStops,
  removeStop,
  replaceWaypoint,
  type Waypoints,
} from '../../helpers/waypoints.ts';
import { usePinPicker } from './usePinPicker.ts';

interface RouteEditorOptions {
  waypoints: Waypoints;
  /** How many leading waypoints cannot be changed. */
  lockedCount?: number;
  /** Biases the search, and is where the pin starts for an empty field. */
  near: Coordinate | null;
  onChange: (waypoints: Waypoints) => void;
  onPlaceSelected?: (waypoints: Waypoints, index: number) => void;
}

export type RouteEditor = ReturnType<typeof useRouteEditor>;

export function useRouteEditor({
  waypoints,
  lockedCount = 0,
  near,
  onChange,
  onPlaceSelected,
}: RouteEditorOptions) {
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const [searchText, setSearchText] = useState('');
  const pin = usePinPicker();
  const firstEmptyIndex = waypoints.includes(null)
    ? waypoints.indexOf(null)
    : null;
  // The car can reach a stop, and so lock it, while its field has the focus.
  const activeIndex =
    focusedIndex !== null && focusedIndex >= lockedCount
      ? focusedIndex
      : firstEmptyIndex;

  function activateField(index: number | null) {
    setFocusedIndex(index);
    setSearchText('');
    pin.closePicker();
  }

  function applyChange(nextWaypoints: Waypoints) {
    onChange(nextWaypoints);
    activateField(null);
  }

  function selectPlace({ label, lat, lon }: Place) {
    if (activeIndex === null) return;
    const place = { label, lat, lon };
    const nextWaypoints = replaceWaypoint(waypoints, activeIndex, place);
    applyChange(nextWaypoints);
    onPlaceSelected?.(nextWaypoints, activeIndex);
  }

  // Typing and pinning hold the field, in case the phone's position fills it meanwhile.
  function changeSearchText(text: string) {
    setFocusedIndex(activeIndex);
    setSearchText(text);
  }

  function openPinPicker(origin: Coordinate) {
    activateField(activeIndex);
    pin.openPicker(origin);
  }

  function insertStop() {
    onChange(addStop(waypoints));
    activateField(waypoints.length - 1);
  }

  const activePlace = activeIndex === null ? null : waypoints[activeIndex];
  const pinOrigin = activePlace ?? near;

  return {
    waypoints,
    lockedCount,
    near,
    activeIndex,
    searchText,
    pin,
    activateField,
    changeSearchText,
    selectPlace,
    insertStop,
    cancelSearch: () => applyChange(removeEmptyStops(waypoints)),
    removeStop: (index: number) => applyChange(removeStop(waypoints, index)),
    moveStop: (index: number) => applyChange(moveStopLater(waypoints, index)),
    /** null while there is no position to open the map at. */
    openPinPicker: pinOrigin && (() => openPinPicker(pinOrigin)),
  };
}
