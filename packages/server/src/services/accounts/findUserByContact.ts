import type { UserRow } from '../../db/models/accounts/user.ts';
import { normalizeContact } from '../auth/contacts.ts';
import type { ServiceContext } from '../context.ts';

export function findUserByContact(
  { db, settings }: ServiceContext,
  contact: string
): Promise<UserRow | null> {
  const authSubject = normalizeContact(contact, settings.defaultPhoneCountry);
  return db.User.findOne({ where: { authSubject } });
}
