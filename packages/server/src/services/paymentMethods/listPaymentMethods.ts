import { col, type Transaction } from 'sequelize';
import type { PaymentMethodRow } from '../../db/models/payments/paymentMethod.ts';
import type { ServiceContext } from '../context.ts';

/** Oldest first. */
export function listPaymentMethods(
  { db }: ServiceContext,
  userId: string,
  transaction?: Transaction
): Promise<PaymentMethodRow[]> {
  return db.PaymentMethod.findAll({
    where: { userId, deletedAt: null },
    order: col('sequence'),
    transaction,
  });
}
