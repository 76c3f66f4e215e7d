import type { Transaction } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

/** Serialises one rider's writes. Lock order is always the user, then the ride. */
export function lockUser(
  { db }: ServiceContext,
  userId: string,
  transaction: Transaction
): Promise<UserRow> {
  return db.User.findByPk(userId, {
    transaction,
    // FOR UPDATE would also block inserts that reference the user.
    lock: transaction.LOCK.NO_KEY_UPDATE,
    rejectOnEmpty: createNotFoundError('account'),
  });
}
