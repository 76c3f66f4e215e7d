import { ApiError } from '@evenfare/shared/contract/errors';
import type { RideRow } from '../../db/models/rides/ride.ts';
import { lockUser } from '../accounts/lockUser.ts';
import type { ServiceContext } from '../context.ts';
import { getPaymentMethod } from '../paymentMethods/getPaymentMethod.ts';
import { lockRide } from '../rides/lockRide.ts';
import { scheduleRetry } from './scheduleRetry.ts';
import { settleRidesInRequest } from './settleRide.ts';

/** Retries a ride's debt or failed hold. Without either, it changes nothing. */
export async function payRide(
  context: ServiceContext,
  userId: string,
  rideId: string,
  paymentMethodId: string
): Promise<RideRow> {
  const { db } = context;
  const ride = await db.sequelize.transaction(async transaction => {
    await lockUser(context, userId, transaction);
    const lockedRide = await lockRide(
      context,
      { id: rideId, userId },
      transaction
    );
    await getPaymentMethod(context, userId, paymentMethodId, transaction);
    await scheduleRetry(context, lockedRide, paymentMethodId, transaction);
    return lockedRide;
  });
  await settleRidesInRequest(context, [rideId]);

  const payment = await db.Payment.findOne({ where: { rideId } });
  if (payment?.status === 'failed' || payment?.isHoldFailed) {
    throw new ApiError(
      'payment_declined',
      'That payment method was declined. Please try another.'
    );
  }
  return ride.reload();
}
