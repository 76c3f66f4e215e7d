import { lockUser } from '../accounts/lockUser.ts';
import { saveUserChange } from '../accounts/saveUserChange.ts';
import type { ServiceContext } from '../context.ts';
import { scheduleAllRetries } from '../payments/scheduleRetry.ts';
import { settleRidesInRequest } from '../payments/settleRide.ts';
import { getPaymentMethod } from './getPaymentMethod.ts';

/** Also charges any debt to the method. Call it outside any transaction. */
export async function setDefaultPaymentMethod(
  context: ServiceContext,
  userId: string,
  paymentMethodId: string
): Promise<void> {
  const rideIds = await context.db.sequelize.transaction(async transaction => {
    const user = await lockUser(context, userId, transaction);
    await getPaymentMethod(context, userId, paymentMethodId, transaction);
    await saveUserChange(
      context,
      user,
      { defaultPaymentMethodId: paymentMethodId },
      transaction
    );
    return scheduleAllRetries(context, userId, paymentMethodId, transaction);
  });
  await settleRidesInRequest(context, rideIds);
}
