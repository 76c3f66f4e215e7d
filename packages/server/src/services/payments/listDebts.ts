import type { User } from '@evenfare/shared/contract/account';
import { Op } from 'sequelize';
import type { ServiceContext } from '../context.ts';

export async function listDebts(
  { db }: ServiceContext,
  userId: string
): Promise<User['owing']> {
  const payments = await db.Payment.findAll({
    attributes: ['rideId', 'owingCents', 'currency'],
    where: { userId, owingCents: { [Op.gt]: 0 } },
    order: ['rideId'],
    raw: true,
  });
  return payments.map(({ rideId, owingCents, currency }) => ({
    rideId,
    amountCents: owingCents,
    currency,
  }));
}
