import { ApiError } from '@evenfare/shared/contract/errors';
import { describeLastMethodRule } from '@evenfare/shared/format/paymentMethods';
import { Op, type Transaction } from 'sequelize';
import { lockUser } from '../accounts/lockUser.ts';
import { saveUserChange } from '../accounts/saveUserChange.ts';
import type { ServiceContext } from '../context.ts';
import { getPaymentMethod } from './getPaymentMethod.ts';
import { listPaymentMethods } from './listPaymentMethods.ts';
import { getCleanupDueAt } from './providerCleanup.ts';

async function assertNoMethodIsNeeded(
  { db }: ServiceContext,
  userId: string,
  transaction: Transaction
): Promise<void> {
  // A payment is pending from booking until its ride is settled.
  const payment = await db.Payment.findOne({
    where: {
      userId,
      [Op.or]: [{ status: 'pending' }, { owingCents: { [Op.gt]: 0 } }],
    },
    transaction,
  });
  if (payment) {
    throw new ApiError(
      'last_payment_method',
      describeLastMethodRule(payment.owingCents > 0)
    );
  }
}

export function deletePaymentMethod(
  context: ServiceContext,
  userId: string,
  paymentMethodId: string
): Promise<void> {
  return context.db.sequelize.transaction(async transaction => {
    const user = await lockUser(context, userId, transaction);
    const method = await getPaymentMethod(
      context,
      userId,
      paymentMethodId,
      transaction
    );
    await method.update(
      {
        deletedAt: context.clock.now(),
        removalDueAt: getCleanupDueAt(context),
      },
      { transaction }
    );

    const otherMethods = await listPaymentMethods(context, userId, transaction);
    if (otherMethods.length === 0) {
      await assertNoMethodIsNeeded(context, userId, transaction);
    }
    const defaultPaymentMethodId =
      user.defaultPaymentMethodId === method.id
        ? (otherMethods.at(-1)?.id ?? null)
        : user.defaultPaymentMethodId;
    await saveUserChange(
      context,
      user,
      { defaultPaymentMethodId },
      transaction
    );
  });
}
