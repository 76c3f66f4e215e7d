import { ApiError } from '@evenfare/shared/contract/errors';
import type { Transaction } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

const BOOKING_CHECKS_SQL = `
  SELECT
    EXISTS (SELECT FROM payments WHERE user_id = $1 AND owing_cents > 0) AS "isOwing",
    EXISTS (
      SELECT FROM payment_methods WHERE id = $2 AND user_id = $1 AND deleted_at IS NULL
    ) AS "isMethodSaved"`;

/** Returns the id of the method to book with. The caller must hold the user's row lock. */
export async function resolveBookingPaymentMethod(
  { db }: ServiceContext,
  user: Pick<UserRow, 'id' | 'defaultPaymentMethodId'>,
  requestedMethodId: string | null | undefined,
  transaction: Transaction
): Promise<string> {
  const paymentMethodId = requestedMethodId ?? user.defaultPaymentMethodId;
  const [checks] = await db.selectRows<{
    isOwing: boolean;
    isMethodSaved: boolean;
  }>(BOOKING_CHECKS_SQL, [user.id, paymentMethodId], transaction);

  if (checks?.isOwing) {
    throw new ApiError(
      'payment_owing',
      'Payment failed for an earlier trip. Update your payment method to book again.'
    );
  }
  if (!paymentMethodId) {
    throw new ApiError(
      'payment_method_required',
      'Add a payment method to book.'
    );
  }
  if (!checks?.isMethodSaved) {
    throw createNotFoundError('payment method');
  }
  return paymentMethodId;
}
