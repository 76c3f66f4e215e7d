import { ApiError } from '@evenfare/shared/contract/errors';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { getPaymentMethod } from '../paymentMethods/getPaymentMethod.ts';
import { changeOwnRide } from '../rides/changeOwnRide.ts';
import type { OwnRideKey } from '../rides/findRides.ts';
import { createRideStateError } from '../rides/rideErrors.ts';
import { settleAndReloadRide } from '../rides/settleAndReloadRide.ts';
import { scheduleRetry } from './scheduleRetry.ts';

/** Retries a ride's debt or failed hold. Without either, it charges nothing. */
export async function payRide(
  context: ServiceContext,
  key: OwnRideKey,
  paymentMethodId: string
): Promise<RideAttributes> {
  await changeOwnRide(context, key, async (lockedRide, transaction) => {
    // A retry of the first authorization would place a hold on a cancelled ride.
    if (lockedRide.status === 'requested') {
      throw createRideStateError(lockedRide);
    }
    await getPaymentMethod(context, key.userId, paymentMethodId, transaction);
    await scheduleRetry(context, lockedRide, paymentMethodId, transaction);
  });
  const ride = await settleAndReloadRide(context, key);

  const payment = await context.db.Payment.findOne({
    where: { rideId: key.id },
    rejectOnEmpty: true,
  });
  if (payment.status === 'failed' || payment.isHoldFailed) {
    throw new ApiError(
      'payment_declined',
      'That payment method was declined. Please try another.'
    );
  }
  return ride;
}
