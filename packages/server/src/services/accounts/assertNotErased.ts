import type { UserRow } from '../../db/models/accounts/user.ts';
import { createNotFoundError } from '../errors.ts';

/** Stops a request that raced the erasure from storing personal data again. */
export function assertNotErased(lockedUser: UserRow): void {
  if (lockedUser.erasedAt) {
    throw createNotFoundError('account');
  }
}
