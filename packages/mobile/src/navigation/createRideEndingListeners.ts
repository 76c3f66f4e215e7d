import type { NavigationAction } from '@react-navigation/native';
import { acknowledgeRideEnding } from '../stores/rideStore.ts';

/**
 * Listeners for a screen that shows a ride's ending. The ending counts as seen
 * only when the rider leaves, so a restart before that shows it again.
 */
export function createRideEndingListeners({
  route,
}: {
  route: { params: { rideId: string } };
}) {
  return {
    beforeRemove: ({ data }: { data: { action: NavigationAction } }) => {
      // Live trip replaces itself with Trip end.
      if (data.action.type !== 'REPLACE') {
        acknowledgeRideEnding(route.params.rideId);
      }
    },
  };
}
