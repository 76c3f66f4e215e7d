// The user fields that may leave the server.
import type { User } from '@evenfare/shared/contract/account';
import type { UserRow } from '../db/models/accounts/user.ts';
import { formatContact } from '../services/auth/contacts.ts';
import type { ServiceContext } from '../services/context.ts';
import { listDebts } from '../services/payments/listDebts.ts';

export async function presentUser(
  context: ServiceContext,
  user: UserRow
): Promise<User> {
  return {
    id: user.id,
    authSubject: user.authSubject ?? '',
    name: user.name,
    phone: user.phone,
    displayContact: formatContact(user.authSubject ?? ''),
    displayPhone: user.phone && formatContact(user.phone),
    status: user.status,
    defaultPaymentMethodId: user.defaultPaymentMethodId,
    createdAt: user.createdAt.toISOString(),
    notifications: user.notifications,
    owing: await listDebts(context, user.id),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    pickupPin: user.pickupPin,
  };
}

export async function presentUserById(
  context: ServiceContext,
  userId: string
): Promise<User> {
  return presentUser(
    context,
    await context.db.User.findByPk(userId, { rejectOnEmpty: true })
  );
}
