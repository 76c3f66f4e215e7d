// Chooses a place by moving the map under a fixed pin.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { buildReverseGeocodeQuery } from '../../services/places.ts';
import { useAreas } from '../useAreas.ts';

export type PinPicker = ReturnType<typeof usePinPicker>;

export function usePinPicker() {
  const [origin, setOrigin] = useState<Coordinate | null>(null);
  // null while the map is moving.
  const [center, setCenter] = useState<Coordinate | null>(null);
  const { data: areas } = useAreas();
  const address = useQuery(buildReverseGeocodeQuery(origin && center));

  function openPicker(coordinate: Coordinate) {
    setOrigin(coordinate);
    setCenter(coordinate);
  }

  return {
    /** Where the map starts. null while the picker is closed. */
    origin,
    place: address.data,
    error: address.error,
    isOutside: Boolean(center && areas && !findCoveringArea(areas, center)),
    openPicker,
    closePicker: () => setOrigin(null),
    setCenter,
  };
}
