import type { Transaction } from 'sequelize';
import { updateRow } from '../../db/batching/batchedWrites.ts';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { getNextDeadlineAt } from './deadlines.ts';

/** The status is excluded: only `transitionRide` changes it. */
export type RideChange = Partial<Omit<RideAttributes, 'status'>>;

/** Returns the attributes set since the last save, and marks them as saved. */
function takeUnsavedValues(ride: RideRow): Partial<RideAttributes> {
  const names = (ride.changed() || []) as (keyof RideAttributes)[];
  names.forEach(name => ride.changed(name, false));
  return Object.fromEntries(names.map(name => [name, ride[name]]));
}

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
  await Promise.all([
    updateRow(
      db,
      db.Ride,
      { id: ride.id, ...takeUnsavedValues(ride) },
      transaction
    ),
    publishChange(db, { kind: 'ride', rideId: ride.id }, transaction),
  ]);
}
