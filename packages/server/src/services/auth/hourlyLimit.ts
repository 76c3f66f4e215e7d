// Sliding one-hour limits, stored in PostgreSQL so that all servers share them.
import { Op, type Transaction } from 'sequelize';
import { acquireAdvisoryLock } from '../../db/advisoryLock.ts';
import type { ServiceContext } from '../context.ts';
import { createRateLimitError } from '../errors.ts';
import { computeKeyedHash } from './computeKeyedHash.ts';

const WINDOW_MS = 3600_000;

/** Locks `key` for the transaction, and throws if it has `maxCount` events. */
export async function assertBelowHourlyLimit(
  { db, clock, settings }: ServiceContext,
  key: string,
  maxCount: number,
  transaction: Transaction
): Promise<void> {
  const keyHash = computeKeyedHash(settings, key);
  await acquireAdvisoryLock(db, keyHash, transaction);
  const now = clock.now();
  const limitingEvent = await db.RateLimitEvent.findOne({
    where: { keyHash, expiresAt: { [Op.gt]: now } },
    order: [['expiresAt', 'DESC']],
    offset: maxCount - 1,
    transaction,
  });
  if (limitingEvent) {
    throw createRateLimitError(
      limitingEvent.expiresAt.getTime() - now.getTime()
    );
  }
}

export async function recordHourlyLimitEvent(
  { db, clock, settings }: ServiceContext,
  key: string,
  transaction: Transaction
): Promise<void> {
  await db.RateLimitEvent.create(
    {
      keyHash: computeKeyedHash(settings, key),
      expiresAt: new Date(clock.now().getTime() + WINDOW_MS),
    },
    { transaction }
  );
}
