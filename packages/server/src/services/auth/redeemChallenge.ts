// Checks a code, and spends it together with the action that it authorises.
import type { ChallengeResponse } from '@evenfare/shared/contract/account';
import { ApiError } from '@evenfare/shared/contract/errors';
import type { Transaction } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { computeKeyedHash } from './computeKeyedHash.ts';
import {
  assertBelowHourlyLimit,
  recordHourlyLimitEvent,
} from './hourlyLimit.ts';

const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_HOUR = 10;

export async function redeemChallenge<Result extends object>(
  context: ServiceContext,
  { challengeId, code, userId }: ChallengeResponse & { userId: string | null },
  onVerified: (contact: string, transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const { db, clock, settings } = context;
  const digits = code.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}]/gu, '');

  const result = await db.sequelize.transaction(async transaction => {
    const challenge = await db.SignInChallenge.findOne({
      where: { id: challengeId, userId },
      lock: true,
      transaction,
    });
    if (
      !challenge ||
      challenge.expiresAt < clock.now() ||
      challenge.failureCount >= MAX_FAILURES_PER_CODE
    ) {
      throw new ApiError(
        'invalid_code',
        'That code no longer works. Ask for a new one.'
      );
    }

    const failureKey = `contact-failures:${challenge.contact}`;
    await assertBelowHourlyLimit(
      context,
      failureKey,
      MAX_FAILURES_PER_HOUR,
      transaction
    );
    if (
      computeKeyedHash(settings, `${challengeId}:${digits}`) !==
      challenge.codeHash
    ) {
      await challenge.increment('failureCount', { transaction });
      await recordHourlyLimitEvent(context, failureKey, transaction);
      // Throwing here would roll back both failure counts.
      return null;
    }

    await challenge.destroy({ transaction });
    return onVerified(challenge.contact, transaction);
  });

  if (!result) {
    throw new ApiError(
      'invalid_code',
      'That code isn’t right. Check it and try again.'
    );
  }
  return result;
}
