// Erases the accounts whose deletion no longer waits on a ride or a payment.
import { Op } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { ServiceContext } from '../context.ts';
import { hasUnsettledPayments } from '../payments/hasUnsettledPayments.ts';
import { listDebts } from '../payments/listDebts.ts';
import { eraseAccount } from './eraseAccount.ts';

const MAX_DEBT_DELAY_MS = 30 * 24 * 3600_000;

async function isReadyForErasure(
  context: ServiceContext,
  user: UserRow
): Promise<boolean> {
  const { db, clock } = context;
  // In the order that a ride passes through them, so none is missed in transit.
  const openRideCount = await db.Ride.count({
    where: { userId: user.id, endedAt: null },
  });
  if (openRideCount > 0 || (await hasUnsettledPayments(context, user.id))) {
    return false;
  }
  const debts = await listDebts(context, user.id);
  const delayMs = clock.now().getTime() - Number(user.deletionRequestedAt);
  return debts.length === 0 || delayMs >= MAX_DEBT_DELAY_MS;
}

export async function eraseSettledAccounts(
  context: ServiceContext
): Promise<void> {
  const users = await context.db.User.findAll({
    where: { deletionRequestedAt: { [Op.ne]: null }, erasedAt: null },
  });
  for (const user of users) {
    try {
      if (await isReadyForErasure(context, user)) {
        await eraseAccount(context, user.id, user.authSubject);
      }
    } catch (error) {
      context.logger.error(
        { err: error, userId: user.id },
        'Account erasure failed'
      );
    }
  }
}
