// A change to a booked ride's time or route. Nothing applies until it is saved,
// and a new route is saved only at the fare that the rider saw.
import type { Trip } from '@evenfare/shared/contract/places';
import type { Ride } from '@evenfare/shared/contract/ride';
import { listTripPlaces } from '@evenfare/shared/rules/stops';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  buildTrip,
  isSamePlace,
  type Waypoints,
} from '../../helpers/waypoints.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import { acceptQuote, findFareCents } from '../../services/quotes.ts';
import { changeTrip } from '../../services/rides.ts';
import { useIsOffline } from '../useIsOffline.ts';
import { useQuote } from './useQuote.ts';
import { useRouteEditor } from './useRouteEditor.ts';

export type RideEdit = ReturnType<typeof useRideEdit>;

function isSameTrip(trip: Trip, other: Trip): boolean {
  const otherPlaces = listTripPlaces(other);
  return (
    trip.stops.length === other.stops.length &&
    listTripPlaces(trip).every((place, index) =>
      isSamePlace(place, otherPlaces[index])
    )
  );
}

export function useRideEdit(ride: Ride) {
  const [waypoints, setWaypoints] = useState<Waypoints>(listTripPlaces(ride));
  const [scheduledFor, setScheduledFor] = useState(ride.scheduledFor);
  const isOffline = useIsOffline();

  const trip = buildTrip(waypoints);
  const newTrip = trip && !isSameTrip(trip, ride) ? trip : null;
  const newTime =
    scheduledFor && scheduledFor !== ride.scheduledFor
      ? scheduledFor
      : undefined;
  const quoteState = useQuote(
    newTrip && { ...newTrip, scheduledFor: newTime, rideId: ride.id }
  );
  const { result } = quoteState;

  const saving = useMutation({
    mutationFn: () =>
      result
        ? acceptQuote(result, ride.vehicleClassId, quoteId =>
            changeTrip(ride.id, { quoteId, scheduledFor: newTime })
          )
        : changeTrip(ride.id, { scheduledFor: newTime }),
  });
  const editor = useRouteEditor({
    waypoints,
    // Once a car is assigned, the pickup and the stops already reached are fixed.
    lockedCount:
      ride.status === 'scheduled' ? 0 : 1 + ride.stopsReachedAt.length,
    near: ride.pickup,
    onChange: nextWaypoints => {
      saving.reset();
      setWaypoints(nextWaypoints);
    },
  });

  const isReady = newTrip ? result !== undefined : newTime !== undefined;
  return {
    editor,
    scheduledFor,
    setScheduledFor,
    quoteState,
    hasRouteChanged: newTrip !== null,
    hasChanges: newTrip !== null || newTime !== undefined,
    newFareCents: findFareCents(result?.quote, ride.vehicleClassId),
    canSave: trip !== null && isReady && !isOffline,
    saveChanges: () => saving.mutate(),
    isSaving: saving.isPending,
    isSaved: Boolean(saving.data),
    /** The quote expired, and its replacement has a different fare. */
    needsNewApproval: saving.data === null,
    errorMessage: saving.error && getErrorMessage(saving.error),
  };
}
