import type { Rating } from '@evenfare/shared/contract/ride';
import type { ServiceContext } from '../context.ts';
import { changeOwnRide } from './changeOwnRide.ts';
import type { OwnRideKey } from './findRides.ts';
import { createRideStateError } from './rideErrors.ts';
import { saveRideChange } from './saveRideChange.ts';

export async function rateRide(
  context: ServiceContext,
  key: OwnRideKey,
  request: { stars: number; comment?: string | null }
): Promise<Rating> {
  const { stars } = request;
  const comment = request.comment || null;
  await changeOwnRide(context, key, async (ride, transaction) => {
    if (ride.status !== 'completed') {
      throw createRideStateError(ride, 'Only a completed trip can be rated.');
    }
    if (ride.ratingStars !== null) {
      throw createRideStateError(ride, 'You’ve already rated this trip.');
    }
    await saveRideChange(
      context,
      ride,
      { ratingStars: stars, ratingComment: comment },
      transaction
    );
  });
  return { rideId: key.id, stars, comment };
}
