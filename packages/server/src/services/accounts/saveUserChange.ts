import type { Attributes, Transaction } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { assertNotErased } from './assertNotErased.ts';

/** Updates a locked user and notifies their sockets. */
export async function saveUserChange(
  { db }: ServiceContext,
  user: UserRow,
  attributes: Partial<Attributes<UserRow>>,
  transaction: Transaction
): Promise<UserRow> {
  assertNotErased(user);
  await user.update(attributes, { transaction });
  await publishChange(db, { kind: 'account', userId: user.id }, transaction);
  return user;
}
