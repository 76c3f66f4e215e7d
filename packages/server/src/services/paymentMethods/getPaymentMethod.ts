import type { Transaction } from 'sequelize';
import type { PaymentMethodRow } from '../../db/models/payments/paymentMethod.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

/** Throws `not_found` for a deleted method or another rider's. */
export function getPaymentMethod(
  { db }: ServiceContext,
  userId: string,
  paymentMethodId: string,
  transaction: Transaction
): Promise<PaymentMethodRow> {
  return db.PaymentMethod.findOne({
    where: { id: paymentMethodId, userId, deletedAt: null },
    transaction,
    rejectOnEmpty: createNotFoundError('payment method'),
  });
}
