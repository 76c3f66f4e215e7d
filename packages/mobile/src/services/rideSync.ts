// Keeps every open ride subscribed on the socket, and stores what it delivers.
import { combineCleanups } from '../helpers/combineCleanups.ts';
import { recordCarLocation } from '../stores/carLocationStore.ts';
import {
  cacheRide,
  selectOpenRides,
  useRideStore,
} from '../stores/rideStore.ts';
import { queryClient } from './queryClient.ts';
import {
  addFrameListener,
  addResyncListener,
  subscribeToRide,
} from './riderSocket.ts';
import { openRidesQuery } from './rides.ts';

/** Also finds rides that were booked on another device. */
function reloadOpenRides() {
  void queryClient.prefetchQuery(openRidesQuery);
}

export function startRideSync(): () => void {
  const unsubscribersByRideId = new Map<string, () => void>();

  function updateSubscriptions() {
    const openRideIds = selectOpenRides(useRideStore.getState()).map(
      ride => ride.id
    );
    for (const [rideId, unsubscribe] of unsubscribersByRideId) {
      if (!openRideIds.includes(rideId)) {
        unsubscribersByRideId.delete(rideId);
        unsubscribe();
      }
    }
    for (const rideId of openRideIds) {
      if (!unsubscribersByRideId.has(rideId)) {
        unsubscribersByRideId.set(rideId, subscribeToRide(rideId));
      }
    }
  }

  updateSubscriptions();
  return combineCleanups(
    useRideStore.subscribe(updateSubscriptions),
    addResyncListener(reloadOpenRides),
    addFrameListener('notice', ({ notice: { rideId } }) => {
      if (rideId && !useRideStore.getState().ridesById[rideId]) {
        reloadOpenRides();
      }
    }),
    addFrameListener('ride', frame => cacheRide(frame.ride)),
    addFrameListener('location', ({ type: _type, ...location }) => {
      if (unsubscribersByRideId.has(location.rideId)) {
        recordCarLocation(location);
      }
    }),
    () => unsubscribersByRideId.forEach(unsubscribe => unsubscribe())
  );
}
