import { isBeforeTrip } from '@evenfare/shared/rules/rideTransitions';
import type { Transaction } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { ServiceContext } from '../context.ts';
import { lockOpenRides } from './lockRide.ts';
import { generatePin } from './pickupPin.ts';
import { saveRideChange } from './saveRideChange.ts';

/** Applies a locked user's changed `pickupPin` to the rides they already booked. */
export async function applyPinSetting(
  context: ServiceContext,
  { id, pickupPin }: Pick<UserRow, 'id' | 'pickupPin'>,
  transaction: Transaction
): Promise<void> {
  const rides = await lockOpenRides(context, id, transaction);
  for (const ride of rides.filter(({ status }) => isBeforeTrip(status))) {
    const pin = pickupPin ? generatePin() : null;
    await saveRideChange(context, ride, { pin }, transaction);
  }
}
