import type { ChallengeResponse } from '@evenfare/shared/contract/account';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { ServiceContext } from '../context.ts';
import { redeemChallenge } from './redeemChallenge.ts';
import { createSession } from './sessions.ts';

/** Starts a session for the verified contact, creating the account on first use. */
export function signIn(
  context: ServiceContext,
  response: ChallengeResponse
): Promise<{ token: string; user: UserRow }> {
  const { db, clock } = context;
  return redeemChallenge(
    context,
    { ...response, userId: null },
    async (authSubject, transaction) => {
      // redeemChallenge holds a lock on the contact, so two sign-ins cannot both insert.
      const existingUser = await db.User.findOne({
        where: { authSubject },
        lock: transaction.LOCK.NO_KEY_UPDATE,
        transaction,
      });
      const user =
        existingUser ??
        (await db.User.create(
          { authSubject, createdAt: clock.now() },
          { transaction }
        ));
      return {
        user,
        token: await createSession(context, user.id, transaction),
      };
    }
  );
}
