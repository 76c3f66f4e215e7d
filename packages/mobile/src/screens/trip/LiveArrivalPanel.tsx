// Connects the arrival panel to the position and the clock.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatCountdown } from '@evenfare/shared/format/time';
import { listTripPlaces } from '@evenfare/shared/rules/stops';
import { computeTripProgress } from '@evenfare/shared/tracking/arrivalTrack';
import {
  describeArrival,
  explainStillCar,
} from '@evenfare/shared/tracking/tripStatusText';
import { ArrivalPanel } from '../../components/trip/ArrivalPanel.tsx';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { useServerNow } from '../../hooks/useServerNow.ts';
import { useTrackedTrip } from '../../hooks/useTrackedTrip.ts';

function formatFreeWait(freeWaitUntil: string, nowMs: number): string {
  const remainingS = (Date.parse(freeWaitUntil) - nowMs) / 1000;
  return remainingS > 0
    ? `Driver waits ${formatCountdown(remainingS)}`
    : 'Driver may leave';
}

export function LiveArrivalPanel({ ride }: { ride: Ride }) {
  const trip = useTrackedTrip(ride);
  const nowMs = useServerNow();
  const isOffline = useIsOffline();
  const arrival = describeArrival(trip);
  const progress = computeTripProgress(trip);
  if (arrival === null || progress === null) return null;

  return (
    <ArrivalPanel
      arrival={arrival}
      explanation={explainStillCar(trip, { nowMs, isOffline })}
      waypointLabels={listTripPlaces(ride).map(place => place.label)}
      progress={progress}
      detail={ride.freeWaitUntil && formatFreeWait(ride.freeWaitUntil, nowMs)}
    />
  );
}
