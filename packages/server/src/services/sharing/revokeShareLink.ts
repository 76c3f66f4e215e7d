import type { ServiceContext } from '../context.ts';
import { changeOwnRide } from '../rides/changeOwnRide.ts';
import type { OwnRideKey } from '../rides/findRides.ts';
import { saveRideChange } from '../rides/saveRideChange.ts';

/** The published ride change also ends the feed of every open follower socket. */
export async function revokeShareLink(
  context: ServiceContext,
  key: OwnRideKey
): Promise<void> {
  await changeOwnRide(context, key, async (ride, transaction) => {
    if (ride.shareToken !== null) {
      await saveRideChange(context, ride, { shareToken: null }, transaction);
    }
  });
}
