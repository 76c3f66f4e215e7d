import type { Transaction } from 'sequelize';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { getNextDeadlineAt } from './deadlines.ts';

/** The status is excluded: only `transitionRide` changes it. */
export type RideChange = Partial<Omit<RideAttributes, 'status'>>;

/** Saves a locked ride with a new version, and announces it to subscribers. */
export async function saveRideChange(
  { db }: ServiceContext,
  ride: RideRow,
  change: RideChange,
  transaction: Transaction
): Promise<void> {
  ride.set(change);
  ride.version += 1;
  ride.nextDeadlineAt = getNextDeadlineAt(ride);
  // The model has no validators, but Sequelize would still visit every column.
  await ride.save({ transaction, validate: false });
  await publishChange(db, { kind: 'ride', rideId: ride.id }, transaction);
}
