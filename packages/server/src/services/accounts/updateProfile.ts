import type { ProfileUpdate } from '@evenfare/shared/contract/account';
import { parsePhoneNumber } from '../auth/contacts.ts';
import type { ServiceContext } from '../context.ts';
import { createInvalidFieldError } from '../errors.ts';
import { setDefaultPaymentMethod } from '../paymentMethods/setDefaultPaymentMethod.ts';
import { applyPinSetting } from '../rides/applyPinSetting.ts';
import { lockUser } from './lockUser.ts';
import { saveUserChange } from './saveUserChange.ts';

export async function updateProfile(
  context: ServiceContext,
  userId: string,
  update: ProfileUpdate
): Promise<void> {
  const phone =
    update.phone &&
    parsePhoneNumber(update.phone, context.settings.defaultPhoneCountry);
  if (update.phone && !phone) {
    throw createInvalidFieldError(
      'phone',
      'Enter a phone number with its country code.'
    );
  }
  // First, so that an unknown method id leaves the profile unchanged.
  if (update.defaultPaymentMethodId) {
    await setDefaultPaymentMethod(
      context,
      userId,
      update.defaultPaymentMethodId
    );
  }

  await context.db.sequelize.transaction(async transaction => {
    const user = await lockUser(context, userId, transaction);
    const attributes = {
      name: update.name?.replace(/\s+/g, ' ') ?? user.name,
      phone: phone ?? user.phone,
      pickupPin: update.pickupPin ?? user.pickupPin,
      notifications: { ...user.notifications, ...update.notifications },
    };
    if (attributes.pickupPin !== user.pickupPin) {
      await applyPinSetting(
        context,
        { id: userId, pickupPin: attributes.pickupPin },
        transaction
      );
    }
    await saveUserChange(context, user, attributes, transaction);
  });
}
