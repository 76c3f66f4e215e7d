// Session tokens: 256 random bits, stored hashed, valid 30 days from last use.
import { hash, randomBytes } from 'node:crypto';
import type { Transaction, WhereOptions } from 'sequelize';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { createSessionEndedError } from '../errors.ts';

export const SESSION_LIFETIME_MS = 30 * 24 * 3600_000;

// Avoids a write on every request.
const LAST_USED_RESOLUTION_MS = 60_000;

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

export async function authenticateRider(
  { db, clock }: ServiceContext,
  token: string
): Promise<RiderSession> {
  const now = clock.now();
  const session = await db.Session.findOne({
    where: { tokenHash: hash('sha256', token) },
    raw: true,
  });
  const idleMs = session
    ? now.getTime() - session.lastUsedAt.getTime()
    : Infinity;
  if (!session || idleMs > SESSION_LIFETIME_MS) {
    throw createSessionEndedError();
  }
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await db.Session.update({ lastUsedAt: now }, { where: { id: session.id } });
  }
  return { sessionId: session.id, userId: session.userId };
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
