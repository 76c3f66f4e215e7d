// Removes a rider's personal data. Rides keep their amounts and dates.
import { Op } from 'sequelize';
import { endSessions } from '../auth/sessions.ts';
import type { ServiceContext } from '../context.ts';
import { erasePaymentMethods } from '../paymentMethods/erasePaymentMethods.ts';
import { anonymizeRides } from '../rides/anonymizeRides.ts';
import { lockUser } from './lockUser.ts';

export async function eraseAccount(
  context: ServiceContext,
  userId: string,
  contact: string
): Promise<void> {
  const { db, clock } = context;
  await erasePaymentMethods(context, userId);
  // Outside the transaction: sign-in locks a challenge before its user.
  await db.SignInChallenge.destroy({
    where: { [Op.or]: [{ userId }, { contact }] },
  });

  await db.sequelize.transaction(async transaction => {
    const user = await lockUser(context, userId, transaction);
    const ownedRows = { where: { userId }, transaction };
    // While either row remains, the provider may still hold a method.
    if (
      user.erasedAt ||
      (await db.PaymentMethodRequest.count(ownedRows)) > 0 ||
      (await db.PaymentMethod.count(ownedRows)) > 0
    ) {
      return;
    }

    await anonymizeRides(context, userId, transaction);
    await db.Ticket.destroy(ownedRows);
    await db.SavedPlace.destroy(ownedRows);
    await endSessions(context, { userId }, transaction);
    await user.update(
      {
        authSubject: null,
        name: null,
        phone: null,
        defaultPaymentMethodId: null,
        pickupPin: false,
        erasedAt: clock.now(),
      },
      { transaction }
    );
  });
}
