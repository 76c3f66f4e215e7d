import { Op } from 'sequelize';
import type { ServiceContext } from '../context.ts';

/** Whether any provider call is outstanding for the rider. A debt does not count. */
export async function hasUnsettledPayments(
  { db }: ServiceContext,
  userId: string
): Promise<boolean> {
  const paymentCount = await db.Payment.count({
    where: { userId, dueAt: { [Op.ne]: null } },
  });
  return paymentCount > 0;
}
