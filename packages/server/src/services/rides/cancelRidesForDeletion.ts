import { isBeforeTrip } from '@evenfare/shared/rules/rideTransitions';
import type { Transaction } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { applyCancellation } from './applyCancellation.ts';
import { applyDueDeadlines } from './applyDueDeadlines.ts';
import {
  assertFeeAccepted,
  getCancellationFeeCents,
} from './cancellationFee.ts';
import { lockOpenRides } from './lockRide.ts';

/**
 * Cancels every ride of a locked user that has not started, and returns their
 * ids. Throws `fee_changed` if the fees add up to more than `maxFeeCents`.
 */
export async function cancelRidesForDeletion(
  context: ServiceContext,
  userId: string,
  maxFeeCents: number | null | undefined,
  transaction: Transaction
): Promise<string[]> {
  const openRides = await lockOpenRides(context, userId, transaction);
  for (const ride of openRides) {
    await applyDueDeadlines(context, ride, transaction);
  }
  const rides = openRides.filter(ride => isBeforeTrip(ride.status));
  const [firstRide] = rides;
  if (!firstRide) {
    return [];
  }

  const now = context.clock.now();
  const totalFeeCents = rides.reduce(
    (sum, ride) => sum + getCancellationFeeCents(ride, now),
    0
  );
  assertFeeAccepted(
    { feeCents: totalFeeCents, currency: firstRide.currency },
    maxFeeCents
  );
  for (const ride of rides) {
    await applyCancellation(
      context,
      ride,
      { cause: 'rider', feeCents: getCancellationFeeCents(ride, now) },
      transaction
    );
  }
  return rides.map(ride => ride.id);
}
