import { Op } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { removeAtProvider, resolveInterruptedSave } from './providerCleanup.ts';

/**
 * Removes a rider's methods at the provider and deletes their rows. A row remains
 * while the provider's outcome is unknown, so the caller must repeat it later.
 */
export async function erasePaymentMethods(
  context: ServiceContext,
  userId: string
): Promise<void> {
  const { db, clock } = context;
  const where = { userId };
  for (const request of await db.PaymentMethodRequest.findAll({ where })) {
    await resolveInterruptedSave(context, request);
  }

  await db.PaymentMethod.update(
    { deletedAt: clock.now(), removalDueAt: clock.now() },
    { where: { userId, deletedAt: null } }
  );
  const methods = await db.PaymentMethod.findAll({
    where: { userId, removalDueAt: { [Op.ne]: null } },
  });
  for (const method of methods) {
    await removeAtProvider(context, method);
  }
  await db.PaymentMethod.destroy({
    where: { userId, deletedAt: { [Op.ne]: null }, removalDueAt: null },
  });
}
