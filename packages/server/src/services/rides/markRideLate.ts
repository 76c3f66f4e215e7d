import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { notifyRider } from './notifyRider.ts';
import { saveRideChange } from './saveRideChange.ts';

/** Sends the late notice of a locked ride, unless it was sent before. */
export async function markRideLate(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  if (ride.lateNoticeAt) {
    return;
  }
  await saveRideChange(
    context,
    ride,
    { lateNoticeAt: context.clock.now() },
    transaction
  );
  await notifyRider(context, ride, 'late', transaction);
}
