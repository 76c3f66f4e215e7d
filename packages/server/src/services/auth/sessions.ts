// Session tokens: 256 random bits, stored hashed, valid 30 days from last use.
import { hash, randomBytes } from 'node:crypto';
import type { Transaction, WhereOptions } from 'sequelize';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { batchIndependentCalls } from '../createBatcher.ts';
import { createSessionEndedError } from '../errors.ts';

export const SESSION_LIFETIME_MS = 30 * 24 * 3600_000;

// Avoids a write on every request.
const LAST_USED_RESOLUTION_MS = 60_000;
const MAX_BATCH_SIZE = 500;

export interface RiderSession {
  sessionId: string;
  userId: string;
}

export async function createSession(
  { db, clock }: ServiceContext,
  userId: string,
  transaction?: Transaction
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.Session.create(
    { userId, tokenHash: hash('sha256', token), lastUsedAt: clock.now() },
    { transaction }
  );
  return token;
}

/** Returns the unexpired sessions by token hash, and extends their lifetime. */
async function renewSessions(
  { db, clock }: ServiceContext,
  tokenHashes: string[]
): Promise<Map<string, RiderSession>> {
  const nowMs = clock.now().getTime();
  const sessions = await db.selectRows<
    RiderSession & { tokenHash: string; lastUsedAt: Date }
  >(
    `SELECT id AS "sessionId", user_id AS "userId",
       token_hash AS "tokenHash", last_used_at AS "lastUsedAt"
     FROM sessions WHERE token_hash = ANY($1) AND last_used_at >= $2`,
    [tokenHashes, new Date(nowMs - SESSION_LIFETIME_MS)]
  );

  const staleIds = sessions
    .filter(
      ({ lastUsedAt }) => nowMs - lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS
    )
    .map(({ sessionId }) => sessionId);
  if (staleIds.length > 0) {
    // A locked row is being renewed or deleted, and waiting for it could deadlock.
    await db.selectRows(
      `UPDATE sessions SET last_used_at = $2 WHERE id IN
         (SELECT id FROM sessions WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED)`,
      [staleIds, new Date(nowMs)]
    );
  }
  return new Map(
    sessions.map(({ tokenHash, sessionId, userId }) => [
      tokenHash,
      { sessionId, userId },
    ])
  );
}

// Batched, so that thousands of reconnecting sockets cannot exhaust the pool.
const renewSessionsInBatch = batchIndependentCalls(
  renewSessions,
  MAX_BATCH_SIZE
);

export async function authenticateRider(
  context: ServiceContext,
  token: string
): Promise<RiderSession> {
  const tokenHash = hash('sha256', token);
  const sessionsByTokenHash = await renewSessionsInBatch(context, [tokenHash]);
  const session = sessionsByTokenHash.get(tokenHash);
  if (!session) {
    throw createSessionEndedError();
  }
  return session;
}

/** Deletes the matching sessions with their devices, and closes their sockets. */
export async function endSessions(
  { db }: ServiceContext,
  where: WhereOptions,
  transaction: Transaction
): Promise<void> {
  for (const session of await db.Session.findAll({
    where,
    order: ['id'],
    transaction,
  })) {
    await session.destroy({ transaction });
    await publishChange(
      db,
      { kind: 'session_ended', userId: session.userId, sessionId: session.id },
      transaction
    );
  }
}
