import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

/**
 * Serializes one ride's writes. With `userId`, another rider's ride is
 * `not_found`. A transaction that also locks the user must do that first.
 */
export function lockRide(
  { db }: ServiceContext,
  where: { id: string } | { id: string; userId: string },
  transaction: Transaction
): Promise<RideRow> {
  return db.Ride.findOne({
    where,
    transaction,
    // FOR UPDATE would also block inserts that reference the ride.
    lock: transaction.LOCK.NO_KEY_UPDATE,
    rejectOnEmpty: createNotFoundError('ride'),
  });
}
