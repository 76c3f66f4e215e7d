// Replaces a rider's sign-in contact with one that they proved by a code.
import type { ChallengeResponse } from '@evenfare/shared/contract/account';
import { ApiError } from '@evenfare/shared/contract/errors';
import { Op } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import { lockUser } from '../accounts/lockUser.ts';
import { saveUserChange } from '../accounts/saveUserChange.ts';
import type { ServiceContext } from '../context.ts';
import { redeemChallenge } from './redeemChallenge.ts';
import { endSessions, type RiderSession } from './sessions.ts';

export function changeContact(
  context: ServiceContext,
  { userId, sessionId }: RiderSession,
  response: ChallengeResponse
): Promise<UserRow> {
  return redeemChallenge(
    context,
    { ...response, userId },
    async (authSubject, transaction) => {
      const user = await lockUser(context, userId, transaction);
      const owner = await context.db.User.findOne({
        where: { authSubject },
        transaction,
      });
      if (owner && owner.id !== userId) {
        throw new ApiError(
          'invalid_state',
          'That contact already signs in to another Evenfare account.'
        );
      }
      await endSessions(
        context,
        { userId, id: { [Op.ne]: sessionId } },
        transaction
      );
      return saveUserChange(context, user, { authSubject }, transaction);
    }
  );
}
