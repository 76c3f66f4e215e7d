// Books a quote: stores the ride, then holds its fare.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { findOrCreateRide, type Booking } from './findOrCreateRide.ts';
import { getOwnRide } from './findRides.ts';
import { settleAndReloadRide } from './settleAndReloadRide.ts';

/** A slow payment provider leaves the ride `requested`, to resolve later. */
export async function bookRide(
  context: ServiceContext,
  booking: Booking
): Promise<RideAttributes> {
  const { db } = context;
  const result = await findOrCreateRide(context, booking);
  if (result instanceof ApiError) {
    throw result;
  }
  const { id, status, authorization } = result;
  const key = { id, userId: booking.userId };
  let ride =
    status === 'requested'
      ? await settleAndReloadRide(context, key, authorization)
      : await getOwnRide(context, key);

  if (ride.status === 'requested') {
    // A decline after this update sends a notice. The reload sees one before it.
    await db.Ride.update({ isAcknowledged: true }, { where: key });
    ride = await getOwnRide(context, key);
  }
  if (ride.isDiscarded) {
    throw new ApiError(
      'payment_declined',
      'Your payment method was declined and you weren’t charged. Please choose another.'
    );
  }
  return ride;
}
