import { ApiError } from '@evenfare/shared/contract/errors';
import type { CreationAttributes, Transaction } from 'sequelize';
import type { PaymentMethodRow } from '../../db/models/payments/paymentMethod.ts';
import { assertNotErased } from '../accounts/assertNotErased.ts';
import { lockUser } from '../accounts/lockUser.ts';
import { saveUserChange } from '../accounts/saveUserChange.ts';
import type { ServiceContext } from '../context.ts';
import { scheduleAllRetries } from '../payments/scheduleRetry.ts';
import { settleRidesInRequest } from '../payments/settleRide.ts';
import { createProviderUnavailableError } from './createProviderUnavailableError.ts';
import { listPaymentMethods } from './listPaymentMethods.ts';
import { getCleanupDueAt, sendSaveRequest } from './providerCleanup.ts';

const MAX_METHOD_COUNT = 20;

async function storeMethod(
  context: ServiceContext,
  attributes: CreationAttributes<PaymentMethodRow>,
  transaction: Transaction
) {
  const { db } = context;
  const { id, userId } = attributes;
  const user = await lockUser(context, userId, transaction);
  const savedMethods = await listPaymentMethods(context, userId, transaction);
  if (savedMethods.length >= MAX_METHOD_COUNT) {
    throw new ApiError(
      'invalid_state',
      `You can save up to ${MAX_METHOD_COUNT} payment methods. Delete one first.`
    );
  }

  await db.PaymentMethodRequest.destroy({ where: { id }, transaction });
  const method = await db.PaymentMethod.create(attributes, { transaction });
  await saveUserChange(
    context,
    user,
    { defaultPaymentMethodId: user.defaultPaymentMethodId ?? id },
    transaction
  );
  const rideIds = await scheduleAllRetries(context, userId, id, transaction);
  return { method, rideIds };
}

/**
 * Saves a method from a form token and charges any debt to it. On any failure the
 * request row remains, and the cleanup job removes whatever the provider saved.
 */
export async function addPaymentMethod(
  context: ServiceContext,
  userId: string,
  token: string
): Promise<PaymentMethodRow> {
  const { db } = context;
  const request = await db.sequelize.transaction(async transaction => {
    assertNotErased(await lockUser(context, userId, transaction));
    return db.PaymentMethodRequest.create(
      { userId, token, dueAt: getCleanupDueAt(context) },
      { transaction }
    );
  });
  const outcome = await sendSaveRequest(context, request);
  if (outcome.status === 'unknown') {
    throw createProviderUnavailableError();
  }
  if (outcome.status === 'declined') {
    throw new ApiError(
      'payment_declined',
      'That payment method couldn’t be saved. Please try another.'
    );
  }

  const { method, rideIds } = await db.sequelize.transaction(transaction =>
    storeMethod(context, outcome.attributes, transaction)
  );
  await settleRidesInRequest(context, rideIds);
  return method;
}
