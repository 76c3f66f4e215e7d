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

/** The caller must hold the user's lock, which also keeps new bookings out. */
export function lockOpenRides(
  { db }: ServiceContext,
  userId: string,
  transaction: Transaction
): Promise<RideRow[]> {
  return db.Ride.findAll({
    where: { userId, endedAt: null },
    order: ['id'],
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
}
