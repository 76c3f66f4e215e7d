import type { User } from '@evenfare/shared/contract/account';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { ServiceContext } from '../context.ts';
import { cancelUnassignedRides } from '../rides/cancelUnassignedRides.ts';
import { lockUser } from './lockUser.ts';
import { saveUserChange } from './saveUserChange.ts';

/** Blocking cancels the rides that have no driver, and ends no session. */
export async function setUserStatus(
  context: ServiceContext,
  userId: string,
  status: User['status']
): Promise<UserRow> {
  const user = await context.db.sequelize.transaction(async transaction => {
    const lockedUser = await lockUser(context, userId, transaction);
    return saveUserChange(context, lockedUser, { status }, transaction);
  });
  if (status === 'blocked') {
    await cancelUnassignedRides(context, { userId }, 'account_blocked');
  }
  return user;
}
