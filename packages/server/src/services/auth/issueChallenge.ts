// Creates a one-use code and sends it to a contact. It never reads the users
// table, so no response can reveal whether an account exists.
import { randomInt, randomUUID } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@evenfare/shared/contract/account';
import { ApiError } from '@evenfare/shared/contract/errors';
import type { ServiceContext } from '../context.ts';
import { computeKeyedHash } from './computeKeyedHash.ts';
import { normalizeContact } from './contacts.ts';
import {
  assertBelowHourlyLimit,
  recordHourlyLimitEvent,
} from './hourlyLimit.ts';
import { sendToContact } from './sendToContact.ts';

const CODE_LIFETIME_MIN = 10;
const MAX_CODES_PER_HOUR = 10;

interface ChallengeRequest {
  contact: string;
  clientAddress: string;
  /** The rider who is changing their contact; null for a sign-in. */
  userId: string | null;
}

export async function issueChallenge(
  context: ServiceContext,
  request: ChallengeRequest
): Promise<{ challengeId: string }> {
  const { db, clock, settings, logger } = context;
  const contact = normalizeContact(
    request.contact,
    settings.defaultPhoneCountry
  );
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0'
  );
  const limits = [
    {
      key: `address-codes:${request.clientAddress}`,
      maxCount: settings.limits.codesPerHourPerAddress,
    },
    { key: `contact-codes:${contact}`, maxCount: MAX_CODES_PER_HOUR },
  ];

  await db.sequelize.transaction(async transaction => {
    for (const { key, maxCount } of limits) {
      await assertBelowHourlyLimit(context, key, maxCount, transaction);
      await recordHourlyLimitEvent(context, key, transaction);
    }
    await db.SignInChallenge.create(
      {
        id: challengeId,
        contact,
        userId: request.userId,
        codeHash: computeKeyedHash(settings, `${challengeId}:${code}`),
        expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MIN * 60_000),
      },
      { transaction }
    );
  });

  try {
    await sendToContact(context, contact, {
      subject: 'Your Evenfare code',
      text: `${code} is your Evenfare code. It expires in ${CODE_LIFETIME_MIN} minutes. Never share it.`,
    });
  } catch (error) {
    logger.error({ err: error }, 'Code delivery failed');
    throw new ApiError(
      'unavailable',
      'We couldn’t send your code. Please try again.'
    );
  }
  return { challengeId };
}
