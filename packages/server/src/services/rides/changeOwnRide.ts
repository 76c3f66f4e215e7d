import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import { assertNotErased } from '../accounts/assertNotErased.ts';
import { lockUser } from '../accounts/lockUser.ts';
import type { ServiceContext } from '../context.ts';
import { applyDueDeadlines } from './applyDueDeadlines.ts';
import type { OwnRideKey } from './findRides.ts';
import { lockRide } from './lockRide.ts';

/** Runs a rider's `action` in a transaction, on their locked, up-to-date ride. */
export function changeOwnRide(
  context: ServiceContext,
  key: OwnRideKey,
  action: (ride: RideRow, transaction: Transaction) => Promise<void>
): Promise<RideRow> {
  return context.db.sequelize.transaction(async transaction => {
    assertNotErased(await lockUser(context, key.userId, transaction));
    const ride = await lockRide(context, key, transaction);
    await applyDueDeadlines(context, ride, transaction);
    await action(ride, transaction);
    return ride;
  });
}
